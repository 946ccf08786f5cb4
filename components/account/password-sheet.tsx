import type { ReactNode } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { FailureCallout } from "@/components/ui/callout"
import { FormField } from "@/components/ui/form-field"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { ROUTES } from "@/core/contract/routes"
import { useAction } from "@/hooks/useAction"
import { useProfile } from "@/hooks/useProfile"

interface PasswordSheetProps {
  /** A code has just proved who this is, so the old password is not asked for. */
  afterCode?: boolean
  onClose(): void
}

export function PasswordSheet({ afterCode, onClose }: PasswordSheetProps): ReactNode {
  const { t } = useTranslation()
  const { has_password } = useProfile()
  const { control, handleSubmit } = useForm({ resolver: zodResolver(ROUTES.setPassword.body) })
  const save = useAction("setPassword", {
    done: t("account.passwordSaved"),
    onSuccess: onClose,
    onError() {},
  })
  return (
    <Sheet title={t("account.setPassword")} onClose={onClose}>
      <Text variant="secondary">
        {t(has_password ? "account.passwordHint" : "account.noPassword")}
      </Text>
      {has_password && !afterCode && (
        <FormField
          control={control}
          name="current"
          kind="password"
          label={t("account.currentPassword")}
        />
      )}
      <FormField
        control={control}
        name="password"
        kind="newPassword"
        label={t("account.newPassword")}
        hint={t("field.password")}
      />
      <FailureCallout error={save.error} />
      <Button
        label={t("common.save")}
        busy={save.isPending}
        onPress={handleSubmit((body) => save.mutate({ body }))}
      />
    </Sheet>
  )
}

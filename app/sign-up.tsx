import type { ReactNode } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { getCalendars } from "expo-localization"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Callout, FailureCallout } from "@/components/ui/callout"
import { FormField } from "@/components/ui/form-field"
import { AuthPage } from "@/components/auth/auth-page"
import { timeZone } from "@/core/contract/fields"
import { ROUTES } from "@/core/contract/routes"
import { useSignIn } from "@/hooks/useSignIn"

export default function SignUpScreen(): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ROUTES.signUp.body),
    defaultValues: { time_zone: timeZone.catch("Asia/Tokyo").parse(getCalendars()[0].timeZone) },
  })
  const signUp = useSignIn("signUp")
  const submit = handleSubmit((body) => signUp.mutate({ body }))

  return (
    <AuthPage title={t("auth.signUpTitle")}>
      <Callout tone="blue" icon="Video" text={t("auth.trialIncluded")} />
      <FormField
        control={control}
        name="display_name"
        label={t("account.name")}
        hint={t("auth.nameHint")}
        autoComplete="name"
      />
      <FormField control={control} name="email" kind="email" label={t("auth.email")} />
      <FormField
        control={control}
        name="password"
        kind="newPassword"
        label={t("auth.password")}
        hint={t("field.password")}
        onSubmitEditing={() => submit()}
      />
      <FailureCallout error={signUp.error} />
      <Button size="large" label={t("auth.signUp")} busy={signUp.isPending} onPress={submit} />
    </AuthPage>
  )
}

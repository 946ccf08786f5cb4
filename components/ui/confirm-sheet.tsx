import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useChange } from "@/hooks/useAction"
import { Button } from "./button"
import { FailureCallout } from "./callout"
import { Sheet } from "./sheet"
import { Text } from "./text"

interface ConfirmSheetProps {
  title: string
  message: string
  action: string
  variant?: "danger" | "primary"
  /** The toast once it has worked. */
  done?: string
  onConfirm(): unknown
  onClose(): void
}

/** Asks before something hard to undo, does it, and shows why if it fails. */
export function ConfirmSheet({
  title,
  message,
  action,
  variant = "danger",
  done,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation()
  const confirm = useChange(async () => onConfirm(), { done, onSuccess: onClose, onError() {} })
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <FailureCallout error={confirm.error} />
      <Button variant={variant} label={action} busy={confirm.isPending} onPress={confirm.mutate} />
      <Button variant="outline" label={t("common.notNow")} onPress={onClose} />
    </Sheet>
  )
}

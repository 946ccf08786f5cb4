import type { ReactNode } from "react"
import { View } from "react-native"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import * as z from "zod"

import { useChange } from "@/hooks/useAction"
import { readDraft, writeDraft } from "@/lib/storage/drafts"
import { Button } from "./button"
import { FailureCallout } from "./callout"
import { FormField } from "./form-field"

interface TextFormProps {
  label: string
  /** The contract's own rule for the field. */
  rule: z.ZodString
  onSave(text: string): Promise<unknown>
  saved?: string
  /** Makes it a long text, whose unsaved draft is kept under this name. */
  draft?: string
  hint?: string
  action?: string
  done?: string
  disabled?: boolean
  children?: ReactNode
}

/** A form of one text field and its button. */
export function TextForm({
  label,
  rule,
  onSave,
  saved = "",
  draft,
  hint,
  action,
  done,
  disabled,
  children,
}: TextFormProps): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: rule })),
    defaultValues: { text: (draft && readDraft(draft)) ?? saved },
  })
  const keep = (text?: string): unknown => draft && writeDraft(draft, text)
  const save = useChange(onSave, { done, onSuccess: () => keep(), onError() {} })
  const submit = handleSubmit(({ text }) => save.mutate(text))
  return (
    <View className="gap-3">
      <FormField
        control={control}
        name="text"
        label={label}
        hint={hint}
        multiline={Boolean(draft)}
        onChangeText={keep}
        onSubmitEditing={draft ? undefined : () => submit()}
      />
      {children}
      <FailureCallout error={save.error} />
      <Button
        label={action ?? t("common.save")}
        busy={save.isPending}
        disabled={disabled}
        onPress={submit}
      />
    </View>
  )
}

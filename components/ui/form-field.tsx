import type { ReactNode } from "react"
import { View } from "react-native"
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FIELD_ERRORS } from "@/core/contract/fields"
import { Input, type InputProps } from "./input"
import { Text } from "./text"

const FAULTS = Object.keys(FIELD_ERRORS) as (keyof typeof FIELD_ERRORS)[]

const KEYBOARDS = {
  text: {},
  email: { inputMode: "email", autoComplete: "email", autoCapitalize: "none", autoCorrect: false },
  password: { secureTextEntry: true, autoComplete: "current-password", autoCapitalize: "none" },
  newPassword: { secureTextEntry: true, autoComplete: "new-password", autoCapitalize: "none" },
  code: { inputMode: "numeric", autoComplete: "one-time-code" },
} satisfies Record<string, Partial<InputProps>>

interface FormFieldProps<Values extends FieldValues, Parsed> extends InputProps {
  control: Control<Values, unknown, Parsed>
  name: FieldPath<Values>
  kind?: keyof typeof KEYBOARDS
  hint?: string
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  kind = "text",
  hint,
  onChangeText,
  ...props
}: FormFieldProps<Values, Parsed>): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState, formState } = useController({ control, name })
  const { error } = fieldState
  const fault = FAULTS.find((key) => FIELD_ERRORS[key] === error?.message) ?? "required"
  return (
    <View className="gap-1.5">
      <Text variant="label">{props.label}</Text>
      <Input
        {...KEYBOARDS[kind]}
        {...props}
        look={error ? "invalid" : "outlined"}
        defaultValue={formState.defaultValues?.[name]}
        onChangeText={(text) => {
          field.onChange(text)
          onChangeText?.(text)
        }}
      />
      {error ? (
        <Text variant="secondary" role="alert" className="text-red-ink">
          {t(`field.${fault}`)}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  )
}

import { createContext, type ReactNode, use, useEffect, useRef, useState } from "react"
import { Platform, TextInput, type TextInputProps } from "react-native"

import { useTheme } from "@/hooks/useTheme"
import { fontOf } from "@/lib/theme/fonts"
import { SheetInput } from "./sheet-input"

/** A sheet only rises above the keyboard for its own kind of input. */
export const InsideSheet = createContext(false)

/** A controlled `value` or a `maxLength` breaks Japanese composition on iOS, so neither is taken. */
export interface InputProps extends Omit<TextInputProps, "value" | "maxLength" | "className"> {
  label: string
  look?: "outlined" | "invalid" | "bare"
  /** When this changes, the field takes `defaultValue` as its text, and the focus. */
  revision?: number
}

export function Input({
  label,
  look = "outlined",
  revision,
  defaultValue = "",
  onChangeText,
  style,
  ...props
}: InputProps): ReactNode {
  const { colours, scheme } = useTheme()
  const Field = (use(InsideSheet) ? SheetInput : TextInput) as typeof TextInput
  const field = useRef<TextInput>(null)
  const latest = useRef(defaultValue)
  const [given, give] = useState({ revision, scheme, text: defaultValue, replacing: false })
  if (given.revision !== revision) give({ revision, scheme, text: defaultValue, replacing: true })
  // A phone shows the default text again when its colour changes.
  else if (given.scheme !== scheme) give({ ...given, scheme, text: latest.current })

  useEffect(() => {
    if (!given.replacing || !field.current) return
    latest.current = given.text
    if (Platform.OS === "web") Object.assign(field.current, { value: given.text })
    field.current.focus()
    give((now) => (now === given ? { ...given, replacing: false } : now))
  }, [given])

  const borderColor = look === "invalid" ? colours["red-ink"] : colours.line
  return (
    <Field
      ref={field}
      aria-label={label}
      defaultValue={given.text}
      value={given.replacing && Platform.OS !== "web" ? given.text : undefined}
      onChangeText={(text) => {
        latest.current = text
        onChangeText?.(text)
      }}
      placeholderTextColor={colours["muted-ink"]}
      style={[
        fontOf("ja"),
        { color: colours.ink, fontSize: 16 },
        look === "bare"
          ? { flex: 1, minWidth: 0, minHeight: 44, outlineWidth: 0, outlineStyle: "solid" }
          : { minHeight: 48, padding: 11, borderWidth: 1, borderRadius: 6, borderColor },
        props.multiline && { minHeight: 120, textAlignVertical: "top" },
        style,
      ]}
      {...props}
    />
  )
}

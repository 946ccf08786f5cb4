import { createContext, type ReactNode, use } from "react"
import { TextInput, type TextInputProps } from "react-native"

import { useTheme } from "@/hooks/useTheme"
import { fontOf } from "@/lib/theme/fonts"
import { SheetInput } from "./sheet-input"

/** A sheet only rises above the keyboard for its own kind of input. */
export const InsideSheet = createContext(false)

/** A controlled `value` or a `maxLength` breaks Japanese composition on iOS, so neither is taken. */
export interface InputProps extends Omit<TextInputProps, "value" | "maxLength" | "className"> {
  label: string
  look?: "outlined" | "invalid" | "bare"
}

export function Input({ label, look = "outlined", style, ...props }: InputProps): ReactNode {
  const { colours } = useTheme()
  const Field = use(InsideSheet) ? SheetInput : TextInput
  const borderColor = look === "invalid" ? colours["red-ink"] : colours.line
  return (
    <Field
      aria-label={label}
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

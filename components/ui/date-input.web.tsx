import type { ReactNode } from "react"

import { useTheme } from "@/hooks/useTheme"
import { fontOf } from "@/lib/theme/fonts"
import type { DateInputProps } from "./date-input"

export function DateInput({ label, onChange, ...range }: DateInputProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      {...range}
      onChange={(event) => onChange(event.target.value)}
      className="h-12 w-full rounded-md border border-line bg-page px-2 text-ink"
      style={{ colorScheme: useTheme().scheme, fontFamily: fontOf("ja").fontFamily }}
    />
  )
}

import { type ReactNode, useState } from "react"
import { Platform } from "react-native"
import DateTimePicker from "@react-native-community/datetimepicker"
import { useTranslation } from "react-i18next"

import { dayStart, localDate } from "@/core/time/local-time"
import { useFormats } from "@/hooks/useFormats"
import { useTheme } from "@/hooks/useTheme"
import { Button } from "./button"
import { Sheet } from "./sheet"

/** Days are YYYY-MM-DD, and "" is none. */
export interface DateInputProps {
  label: string
  value: string
  min: string
  max: string
  onChange(date: string): void
}

function onDevice(date: string): Date {
  return new Date(dayStart(date, "system"))
}

export function DateInput({ label, value, min, max, onChange }: DateInputProps): ReactNode {
  const { t, i18n } = useTranslation()
  const formats = useFormats()
  // Kept as it was when opened: on Android, new props would reset the day being chosen.
  const [opened, setOpened] = useState<ReactNode>(null)
  const close = (): void => setOpened(null)
  const isInline = Platform.OS === "ios"
  const picker = (
    <DateTimePicker
      mode="date"
      display={isInline ? "inline" : "default"}
      themeVariant={useTheme().scheme}
      locale={i18n.language}
      value={onDevice(value || min)}
      minimumDate={onDevice(min)}
      maximumDate={onDevice(max)}
      onDismiss={close}
      onValueChange={(_event, date) => {
        close()
        onChange(localDate(date.getTime(), "system"))
      }}
    />
  )
  return (
    <>
      <Button
        variant="outline"
        icon="Calendar"
        label={value ? formats.day(value) : t("common.any")}
        onPress={() => {
          // iOS reports no tap on the day that it already shows as chosen.
          if (isInline && !value) onChange(min)
          setOpened(picker)
        }}
      />
      {opened &&
        (isInline ? (
          <Sheet title={label} onClose={close}>
            {opened}
          </Sheet>
        ) : (
          opened
        ))}
    </>
  )
}

import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { ChoiceSheet } from "@/components/ui/choice-sheet"
import { useProfile } from "@/hooks/useProfile"
import { LANGUAGES } from "@/lib/i18n/i18n"
import { allowReminders } from "@/lib/reminders/lesson-reminders"
import { THEMES, usePreferences } from "@/stores/preferences"
import { showToast } from "@/stores/toast"
import { Setting } from "./setting"

export function DeviceSettings(): ReactNode {
  const { t } = useTranslation()
  const preferences = usePreferences()
  const hasLessons = useProfile().role !== "support"
  const languages = LANGUAGES.map((value) => ({ value, label: t(`account.${value}`) }))
  const themes = THEMES.map((value) => ({ value, label: t(`account.${value}`) }))
  const reminderLabel = (on: boolean): string =>
    t(on ? "account.remindersOn" : "account.remindersOff")

  async function setReminders(reminders: boolean): Promise<void> {
    usePreferences.setState({ reminders })
    if (reminders && !(await allowReminders())) showToast(t("account.remindersDenied"), true)
  }

  return (
    <>
      <Setting
        icon="Languages"
        title={t("account.language")}
        value={t(`account.${preferences.language}`)}
      >
        {(sheet) => (
          <ChoiceSheet
            {...sheet}
            choices={languages}
            value={preferences.language}
            onChange={(language) => usePreferences.setState({ language })}
          />
        )}
      </Setting>
      <Setting icon="SunMoon" title={t("account.theme")} value={t(`account.${preferences.theme}`)}>
        {(sheet) => (
          <ChoiceSheet
            {...sheet}
            choices={themes}
            value={preferences.theme}
            onChange={(theme) => usePreferences.setState({ theme })}
          />
        )}
      </Setting>
      {hasLessons && (
        <Setting
          icon="Bell"
          title={t("account.reminders")}
          value={reminderLabel(preferences.reminders)}
        >
          {(sheet) => (
            <ChoiceSheet
              {...sheet}
              choices={[true, false].map((value) => ({ value, label: reminderLabel(value) }))}
              value={preferences.reminders}
              onChange={setReminders}
            />
          )}
        </Setting>
      )}
    </>
  )
}

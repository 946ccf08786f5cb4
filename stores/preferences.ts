import { getLocales } from "expo-localization"
import { changeLanguage } from "i18next"
import { create } from "zustand"

import { type Language, startI18n } from "@/lib/i18n/i18n"
import { deviceStorage } from "@/lib/storage/device-storage"

export const THEMES = ["system", "light", "dark"] as const

interface Preferences {
  language: Language
  theme: (typeof THEMES)[number]
  reminders: boolean
}

const KEY = "preferences"

export const usePreferences = create<Preferences>(() => ({
  language: getLocales()[0].languageCode === "en" ? "en" : "ja",
  theme: "system",
  reminders: true,
  ...deviceStorage.read<Preferences>(KEY),
}))

startI18n(usePreferences.getState().language)

usePreferences.subscribe((preferences, before) => {
  deviceStorage.write(KEY, preferences)
  if (preferences.language !== before.language) changeLanguage(preferences.language)
})

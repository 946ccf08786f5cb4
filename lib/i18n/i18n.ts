import { use } from "i18next"
import { initReactI18next } from "react-i18next"

import { ACCOUNT_TEXT, AUTH_TEXT } from "./text/account"
import { CHAT_TEXT } from "./text/chat"
import { COMMON_TEXT, FIELD_TEXT } from "./text/common"
import { DICTIONARY_TEXT, ENTRY_TEXT } from "./text/dictionary"
import { MATCH_TEXT, PART_TEXT, TONE_TEXT, TOPIC_TEXT } from "./text/dictionary-labels"
import { HOME_TEXT } from "./text/home"
import { BOOKING_TEXT, LESSON_TEXT } from "./text/lessons"
import { PLAN_TEXT } from "./text/plans"
import { REASON_TEXT } from "./text/reasons"
import { ROOM_TEXT } from "./text/room"
import { SCHEDULE_TEXT, STAFF_TEXT } from "./text/staff"
import { DECK_TEXT, MATERIAL_TEXT } from "./text/study"

/** In the order in which each text gives them. */
export const LANGUAGES = ["ja", "en"] as const
export type Language = (typeof LANGUAGES)[number]

const TEXT = {
  account: ACCOUNT_TEXT,
  auth: AUTH_TEXT,
  booking: BOOKING_TEXT,
  chat: CHAT_TEXT,
  common: COMMON_TEXT,
  decks: DECK_TEXT,
  dictionary: DICTIONARY_TEXT,
  entry: ENTRY_TEXT,
  field: FIELD_TEXT,
  home: HOME_TEXT,
  lessons: LESSON_TEXT,
  match: MATCH_TEXT,
  materials: MATERIAL_TEXT,
  part: PART_TEXT,
  plans: PLAN_TEXT,
  reason: REASON_TEXT,
  room: ROOM_TEXT,
  schedule: SCHEDULE_TEXT,
  staff: STAFF_TEXT,
  tone: TONE_TEXT,
  topic: TOPIC_TEXT,
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: {
      translation: { [Group in keyof typeof TEXT]: Record<keyof (typeof TEXT)[Group], string> }
    }
  }
}

function textIn(index: number): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(TEXT).flatMap(([group, texts]) =>
      Object.entries<readonly string[]>(texts).map(([key, pair]) => [
        `${group}.${key}`,
        pair[index],
      ]),
    ),
  )
}

export function startI18n(lng: Language): void {
  use(initReactI18next).init({
    lng,
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((language, index) => [language, { translation: textIn(index) }]),
    ),
    // React shows every value as text.
    interpolation: { escapeValue: false },
  })
}

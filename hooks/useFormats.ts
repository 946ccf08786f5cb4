import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import { createFormats, type Formats } from "@/lib/i18n/formats"
import { useProfile } from "./useProfile"

/** Times and days in the app's language and the profile's zone. */
export function useFormats(): Formats {
  const { t } = useTranslation()
  const { time_zone } = useProfile()
  return useMemo(() => createFormats(t, time_zone), [t, time_zone])
}

import { useTranslation } from "react-i18next"

import type { Booking } from "@/core/contract/bookings"
import { useProfile } from "./useProfile"

/** The other person of a lesson. */
export function usePartner(booking: Booking): { name: string; photoUrl?: string } {
  const { t } = useTranslation()
  if (useProfile().role === "teacher")
    return { name: booking.learner_name ?? t("lessons.formerLearner") }
  return { name: booking.teacher_name, photoUrl: booking.teacher_photo_url }
}

import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import type { Booking } from "@/core/contract/bookings"
import { cancellation, isCancellable } from "@/core/lessons/outcome"
import { useNow } from "@/hooks/useNow"
import { useProfile } from "@/hooks/useProfile"
import { api } from "@/lib/api/client"

interface CancelLessonProps {
  booking: Booking
}

export function CancelLesson({ booking }: CancelLessonProps): ReactNode {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const teaches = useProfile().role === "teacher"
  const now = useNow()
  const timely = cancellation(booking, "learner", now).refund
  if (!isCancellable(booking, now)) return null

  return (
    <>
      <Button variant="outline" label={t("lessons.cancel")} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t("lessons.cancelTitle")}
          message={t(`lessons.${teaches ? "teacher" : "learner"}${timely ? "Timely" : "Late"}`)}
          action={t("lessons.confirmCancel")}
          done={t("lessons.cancelDone")}
          onConfirm={() => api("cancelBooking", { params: { id: booking.id } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { TextForm } from "@/components/ui/text-form"
import { TappableWords } from "@/components/dictionary/tappable-words"
import type { Booking } from "@/core/contract/bookings"
import { ROUTES } from "@/core/contract/routes"
import { tookPlace } from "@/core/lessons/outcome"
import { useProfile } from "@/hooks/useProfile"
import { api } from "@/lib/api/client"
import { RatingCard } from "./rating-card"

interface LessonFollowUpProps {
  booking: Booking
}

/** The teacher writes the lesson note. The learner reads it and rates the lesson. */
export function LessonFollowUp({ booking }: LessonFollowUpProps): ReactNode {
  const { t } = useTranslation()
  const { id, teacher_note: note } = booking

  if (useProfile().role === "teacher") {
    if (booking.state === "cancelled" || booking.learner_name === null) return null
    return (
      <Card>
        <TextForm
          key={note}
          label={t("lessons.note")}
          hint={t("lessons.noteHint")}
          rule={ROUTES.writeLessonNote.body.shape.teacher_note}
          saved={note ?? ""}
          draft={`note:${id}`}
          done={t("common.saved")}
          onSave={(teacher_note) =>
            api("writeLessonNote", { params: { id }, body: { teacher_note } })
          }
        />
      </Card>
    )
  }
  if (!tookPlace(booking) && !note) return null
  return (
    <>
      {tookPlace(booking) && <RatingCard booking={booking} />}
      <Card title={t("lessons.note")}>
        {note ? (
          <Text>
            <TappableWords text={note} />
          </Text>
        ) : (
          <Text variant="secondary">{t("lessons.noNote")}</Text>
        )}
      </Card>
    </>
  )
}

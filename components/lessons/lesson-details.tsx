import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Fact } from "@/components/ui/fact"
import { Shortcut } from "@/components/ui/shortcut"
import { Transcript } from "@/components/chat/transcript"
import type { Booking } from "@/core/contract/bookings"
import { refundDeadline, roomOpens } from "@/core/lessons/timing"
import { useConversation } from "@/hooks/useConversation"
import { useFormats } from "@/hooks/useFormats"
import { useProfile } from "@/hooks/useProfile"
import { useUnitChoices } from "@/hooks/useUnitChoices"
import { CancelLesson } from "./cancel-lesson"
import { JoinButton } from "./join-button"
import { LessonFollowUp } from "./lesson-follow-up"
import { LessonRow } from "./lesson-row"
import { ZoneNote } from "./zone-note"

interface LessonDetailsProps {
  booking: Booking
}

export function LessonDetails({ booking }: LessonDetailsProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const teaches = useProfile().role === "teacher"
  const unit = useUnitChoices().find((choice) => choice.value === booking.material_unit_id)
  const chat = useConversation(booking.room_id)
  const ahead = booking.state === "booked"

  return (
    <>
      <Card rows={<LessonRow booking={booking} opens={false} />} />
      <JoinButton booking={booking} />
      <Card>
        <Fact label={t("booking.paidBy")} value={t(`booking.${booking.paid_by}`)} />
        {ahead && (
          <Fact label={t("lessons.roomOpens")} value={formats.dateTime(roomOpens(booking))} />
        )}
        {ahead && !teaches && (
          <Fact
            label={t("booking.freeUntil")}
            value={formats.dateTime(refundDeadline(booking.starts_at))}
          />
        )}
        {teaches && booking.rating !== null && (
          <Fact label={t("lessons.rating")} value={t("lessons.stars", { n: booking.rating })} />
        )}
        <ZoneNote at={booking.starts_at} />
      </Card>
      <LessonFollowUp booking={booking} />
      {unit && (
        <Shortcut
          icon="BookOpen"
          href={`/materials/${unit.value}`}
          title={t("booking.material")}
          subtitle={unit.label}
        />
      )}
      {teaches && booking.learner_name !== null && booking.state !== "cancelled" && (
        <Shortcut
          icon="User"
          href={`/learners/${booking.learner_id}`}
          title={t("staff.file")}
          subtitle={booking.learner_name}
        />
      )}
      {Boolean(chat.data?.length) && (
        <Card title={t("room.chat")}>
          <Transcript conversation={chat} />
        </Card>
      )}
      <CancelLesson booking={booking} />
    </>
  )
}

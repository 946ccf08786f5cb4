import type { ReactNode } from "react"
import { View } from "react-native"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Avatar } from "@/components/ui/avatar"
import { Badge } from "@/components/ui/badge"
import { Row } from "@/components/ui/row"
import type { Tone } from "@/components/ui/tones"
import type { Booking } from "@/core/contract/bookings"
import type { BookingState } from "@/core/lessons/outcome"
import { useFormats } from "@/hooks/useFormats"
import { usePartner } from "@/hooks/usePartner"
import { JoinButton } from "./join-button"

const STATE_TONES: Record<BookingState, Tone> = {
  booked: "blue",
  in_progress: "amber",
  completed: "green",
  cancelled: "plain",
  no_show_learner: "red",
  no_show_teacher: "red",
}

interface LessonRowProps {
  booking: Booking
  /** Whether it leads to the lesson's screen and its room. */
  opens?: boolean
  children?: ReactNode
}

export function LessonRow({ booking, opens = true, children }: LessonRowProps): ReactNode {
  const { t } = useTranslation()
  const partner = usePartner(booking)
  return (
    <Row
      leading={<Avatar photoUrl={partner.photoUrl} />}
      title={useFormats().lessonTime(booking)}
      subtitle={partner.name}
      footer={opens && <JoinButton booking={booking} className="mx-4 mb-3" />}
      onPress={opens ? () => router.push(`/lessons/${booking.id}`) : undefined}
    >
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone={STATE_TONES[booking.state]} label={t(`lessons.${booking.state}`)} />
        {booking.refunded && <Badge tone="green" label={t("lessons.refunded")} />}
        {Boolean(booking.teacher_note) && <Badge label={t("lessons.hasNote")} />}
      </View>
      {children}
    </Row>
  )
}

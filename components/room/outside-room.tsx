import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { LessonFollowUp } from "@/components/lessons/lesson-follow-up"
import { LessonRow } from "@/components/lessons/lesson-row"
import { ZoneNote } from "@/components/lessons/zone-note"
import type { Booking } from "@/core/contract/bookings"
import { type roomStatus, tookPlace } from "@/core/lessons/outcome"

interface OutsideRoomProps {
  booking: Booking
  status: ReturnType<typeof roomStatus>
  onRejoin(): void
}

/** Before the room opens, after leaving it, and once it has closed. */
export function OutsideRoom({ booking, status, onRejoin }: OutsideRoomProps): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {tookPlace(booking) && (
        <Text variant="display" className="mt-4 text-center">
          {t("room.wellDone")}
        </Text>
      )}
      <Text className="text-center">{t(status === "open" ? "room.left" : `reason.${status}`)}</Text>
      <Card rows={<LessonRow booking={booking} opens={false} />} />
      <ZoneNote at={booking.starts_at} className="-mt-2" />
      <LessonFollowUp booking={booking} />
      {status === "open" && (
        <Button variant="outline" label={t("room.rejoin")} onPress={onRejoin} />
      )}
      <Button size="large" label={t("room.home")} onPress={() => router.dismissTo("/")} />
    </>
  )
}

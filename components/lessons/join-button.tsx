import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Button, type ButtonProps } from "@/components/ui/button"
import type { Booking } from "@/core/contract/bookings"
import { roomStatus } from "@/core/lessons/outcome"
import { roomOpens } from "@/core/lessons/timing"
import { iso, MINUTE } from "@/core/time/local-time"
import { useAction } from "@/hooks/useAction"
import { useIsDemo } from "@/hooks/useIsDemo"
import { useByClock } from "@/hooks/useNow"

interface JoinButtonProps extends Pick<ButtonProps, "variant" | "className"> {
  booking: Booking
}

/** Join while the room is open. Before that, the demo offers to move its clock there. */
export function JoinButton({ booking, variant, className }: JoinButtonProps): ReactNode {
  const { t } = useTranslation()
  const status = useByClock((now) => roomStatus(booking, now))
  const demo = useIsDemo()
  const skip = useAction("moveClock")

  if (status === "open") {
    return (
      <Button
        variant={variant ?? "lesson"}
        className={className}
        icon="Video"
        label={t("lessons.join")}
        onPress={() => router.push(`/room/${booking.id}`)}
      />
    )
  }
  if (status === "room_closed" || !demo) return null
  return (
    <Button
      variant={variant ?? "outline"}
      className={className}
      size="small"
      icon="FastForward"
      label={t("lessons.skipTo")}
      busy={skip.isPending}
      onPress={() => skip.mutate({ body: { now: iso(roomOpens(booking) + MINUTE) } })}
    />
  )
}

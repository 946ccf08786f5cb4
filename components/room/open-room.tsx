import type { ReactNode } from "react"

import type { Booking } from "@/core/contract/bookings"
import { useRoom } from "@/hooks/useRoom"
import { LiveLesson } from "./live-lesson"
import { Lobby } from "./lobby"

interface OpenRoomProps {
  booking: Booking
  onLeave(): void
}

export function OpenRoom({ booking, onLeave }: OpenRoomProps): ReactNode {
  const room = useRoom(booking)
  if (room.step !== "joined") return <Lobby booking={booking} room={room} />
  return <LiveLesson booking={booking} room={room} onLeave={onLeave} />
}

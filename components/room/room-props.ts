import type { Booking } from "@/core/contract/bookings"
import type { LiveRoom } from "@/hooks/useRoom"

export interface RoomProps {
  booking: Booking
  room: LiveRoom
}

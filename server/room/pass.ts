import { createHmac } from "node:crypto"

import type { IceServer } from "@/core/contract/bookings"
import { Refusal } from "@/core/contract/reasons"
import { roomStatus } from "@/core/lessons/outcome"
import { roomCloses } from "@/core/lessons/timing"
import { MINUTE, SECOND } from "@/core/time/local-time"
import type { BookingRow } from "@/server/db/schema/lessons"
import type { School } from "@/server/school"

interface RoomClaims {
  booking_id: string
  profile_id: string
}

export function requireOpenRoom(lesson: BookingRow, now: number): void {
  const status = roomStatus(lesson, now)
  if (status !== "open") throw new Refusal(status)
}

/** coturn's shared-secret credentials, good until just after the room closes by the real clock. */
function relayFor({ settings, clockOffset }: School, lesson: BookingRow): IceServer[] {
  const { TURN_URLS, TURN_SECRET } = settings
  if (!TURN_URLS || !TURN_SECRET) return []
  const expiry = Math.ceil((roomCloses(lesson) + MINUTE - clockOffset) / SECOND)
  const username = `${expiry}:${lesson.room_id}`
  const credential = createHmac("sha1", TURN_SECRET).update(username).digest("base64")
  return [{ urls: TURN_URLS, username, credential }]
}

export function issueRoomPass(
  school: School,
  lesson: BookingRow,
  profile_id: string,
): { token: string; ice_servers: IceServer[] } {
  requireOpenRoom(lesson, school.now())
  const claims: RoomClaims = { booking_id: lesson.id, profile_id }
  return { token: school.signer.seal("room", claims), ice_servers: relayFor(school, lesson) }
}

/** The booking that a room token opens. A token is no use to anyone but its holder. */
export function readRoomToken(school: School, token: string, profileId: string): string {
  const claims = school.signer.unseal<RoomClaims>("room", token)
  if (claims?.profile_id !== profileId) throw new Refusal("forbidden")
  return claims.booking_id
}

import { eq } from "drizzle-orm"

import { Refusal } from "@/core/contract/reasons"
import type { EventPayload, ServerEvents } from "@/core/contract/socket"
import { iso } from "@/core/time/local-time"
import { seatOf } from "@/server/bookings/queries"
import { found, one } from "@/server/db/rows"
import { type BookingRow, bookings } from "@/server/db/schema/lessons"
import type { School } from "@/server/school"
import { announce, callAudience, roomAudience, seatAudience, tell } from "@/server/sockets/audience"
import type { Connection, EventHandlers } from "@/server/sockets/connection"
import { readRoomToken, requireOpenRoom } from "./pass"

function tellPeer<Event extends keyof ServerEvents>(
  { io }: School,
  { user }: Connection,
  event: Event,
  payload: ServerEvents[Event] & { room_id: string },
): void {
  const peer = seatOf(user) === "teacher" ? "learner" : "teacher"
  tell(io, [seatAudience(payload.room_id, peer)], event, payload)
}

/** A socket holds its seat from entering until it leaves, is replaced or the lesson ends. */
function holdsSeat({ socket, user }: Connection, roomId: string): boolean {
  return socket.rooms.has(seatAudience(roomId, seatOf(user)))
}

function requireSeat(connection: Connection, roomId: string): void {
  if (!holdsSeat(connection, roomId)) throw new Refusal("forbidden")
}

export function leaveSeat(school: School, connection: Connection, hung_up: boolean): void {
  const { call, socket, user } = connection
  connection.call = null
  if (!call) return
  socket.leave(callAudience(call.room_id, seatOf(user), call.call_id))
  if (!holdsSeat(connection, call.room_id)) return
  socket.leave(seatAudience(call.room_id, seatOf(user)))
  tellPeer(school, connection, "room_peer_left", { ...call, hung_up })
}

/** Gives the lesson with the id of the call that held the seat until now. */
function recordAttendance(
  school: School,
  { user }: Connection,
  { token, call_id, resume }: EventPayload<"room_enter">,
): Promise<BookingRow> {
  const self = eq(bookings.id, readRoomToken(school, token, user.id))
  const seat = seatOf(user)
  return school.db.transaction(async (tx) => {
    const lesson = one(await tx.select().from(bookings).where(self).for("no key update"))
    requireOpenRoom(lesson, school.now())
    if (resume && lesson[`${seat}_call_id`] !== call_id) throw new Refusal("replaced")

    lesson[`${seat}_joined_at`] ??= iso(school.now())
    const { learner_joined_at, teacher_joined_at } = lesson
    const state = learner_joined_at && teacher_joined_at ? "in_progress" : "booked"
    await tx
      .update(bookings)
      .set({ state, learner_joined_at, teacher_joined_at, [`${seat}_call_id`]: call_id })
      .where(self)
    return lesson
  })
}

export const ROOM_EVENTS: EventHandlers<"room_enter" | "room_leave" | "room_signal" | "room_page"> =
  {
    async room_enter(school, connection, payload) {
      const lesson = await recordAttendance(school, connection, payload)
      const { room_id } = lesson
      const { socket, user } = connection
      if (connection.call?.call_id !== payload.call_id) leaveSeat(school, connection, true)

      const seat = seatOf(user)
      // By call and not by seat, or two devices that enter at once would unseat each other.
      const earlierDevice = socket.to(callAudience(room_id, seat, lesson[`${seat}_call_id`]))
      connection.call = { room_id, call_id: payload.call_id }
      earlierDevice.emit("room_replaced", connection.call)
      earlierDevice.socketsLeave(seatAudience(room_id, seat))
      await socket.join([seatAudience(room_id, seat), callAudience(room_id, seat, payload.call_id)])

      if (!payload.resume) announce(school.io, [lesson.learner_id, lesson.teacher_id], "lessons")
      return { room_id, unit_id: lesson.material_unit_id, page: lesson.material_page }
    },

    room_leave(school, connection, { call_id }) {
      if (connection.call?.call_id === call_id) leaveSeat(school, connection, true)
      return null
    },

    room_signal(school, connection, signal) {
      requireSeat(connection, signal.room_id)
      tellPeer(school, connection, "room_signal", signal)
      return null
    },

    async room_page(school, connection, turn) {
      requireSeat(connection, turn.room_id)
      if (turn.unit_id) found(school.materials.units.get(turn.unit_id))
      await school.db
        .update(bookings)
        .set({ material_unit_id: turn.unit_id, material_page: turn.page })
        .where(eq(bookings.room_id, turn.room_id))
      // The sender hears it too, so that turns made at the same moment end on one page.
      tell(school.io, roomAudience(turn.room_id), "room_page", turn)
      return null
    },
  }

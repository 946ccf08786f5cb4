import { and, eq, inArray, not } from "drizzle-orm"

import type { BOOKING_ROUTES } from "@/core/contract/bookings"
import { Refusal } from "@/core/contract/reasons"
import { cancellation, isCancellable, LIVE_STATES, tookPlace } from "@/core/lessons/outcome"
import { found } from "@/server/db/rows"
import { bookings } from "@/server/db/schema/lessons"
import type { Handlers } from "@/server/http/handler"
import { issueRoomPass } from "@/server/room/pass"
import { announce } from "@/server/sockets/audience"
import { bookLesson } from "./book"
import { endLesson } from "./end-lesson"
import { pageOfBookings, readOwnBooking, seatOf } from "./queries"

export const BOOKING_HANDLERS: Handlers<typeof BOOKING_ROUTES> = {
  async book(school, { user, body, headers }) {
    if (body.material_unit_id) found(school.materials.units.get(body.material_unit_id))
    const idempotency_key = headers["idempotency-key"]
    const booking = await bookLesson(school, { ...body, learner_id: user.id, idempotency_key })
    announce(school.io, [user.id, booking.teacher_id], "lessons")
    return booking
  },

  async bookings({ db }, { user, query }) {
    const past = query.when === "past"
    const live = inArray(bookings.state, LIVE_STATES)
    const filter = and(eq(bookings[`${seatOf(user)}_id`], user.id), past ? not(live) : live)
    const page = await pageOfBookings(db, filter, query, past)
    return { ...page, total: await db.$count(bookings, filter) }
  },

  booking: ({ db }, { user, params }) => readOwnBooking(db, user.id, params.id),

  async cancelBooking(school, { user, params }) {
    await endLesson(school, await readOwnBooking(school.db, user.id, params.id), (lesson, now) =>
      isCancellable(lesson, now) ? cancellation(lesson, seatOf(user), now) : null,
    )
    const booking = await readOwnBooking(school.db, user.id, params.id)
    if (booking.state !== "cancelled") throw new Refusal("not_cancellable")
    return booking
  },

  async rateLesson({ db }, { user, params, body }) {
    const booking = await readOwnBooking(db, user.id, params.id)
    if (!tookPlace(booking)) throw new Refusal("not_held")
    await db.update(bookings).set(body).where(eq(bookings.id, booking.id))
    return { ...booking, ...body }
  },

  async writeLessonNote({ db, io }, { user, params, body }) {
    const booking = await readOwnBooking(db, user.id, params.id)
    // Nothing more is written about a learner who has left.
    if (booking.learner_name === null) throw new Refusal("not_found")
    await db.update(bookings).set(body).where(eq(bookings.id, booking.id))
    announce(io, [booking.learner_id], "lessons")
    return { ...booking, ...body }
  },

  roomToken: async (school, { user, params }) =>
    issueRoomPass(school, await readOwnBooking(school.db, user.id, params.id), user.id),
}

/** The queries of making a booking, prepared so that they keep up with the evening rush. */
import { and, asc, eq, getTableColumns, inArray, or, type SQL, sql } from "drizzle-orm"

import { LIVE_STATES } from "@/core/lessons/outcome"
import { type Blanks, prepared } from "@/server/db/database"
import { bookings, slots } from "@/server/db/schema/lessons"
import { profiles, teacherProfiles } from "@/server/db/schema/people"
import { TEACHER_BADGE } from "@/server/teachers/queries"

type NewBooking = typeof bookings.$inferInsert
type Given<Name extends keyof NewBooking> = Blanks<Required<Pick<NewBooking, Name>>>

/** With `= any(…)`, PostgreSQL would not know how few they are, and would plan each time anew. */
function among({ slot_ids }: Given<"slot_ids">): SQL {
  return sql`${slots.id} in ((${slot_ids}::uuid[])[1], (${slot_ids}::uuid[])[2])`
}

/** The learner's lessons to come, and any booking that was made with this key. */
export const selectEarlier = prepared((tx, order: Given<"learner_id" | "idempotency_key">) => {
  const { id, starts_at, ends_at, idempotency_key, learner_id, state } = bookings
  const hasKey = eq(idempotency_key, order.idempotency_key)
  return tx
    .select({ id, starts_at, ends_at, hasKey })
    .from(bookings)
    .where(and(eq(learner_id, order.learner_id), or(inArray(state, LIVE_STATES), hasKey)))
})

/** In time order, so that two 50-minute requests cannot deadlock. */
export const lockSlots = prepared((tx, order: Given<"slot_ids">) =>
  tx
    .select({ ...getTableColumns(slots), ...TEACHER_BADGE, active: profiles.active })
    .from(slots)
    .innerJoin(profiles, eq(profiles.id, slots.teacher_id))
    .innerJoin(teacherProfiles, eq(teacherProfiles.profile_id, slots.teacher_id))
    .where(among(order))
    .orderBy(asc(slots.starts_at))
    .for("no key update", { of: slots }),
)

/** Also marks the booking's slots as booked. Gives what the database filled in. */
export const insertBooking = prepared((tx, booking: Blanks<NewBooking>) => {
  const { room_id, state, refunded, rating, teacher_note } = bookings
  const { learner_joined_at, teacher_joined_at } = bookings
  const attendance = { learner_joined_at, teacher_joined_at }
  return tx
    .with(tx.$with("taken").as(tx.update(slots).set({ state: "booked" }).where(among(booking))))
    .insert(bookings)
    .values(booking)
    .returning({ room_id, state, refunded, rating, teacher_note, ...attendance })
})

/** The queries of making a booking, prepared so that they keep up with the evening rush. */
import { and, asc, eq, getTableColumns, gt, inArray, lt, type SQL, sql } from "drizzle-orm"

import { LIVE_STATES } from "@/core/lessons/outcome"
import { type Blanks, prepared } from "@/server/db/database"
import { bookings, slots } from "@/server/db/schema/lessons"
import { profiles, teacherProfiles } from "@/server/db/schema/people"
import { TEACHER_BADGE } from "@/server/teachers/queries"
import { selectBookings } from "./queries"

type NewBooking = typeof bookings.$inferInsert
type Given<Name extends keyof NewBooking> = Blanks<Required<Pick<NewBooking, Name>>>

function among({ slot_ids }: Given<"slot_ids">): SQL {
  return sql`${slots.id} = any(${slot_ids})`
}

export const selectByKey = prepared((tx, order: Given<"learner_id" | "idempotency_key">) =>
  selectBookings(tx).where(
    and(
      eq(bookings.learner_id, order.learner_id),
      eq(bookings.idempotency_key, order.idempotency_key),
    ),
  ),
)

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

export const selectClashes = prepared((tx, lesson: Given<"learner_id" | "starts_at" | "ends_at">) =>
  tx
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.learner_id, lesson.learner_id),
        inArray(bookings.state, LIVE_STATES),
        lt(bookings.starts_at, lesson.ends_at),
        gt(bookings.ends_at, lesson.starts_at),
      ),
    ),
)

export const insertBooking = prepared((tx, booking: Blanks<NewBooking>) =>
  tx.insert(bookings).values(booking).returning(),
)

export const takeSlots = prepared((tx, order: Given<"slot_ids">) =>
  tx.update(slots).set({ state: "booked" }).where(among(order)),
)

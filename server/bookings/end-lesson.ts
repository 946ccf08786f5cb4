import { and, eq, gt, inArray, lt, lte } from "drizzle-orm"

import { isLive, LIVE_STATES, type Outcome, roomStatus, settlement } from "@/core/lessons/outcome"
import { NO_SHOW_AFTER } from "@/core/lessons/timing"
import { iso, millis } from "@/core/time/local-time"
import { lockProfile, updateProfile } from "@/server/accounts/profiles"
import type { Db } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { type BookingRow, bookings, slots } from "@/server/db/schema/lessons"
import { outages } from "@/server/db/schema/operations"
import { profiles } from "@/server/db/schema/people"
import { grantTickets, refundTickets } from "@/server/paying/ledger"
import type { School } from "@/server/school"
import { announce, emptyRoom } from "@/server/sockets/audience"

async function repay(tx: Db, lesson: BookingRow, outcome: Outcome, now: number): Promise<void> {
  const { id, learner_id, paid_by } = lesson
  if (!learner_id || !outcome.refund) return
  // A plan needs nothing here: it counts only the bookings that were not refunded.
  if (paid_by === "trial") await updateProfile(tx, learner_id, { trial_used: false })
  if (paid_by === "ticket") await refundTickets(tx, learner_id, id, now)
  if (outcome.bonus)
    await grantTickets(tx, { learner_id, reason: "adjustment", booking_id: id }, 1, now)
}

/** The one way that a booking ends. Under the locks, a lesson that has ended is left alone. */
export async function endLesson(
  school: School,
  { id, learner_id }: Pick<BookingRow, "id" | "learner_id">,
  decide: (lesson: BookingRow, now: number) => Outcome | null,
): Promise<void> {
  const ended = await school.db.transaction(async (tx) => {
    if (learner_id) await lockProfile(tx, learner_id)
    const self = eq(bookings.id, id)
    const lesson = one(await tx.select().from(bookings).where(self).for("no key update"))
    const now = school.now()
    const outcome = isLive(lesson) && decide(lesson, now)
    if (!outcome) return null

    if (outcome.state === "cancelled") {
      const teaching = and(eq(profiles.id, lesson.teacher_id), profiles.active)
      const state = (await tx.$count(profiles, teaching)) ? "open" : "closed"
      // One at a time, in the time order in which a new booking locks them.
      for (const slotId of lesson.slot_ids) {
        await tx.update(slots).set({ state }).where(eq(slots.id, slotId))
      }
    }
    await tx.update(bookings).set({ state: outcome.state, refunded: outcome.refund }).where(self)
    await repay(tx, lesson, outcome, now)
    return lesson
  })
  if (!ended) return
  emptyRoom(school.io, ended.room_id)
  announce(school.io, [ended.learner_id, ended.teacher_id], "lessons")
}

async function wasDownAtStart(db: Db, { starts_at }: BookingRow): Promise<boolean> {
  const lastEntry = iso(millis(starts_at) + NO_SHOW_AFTER)
  return (
    (await db.$count(
      outages,
      and(lt(outages.began_at, lastEntry), gt(outages.ended_at, starts_at)),
    )) > 0
  )
}

/** Settles every lesson whose room has closed. */
export async function settleLessons(school: School): Promise<void> {
  const begun = await school.db
    .select()
    .from(bookings)
    .where(
      and(
        inArray(bookings.state, LIVE_STATES),
        lte(bookings.starts_at, iso(school.now() - NO_SHOW_AFTER)),
      ),
    )
  const isOver = (lesson: BookingRow): boolean => roomStatus(lesson, school.now()) === "room_closed"
  for (const due of begun.filter(isOver)) {
    const wasDown = await wasDownAtStart(school.db, due)
    await endLesson(school, due, (lesson) => (isOver(lesson) ? settlement(lesson, wasDown) : null))
  }
}

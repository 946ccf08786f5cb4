import { and, eq, inArray, lte, or } from "drizzle-orm"

import { cancellation, LIVE_STATES } from "@/core/lessons/outcome"
import { DAY, iso } from "@/core/time/local-time"
import { endLesson } from "@/server/bookings/end-lesson"
import { threads } from "@/server/db/schema/chat"
import { bookings, slots } from "@/server/db/schema/lessons"
import { ticketLedger } from "@/server/db/schema/paying"
import {
  dedicatedAssignments,
  deletionRequests,
  type ProfileRow,
  profiles,
} from "@/server/db/schema/people"
import type { School } from "@/server/school"
import { disconnectPerson } from "@/server/sockets/audience"
import { updateProfile } from "./profiles"
import { endSessions } from "./sessions"

/** Leaves the rest of the promised 30 days for old backups to be discarded. */
const ERASE_AFTER = DAY

/**
 * Closes an account: a learner's at their own request, staff's by the operator. It signs every
 * device out, cancels the lessons and passes the person's questions back to the other teachers.
 */
export async function closeAccount(school: School, { id, role }: ProfileRow): Promise<void> {
  const { db } = school
  const assigned = dedicatedAssignments
  await db.transaction(async (tx) => {
    const credentials = role === "learner" ? { email: null, password_hash: null } : {}
    await updateProfile(tx, id, { active: false, ...credentials })
    await endSessions(tx, id)
    await tx
      .update(slots)
      .set({ state: "closed" })
      .where(and(eq(slots.teacher_id, id), eq(slots.state, "open")))
    await tx
      .update(assigned)
      .set({ active: false })
      .where(or(eq(assigned.learner_id, id), eq(assigned.teacher_id, id)))
    const taken = eq(threads.assignee_id, id)
    await tx
      .update(threads)
      .set({ assignee_id: null })
      .where(and(taken, eq(threads.kind, "qa")))
    await tx
      .update(threads)
      .set({ state: "closed" })
      .where(or(taken, eq(threads.learner_id, id)))
    if (role !== "learner") return
    await tx
      .insert(deletionRequests)
      .values({ learner_id: id, requested_at: iso(school.now()), state: "pending" })
      .onConflictDoNothing()
  })
  disconnectPerson(school.io, id)
  await cancelOrphanedLessons(school)
}

/** Also a job, in case a server died between closing an account and this step. */
export async function cancelOrphanedLessons(school: School): Promise<void> {
  for (const seat of ["learner", "teacher"] as const) {
    const orphans = await school.db
      .select({ id: bookings.id, learner_id: bookings.learner_id })
      .from(bookings)
      .innerJoin(profiles, eq(profiles.id, bookings[`${seat}_id`]))
      .where(and(inArray(bookings.state, LIVE_STATES), eq(profiles.active, false)))
    for (const orphan of orphans) {
      await endLesson(school, orphan, (lesson, now) => cancellation(lesson, seat, now))
    }
  }
}

/** Deletes each closed account's profile. Rows that outlive it lose their free text first. */
export async function eraseClosedAccounts(school: School): Promise<void> {
  const requests = deletionRequests
  const due = await school.db
    .select({ id: profiles.id })
    .from(requests)
    .innerJoin(profiles, eq(profiles.id, requests.learner_id))
    .where(lte(requests.requested_at, iso(school.now() - ERASE_AFTER)))

  for (const { id } of due) {
    const erasure = school.db.transaction(async (tx) => {
      await tx.update(requests).set({ state: "done" }).where(eq(requests.learner_id, id))
      // PostgreSQL would check the link to the plan before its cascade had cleared it.
      await tx
        .update(bookings)
        .set({
          teacher_note: null,
          idempotency_key: null,
          learner_call_id: null,
          subscription_id: null,
        })
        .where(eq(bookings.learner_id, id))
      await tx.update(ticketLedger).set({ note: null }).where(eq(ticketLedger.learner_id, id))
      await tx.delete(profiles).where(eq(profiles.id, id))
    })
    // One that fails must not hold up those behind it.
    await erasure.catch((err) => school.log.error({ err }, "account not erased"))
  }
}

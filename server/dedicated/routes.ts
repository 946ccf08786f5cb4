import { and, eq, ne, sql } from "drizzle-orm"

import type { DEDICATED_ROUTES } from "@/core/contract/learners"
import { Refusal } from "@/core/contract/reasons"
import { iso } from "@/core/time/local-time"
import { lockActive } from "@/server/accounts/profiles"
import type { Db } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { threads } from "@/server/db/schema/chat"
import { dedicatedAssignments as assignments } from "@/server/db/schema/people"
import type { Handlers } from "@/server/http/handler"
import { announce } from "@/server/sockets/audience"
import { readDedicated } from "./queries"

const LEARNERS_PER_TEACHER = 3

/** The teacher's lock holds the cap under simultaneous requests. The curriculum carries over. */
async function beginCourse(
  tx: Db,
  learner_id: string,
  teacher_id: string,
  now: number,
): Promise<void> {
  await lockActive(tx, teacher_id, "teacher")
  const others = and(
    eq(assignments.teacher_id, teacher_id),
    ne(assignments.learner_id, learner_id),
    assignments.active,
  )
  if ((await tx.$count(assignments, others)) >= LEARNERS_PER_TEACHER)
    throw new Refusal("teacher_full")

  await tx
    .insert(assignments)
    .values({ learner_id, teacher_id, active: true })
    .onConflictDoUpdate({ target: assignments.learner_id, set: { teacher_id, active: true } })
  await tx
    .insert(threads)
    .values({ kind: "dedicated", learner_id, assignee_id: teacher_id, updated_at: iso(now) })
    .onConflictDoUpdate({
      target: [threads.learner_id, threads.assignee_id],
      targetWhere: sql`kind = 'dedicated'`,
      set: { state: "answered" },
      setWhere: eq(threads.state, "closed"),
    })
}

export const DEDICATED_HANDLERS: Handlers<typeof DEDICATED_ROUTES> = {
  dedicated: async ({ db }, { user }) => ({ dedicated: await readDedicated(db, user.id) }),

  async assignTeacher({ db, io, now }, { params: { id }, body: { teacher_id } }) {
    const formerTeacher = await db.transaction(async (tx) => {
      await lockActive(tx, id, "learner")
      const former = await readDedicated(tx, id)
      if (teacher_id) await beginCourse(tx, id, teacher_id, now())
      else await tx.update(assignments).set({ active: false }).where(eq(assignments.learner_id, id))
      const withOtherTeachers = and(
        eq(threads.kind, "dedicated"),
        eq(threads.learner_id, id),
        teacher_id ? ne(threads.assignee_id, teacher_id) : undefined,
      )
      await tx.update(threads).set({ state: "closed" }).where(withOtherTeachers)
      return former?.teacher_id ?? null
    })
    announce(io, [id, teacher_id, formerTeacher], "everything")
    return {}
  },

  async writeCurriculum({ db, io }, { user, params, body }) {
    const own = and(
      eq(assignments.learner_id, params.id),
      eq(assignments.teacher_id, user.id),
      assignments.active,
    )
    one(await db.update(assignments).set(body).where(own).returning())
    announce(io, [params.id], "everything")
    return {}
  },
}

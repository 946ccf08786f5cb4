import { and, eq, getTableColumns } from "drizzle-orm"

import type { LEARNER_ROUTES } from "@/core/contract/learners"
import { lockActive } from "@/server/accounts/profiles"
import { pageOfBookings } from "@/server/bookings/queries"
import { readPage } from "@/server/db/rows"
import { bookings } from "@/server/db/schema/lessons"
import { ticketLedger } from "@/server/db/schema/paying"
import { learnerNotes, profiles } from "@/server/db/schema/people"
import { readDedicated } from "@/server/dedicated/queries"
import type { Handlers } from "@/server/http/handler"
import { readEntitlement } from "@/server/paying/entitlement"
import { grantTickets, spendableLots, takeTickets } from "@/server/paying/ledger"
import { announce } from "@/server/sockets/audience"
import { asSeenBy, knownTo, namedLike, readLearner } from "./queries"

export const LEARNER_HANDLERS: Handlers<typeof LEARNER_ROUTES> = {
  async learners({ db }, { user, query }) {
    const order = { table: profiles, by: "created_at", latestFirst: true } as const
    const { rows, next } = await readPage(query, order, (page) =>
      db
        .select()
        .from(profiles)
        .where(and(knownTo(db, user), namedLike(query.q, user), page.after))
        .orderBy(...page.order)
        .limit(page.limit),
    )
    return { learners: rows.map((learner) => asSeenBy(user, learner)), next }
  },

  async learner({ db }, { user, params }) {
    const learner = asSeenBy(user, await readLearner(db, user, params.id))
    const [file] = await db
      .select()
      .from(learnerNotes)
      .where(and(eq(learnerNotes.learner_id, learner.id), eq(learnerNotes.teacher_id, user.id)))
    const course = await readDedicated(db, learner.id)
    const maySeeCourse = user.role === "support" || course?.teacher_id === user.id
    return { ...learner, notes: file?.notes ?? "", dedicated: maySeeCourse ? course : null }
  },

  async learnerLessons({ db }, { user, params, query }) {
    const learner = await readLearner(db, user, params.id)
    const taught = user.role === "teacher" ? eq(bookings.teacher_id, user.id) : undefined
    return pageOfBookings(db, and(eq(bookings.learner_id, learner.id), taught), query, true)
  },

  async writeLearnerNotes({ db }, { user, params, body }) {
    const learner = await readLearner(db, user, params.id)
    await db
      .insert(learnerNotes)
      .values({ learner_id: learner.id, teacher_id: user.id, ...body })
      .onConflictDoUpdate({ target: [learnerNotes.learner_id, learnerNotes.teacher_id], set: body })
    return {}
  },

  async ledger({ db, now }, { user, params, query }) {
    const learner = await readLearner(db, user, params.id)
    const order = { table: ticketLedger, by: "created_at", latestFirst: true } as const
    const ledger = await readPage(query, order, (page) =>
      db
        .select({ ...getTableColumns(ticketLedger), agent_name: profiles.display_name })
        .from(ticketLedger)
        .leftJoin(profiles, eq(profiles.id, ticketLedger.agent_id))
        .where(and(eq(ticketLedger.learner_id, learner.id), page.after))
        .orderBy(...page.order)
        .limit(page.limit),
    )
    return { ...ledger, entitlement: await readEntitlement(db, learner, now()) }
  },

  async adjustTickets(school, { user, params, body: { id, delta, note } }) {
    const learner_id = params.id
    const cause = {
      learner_id,
      reason: "adjustment",
      adjustment_id: id,
      agent_id: user.id,
      note,
    } as const
    const entitlement = await school.db.transaction(async (tx) => {
      const learner = await lockActive(tx, learner_id, "learner")
      const now = school.now()
      const earlier = and(
        eq(ticketLedger.learner_id, learner_id),
        eq(ticketLedger.adjustment_id, id),
      )
      if ((await tx.$count(ticketLedger, earlier)) === 0) {
        if (delta > 0) await grantTickets(tx, cause, delta, now)
        else await takeTickets(tx, cause, -delta, await spendableLots(tx, learner_id, now), now)
      }
      return readEntitlement(tx, learner, now)
    })
    announce(school.io, [learner_id], "lessons")
    return entitlement
  },
}

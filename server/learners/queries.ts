import { and, arrayContains, type Column, eq, ne, type SQL, sql } from "drizzle-orm"

import { halfWidth } from "@/core/contract/fields"
import type { Learner } from "@/core/contract/learners"
import type { Db } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { bookings } from "@/server/db/schema/lessons"
import {
  dedicatedAssignments,
  foldedName,
  nameAndAddress,
  type ProfileRow,
  pairsOf,
  piecesOf,
  profiles,
} from "@/server/db/schema/people"

/** Support knows every learner. A teacher knows those booked with them or dedicated to them. */
export function knownTo(db: Db, staff: ProfileRow, onlyId?: string): SQL | undefined {
  const isWanted = (id: Column): SQL | undefined => (onlyId ? eq(id, onlyId) : undefined)
  const isLearner = and(eq(profiles.role, "learner"), profiles.active, isWanted(profiles.id))
  if (staff.role === "support") return isLearner
  const { learner_id, teacher_id, active } = dedicatedAssignments
  const own = db
    .select({ id: bookings.learner_id })
    .from(bookings)
    .where(
      and(
        eq(bookings.teacher_id, staff.id),
        ne(bookings.state, "cancelled"),
        isWanted(bookings.learner_id),
      ),
    )
    .union(
      db
        .select({ id: learner_id })
        .from(dedicatedAssignments)
        .where(and(eq(teacher_id, staff.id), active)),
    )
  // As an array, or the planner would read every profile to find a few hundred.
  return and(isLearner, sql`${profiles.id} = any(array${own})`)
}

/** Ignores case, width and spaces. Only support, who may see addresses, searches them. */
export function namedLike(query: string, staff: ProfileRow): SQL | undefined {
  const wanted = halfWidth(query).replaceAll(" ", "")
  if (!wanted) return undefined
  const part = sql`lower(${wanted})`
  const isIn = (known: SQL): SQL => sql`strpos(${known}, ${part}) > 0`
  if (staff.role !== "support") return isIn(foldedName(profiles.display_name))
  const known = nameAndAddress(profiles)
  // The second condition follows from the first, but has an index. More pairs only slow it.
  return and(isIn(known), arrayContains(piecesOf(known), sql`(${pairsOf(part)})[2:7]`))
}

export function asSeenBy(staff: ProfileRow, learner: ProfileRow): Learner {
  return { ...learner, email: staff.role === "support" ? learner.email : null }
}

export async function readLearner(db: Db, staff: ProfileRow, id: string): Promise<ProfileRow> {
  return one(
    await db
      .select()
      .from(profiles)
      .where(knownTo(db, staff, id)),
  )
}

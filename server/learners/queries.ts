import { and, eq, inArray, ne, type SQL, sql } from "drizzle-orm"

import { halfWidth } from "@/core/contract/fields"
import type { Learner } from "@/core/contract/learners"
import type { Db } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { bookings } from "@/server/db/schema/lessons"
import { dedicatedAssignments, type ProfileRow, profiles } from "@/server/db/schema/people"

/** Support knows every learner. A teacher knows those booked with them or dedicated to them. */
export function knownTo(db: Db, staff: ProfileRow): SQL | undefined {
  const isLearner = and(eq(profiles.role, "learner"), profiles.active)
  if (staff.role === "support") return isLearner
  const { learner_id, teacher_id, active } = dedicatedAssignments
  const own = db
    .select({ id: bookings.learner_id })
    .from(bookings)
    .where(and(eq(bookings.teacher_id, staff.id), ne(bookings.state, "cancelled")))
    .union(
      db
        .select({ id: learner_id })
        .from(dedicatedAssignments)
        .where(and(eq(teacher_id, staff.id), active)),
    )
  return and(isLearner, inArray(profiles.id, own))
}

/** Ignores case, width and spaces. Only support, who may see addresses, searches them. */
export function namedLike(query: string, staff: ProfileRow): SQL | undefined {
  const wanted = halfWidth(query).replaceAll(" ", "")
  if (!wanted) return undefined
  const name = sql`replace(normalize(${profiles.display_name}, NFKC), ' ', '')`
  const known = staff.role === "support" ? sql`${name} || ' ' || ${profiles.email}` : name
  return sql`strpos(lower(${known}), lower(${wanted})) > 0`
}

export function asSeenBy(staff: ProfileRow, learner: ProfileRow): Learner {
  return { ...learner, email: staff.role === "support" ? learner.email : null }
}

export async function readLearner(db: Db, staff: ProfileRow, id: string): Promise<ProfileRow> {
  return one(
    await db
      .select()
      .from(profiles)
      .where(and(eq(profiles.id, id), knownTo(db, staff))),
  )
}

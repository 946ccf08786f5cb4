import { and, eq, exists, gte, isNotNull, lt, min, ne, type SQL, sql } from "drizzle-orm"

import type { Slot } from "@/core/contract/teachers"
import { iso } from "@/core/time/local-time"
import type { Db } from "@/server/db/database"
import { slots } from "@/server/db/schema/lessons"
import { profiles, teacherProfiles } from "@/server/db/schema/people"

const PORTRAIT_URL = sql<string>`'/portraits/' || ${teacherProfiles.portrait_id}`

/** How a teacher appears on other records. Needs `profiles` and `teacherProfiles` joined. */
export const TEACHER_BADGE = {
  teacher_name: profiles.display_name,
  teacher_photo_url: PORTRAIT_URL,
}

function slotsBetween(from: number, until: number): SQL | undefined {
  return and(gte(slots.starts_at, iso(from)), lt(slots.starts_at, iso(until)))
}

/** A teacher's open and booked slots in a span, by time. */
export function offeredSlots(
  db: Db,
  teacherId: string,
  from: number,
  until: number,
): Promise<Slot[]> {
  return db
    .select()
    .from(slots)
    .where(
      and(eq(slots.teacher_id, teacherId), ne(slots.state, "closed"), slotsBetween(from, until)),
    )
    .orderBy(slots.starts_at)
}

export function openBetween(from: number, until: number): SQL | undefined {
  return and(eq(slots.state, "open"), slotsBetween(from, until))
}

/** The slots of the teacher in the outer query's row. */
const THEIR_OWN = eq(slots.teacher_id, teacherProfiles.profile_id)

/** Asks first whether anyone has such a slot, so that a full day is not tried teacher by teacher. */
export function hasSlot(db: Db, which: SQL | undefined): SQL | undefined {
  const own = db.select({ id: slots.id }).from(slots).where(and(THEIR_OWN, which))
  return and(isNotNull(earliest(db, which)), exists(own))
}

export function firstSlot(db: Db, which: SQL | undefined): SQL<string | null> {
  return earliest(db, and(THEIR_OWN, which))
}

function earliest(db: Db, which: SQL | undefined): SQL<string | null> {
  const first = db
    .select({ at: min(slots.starts_at) })
    .from(slots)
    .where(which)
  return sql`${first}`.mapWith(slots.starts_at)
}

export function selectTeachers(db: Db, next_open_at: SQL<string | null>) {
  const { id, display_name, active, sample } = profiles
  const { bio_ja, jlpt, accent, specialties, created_at } = teacherProfiles
  const person = { id, display_name, active, sample, created_at }
  // The teacher's column is compared first, or the planner expects a hundredth of the rows.
  return db
    .select({ ...person, bio_ja, jlpt, accent, specialties, photo_url: PORTRAIT_URL, next_open_at })
    .from(teacherProfiles)
    .innerJoin(profiles, eq(teacherProfiles.profile_id, profiles.id))
}

import { and, eq, getTableColumns, or, type SQL } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"

import type { Booking } from "@/core/contract/bookings"
import type { Seat } from "@/core/lessons/outcome"
import type { Db } from "@/server/db/database"
import { one, type PageRequest, readPage } from "@/server/db/rows"
import { type BookingRow, bookings } from "@/server/db/schema/lessons"
import { profiles, teacherProfiles } from "@/server/db/schema/people"
import { TEACHER_BADGE } from "@/server/teachers/queries"

type NamedBooking = BookingRow & Booking

const learners = alias(profiles, "learners")

export function selectBookings(db: Db) {
  return db
    .select({ ...getTableColumns(bookings), ...TEACHER_BADGE, learner_name: learners.display_name })
    .from(bookings)
    .innerJoin(profiles, eq(profiles.id, bookings.teacher_id))
    .innerJoin(teacherProfiles, eq(teacherProfiles.profile_id, bookings.teacher_id))
    .leftJoin(learners, and(eq(learners.id, bookings.learner_id), learners.active))
}

export function involves(profileId: string): SQL | undefined {
  return or(eq(bookings.learner_id, profileId), eq(bookings.teacher_id, profileId))
}

export function seatOf({ role }: { role: string }): Seat {
  return role === "teacher" ? "teacher" : "learner"
}

export async function readOwnBooking(db: Db, profileId: string, id: string): Promise<NamedBooking> {
  return one(await selectBookings(db).where(and(eq(bookings.id, id), involves(profileId))))
}

export async function pageOfBookings(
  db: Db,
  filter: SQL | undefined,
  request: PageRequest,
  latestFirst: boolean,
): Promise<{ bookings: Booking[]; next: string | null }> {
  const order = { table: bookings, by: "starts_at", latestFirst } as const
  const { rows, next } = await readPage(request, order, (page) =>
    selectBookings(db)
      .where(and(filter, page.after))
      .orderBy(...page.order)
      .limit(page.limit),
  )
  return { bookings: rows, next }
}

import { and, arrayContains, eq } from "drizzle-orm"

import type { TEACHER_ROUTES } from "@/core/contract/teachers"
import { BOOKING_NOTICE, pickerEnd } from "@/core/lessons/timing"
import { addDays, dayStart } from "@/core/time/local-time"
import { one, readPage } from "@/server/db/rows"
import { profiles, teacherProfiles } from "@/server/db/schema/people"
import type { Handlers } from "@/server/http/handler"
import { firstSlot, hasSlot, offeredSlots, openBetween, selectTeachers } from "./queries"

/** The span that can be booked now: all of the picker, or its part on one local day. */
function bookableSpan(now: number, zone: string, date?: string): [number, number] {
  const [from, until] = [now + BOOKING_NOTICE, pickerEnd(now, zone)]
  if (!date) return [from, until]
  return [Math.max(from, dayStart(date, zone)), Math.min(until, dayStart(addDays(date, 1), zone))]
}

export const TEACHER_HANDLERS: Handlers<typeof TEACHER_ROUTES> = {
  async teachers({ db, now }, { user, query }) {
    const open = openBetween(...bookableSpan(now(), user.time_zone, query.date))
    const filter = and(
      profiles.active,
      query.specialty && arrayContains(teacherProfiles.specialties, [query.specialty]),
      query.date ? hasSlot(db, open) : undefined,
    )
    const { profile_id: id, created_at } = teacherProfiles
    const order = { table: { id, created_at }, by: "created_at", latestFirst: false } as const
    const { rows, next } = await readPage(query, order, (page) =>
      selectTeachers(db, firstSlot(db, open))
        .where(and(filter, page.after))
        .orderBy(...page.order)
        .limit(page.limit),
    )
    return { teachers: rows, next }
  },

  async teacher({ db, now }, { user, params }) {
    const nextOpen = firstSlot(db, openBetween(...bookableSpan(now(), user.time_zone)))
    return one(await selectTeachers(db, nextOpen).where(eq(profiles.id, params.id)))
  },

  async slots({ db, now }, { user, params }) {
    const teacher = and(eq(profiles.id, params.id), eq(profiles.role, "teacher"))
    const { active } = one(
      await db.select({ active: profiles.active }).from(profiles).where(teacher),
    )
    if (!active) return { slots: [] }
    return { slots: await offeredSlots(db, params.id, now(), pickerEnd(now(), user.time_zone)) }
  },

  async portrait({ db }, { params }) {
    const { portrait, portrait_id } = teacherProfiles
    return one(
      await db.select({ portrait }).from(teacherProfiles).where(eq(portrait_id, params.id)),
    ).portrait
  },
}

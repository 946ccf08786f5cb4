import { and, asc, eq, gte, lt, ne } from "drizzle-orm"

import { Refusal } from "@/core/contract/reasons"
import type { SCHEDULE_ROUTES } from "@/core/contract/teachers"
import { addDays, dayStart, iso, millis, sameLocalTime } from "@/core/time/local-time"
import { selectBookings } from "@/server/bookings/queries"
import type { Db } from "@/server/db/database"
import { bookings, slots } from "@/server/db/schema/lessons"
import type { Handlers } from "@/server/http/handler"
import { offeredSlots } from "@/server/teachers/queries"

function weekSpan(week: string, zone: string): [number, number] {
  return [dayStart(week, zone), dayStart(addDays(week, 7), zone)]
}

/** Sets the slots that are not booked, locking them in time order, and counts them. */
async function writeSlots(
  db: Db,
  teacher_id: string,
  times: Set<string>,
  state: "open" | "closed",
): Promise<number> {
  if (times.size === 0) return 0
  const written = await db
    .insert(slots)
    .values([...times].sort().map((starts_at) => ({ teacher_id, starts_at, state })))
    .onConflictDoUpdate({
      target: [slots.teacher_id, slots.starts_at],
      set: { state },
      setWhere: ne(slots.state, "booked"),
    })
    .returning({ id: slots.id })
  return written.length
}

export const SCHEDULE_HANDLERS: Handlers<typeof SCHEDULE_ROUTES> = {
  async schedule({ db }, { user, query }) {
    const [from, until] = weekSpan(query.week, user.time_zone)
    const held = and(
      eq(bookings.teacher_id, user.id),
      ne(bookings.state, "cancelled"),
      gte(bookings.starts_at, iso(from)),
      lt(bookings.starts_at, iso(until)),
    )
    return {
      slots: await offeredSlots(db, user.id, from, until),
      bookings: await selectBookings(db).where(held).orderBy(asc(bookings.starts_at)),
    }
  },

  async setSlots({ db, now }, { user, body }) {
    if (body.starts_at.some((at) => millis(at) < now())) throw new Refusal("slot_in_past")
    const times = new Set(body.starts_at)
    await db.transaction(async (tx) => {
      const written = await writeSlots(tx, user.id, times, body.state)
      if (body.state === "closed" && written < times.size) throw new Refusal("slot_booked")
    })
    return {}
  },

  async copyWeek({ db, now }, { user, body }) {
    const source = await offeredSlots(db, user.id, ...weekSpan(body.week, user.time_zone))
    const times = source.flatMap((slot) => {
      const at = sameLocalTime(slot.starts_at, 7, user.time_zone)
      return at !== null && at > now() ? iso(at) : []
    })
    return { opened: await writeSlots(db, user.id, new Set(times), "open") }
  },
}

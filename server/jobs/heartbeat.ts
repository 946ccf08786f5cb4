import { iso, millis, SECOND } from "@/core/time/local-time"
import { one } from "@/server/db/rows"
import { outages, schoolState } from "@/server/db/schema/operations"
import type { School } from "@/server/school"

const LONGEST_SILENCE = 30 * SECOND

/** Notes that the school is up, and records the time since it last was as an outage if long. */
export async function beat(school: School): Promise<void> {
  const { db, now } = school
  await db.transaction(async (tx) => {
    const { alive_at, demo_clock_offset } = one(await tx.select().from(schoolState).for("update"))
    // Another server of the same demo may have moved the clock.
    school.clockOffset = demo_clock_offset
    if (alive_at && now() - millis(alive_at) > LONGEST_SILENCE) {
      await tx.insert(outages).values({ began_at: alive_at, ended_at: iso(now()) })
    }
    await tx.update(schoolState).set({ alive_at: iso(now()) })
  })
}

import { iso, millis, SECOND } from "@/core/time/local-time"
import { one } from "@/server/db/rows"
import { outages, schoolState } from "@/server/db/schema/operations"
import type { School } from "@/server/school"

const LONGEST_SILENCE = 30 * SECOND

/** Notes that the school is up, and records the time since it last was as an outage if long. */
export async function beat({ db, now }: School): Promise<void> {
  await db.transaction(async (tx) => {
    const { alive_at } = one(await tx.select().from(schoolState).for("update"))
    if (alive_at && now() - millis(alive_at) > LONGEST_SILENCE) {
      await tx.insert(outages).values({ began_at: alive_at, ended_at: iso(now()) })
    }
    await tx.update(schoolState).set({ alive_at: iso(now()) })
  })
}

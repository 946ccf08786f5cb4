import { eq, sql } from "drizzle-orm"

import { type Reason, Refusal } from "@/core/contract/reasons"
import { HOUR, iso, MINUTE } from "@/core/time/local-time"
import { one } from "@/server/db/rows"
import { tryCounts } from "@/server/db/schema/people"
import type { School } from "@/server/school"

/** Limits on one e-mail address, whether or not it has an account, across all servers. */
const LIMITS = {
  password: { max: 10, window: 15 * MINUTE, reason: "too_many_guesses" },
  code: { max: 15, window: HOUR, reason: "too_many_guesses" },
  mail: { max: 5, window: 15 * MINUTE, reason: "rate_limited" },
} satisfies Record<string, { max: number; window: number; reason: Reason }>
type Kind = keyof typeof LIMITS

/** Counted before the guess is checked, so that simultaneous guesses gain nothing. */
export async function countTry(school: School, kind: Kind, email: string): Promise<void> {
  const { max, window, reason } = LIMITS[kind]
  const resets_at = iso(school.now() + window)
  const running = sql`${tryCounts.resets_at} > ${iso(school.now())}`
  const rows = await school.db
    .insert(tryCounts)
    .values({ key_hash: school.signer.digest(kind, email), count: 1, resets_at })
    .onConflictDoUpdate({
      target: tryCounts.key_hash,
      set: {
        count: sql`case when ${running} then ${tryCounts.count} + 1 else 1 end`,
        resets_at: sql`case when ${running} then ${tryCounts.resets_at} else excluded.resets_at end`,
      },
    })
    .returning()
  if (one(rows).count > max) throw new Refusal(reason)
}

export async function forgetTries(school: School, kind: Kind, email: string): Promise<void> {
  await school.db.delete(tryCounts).where(eq(tryCounts.key_hash, school.signer.digest(kind, email)))
}

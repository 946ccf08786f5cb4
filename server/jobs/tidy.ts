import { and, isNull, lte } from "drizzle-orm"

import { DAY, iso } from "@/core/time/local-time"
import { photos } from "@/server/db/schema/chat"
import { loginCodes, tryCounts } from "@/server/db/schema/people"
import type { School } from "@/server/school"

/** Drops expired codes and counters, and photos that were uploaded but never sent. */
export async function dropLeftovers({ db, now }: School): Promise<void> {
  await db.delete(loginCodes).where(lte(loginCodes.expires_at, iso(now())))
  await db.delete(tryCounts).where(lte(tryCounts.resets_at, iso(now())))
  await db
    .delete(photos)
    .where(and(isNull(photos.message_id), lte(photos.created_at, iso(now() - DAY))))
}

import { and, asc, eq, gt, lte, sql } from "drizzle-orm"

import type { Entitlement } from "@/core/contract/paying"
import { Refusal } from "@/core/contract/reasons"
import type { PlanCode } from "@/core/paying/catalogue"
import { periodEnd } from "@/core/paying/plan-period"
import { addDays, dayStart, iso, localDate } from "@/core/time/local-time"
import { type Blanks, type Db, prepared } from "@/server/db/database"
import { subscriptions } from "@/server/db/schema/paying"
import type { ProfileRow } from "@/server/db/schema/people"
import type { School } from "@/server/school"

export type PaidPeriod = Entitlement["renewals"][number] & { id: string }

const USED_DAYS = sql<string[]>`array(
  select plan_day::text from bookings
  where subscription_id = subscriptions.id and not refunded order by plan_day
)`

const selectPeriods = prepared((db, held: Blanks<{ by: string; at: string }>) => {
  const { id, plan_code, status, period_start, period_end, time_zone } = subscriptions
  return db
    .select({ id, plan_code, status, period_start, period_end, time_zone, used_days: USED_DAYS })
    .from(subscriptions)
    .where(and(eq(subscriptions.learner_id, held.by), gt(subscriptions.ends_at, held.at)))
    .orderBy(asc(subscriptions.ends_at))
})

/** The present period, then any that are already paid for. */
export async function paidPeriods(db: Db, learnerId: string, now: number): Promise<PaidPeriod[]> {
  const periods = await selectPeriods(db, { by: learnerId, at: iso(now) })
  return periods.map((period) => ({ ...period, used_this_period: period.used_days.length }))
}

export async function setPlanStatus(
  db: Db,
  learnerId: string,
  status: "active" | "cancelled",
  now: number,
): Promise<void> {
  await db
    .update(subscriptions)
    .set({ status })
    .where(and(eq(subscriptions.learner_id, learnerId), gt(subscriptions.ends_at, iso(now))))
}

/**
 * Starts a plan today, or renews the one held from the end of its last period. A renewal keeps
 * that period's zone, so that the two neither overlap nor leave a gap.
 */
export async function addPeriod(
  tx: Db,
  learner: ProfileRow,
  plan_code: PlanCode,
  now: number,
): Promise<void> {
  const last = (await paidPeriods(tx, learner.id, now)).at(-1)
  if (last && last.plan_code !== plan_code) throw new Refusal("plan_active")
  const { time_zone } = last ?? learner
  const period_start = last ? addDays(last.period_end, 1) : localDate(now, time_zone)
  const period_end = periodEnd(period_start)
  await setPlanStatus(tx, learner.id, "active", now)
  await tx.insert(subscriptions).values({
    learner_id: learner.id,
    plan_code,
    status: "active",
    period_start,
    period_end,
    time_zone,
    ends_at: iso(dayStart(addDays(period_end, 1), time_zone)),
  })
}

export async function expirePlans({ db, now }: School): Promise<void> {
  await db
    .update(subscriptions)
    .set({ status: "expired" })
    .where(and(sql`${subscriptions.status} <> 'expired'`, lte(subscriptions.ends_at, iso(now()))))
}

import type { Entitlement } from "@/core/contract/paying"
import type { Db } from "@/server/db/database"
import type { ProfileRow } from "@/server/db/schema/people"
import { spendableLots } from "./ledger"
import { type PaidPeriod, paidPeriods } from "./plans"

export interface Holdings extends Entitlement {
  plan: PaidPeriod | null
  renewals: PaidPeriod[]
}

export async function readEntitlement(db: Db, learner: ProfileRow, now: number): Promise<Holdings> {
  const [[plan = null, ...renewals], lots] = await Promise.all([
    paidPeriods(db, learner.id, now),
    spendableLots(db, learner.id, now),
  ])
  const tickets = lots.reduce((sum, lot) => sum + lot.remaining, 0)
  return { trial: learner.trial_used ? 0 : 1, tickets, plan, renewals, lots }
}

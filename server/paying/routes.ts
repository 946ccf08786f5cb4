import type { PAYING_ROUTES } from "@/core/contract/paying"
import { Refusal } from "@/core/contract/reasons"
import { CATALOGUE, isPlanCode } from "@/core/paying/catalogue"
import { iso } from "@/core/time/local-time"
import { lockActive } from "@/server/accounts/profiles"
import { purchases } from "@/server/db/schema/paying"
import type { Handlers } from "@/server/http/handler"
import { readEntitlement } from "./entitlement"
import { grantTickets } from "./ledger"
import { addPeriod, setPlanStatus } from "./plans"

export const PAYING_HANDLERS: Handlers<typeof PAYING_ROUTES> = {
  entitlement: ({ db, now }, { user }) => readEntitlement(db, user, now()),

  async redeemReceipt({ db, now, verifyReceipt }, { user, body }) {
    if (!verifyReceipt) throw new Refusal("billing_unavailable")
    const sale = await verifyReceipt(body.receipt)
    if (!sale) throw new Refusal("invalid_receipt")
    const { id, learner_id, code } = sale
    if (learner_id !== user.id) throw new Refusal("foreign_receipt")

    return db.transaction(async (tx) => {
      const learner = await lockActive(tx, learner_id, "learner")
      const { price_jpy, lessons } = CATALOGUE[code]
      const [firstDelivery] = await tx
        .insert(purchases)
        .values({ receipt_id: id, learner_id, code, price_jpy, created_at: iso(now()) })
        .onConflictDoNothing()
        .returning()
      if (firstDelivery) {
        if (isPlanCode(code)) await addPeriod(tx, learner, code, now())
        else await grantTickets(tx, { learner_id, reason: "purchase" }, lessons, now())
      }
      return readEntitlement(tx, learner, now())
    })
  },

  async cancelPlan({ db, now }, { user }) {
    await setPlanStatus(db, user.id, "cancelled", now())
    return readEntitlement(db, user, now())
  },
}

import { and, asc, eq, gt, lte, sql } from "drizzle-orm"

import type { Entitlement } from "@/core/contract/paying"
import { Refusal } from "@/core/contract/reasons"
import { drawTickets, earnsGrace, GRACE_LIFE, TICKET_LIFE } from "@/core/paying/ticket-lots"
import { iso } from "@/core/time/local-time"
import { lockProfile } from "@/server/accounts/profiles"
import { type Blanks, type Db, prepared } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { ticketLedger, ticketLots } from "@/server/db/schema/paying"
import type { School } from "@/server/school"

/** Whose tickets move and why. The caller holds that learner's lock. */
type Cause = Omit<typeof ticketLedger.$inferInsert, "id" | "lot_id" | "delta" | "created_at">

const NOT_EMPTY = sql`${ticketLots.remaining} > 0`

const appendRow = prepared((tx, row: Blanks<typeof ticketLedger.$inferInsert>) =>
  tx.insert(ticketLedger).values(row),
)

const selectLots = prepared((db, held: Blanks<{ by: string; at: string }>) => {
  const { id, remaining, expires_at, learner_id } = ticketLots
  return db
    .select({ id, remaining, expires_at })
    .from(ticketLots)
    .where(and(eq(learner_id, held.by), NOT_EMPTY, gt(expires_at, held.at)))
    .orderBy(asc(expires_at))
})

export function spendableLots(
  db: Db,
  learnerId: string,
  now: number,
): Promise<Entitlement["lots"]> {
  return selectLots(db, { by: learnerId, at: iso(now) })
}

export async function grantTickets(
  tx: Db,
  cause: Cause,
  count: number,
  now: number,
): Promise<void> {
  const grace = cause.reason === "refund"
  const expires_at = iso(now + (grace ? GRACE_LIFE : TICKET_LIFE))
  const lot = one(
    await tx
      .insert(ticketLots)
      .values({ learner_id: cause.learner_id, expires_at, grace })
      .returning(),
  )
  await appendRow(tx, { ...cause, lot_id: lot.id, delta: count, created_at: iso(now) })
}

export async function takeTickets(
  tx: Db,
  cause: Cause,
  count: number,
  lots: Entitlement["lots"],
  now: number,
): Promise<void> {
  const draws = drawTickets(lots, count, now)
  if (!draws) throw new Refusal("too_few_tickets")
  // All at once: a row sent later could follow the rollback of a query made beside these.
  await Promise.all(
    draws.map((draw) =>
      appendRow(tx, { lot_id: draw.lot_id, delta: -draw.count, created_at: iso(now), ...cause }),
    ),
  )
}

/** Returns each ticket that a booking spent to the lot that it came from. */
export async function refundTickets(
  tx: Db,
  learner_id: string,
  booking_id: string,
  now: number,
): Promise<void> {
  const spent = await tx
    .select({ delta: ticketLedger.delta, lot: ticketLots })
    .from(ticketLedger)
    .innerJoin(ticketLots, eq(ticketLots.id, ticketLedger.lot_id))
    .where(
      and(
        eq(ticketLedger.learner_id, learner_id),
        eq(ticketLedger.booking_id, booking_id),
        eq(ticketLedger.reason, "booking"),
      ),
    )
  const cause = { learner_id, booking_id, reason: "refund" } as const
  for (const { delta, lot } of spent) {
    if (earnsGrace(lot, now)) {
      await grantTickets(tx, cause, -delta, now)
    } else {
      await appendRow(tx, { ...cause, lot_id: lot.id, delta: -delta, created_at: iso(now) })
    }
  }
}

/** Writes the expiry rows. The tickets stopped being spendable when their time passed. */
export async function expireTickets({ db, now }: School): Promise<void> {
  const created_at = iso(now())
  const lapsed = and(NOT_EMPTY, lte(ticketLots.expires_at, created_at))
  for (const { id, learner_id } of await db.select().from(ticketLots).where(lapsed)) {
    await db.transaction(async (tx) => {
      if (learner_id) await lockProfile(tx, learner_id)
      const [lot] = await tx
        .select()
        .from(ticketLots)
        .where(and(eq(ticketLots.id, id), lapsed))
        .for("update")
      if (!lot) return
      await appendRow(tx, {
        learner_id,
        lot_id: id,
        delta: -lot.remaining,
        reason: "expiry",
        created_at,
      })
    })
  }
}

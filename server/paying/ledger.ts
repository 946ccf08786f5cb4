import { and, asc, eq, gt, lte, sql } from "drizzle-orm"

import type { Entitlement } from "@/core/contract/paying"
import { Refusal } from "@/core/contract/reasons"
import { drawTickets, earnsGrace, GRACE_LIFE, TICKET_LIFE } from "@/core/paying/ticket-lots"
import { iso } from "@/core/time/local-time"
import { lockProfile } from "@/server/accounts/profiles"
import type { Db } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { ticketLedger, ticketLots } from "@/server/db/schema/paying"
import type { School } from "@/server/school"

/** Whose tickets move and why. The caller holds that learner's lock. */
type Cause = Omit<typeof ticketLedger.$inferInsert, "id" | "lot_id" | "delta" | "created_at">

const NOT_EMPTY = sql`${ticketLots.remaining} > 0`

export function spendableLots(
  db: Db,
  learnerId: string,
  now: number,
): Promise<Entitlement["lots"]> {
  const { id, remaining, expires_at, learner_id } = ticketLots
  return db
    .select({ id, remaining, expires_at })
    .from(ticketLots)
    .where(and(eq(learner_id, learnerId), NOT_EMPTY, gt(expires_at, iso(now))))
    .orderBy(asc(expires_at))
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
  await tx
    .insert(ticketLedger)
    .values({ ...cause, lot_id: lot.id, delta: count, created_at: iso(now) })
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
  const created_at = iso(now)
  await tx
    .insert(ticketLedger)
    .values(
      draws.map((draw) => ({ ...cause, lot_id: draw.lot_id, delta: -draw.count, created_at })),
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
      await tx
        .insert(ticketLedger)
        .values({ ...cause, lot_id: lot.id, delta: -delta, created_at: iso(now) })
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
      await tx
        .insert(ticketLedger)
        .values({ learner_id, lot_id: id, delta: -lot.remaining, reason: "expiry", created_at })
    })
  }
}

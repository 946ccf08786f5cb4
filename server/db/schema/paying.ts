import { sql } from "drizzle-orm"
import { boolean, check, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core"

import { LEDGER_REASONS } from "@/core/contract/learners"
import { PLAN_STATUSES } from "@/core/contract/paying"
import { PLAN_CODES, PRODUCT_CODES } from "@/core/paying/catalogue"
import { instant, randomId } from "@/server/db/columns"
import { outlives, ownedBy } from "./people"

export const purchases = pgTable(
  "purchases",
  {
    receipt_id: text().primaryKey(),
    learner_id: outlives(),
    code: text({ enum: PRODUCT_CODES }).notNull(),
    price_jpy: integer().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.learner_id)],
)

/** One row for each paid period. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    id: randomId(),
    learner_id: ownedBy(),
    plan_code: text({ enum: PLAN_CODES }).notNull(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
    period_start: date().notNull(),
    period_end: date().notNull(),
    time_zone: text().notNull(),
    ends_at: instant().notNull(),
  },
  (table) => [
    index().on(table.learner_id, table.ends_at),
    index().on(table.ends_at).where(sql`status <> 'expired'`),
  ],
)

export const ticketLots = pgTable(
  "ticket_lots",
  {
    id: randomId(),
    learner_id: outlives(),
    /** The sum of the lot's ledger rows, kept by a trigger of the `guards` migration. */
    remaining: integer().notNull().default(0),
    expires_at: instant().notNull(),
    grace: boolean().notNull(),
  },
  (table) => [
    index().on(table.learner_id),
    index().on(table.expires_at).where(sql`remaining > 0`),
    check("never_overdrawn", sql`remaining >= 0`),
  ],
)

export const ticketLedger = pgTable(
  "ticket_ledger",
  {
    id: randomId(),
    learner_id: outlives(),
    lot_id: uuid()
      .notNull()
      .references(() => ticketLots.id),
    delta: integer().notNull(),
    reason: text({ enum: LEDGER_REASONS }).notNull(),
    booking_id: uuid(),
    /** On support's adjustments: the request, who made it and why. */
    adjustment_id: uuid(),
    agent_id: outlives(),
    note: text(),
    created_at: instant().notNull(),
  },
  (table) => [
    index().on(table.learner_id, table.created_at),
    // Erasing anyone looks for them here.
    index().on(table.agent_id).where(sql`agent_id is not null`),
  ],
)

import { sql } from "drizzle-orm"
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"

import { SLOT_STATES } from "@/core/contract/teachers"
import { BOOKING_STATES } from "@/core/lessons/outcome"
import type { LessonLength } from "@/core/lessons/timing"
import { PAYERS } from "@/core/paying/payment"
import { instant, randomId } from "@/server/db/columns"
import { subscriptions } from "./paying"
import { outlives, ownedBy } from "./people"

export const slots = pgTable(
  "slots",
  {
    id: randomId(),
    teacher_id: ownedBy(),
    starts_at: instant().notNull(),
    state: text({ enum: SLOT_STATES }).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.teacher_id, table.starts_at),
    index().on(table.starts_at).where(sql`state = 'open'`),
  ],
)

/** The `guards` migration adds the exclusion constraints that forbid a double booking. */
export const bookings = pgTable(
  "bookings",
  {
    id: randomId(),
    learner_id: outlives(),
    teacher_id: ownedBy(),
    slot_ids: uuid().array().notNull(),
    starts_at: instant().notNull(),
    ends_at: instant().notNull(),
    minutes: integer().$type<LessonLength>().notNull(),
    material_unit_id: uuid(),
    material_page: integer().notNull().default(0),
    paid_by: text({ enum: PAYERS }).notNull(),
    subscription_id: uuid().references(() => subscriptions.id, { onDelete: "set null" }),
    plan_day: date(),
    refunded: boolean().notNull().default(false),
    state: text({ enum: BOOKING_STATES }).notNull().default("booked"),
    room_id: uuid().notNull().defaultRandom().unique(),
    learner_joined_at: instant(),
    teacher_joined_at: instant(),
    learner_call_id: uuid(),
    teacher_call_id: uuid(),
    rating: integer(),
    teacher_note: text(),
    idempotency_key: text(),
    created_at: instant().notNull(),
  },
  (table) => [
    index().on(table.learner_id, table.starts_at),
    index().on(table.teacher_id, table.starts_at),
    index().on(table.starts_at).where(sql`state in ('booked', 'in_progress')`),
    index().on(table.subscription_id).where(sql`subscription_id is not null`),
    uniqueIndex()
      .on(table.learner_id, table.idempotency_key)
      .where(sql`idempotency_key is not null`),
  ],
)
export type BookingRow = typeof bookings.$inferSelect

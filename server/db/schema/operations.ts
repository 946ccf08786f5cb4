import { bigint, bigserial, boolean, pgTable, text, timestamp } from "drizzle-orm/pg-core"

import { bytes, instant } from "@/server/db/columns"

/** One row, about the school itself. */
export const schoolState = pgTable("school_state", {
  only_row: boolean().primaryKey().default(true),
  demo: boolean().notNull(),
  demo_secret: text(),
  demo_clock_offset: bigint({ mode: "number" }).notNull().default(0),
  /** When any server last showed that it was up. */
  alive_at: instant(),
})

export const outages = pgTable("outages", {
  began_at: instant().notNull(),
  ended_at: instant().notNull(),
})

/** Carries large socket events between servers. Its shape is the Socket.IO adapter's. */
export const socketAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).unique(),
  created_at: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
})

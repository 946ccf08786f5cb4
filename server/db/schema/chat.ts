import { sql } from "drizzle-orm"
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core"

import { THREAD_KINDS, THREAD_STATES } from "@/core/contract/threads"
import { bytes, instant, randomId } from "@/server/db/columns"
import { outlives, ownedBy } from "./people"

export const threads = pgTable(
  "threads",
  {
    id: randomId(),
    kind: text({ enum: THREAD_KINDS }).notNull(),
    learner_id: ownedBy(),
    assignee_id: outlives(),
    /** Who on the staff may read it: one teacher's id, or a whole role. */
    inbox: text()
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce(assignee_id::text, case kind when 'qa' then 'teacher' else kind end)`,
      ),
    state: text({ enum: THREAD_STATES }).notNull().default("answered"),
    chat_channel_id: uuid().notNull().defaultRandom().unique(),
    preview: text().notNull().default(""),
    last_position: integer().notNull().default(0),
    learner_read: integer().notNull().default(0),
    staff_read: integer().notNull().default(0),
    /** The last reply, or while the thread is open the first message that waits for one. */
    updated_at: instant().notNull(),
  },
  (table) => [
    index().on(table.learner_id, table.updated_at),
    index().on(table.assignee_id),
    index().on(table.inbox, table.updated_at),
    index().on(table.inbox, table.state, table.updated_at),
    uniqueIndex("one_support_thread").on(table.learner_id).where(sql`kind = 'support'`),
    uniqueIndex("one_dedicated_thread")
      .on(table.learner_id, table.assignee_id)
      .where(sql`kind = 'dedicated'`),
  ],
)
export type ThreadRow = typeof threads.$inferSelect

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    /** A thread's chat_channel_id or a booking's room_id. */
    channel: uuid().notNull(),
    position: integer().notNull(),
    /** Whose conversation it is, whoever wrote it. */
    learner_id: ownedBy(),
    sender_id: ownedBy(),
    text: text().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.channel, table.position),
    index().on(table.learner_id),
    index().on(table.sender_id),
  ],
)

export const photos = pgTable(
  "photos",
  {
    id: randomId(),
    owner_id: ownedBy(),
    /** Null between the upload and the message. */
    message_id: uuid()
      .unique()
      .references(() => messages.id, { onDelete: "cascade" }),
    jpeg: bytes().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.owner_id)],
)

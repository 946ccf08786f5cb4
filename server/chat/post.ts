import { and, eq, isNull, ne, sql } from "drizzle-orm"

import { Refusal } from "@/core/contract/reasons"
import type { EventPayload } from "@/core/contract/socket"
import { type Message, PHOTO_PATH } from "@/core/contract/threads"
import { iso } from "@/core/time/local-time"
import type { Db } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { messages, photos, type ThreadRow, threads } from "@/server/db/schema/chat"
import type { ProfileRow } from "@/server/db/schema/people"
import { requireOpenRoom } from "@/server/room/pass"
import type { School } from "@/server/school"
import { announce, channelAudience, tell } from "@/server/sockets/audience"
import { openChannel } from "./channels"
import { selectMessages } from "./history"
import { readersOf, readMarkOf } from "./threads"

const PREVIEW_LENGTH = 80

/** A learner's message opens the thread. A reply answers it, and a teacher's takes a question. */
async function advanceThread(
  tx: Db,
  thread: ThreadRow,
  sender: ProfileRow,
  message: Message,
): Promise<ThreadRow> {
  const state = sender.role === "learner" ? "open" : "answered"
  const stillWaiting = state === "open" && thread.state === "open"
  const keepsPreview = thread.kind === "qa" && thread.preview !== ""
  const [advanced] = await tx
    .update(threads)
    .set({
      state,
      assignee_id: sender.role === "teacher" ? sender.id : undefined,
      preview: keepsPreview ? undefined : [...message.text].slice(0, PREVIEW_LENGTH).join(""),
      last_position: message.position,
      [readMarkOf(sender)]: message.position,
      updated_at: stillWaiting ? undefined : message.created_at,
    })
    .where(and(eq(threads.id, thread.id), ne(threads.state, "closed")))
    .returning()
  if (!advanced) throw new Refusal("thread_closed")
  return advanced
}

async function attachPhoto(
  tx: Db,
  ownerId: string,
  url: string,
  message_id: string,
): Promise<void> {
  const id = url.slice(PHOTO_PATH.length)
  const unsent = and(eq(photos.id, id), eq(photos.owner_id, ownerId), isNull(photos.message_id))
  one(await tx.update(photos).set({ message_id }).where(unsent).returning({ id: photos.id }))
}

interface Posted {
  message: Message
  /** Who may read the message, and whose list of threads it changed. */
  readers: string[]
  inboxes: string[]
}

/** Stores a message once, however often it is sent. */
export async function storeMessage(
  tx: Db,
  sender: ProfileRow,
  { id, channel, text, photo_url }: EventPayload<"message">,
  now: number,
): Promise<Posted> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${channel}))`)
  const { learner_id, thread, lesson } = await openChannel(tx, sender, channel)
  const position = sql`(select coalesce(max(position), 0) + 1 from messages where channel = ${channel})`
  const [fresh] = await tx
    .insert(messages)
    .values({ id, channel, position, learner_id, sender_id: sender.id, text, created_at: iso(now) })
    .onConflictDoNothing({ target: messages.id })
    .returning({ id: messages.id })
  if (fresh && photo_url) await attachPhoto(tx, sender.id, photo_url, id)

  const own = and(
    eq(messages.id, id),
    eq(messages.channel, channel),
    eq(messages.sender_id, sender.id),
  )
  const message = one(await selectMessages(tx).where(own))
  if (lesson) {
    if (fresh) requireOpenRoom(lesson, now)
    return { message, readers: [learner_id, lesson.teacher_id], inboxes: [] }
  }
  const advanced = fresh ? await advanceThread(tx, thread, sender, message) : thread
  return { message, readers: readersOf(advanced), inboxes: readersOf(thread) }
}

/** Called once the message's transaction has committed. */
export function deliver({ io }: School, { message, readers, inboxes }: Posted): Message {
  const audiences = readers.map((reader) => channelAudience(message.channel, reader))
  tell(io, audiences, "message_received", message)
  announce(io, inboxes, "threads")
  return message
}

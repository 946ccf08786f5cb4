import * as z from "zod"

import { byId, id, next, nothing, paging, text, timestamp } from "./fields"
import { ROLES, type Routes } from "./route"

export const THREAD_KINDS = ["qa", "dedicated", "support"] as const
export const THREAD_STATES = ["open", "answered", "closed"] as const
export const MAX_MESSAGE_LENGTH = 4000
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024
/** The longest side of a stored photo, in pixels. */
export const PHOTO_SIZE = 1600
export const MESSAGE_PAGE = 50
export const PHOTO_PATH = "/photos/"

export const photoUrl = z
  .string()
  .refine(
    (url) => url.startsWith(PHOTO_PATH) && id.safeParse(url.slice(PHOTO_PATH.length)).success,
    "must come from POST /photos",
  )
const position = z.coerce.number<number>().int().min(0).max(1e9)

const messageSchema = z.object({
  id,
  channel: id,
  /** Counts from 1 without gaps in each channel, so that a reader can tell what it missed. */
  position: z.number(),
  sender_id: id,
  sender_name: z.string(),
  text: z.string(),
  photo_url: z.string().nullable(),
  created_at: timestamp,
})
export type Message = z.infer<typeof messageSchema>

const threadSchema = z.object({
  id,
  kind: z.enum(THREAD_KINDS),
  learner_id: id,
  learner_name: z.string(),
  assignee_id: id.nullable(),
  assignee_name: z.string().nullable(),
  state: z.enum(THREAD_STATES),
  chat_channel_id: id,
  /** A question's opening words, or the latest message of a standing thread. */
  preview: z.string(),
  unread: z.boolean(),
  /** When the reply to a dedicated learner is due. */
  reply_due_at: timestamp.nullable(),
  updated_at: timestamp,
})
export type Thread = z.infer<typeof threadSchema>

export const THREAD_ROUTES = {
  threads: {
    summary: "A learner's questions, or a teacher's or agent's inbox. Open ones oldest first",
    method: "GET",
    path: "/threads",
    access: ROLES,
    query: paging.extend({ state: z.enum(THREAD_STATES).optional() }),
    reply: z.object({ threads: z.array(threadSchema), next }),
  },
  attention: {
    summary: "Count a learner's unread threads, or those that wait for the staff's reply",
    method: "GET",
    path: "/attention",
    access: ROLES,
    reply: z.object({ questions: z.number(), support: z.number() }),
  },
  thread: {
    summary: "Read a thread",
    method: "GET",
    path: "/threads/:id",
    access: ROLES,
    params: byId,
    reply: threadSchema,
  },
  ask: {
    summary: "Ask the teachers a question, once for each id",
    method: "POST",
    path: "/threads",
    access: ["learner"],
    perMinute: 30,
    body: z.object({ id, text: text(MAX_MESSAGE_LENGTH), photo_url: photoUrl.optional() }),
    reply: threadSchema,
  },
  supportThread: {
    summary: "The learner's one thread with support, made on first use",
    method: "PUT",
    path: "/support-thread",
    access: ["learner"],
    reply: threadSchema,
  },
  markRead: {
    summary: "Mark a thread read up to a message",
    method: "PUT",
    path: "/threads/:id/read",
    access: ROLES,
    params: byId,
    body: z.object({ position: z.int().min(0).max(1e9) }),
    reply: nothing,
  },
  closeThread: {
    summary: "Close one's question",
    method: "POST",
    path: "/threads/:id/close",
    access: ["learner"],
    params: byId,
    reply: threadSchema,
  },
  messages: {
    summary:
      "Up to 50 messages of a thread or a room, oldest first: the latest, or from a position",
    method: "GET",
    path: "/channels/:id/messages",
    access: ROLES,
    params: byId,
    query: z.object({ after: position.optional(), before: position.optional() }),
    reply: z.object({ messages: z.array(messageSchema) }),
  },
} as const satisfies Routes

export const PHOTO_ROUTES = {
  uploadPhoto: {
    summary: "Store a multipart photo of up to 10 MB, to be sent in a message",
    method: "POST",
    path: "/photos",
    access: ROLES,
    perMinute: 10,
    reply: z.object({ photo_url: z.string() }),
  },
  photo: {
    summary: "A message's photo, as JPEG, for the people of its thread",
    method: "GET",
    path: "/photos/:id",
    access: ROLES,
    params: byId,
  },
} as const satisfies Routes

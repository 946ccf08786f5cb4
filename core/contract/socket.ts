import * as z from "zod"

import { FIELD_ERRORS, id, optionalText } from "./fields"
import type { Reason } from "./reasons"
import { MAX_MESSAGE_LENGTH, type Message, photoUrl } from "./threads"

/** Each offer starts a round, so that an answer or candidate that overtook it can be placed. */
const round = z.int().min(1)

const signalBodySchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("status"),
    camera: z.boolean(),
    microphone: z.boolean(),
    linked: z.boolean(),
  }),
  z.object({ type: z.enum(["offer", "answer"]), round, sdp: z.string().max(60_000) }),
  z.object({
    type: z.literal("candidate"),
    round,
    candidate: z.object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(100).nullable(),
      sdpMLineIndex: z.int().nullable(),
    }),
  }),
])
export type SignalBody = z.infer<typeof signalBodySchema>

/** `from` and `to` name calls: each press of Join makes a new one. */
const signalSchema = z.object({ room_id: id, from: id, to: id.nullable(), body: signalBodySchema })
export type Signal = z.infer<typeof signalSchema>

const materialPageSchema = z.object({
  room_id: id,
  unit_id: id.nullable(),
  page: z.int().min(0).max(100),
})
export type MaterialPage = z.infer<typeof materialPageSchema>

/** What the app sends. Every event is acknowledged with an `Acknowledgement`. */
export const CLIENT_EVENTS = {
  join: z.object({ channel: id }),
  leave: z.object({ channel: id }),
  /** The sender makes the id, so a message sent again after a reconnect is stored once. */
  message: z
    .object({
      id,
      channel: id,
      text: optionalText(MAX_MESSAGE_LENGTH),
      photo_url: photoUrl.optional(),
    })
    .refine((message) => message.text || message.photo_url, {
      path: ["text"],
      error: FIELD_ERRORS.required,
    }),
  /** With `resume`, the call is back after a drop and must not displace a newer device. */
  room_enter: z.object({ token: z.string().max(1000), call_id: id, resume: z.boolean() }),
  room_leave: z.object({ room_id: id, call_id: id }),
  room_signal: signalSchema,
  room_page: materialPageSchema,
} as const

export type ClientEvent = keyof typeof CLIENT_EVENTS
export type EventPayload<Event extends ClientEvent> = z.infer<(typeof CLIENT_EVENTS)[Event]>

export interface EventReplies {
  join: null
  leave: null
  message: Message
  room_enter: MaterialPage
  room_leave: null
  room_signal: null
  room_page: null
}

export type Acknowledgement<Value> = { value: Value } | { reason: Reason; message: string }

/** What the server sends. */
export interface ServerEvents {
  message_received: Message
  room_signal: Signal
  room_page: MaterialPage
  /** Without `hung_up` only the peer's socket went, and the video may well go on. */
  room_peer_left: { room_id: string; call_id: string; hung_up: boolean }
  room_replaced: { room_id: string; call_id: string }
  /** Something that the app may be showing is out of date. */
  changed: { topic: "lessons" | "threads" | "everything" }
}

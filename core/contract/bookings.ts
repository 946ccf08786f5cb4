import * as z from "zod"

import { BOOKING_STATES } from "@/core/lessons/outcome"
import { LESSON_LENGTHS } from "@/core/lessons/timing"
import { PAYERS } from "@/core/paying/payment"
import { byId, id, next, optionalText, paging, text, timestamp } from "./fields"
import type { Routes } from "./route"

const SEATS = ["learner", "teacher"] as const

export const bookingSchema = z.object({
  id,
  /** Null once the learner's account is erased. */
  learner_id: id.nullable(),
  learner_name: z.string().nullable(),
  teacher_id: id,
  teacher_name: z.string(),
  teacher_photo_url: z.string(),
  slot_ids: z.array(id),
  starts_at: timestamp,
  minutes: z.literal(LESSON_LENGTHS),
  material_unit_id: id.nullable(),
  paid_by: z.enum(PAYERS),
  state: z.enum(BOOKING_STATES),
  refunded: z.boolean(),
  room_id: id,
  learner_joined_at: timestamp.nullable(),
  teacher_joined_at: timestamp.nullable(),
  rating: z.number().nullable(),
  teacher_note: z.string().nullable(),
})
export type Booking = z.infer<typeof bookingSchema>

export const bookingPageSchema = z.object({ bookings: z.array(bookingSchema), next })

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
})
export type IceServer = z.infer<typeof iceServerSchema>

export const BOOKING_ROUTES = {
  book: {
    summary: "Book a lesson",
    method: "POST",
    path: "/bookings",
    access: ["learner"],
    headers: z.looseObject({ "idempotency-key": text(200).optional() }),
    body: z.object({
      slot_ids: z.array(id).min(1).max(2),
      minutes: z.literal(LESSON_LENGTHS),
      material_unit_id: id.nullish(),
      paid_by: z.enum(PAYERS).optional(),
    }),
    reply: bookingSchema,
  },
  bookings: {
    summary: "List one's lessons: upcoming ones soonest first, past ones latest first",
    method: "GET",
    path: "/bookings",
    access: SEATS,
    query: paging.extend({ when: z.enum(["upcoming", "past"]).default("upcoming") }),
    reply: bookingPageSchema.extend({ total: z.number() }),
  },
  booking: {
    summary: "Read a lesson",
    method: "GET",
    path: "/bookings/:id",
    access: SEATS,
    params: byId,
    reply: bookingSchema,
  },
  cancelBooking: {
    summary: "Cancel a lesson",
    method: "POST",
    path: "/bookings/:id/cancel",
    access: SEATS,
    params: byId,
    reply: bookingSchema,
  },
  rateLesson: {
    summary: "Rate a lesson that took place",
    method: "PUT",
    path: "/bookings/:id/rating",
    access: ["learner"],
    params: byId,
    body: z.object({ rating: z.int().min(1).max(5) }),
    reply: bookingSchema,
  },
  writeLessonNote: {
    summary: "Write the note that the learner reads after the lesson",
    method: "PUT",
    path: "/bookings/:id/note",
    access: ["teacher"],
    params: byId,
    body: z.object({ teacher_note: optionalText(4000) }),
    reply: bookingSchema,
  },
  roomToken: {
    summary: "A token for the lesson's room, and the relay's credentials",
    method: "POST",
    path: "/bookings/:id/room-token",
    access: SEATS,
    params: byId,
    reply: z.object({ token: z.string(), ice_servers: z.array(iceServerSchema) }),
  },
} as const satisfies Routes

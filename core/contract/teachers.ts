import * as z from "zod"

import { isSlotStart } from "@/core/lessons/timing"
import { bookingSchema } from "./bookings"
import { byId, date, id, instant, next, nothing, paging, timestamp } from "./fields"
import { CATEGORIES } from "./materials"
import { ROLES, type Routes } from "./route"

export const JLPT_LEVELS = ["N1", "N2"] as const
export const ACCENTS = ["northern", "central", "southern"] as const
export const SLOT_STATES = ["open", "booked", "closed"] as const

const teacherSchema = z.object({
  id,
  display_name: z.string(),
  bio_ja: z.string(),
  jlpt: z.enum(JLPT_LEVELS),
  accent: z.enum(ACCENTS),
  specialties: z.array(z.enum(CATEGORIES)),
  photo_url: z.string(),
  active: z.boolean(),
  sample: z.boolean(),
  next_open_at: timestamp.nullable(),
})
export type Teacher = z.infer<typeof teacherSchema>

const slotSchema = z.object({
  id,
  teacher_id: id,
  starts_at: timestamp,
  state: z.enum(SLOT_STATES),
})
export type Slot = z.infer<typeof slotSchema>

export const TEACHER_ROUTES = {
  teachers: {
    summary: "List teachers, by specialty or by a local day with an open slot",
    method: "GET",
    path: "/teachers",
    access: ROLES,
    query: paging.extend({ specialty: z.enum(CATEGORIES).optional(), date: date.optional() }),
    reply: z.object({ teachers: z.array(teacherSchema), next }),
  },
  teacher: {
    summary: "Read a teacher",
    method: "GET",
    path: "/teachers/:id",
    access: ROLES,
    params: byId,
    reply: teacherSchema,
  },
  slots: {
    summary: "List a teacher's open and booked slots of today and the next 13 local days",
    method: "GET",
    path: "/teachers/:id/slots",
    access: ROLES,
    params: byId,
    reply: z.object({ slots: z.array(slotSchema) }),
  },
  portrait: {
    summary: "A teacher's photo, as JPEG",
    method: "GET",
    path: "/portraits/:id",
    access: "anyone",
    params: byId,
  },
} as const satisfies Routes

export const SCHEDULE_ROUTES = {
  schedule: {
    summary: "The teacher's slots and lessons in the seven local days from a date",
    method: "GET",
    path: "/schedule",
    access: ["teacher"],
    query: z.object({ week: date }),
    reply: z.object({ slots: z.array(slotSchema), bookings: z.array(bookingSchema) }),
  },
  setSlots: {
    summary: "Open or close slots, all or none",
    method: "PUT",
    path: "/schedule/slots",
    access: ["teacher"],
    body: z.object({
      starts_at: z
        .array(instant.refine(isSlotStart, "must be on the hour or half hour in UTC"))
        .min(1)
        .max(350),
      state: z.enum(["open", "closed"]),
    }),
    reply: nothing,
  },
  copyWeek: {
    summary: "Open the next week at the same local hours as the given one",
    method: "POST",
    path: "/schedule/copy",
    access: ["teacher"],
    body: z.object({ week: date }),
    reply: z.object({ opened: z.number() }),
  },
} as const satisfies Routes

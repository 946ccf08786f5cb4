import * as z from "zod"

import { profileSchema } from "./accounts"
import { bookingPageSchema } from "./bookings"
import {
  byId,
  FIELD_ERRORS,
  id,
  next,
  nothing,
  optionalText,
  paging,
  text,
  timestamp,
} from "./fields"
import { entitlementSchema } from "./paying"
import type { Routes } from "./route"

export const LEDGER_REASONS = ["purchase", "booking", "refund", "adjustment", "expiry"] as const
const STAFF = ["teacher", "support"] as const

export const stepSchema = z.object({ title: text(200), done: z.boolean() })
export type CurriculumStep = z.infer<typeof stepSchema>

const dedicatedSchema = z.object({
  teacher_id: id,
  teacher_name: z.string(),
  teacher_photo_url: z.string(),
  thread_id: id,
  curriculum: z.array(stepSchema),
})
export type Dedicated = z.infer<typeof dedicatedSchema>

const learnerSchema = profileSchema
  .pick({ id: true, display_name: true, level: true, time_zone: true, sample: true })
  /** Only support sees the address. */
  .extend({ email: z.string().nullable() })
export type Learner = z.infer<typeof learnerSchema>

const ledgerRowSchema = z.object({
  id,
  delta: z.number(),
  reason: z.enum(LEDGER_REASONS),
  booking_id: id.nullable(),
  note: z.string().nullable(),
  agent_name: z.string().nullable(),
  created_at: timestamp,
})

const ticketDelta = z
  .number(FIELD_ERRORS.tickets)
  .refine(
    (delta) => Number.isInteger(delta) && delta !== 0 && Math.abs(delta) <= 100,
    FIELD_ERRORS.tickets,
  )

export const LEARNER_ROUTES = {
  learners: {
    summary: "Find learners: support finds all, a teacher their own",
    method: "GET",
    path: "/learners",
    access: STAFF,
    query: paging.extend({ q: optionalText(254).default("") }),
    reply: z.object({ learners: z.array(learnerSchema), next }),
  },
  learner: {
    summary: "Read a learner's file",
    method: "GET",
    path: "/learners/:id",
    access: STAFF,
    params: byId,
    reply: learnerSchema.extend({ notes: z.string(), dedicated: dedicatedSchema.nullable() }),
  },
  learnerLessons: {
    summary: "A learner's lessons and attendance, latest first. A teacher sees their own",
    method: "GET",
    path: "/learners/:id/bookings",
    access: STAFF,
    params: byId,
    query: paging,
    reply: bookingPageSchema,
  },
  writeLearnerNotes: {
    summary: "Write the teacher's private notes on a learner",
    method: "PUT",
    path: "/learners/:id/notes",
    access: ["teacher"],
    params: byId,
    body: z.object({ notes: optionalText(8000) }),
    reply: nothing,
  },
  ledger: {
    summary: "A learner's entitlement and ticket ledger, latest first",
    method: "GET",
    path: "/learners/:id/ledger",
    access: ["support"],
    params: byId,
    query: paging,
    reply: z.object({ entitlement: entitlementSchema, rows: z.array(ledgerRowSchema), next }),
  },
  adjustTickets: {
    summary: "Add or take tickets with a reason, once for each id",
    method: "POST",
    path: "/learners/:id/adjustments",
    access: ["support"],
    params: byId,
    body: z.object({ id, delta: ticketDelta, note: text(500) }),
    reply: entitlementSchema,
  },
} as const satisfies Routes

export const DEDICATED_ROUTES = {
  dedicated: {
    summary: "The learner's dedicated teacher and curriculum",
    method: "GET",
    path: "/dedicated",
    access: ["learner"],
    reply: z.object({ dedicated: dedicatedSchema.nullable() }),
  },
  assignTeacher: {
    summary: "Give a learner a dedicated teacher, or with null end the course",
    method: "PUT",
    path: "/learners/:id/dedicated",
    access: ["support"],
    params: byId,
    body: z.object({ teacher_id: id.nullable() }),
    reply: nothing,
  },
  writeCurriculum: {
    summary: "Write a dedicated learner's curriculum",
    method: "PUT",
    path: "/learners/:id/curriculum",
    access: ["teacher"],
    params: byId,
    body: z.object({ curriculum: z.array(stepSchema).max(100) }),
    reply: nothing,
  },
} as const satisfies Routes

import * as z from "zod"

import { byId, id, nothing } from "./fields"
import { ROLES, type Routes } from "./route"

export const CATEGORIES = ["grammar", "conversation", "business", "kids", "test_prep"] as const
export type Category = (typeof CATEGORIES)[number]

const unitHeadSchema = z.object({ id, order: z.number(), title_ja: z.string() })

const courseSchema = z.object({
  id,
  category: z.enum(CATEGORIES),
  test_level: z.string().nullable(),
  title_ja: z.string(),
  summary_ja: z.string(),
  units: z.array(unitHeadSchema),
})
export type Course = z.infer<typeof courseSchema>

const unitSchema = unitHeadSchema.extend({
  course_id: id,
  body_md: z.string(),
  previous_id: id.nullable(),
  next_id: id.nullable(),
})
export type Unit = z.infer<typeof unitSchema>

export const MATERIAL_ROUTES = {
  courses: {
    summary: "List the courses and their units",
    method: "GET",
    path: "/courses",
    access: ROLES,
    reply: z.object({ courses: z.array(courseSchema) }),
  },
  unit: {
    summary: "Read a unit, with the dictionary entries of its word list",
    method: "GET",
    path: "/units/:id",
    access: ROLES,
    params: byId,
    reply: unitSchema.extend({ entry_ids: z.array(z.string()) }),
  },
  progress: {
    summary: "List the units marked done",
    method: "GET",
    path: "/progress",
    access: ["learner"],
    reply: z.object({ unit_ids: z.array(id) }),
  },
  markUnit: {
    summary: "Mark a unit done or not done",
    method: "PUT",
    path: "/progress/:id",
    access: ["learner"],
    params: byId,
    body: z.object({ done: z.boolean() }),
    reply: nothing,
  },
} as const satisfies Routes

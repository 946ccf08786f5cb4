import * as z from "zod"

import {
  entryDetailSchema,
  LEVELS,
  overviewSchema,
  searchReplySchema,
  TOPICS,
  wordsPageSchema,
} from "@/core/dictionary/schema"
import type { Routes } from "./route"

const whole = z.coerce.number<number>().int()

export const DICTIONARY_ROUTES = {
  search: {
    summary: "Search in Vietnamese or Japanese, up to 500 characters",
    method: "GET",
    path: "/dictionary",
    access: "anyone",
    query: z.object({ q: z.string().default(""), limit: whole.min(1).max(200).default(10) }),
    reply: searchReplySchema,
  },
  words: {
    summary: "List entries by topic and level, the most basic first",
    method: "GET",
    path: "/dictionary/words",
    access: "anyone",
    query: z.object({
      topic: z.enum(TOPICS).optional(),
      level: whole.pipe(z.literal(LEVELS)).optional(),
      cursor: z.string().max(100).optional(),
      limit: whole.min(1).max(200).default(50),
    }),
    reply: wordsPageSchema,
  },
  dictionaryOverview: {
    summary: "Count the entries of each topic and level",
    method: "GET",
    path: "/dictionary/overview",
    access: "anyone",
    reply: overviewSchema,
  },
  entry: {
    summary: "Read a whole entry",
    method: "GET",
    path: "/dictionary/:id",
    access: "anyone",
    params: z.object({ id: z.string() }),
    reply: entryDetailSchema,
  },
} as const satisfies Routes

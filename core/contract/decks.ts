import * as z from "zod"

import { dictEntrySchema } from "@/core/dictionary/schema"
import { GRADES } from "@/core/study/boxes"
import { byId, day, id, instant, nothing, text } from "./fields"
import type { Routes } from "./route"

export const MAX_DECKS = 100
export const MAX_CARDS = 500
const deckNameSchema = z.object({ name: text(60) })

const cardSchema = z.object({
  id,
  deck_id: id,
  entry_id: z.string(),
  box: z.number(),
  due_at: day,
  entry: dictEntrySchema.pick({ vi: true, ja: true, example_vi: true, example_ja: true }),
})
export type Card = z.infer<typeof cardSchema>

const deckSchema = z.object({ id, name: z.string() })
const deckHeadSchema = deckSchema.extend({
  size: z.number(),
  due_calendar: z.record(day, z.number()),
})
export type DeckHead = z.infer<typeof deckHeadSchema>

export const DECK_ROUTES = {
  decks: {
    summary: "List the learner's decks",
    method: "GET",
    path: "/decks",
    access: ["learner"],
    reply: z.object({ decks: z.array(deckHeadSchema) }),
  },
  deck: {
    summary: "Read a deck and its cards",
    method: "GET",
    path: "/decks/:id",
    access: ["learner"],
    params: byId,
    reply: deckSchema.extend({ cards: z.array(cardSchema) }),
  },
  saveDeck: {
    summary: "Make or rename a deck, and add the entries that it lacks",
    method: "PUT",
    path: "/decks/:id",
    access: ["learner"],
    params: byId,
    body: deckNameSchema.extend({ entry_ids: z.array(text(40)).max(MAX_CARDS).default([]) }),
    reply: z.object({ added: z.number() }),
  },
  deleteDeck: {
    summary: "Delete a deck and its cards",
    method: "DELETE",
    path: "/decks/:id",
    access: ["learner"],
    params: byId,
    reply: nothing,
  },
  deleteCard: {
    summary: "Take a card out of its deck",
    method: "DELETE",
    path: "/cards/:id",
    access: ["learner"],
    params: byId,
    reply: nothing,
  },
  answerCard: {
    summary: "Record an answer, once for each answer id",
    method: "POST",
    path: "/cards/:id/answers",
    access: ["learner"],
    params: byId,
    body: z.object({ id, grade: z.enum(GRADES), answered_at: instant }),
    reply: nothing,
  },
} as const satisfies Routes

import { randomUUID } from "expo-crypto"

import type { Card } from "@/core/contract/decks"
import type { RequestOf } from "@/core/contract/routes"
import { dueCalendar, type Grade, placeCard } from "@/core/study/boxes"
import { iso } from "@/core/time/local-time"
import { api } from "@/lib/api/client"
import { amendReply } from "@/lib/api/queries"
import { schoolNow } from "@/lib/api/school-clock"
import { createOutbox } from "@/lib/storage/outbox"

type Deed =
  | { name: "answerCard"; request: RequestOf<"answerCard"> }
  | { name: "markUnit"; request: RequestOf<"markUnit"> }

export const studyOutbox = createOutbox<Deed>(
  "study-outbox",
  (deed) => api(deed.name, deed.request),
  false,
)

export function markUnit(id: string, done: boolean): void {
  amendReply("progress", {}, ({ unit_ids }) => ({
    unit_ids: [...unit_ids.filter((other) => other !== id), ...(done ? [id] : [])],
  }))
  studyOutbox.add({
    id: randomUUID(),
    name: "markUnit",
    request: { params: { id }, body: { done } },
  })
}

export function answerCard({ id, deck_id }: Card, grade: Grade, today: string): void {
  amendReply("deck", { params: { id: deck_id } }, (deck) => {
    const cards = deck.cards.map((card) =>
      card.id === id ? { ...card, ...placeCard(card, grade, today) } : card,
    )
    const due_calendar = dueCalendar(cards.map((card) => card.due_at))
    amendReply("decks", {}, ({ decks }) => ({
      decks: decks.map((head) => (head.id === deck_id ? { ...head, due_calendar } : head)),
    }))
    return { ...deck, cards }
  })
  const body = { id: randomUUID(), grade, answered_at: iso(schoolNow()) }
  studyOutbox.add({ id: body.id, name: "answerCard", request: { params: { id }, body } })
}

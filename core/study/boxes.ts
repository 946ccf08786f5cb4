import { addDays } from "@/core/time/local-time"

export const GRADES = ["know", "again"] as const
export type Grade = (typeof GRADES)[number]
const LAST_BOX = 5

interface Placement {
  box: number
  due_at: string
}

export function isDue(card: Pick<Placement, "due_at">, today: string): boolean {
  return card.due_at <= today
}

/**
 * Where an answer puts a card. Boxes 1 to 5 come due after 1, 2, 4, 8 and 16 days.
 * Knowing a card that is not due, such as one missed earlier in the round, does not promote it.
 */
export function placeCard(card: Placement, grade: Grade, today: string): Placement {
  if (grade === "know" && !isDue(card, today)) return { box: card.box, due_at: card.due_at }
  const box = grade === "know" ? Math.min(card.box + 1, LAST_BOX) : 1
  return { box, due_at: addDays(today, 2 ** (box - 1)) }
}

/** The cards left in a round after its first is answered. */
export function advanceRound<Card>(round: Card[], grade: Grade): Card[] {
  return [...round.slice(1), ...(grade === "again" ? round.slice(0, 1) : [])]
}

/** Cards by the day that they come due, so that a cached count stays right as days pass. */
export function dueCalendar(dates: string[]): Record<string, number> {
  const calendar: Record<string, number> = {}
  for (const date of dates) calendar[date] = (calendar[date] ?? 0) + 1
  return calendar
}

export function countDue(calendar: Record<string, number>, today: string): number {
  return Object.entries(calendar).reduce(
    (sum, [due_at, count]) => sum + (isDue({ due_at }, today) ? count : 0),
    0,
  )
}

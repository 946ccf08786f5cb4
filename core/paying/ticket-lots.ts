import { DAY, millis } from "@/core/time/local-time"

export const TICKET_LIFE = 90 * DAY
export const GRACE_LIFE = 7 * DAY

interface Lot {
  id: string
  remaining: number
  expires_at: string
  /** Made of tickets refunded after their own lot had expired. */
  grace: boolean
}

function hasExpired(lot: Pick<Lot, "expires_at">, now: number): boolean {
  return millis(lot.expires_at) <= now
}

/** Takes tickets from the lots that expire soonest. Null when too few are left. */
export function drawTickets(
  lots: Omit<Lot, "grace">[],
  count: number,
  now: number,
): { lot_id: string; count: number }[] | null {
  const draws = []
  let owed = count
  for (const lot of [...lots].sort((a, b) => millis(a.expires_at) - millis(b.expires_at))) {
    const taken = hasExpired(lot, now) ? 0 : Math.min(owed, lot.remaining)
    if (taken > 0) draws.push({ lot_id: lot.id, count: taken })
    owed -= taken
  }
  return owed === 0 ? draws : null
}

/** A ticket refunded into an expired lot gets seven more days, but only once. */
export function earnsGrace(lot: Pick<Lot, "expires_at" | "grace">, now: number): boolean {
  return hasExpired(lot, now) && !lot.grace
}

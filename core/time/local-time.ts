import { DateTime, Info } from "luxon"

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** Milliseconds since the epoch, or the ISO 8601 text that the API and the database use. */
export type Instant = number | string

export function millis(at: Instant): number {
  return typeof at === "number" ? at : Date.parse(at)
}

export function iso(at: Instant): string {
  return new Date(at).toISOString()
}

/** A profile may hold a browser's old name for a zone, which iOS does not know. */
function knownZone(zone: string): string {
  const name = zone === "Asia/Saigon" ? "Asia/Ho_Chi_Minh" : zone
  return Info.normalizeZone(name).isValid ? name : "system"
}

export function inZone(at: Instant, zone: string): DateTime {
  return DateTime.fromMillis(millis(at), { zone: knownZone(zone), locale: "en-US" })
}

/** The calendar day, as YYYY-MM-DD, on which an instant falls in a zone. */
export function localDate(at: Instant, zone: string): string {
  return inZone(at, zone).toFormat("yyyy-MM-dd")
}

export function dayStart(date: string, zone: string): number {
  return DateTime.fromISO(date, { zone: knownZone(zone) }).toMillis()
}

export function addDays(date: string, days: number): string {
  return iso(Date.parse(date) + days * DAY).slice(0, 10)
}

export function daysFrom(date: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => addDays(date, index))
}

export function mondayOf(date: string): string {
  return addDays(date, 1 - inZone(date, "utc").weekday)
}

/** The same wall-clock time some days on, or null where a clock change skips that time. */
export function sameLocalTime(at: Instant, days: number, zone: string): number | null {
  const from = inZone(at, zone)
  const to = from.plus({ days })
  return to.hour === from.hour && to.minute === from.minute ? to.toMillis() : null
}

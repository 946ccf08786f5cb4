import type { TFunction } from "i18next"

import { type LessonTime, lessonEnd } from "@/core/lessons/timing"
import { DAY, HOUR, type Instant, inZone, MINUTE, SECOND } from "@/core/time/local-time"

export interface Formats {
  time(at: Instant): string
  dateTime(at: Instant): string
  fullDateTime(at: Instant): string
  lessonTime(lesson: LessonTime): string
  /** These three take a calendar day, as YYYY-MM-DD. */
  day(date: string): string
  shortDay(date: string): string
  weekday(date: string): string
  /** A wait, in its two largest units. */
  span(milliseconds: number): string
  zoneNote(at: Instant): string
}

export function yen(amount: number): string {
  return `¥${amount.toLocaleString("en-US")}`
}

export function stopwatch(milliseconds: number): string {
  const seconds = Math.max(0, Math.ceil(milliseconds / SECOND))
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
}

export function createFormats(t: TFunction, zone: string): Formats {
  function show(at: Instant, pattern: string, where = zone): string {
    const local = inZone(at, where)
    // Hermes on iOS cannot give Luxon a Japanese weekday.
    const weekday = t("common.weekdays").split(" ")[local.weekday - 1]
    return local.toFormat(pattern.replace("ccc", `'${weekday}'`))
  }
  const time = (at: Instant): string => show(at, "HH:mm")
  const dateTime = (at: Instant): string => show(at, `${t("common.dayPattern")} HH:mm`)

  return {
    time,
    dateTime,
    fullDateTime: (at) => show(at, `${t("common.yearPattern")} HH:mm`),
    lessonTime: (lesson) => `${dateTime(lesson.starts_at)}–${time(lessonEnd(lesson))}`,
    day: (date) => show(date, t("common.dayPattern"), "utc"),
    shortDay: (date) => show(date, "M/d", "utc"),
    weekday: (date) => show(date, "ccc", "utc"),
    span(wait) {
      const part = (unit: number, within: number): number =>
        Math.floor((Math.max(wait, 0) % within) / unit)
      const parts = {
        d: Math.floor(wait / DAY),
        h: part(HOUR, DAY),
        m: part(MINUTE, HOUR),
        s: part(SECOND, MINUTE),
      }
      if (wait >= DAY) return t("common.daysHours", parts)
      return t(wait >= HOUR ? "common.hoursMinutes" : "common.minutesSeconds", parts)
    },
    zoneNote: (at) => t("common.zoneNote", { zone, offset: show(at, "Z") }),
  }
}

import type { LessonTime } from "@/core/lessons/timing"
import { addDays, inZone, localDate } from "@/core/time/local-time"
import { CATALOGUE, type PlanCode } from "./catalogue"

/** One paid month. Its days, the last included, are counted in the zone that it began in. */
export interface PlanPeriod {
  plan_code: PlanCode
  period_start: string
  period_end: string
  time_zone: string
  /** The day of each lesson that this period paid for. */
  used_days: string[]
}

export type PlanGap = "outside_period" | "plan_length" | "daily_limit" | "monthly_limit"

/** The day before the same date next month, or that month's end where it has no such date. */
export function periodEnd(start: string): string {
  const first = inZone(start, "utc")
  const next = first.plus({ months: 1 })
  return addDays(localDate(next.toMillis(), "utc"), next.day === first.day ? -1 : 0)
}

/** Lessons that a period can still pay for: on that day if daily, otherwise in all. */
export function lessonsLeft(period: PlanPeriod, day: string): number {
  const plan = CATALOGUE[period.plan_code]
  if (plan.kind === "daily") return period.used_days.includes(day) ? 0 : 1
  return plan.lessons - period.used_days.length
}

/** The period that pays for a lesson, or why none does. */
export function coveringPeriod<Period extends PlanPeriod>(
  periods: Period[],
  lesson: LessonTime,
): Period | PlanGap {
  for (const period of periods) {
    const day = localDate(lesson.starts_at, period.time_zone)
    if (day < period.period_start || day > period.period_end) continue
    const plan = CATALOGUE[period.plan_code]
    if (plan.minutes !== lesson.minutes) return "plan_length"
    if (lessonsLeft(period, day) > 0) return period
    return plan.kind === "daily" ? "daily_limit" : "monthly_limit"
  }
  return "outside_period"
}

import { type LessonTime, slotCount } from "@/core/lessons/timing"
import { coveringPeriod, type PlanGap, type PlanPeriod } from "./plan-period"

export const PAYERS = ["trial", "plan", "ticket"] as const

interface Holdings<Period> {
  trial: number
  tickets: number
  plan: Period | null
  renewals: Period[]
}

export type Payment<Period = PlanPeriod> =
  | { paid_by: "trial" }
  | { paid_by: "plan"; period: Period }
  /** With a `gap`, the learner has a plan that does not cover the lesson, and must consent. */
  | { paid_by: "ticket"; tickets: number; gap: PlanGap | null }
  | { paid_by: null; reason: PlanGap | "no_entitlement" }

/** Trial, then plan, then tickets: the first that covers the whole lesson pays. */
export function choosePayment<Period extends PlanPeriod>(
  holdings: Holdings<Period>,
  lesson: LessonTime,
): Payment<Period> {
  if (holdings.trial > 0 && lesson.minutes === 25) return { paid_by: "trial" }
  const cover = holdings.plan && coveringPeriod([holdings.plan, ...holdings.renewals], lesson)
  if (cover !== null && typeof cover !== "string") return { paid_by: "plan", period: cover }
  const tickets = slotCount(lesson.minutes)
  if (holdings.tickets >= tickets) return { paid_by: "ticket", tickets, gap: cover }
  return { paid_by: null, reason: cover ?? "no_entitlement" }
}

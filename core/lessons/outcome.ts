import { millis } from "@/core/time/local-time"
import { type LessonTime, NO_SHOW_AFTER, refundDeadline, roomCloses, roomOpens } from "./timing"

export const LIVE_STATES = ["booked", "in_progress"] as const
export const BOOKING_STATES = [
  ...LIVE_STATES,
  "cancelled",
  "completed",
  "no_show_learner",
  "no_show_teacher",
] as const
export type BookingState = (typeof BOOKING_STATES)[number]
export type Seat = "learner" | "teacher"

interface Lesson extends LessonTime {
  state: BookingState
  learner_joined_at: string | null
  teacher_joined_at: string | null
}

/** How a lesson ends, and what the learner gets back. */
export interface Outcome {
  state: BookingState
  refund: boolean
  bonus: boolean
}

export function isLive({ state }: Pick<Lesson, "state">): boolean {
  return LIVE_STATES.some((live) => live === state)
}

/** Whether both people came, which is what makes a lesson one to rate. */
export function tookPlace({ state }: Pick<Lesson, "state">): boolean {
  return state === "in_progress" || state === "completed"
}

export function isCancellable(lesson: Lesson, now: number): boolean {
  return lesson.state === "booked" && now < millis(lesson.starts_at)
}

export function cancellation(lesson: LessonTime, by: Seat, now: number): Outcome {
  const timely = now <= refundDeadline(lesson.starts_at)
  const byTeacher = by === "teacher"
  return { state: "cancelled", refund: timely || byTeacher, bonus: byTeacher && !timely }
}

/** A room that lacks one of its two people ten minutes after the start closes then. */
export function roomStatus(lesson: Lesson, now: number): "room_not_open" | "open" | "room_closed" {
  const closes =
    lesson.state === "booked" ? millis(lesson.starts_at) + NO_SHOW_AFTER : roomCloses(lesson)
  if (!isLive(lesson) || now >= closes) return "room_closed"
  return now < roomOpens(lesson) ? "room_not_open" : "open"
}

/** The outcome of a lesson whose room has closed. */
export function settlement(lesson: Lesson, serverWasDown: boolean): Outcome {
  const learnerCame = lesson.learner_joined_at !== null
  if (lesson.teacher_joined_at === null) {
    return { state: "no_show_teacher", refund: true, bonus: learnerCame }
  }
  if (learnerCame) return { state: "completed", refund: false, bonus: false }
  if (serverWasDown) return { state: "cancelled", refund: true, bonus: false }
  return { state: "no_show_learner", refund: false, bonus: false }
}

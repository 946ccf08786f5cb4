import {
  addDays,
  dayStart,
  HOUR,
  type Instant,
  localDate,
  MINUTE,
  millis,
} from "@/core/time/local-time"

export const LESSON_LENGTHS = [25, 50] as const
export type LessonLength = (typeof LESSON_LENGTHS)[number]

const SLOT_STEP = 30 * MINUTE
export const PICKER_DAYS = 14
export const BOOKING_NOTICE = 15 * MINUTE
export const NO_SHOW_AFTER = 10 * MINUTE
const REFUND_NOTICE = 2 * HOUR
const ROOM_MARGIN = 5 * MINUTE

export interface LessonTime {
  starts_at: string
  minutes: LessonLength
}

/** How many slots a lesson takes, which is also its price in tickets. */
export function slotCount(minutes: LessonLength): number {
  return minutes / 25
}

export function isSlotStart(at: Instant): boolean {
  return millis(at) % SLOT_STEP === 0
}

/** Every slot start on a local day: 46 or 50 of them when the clocks change. */
export function slotStartsOn(date: string, zone: string): number[] {
  const first = Math.ceil(dayStart(date, zone) / SLOT_STEP) * SLOT_STEP
  const length = Math.ceil((dayStart(addDays(date, 1), zone) - first) / SLOT_STEP)
  return Array.from({ length }, (_, index) => first + index * SLOT_STEP)
}

/** Whether slots, given by time, are exactly one unbroken lesson of one teacher. */
export function formLesson(
  slots: { teacher_id: string; starts_at: string }[],
  minutes: LessonLength,
): boolean {
  const [first] = slots
  if (!first || slots.length !== slotCount(minutes)) return false
  return slots.every(
    (slot, index) =>
      slot.teacher_id === first.teacher_id &&
      millis(slot.starts_at) === millis(first.starts_at) + index * SLOT_STEP,
  )
}

export function pickerEnd(now: number, zone: string): number {
  return dayStart(addDays(localDate(now, zone), PICKER_DAYS), zone)
}

export function isBookable(startsAt: Instant, now: number): boolean {
  return now <= millis(startsAt) - BOOKING_NOTICE
}

export function refundDeadline(startsAt: Instant): number {
  return millis(startsAt) - REFUND_NOTICE
}

export function lessonEnd(lesson: LessonTime): number {
  return millis(lesson.starts_at) + lesson.minutes * MINUTE
}

export function roomOpens(lesson: LessonTime): number {
  return millis(lesson.starts_at) - ROOM_MARGIN
}

export function roomCloses(lesson: LessonTime): number {
  return lessonEnd(lesson) + ROOM_MARGIN
}

import { t } from "i18next"

import type { Booking } from "@/core/contract/bookings"
import { MINUTE, millis } from "@/core/time/local-time"
import { schoolNow } from "@/lib/api/school-clock"
import { askToNotify, replaceReminders } from "./notifier"

const NOTICE = 10 * MINUTE

let wanted: Booking[] = []
let queue = Promise.resolve()

/** Makes the device's reminders exactly those of these lessons, so a cancelled one's is withdrawn. */
export function remindOf(lessons: Booking[]): Promise<void> {
  wanted = lessons
  const reminders = lessons.flatMap((lesson) => {
    const wait = millis(lesson.starts_at) - NOTICE - schoolNow()
    const text = { title: t("lessons.reminderTitle"), body: t("lessons.reminderBody") }
    return wait > 0 ? { at: Date.now() + wait, ...text } : []
  })
  queue = queue.catch(() => {}).then(() => replaceReminders(reminders))
  return queue
}

/** Asks for leave to notify, and sets the reminders that waited for it. */
export async function allowReminders(): Promise<boolean> {
  const granted = await askToNotify()
  await remindOf(wanted)
  return granted
}

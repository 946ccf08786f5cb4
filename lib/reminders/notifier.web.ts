import type { Reminder } from "./notifier"

let timers: number[] = []

export async function askToNotify(): Promise<boolean> {
  return "Notification" in window && (await Notification.requestPermission()) === "granted"
}

/** A page cannot schedule anything, so these come only while it is open. */
export async function replaceReminders(reminders: Reminder[]): Promise<void> {
  for (const timer of timers) clearTimeout(timer)
  if (!("Notification" in window) || Notification.permission !== "granted") return
  timers = reminders.map(({ at, title, body }) =>
    window.setTimeout(() => new Notification(title, { body }), at - Date.now()),
  )
}

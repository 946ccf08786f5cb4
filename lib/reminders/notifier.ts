import {
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from "expo-notifications"

export interface Reminder {
  /** By the device's clock. */
  at: number
  title: string
  body: string
}

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

export async function askToNotify(): Promise<boolean> {
  return (await requestPermissionsAsync()).granted
}

export async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync()
  if (reminders.length === 0) return
  const { granted, status } = await getPermissionsAsync()
  if (!granted && !(status === "undetermined" && (await askToNotify()))) return
  for (const { at, title, body } of reminders) {
    await scheduleNotificationAsync({
      content: { title, body },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at },
    })
  }
}

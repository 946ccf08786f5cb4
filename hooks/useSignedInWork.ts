import { useEffect, useRef } from "react"
import { onlineManager } from "@tanstack/react-query"
import { useCalendars } from "expo-localization"

import { api } from "@/lib/api/client"
import { refresh } from "@/lib/api/queries"
import { realtime } from "@/lib/api/realtime"
import { restorePurchases } from "@/lib/billing/redeem"
import { messageOutbox } from "@/lib/chat/conversation"
import { remindOf } from "@/lib/reminders/lesson-reminders"
import { studyOutbox } from "@/lib/study/offline-study"
import { closeLookup } from "@/stores/lookup"
import { usePreferences } from "@/stores/preferences"
import { adoptProfile } from "@/stores/session"
import { useApi } from "./useApi"
import { useOfflineCopies } from "./useOfflineCopies"
import { useProfile } from "./useProfile"
import { useUpcomingLessons } from "./useUpcomingLessons"

/** What fails here is still waiting the next time. */
async function sendWhatWaits(): Promise<void> {
  await Promise.allSettled([studyOutbox.flush(), messageOutbox.flush(), restorePurchases()])
}

function useLiveConnection(): void {
  useEffect(() => {
    const stops = [
      realtime.on("changed", ({ topic }) => refresh(topic)),
      realtime.on("connect", () => {
        onlineManager.setOnline(true)
        sendWhatWaits().then(() => refresh())
      }),
      realtime.close,
      closeLookup,
    ]
    realtime.open()
    sendWhatWaits()
    return () => {
      for (const stop of stops) stop()
    }
  }, [])
}

/** Keeps the profile fresh, and its zone that of the device in use. */
function useFreshProfile(): void {
  const { data } = useApi("account", {})
  useEffect(() => data && adoptProfile(data), [data])

  const time_zone = useCalendars()[0].timeZone
  // Once for each zone of this device, or two devices in different zones would take turns forever.
  const followed = useRef<string>(undefined)
  useEffect(() => {
    if (!data || !time_zone || followed.current === time_zone) return
    followed.current = time_zone
    if (data.time_zone === time_zone) return
    api("editAccount", { body: { time_zone } }).then(
      () => refresh(),
      () => {},
    )
  }, [time_zone, data])
}

function useReminders(): void {
  const wanted = usePreferences((preferences) => preferences.reminders)
  const lessons = useUpcomingLessons(useProfile().role !== "support").data?.bookings
  useEffect(() => {
    if (lessons) remindOf(wanted ? lessons : [])
  }, [wanted, lessons])
}

/** What runs for as long as someone is signed in, whichever screen is open. */
export function useSignedInWork(): void {
  useLiveConnection()
  useFreshProfile()
  useReminders()
  useOfflineCopies()
}

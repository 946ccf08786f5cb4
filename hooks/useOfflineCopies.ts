import { useEffect } from "react"
import { hashKey } from "@tanstack/react-query"

import { dueCalendar } from "@/core/study/boxes"
import { queryClient } from "@/lib/api/queries"
import { cachedReply } from "@/lib/storage/reply-cache"
import { apiQuery, useApi } from "./useApi"
import { useDoneUnits } from "./useDoneUnits"
import { useOnline } from "./useOnline"
import { useProfile } from "./useProfile"

/** Fetches what offline study needs before it is asked for: every deck, and the units done. */
export function useOfflineCopies(): void {
  useDoneUnits()
  const decks = useApi("decks", {}, { enabled: useProfile().role === "learner" }).data?.decks
  const online = useOnline()
  useEffect(() => {
    if (!online) return
    for (const { id, due_calendar } of decks ?? []) {
      const request = { params: { id } }
      const dates = cachedReply("deck", request)?.cards.map((card) => card.due_at)
      const isCurrent = dates && hashKey([dueCalendar(dates)]) === hashKey([due_calendar])
      if (!isCurrent) queryClient.prefetchQuery(apiQuery("deck", request))
    }
  }, [decks, online])
}

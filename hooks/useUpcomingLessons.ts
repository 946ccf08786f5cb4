import type { UseQueryResult } from "@tanstack/react-query"

import type { ReplyOf } from "@/core/contract/routes"
import { useApi } from "./useApi"

/** The next lessons, for Home and for the reminders. iOS holds at most 64 of those. */
export function useUpcomingLessons(enabled = true): UseQueryResult<ReplyOf<"bookings">> {
  return useApi("bookings", { query: { when: "upcoming", limit: 50 } }, { enabled })
}

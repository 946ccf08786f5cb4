import { QueryClient } from "@tanstack/react-query"

import { DICTIONARY_ROUTES } from "@/core/contract/dictionary"
import type { ReplyOf, RequestOf, RouteName } from "@/core/contract/routes"
import type { ServerEvents } from "@/core/contract/socket"
import { SECOND } from "@/core/time/local-time"
import { cachedReply, cacheReply } from "@/lib/storage/reply-cache"

const UNCHANGING = [
  ...Object.keys(DICTIONARY_ROUTES),
  "courses",
  "unit",
  "photo",
  "school",
  "samplePeople",
  "products",
  "voice",
]
const BY_TOPIC: Record<"lessons" | "threads", RouteName[]> = {
  lessons: ["booking", "bookings", "entitlement", "slots", "schedule", "learnerLessons"],
  threads: ["threads", "thread", "attention"],
}

export const queryClient = new QueryClient({
  // The client retries once by itself, and fails rather than waits while offline.
  defaultOptions: {
    queries: {
      retry: false,
      networkMode: "always",
      refetchOnReconnect: "always",
      staleTime: SECOND,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
})

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== "updated" || event.action.type !== "success") return
  const [name, request, variant] = event.query.queryKey
  if (!variant) cacheReply(name, request, event.query.state.data)
})

/** Reads again whatever a change may have outdated. */
export function refresh(topic: ServerEvents["changed"]["topic"] = "everything"): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => {
      const name = queryKey[0] as RouteName
      return topic === "everything" ? !UNCHANGING.includes(name) : BY_TOPIC[topic].includes(name)
    },
  })
}

/** Shows, and keeps for offline use, a change that the server may not have yet. */
export function amendReply<Name extends RouteName>(
  name: Name,
  request: RequestOf<Name>,
  amend: (reply: ReplyOf<Name>) => ReplyOf<Name>,
): void {
  const queryKey = [name, request]
  const reply = queryClient.getQueryData<ReplyOf<Name>>(queryKey) ?? cachedReply(name, request)
  if (!reply) return
  queryClient.cancelQueries({ queryKey }, { revert: false, silent: true })
  queryClient.setQueryData<unknown>(queryKey, amend(reply))
}

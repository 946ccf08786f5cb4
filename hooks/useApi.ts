import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query"

import type { ReplyOf, RequestOf, RouteName } from "@/core/contract/routes"
import { read } from "@/lib/api/read"
import { cachedReply } from "@/lib/storage/reply-cache"

interface Options {
  enabled?: boolean
  /** Shows the last reply while that for a changed request is on its way. */
  keepPrevious?: boolean
}

export function apiQuery<Name extends RouteName>(
  name: Name,
  request: RequestOf<Name>,
): { queryKey: unknown[]; queryFn(): Promise<unknown> } {
  return { queryKey: [name, request], queryFn: () => read(name, request) }
}

/** Reads a route. A reply kept on the device shows at once, and stays if the server is away. */
export function useApi<Name extends RouteName>(
  name: Name,
  request: RequestOf<Name>,
  { enabled, keepPrevious }: Options = {},
): UseQueryResult<ReplyOf<Name>> {
  return useQuery<unknown>({
    ...apiQuery(name, request),
    initialData: () => cachedReply(name, request),
    initialDataUpdatedAt: 0,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  }) as UseQueryResult<ReplyOf<Name>>
}

import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query"

import type { ReplyOf, RequestOf, RouteName } from "@/core/contract/routes"
import { read } from "@/lib/api/read"

type PagedRoute = {
  [Name in RouteName]: ReplyOf<Name> extends { next: string | null } ? Name : never
}[RouteName]

export interface Pages<Row, Reply = unknown> {
  /** The rows of every page read so far. */
  data: Row[] | undefined
  first: Reply | undefined
  error: unknown
  refetch(): Promise<unknown>
  /** Null after the last page. */
  more: (() => void) | null
  loadingMore: boolean
}

/** Reads a paged route, a page at a time. */
export function usePages<Name extends PagedRoute, Row>(
  name: Name,
  request: RequestOf<Name> & { query: object },
  rowsOf: (reply: ReplyOf<Name>) => Row[],
  keepPrevious = false,
): Pages<Row, ReplyOf<Name>> {
  const pages = useInfiniteQuery({
    queryKey: [name, request, "pages"],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) =>
      read(name, { ...request, query: { ...request.query, cursor: pageParam } }),
    getNextPageParam: (last) => (last as ReplyOf<PagedRoute>).next,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  })
  return {
    data: pages.data?.pages.flatMap(rowsOf),
    first: pages.data?.pages[0],
    error: pages.error,
    refetch: pages.refetch,
    more: pages.hasNextPage ? () => pages.fetchNextPage({ cancelRefetch: false }) : null,
    loadingMore: pages.isFetchingNextPage,
  }
}

import { MAX_QUERY_LENGTH } from "@/core/dictionary/schema"
import { accountStorage } from "@/lib/storage/device-storage"

const KEY = "recent-searches"
const MOST = 12

export function recentSearches(): string[] {
  return accountStorage.read(KEY) ?? []
}

export function rememberSearch(query: string): void {
  if (!query || query.length > MAX_QUERY_LENGTH) return
  const others = recentSearches().filter((other) => other !== query)
  accountStorage.write(KEY, [query, ...others].slice(0, MOST))
}

export function forgetSearches(): void {
  accountStorage.write(KEY, undefined)
}

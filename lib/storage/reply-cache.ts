import type { ReplyOf, RequestOf, RouteName } from "@/core/contract/routes"
import { accountStorage } from "./device-storage"

/** The routes whose replies are kept for offline use, and how many of each, latest first. */
const KEPT: Partial<Record<RouteName, number>> = {
  entry: 300,
  unit: 100,
  deck: 100,
  decks: 1,
  courses: 1,
  progress: 1,
  bookings: 1,
  entitlement: 1,
  dedicated: 1,
}

function keysOf(name: RouteName): string[] {
  return accountStorage.read(`replies:${name}`) ?? []
}

function keyOf(name: RouteName, request: unknown): string {
  return `reply:${name}:${encodeURIComponent(JSON.stringify(request))}`
}

export function cachedReply<Name extends RouteName>(
  name: Name,
  request: unknown,
): ReplyOf<Name> | undefined {
  return KEPT[name] ? accountStorage.read(keyOf(name, request)) : undefined
}

/** The requests of a route whose replies are kept. */
export function cachedRequests<Name extends RouteName>(name: Name): RequestOf<Name>[] {
  return keysOf(name).map((key) => JSON.parse(decodeURIComponent(key.split(":")[2] ?? "")))
}

export function cacheReply(name: RouteName, request: unknown, reply: unknown): void {
  const most = KEPT[name]
  if (!most) return
  const key = keyOf(name, request)
  const keys = [key, ...keysOf(name).filter((other) => other !== key)]
  for (const evicted of keys.splice(most)) accountStorage.write(evicted, undefined)
  try {
    accountStorage.write(`replies:${name}`, keys)
    accountStorage.write(key, reply)
  } catch {
    // A browser's storage is full. The reply still shows; an older copy must not.
    accountStorage.write(key, undefined)
  }
}

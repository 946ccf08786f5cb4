import { createStore, type StoreApi } from "zustand"

import { SECOND } from "@/core/time/local-time"
import { type FailureReason, isUnanswered, reasonOf } from "@/lib/api/failure"
import { accountStorage } from "./device-storage"

export type Queued<Item> = Item & { id: string; refused?: FailureReason }

interface Outbox<Item> {
  items: StoreApi<Queued<Item>[]>
  add(item: Queued<Item>): void
  discard(id: string): void
  /** Sends what waits, in order, as far as the server can be reached. */
  flush(): Promise<void>
}

const RETRY_AFTER = 5 * SECOND

/**
 * Keeps things on the device until the server has them. The server takes each id once.
 * What it refuses is dropped or, with `keepRefused`, marked and left for its author to see.
 */
export function createOutbox<Item>(
  key: string,
  send: (item: Queued<Item>) => Promise<unknown>,
  keepRefused: boolean,
): Outbox<Item> {
  const items = createStore<Queued<Item>[]>(() => [])
  let flushing: Promise<void> | undefined
  let retry: ReturnType<typeof setTimeout> | undefined

  // Storage is the truth, since another browser window of the same account shares it.
  function change(update: (stored: Queued<Item>[]) => Queued<Item>[]): Queued<Item>[] {
    const updated = update(accountStorage.read(key) ?? [])
    accountStorage.write(key, updated)
    items.setState(updated, true)
    return updated
  }
  const discard = (id: string): unknown => change((all) => all.filter((item) => item.id !== id))
  const nextUp = (): Queued<Item> | undefined => change((all) => all).find((item) => !item.refused)

  async function drain(): Promise<void> {
    clearTimeout(retry)
    for (let item = nextUp(); item; item = nextUp()) {
      const { id } = item
      try {
        await send(item)
        discard(id)
      } catch (error) {
        const refused = reasonOf(error)
        if (isUnanswered(error) || refused === "rate_limited") return
        if (keepRefused)
          change((all) => all.map((one) => (one.id === id ? { ...one, refused } : one)))
        else discard(id)
      }
    }
  }

  function flush(): Promise<void> {
    flushing ??= drain().finally(() => {
      flushing = undefined
      if (nextUp()) retry = setTimeout(flush, RETRY_AFTER)
    })
    return flushing
  }

  return {
    items,
    discard,
    flush,
    add(item) {
      change((all) => [...all, item])
      flush()
    },
  }
}

import { openAccountStorage, wipeAccountStorage } from "./device-storage"
import { cachedReply, cachedRequests, cacheReply } from "./reply-cache"

beforeEach(() => openAccountStorage("person"))

test("keeps the 300 entries opened last", () => {
  for (const id of [...Array(300).keys(), 0, 300]) cacheReply("entry", { id }, { id })
  expect(cachedRequests("entry")).toHaveLength(300)
  expect(cachedReply("entry", { id: 0 })).toEqual({ id: 0 })
  expect(cachedReply("entry", { id: 1 })).toBeUndefined()
})

test("keeps no threads, and nothing that arrives after a sign-out", () => {
  cacheReply("threads", {}, { threads: [] })
  expect(cachedReply("threads", {})).toBeUndefined()
  wipeAccountStorage()
  cacheReply("decks", {}, { decks: [] })
  expect(cachedRequests("decks")).toEqual([])
})

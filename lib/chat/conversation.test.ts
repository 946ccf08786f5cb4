import { Refusal } from "@/core/contract/reasons"
import { emit, post, realtime } from "@/lib/stand-ins/realtime"
import { freshStore, store } from "@/lib/stand-ins/store"
import { openAccountStorage } from "@/lib/storage/device-storage"
import { messageOutbox, openConversation } from "./conversation"

const draft = (text) => ({ id: text, channel: "channel", text })
const settle = () => jest.advanceTimersByTimeAsync(0)
let conversation
let stop
const texts = () => conversation.state.getState().messages.map(({ text }) => text)

beforeEach(async () => {
  jest.useFakeTimers()
  Object.assign(store, freshStore())
  openAccountStorage("person")
  realtime.open()
  conversation = openConversation("channel")
  stop = conversation.follow()
  await settle()
})
afterEach(() => stop())

test("fetches what was said during a drop, and sends what was written, once", async () => {
  realtime.close()
  post(draft("theirs"), "teacher")
  messageOutbox.add(draft("mine"))
  await settle()
  expect(texts()).toEqual([])

  realtime.open()
  await jest.advanceTimersByTimeAsync(5000)
  emit("message_received", store.messages[1])
  expect(texts()).toEqual(["theirs", "mine"])
  expect(messageOutbox.items.getState()).toEqual([])
})

test("fills a gap when a message overtakes another", async () => {
  store.messages.push({ ...draft("first"), position: 1 })
  post(draft("second"), "teacher")
  await settle()
  expect(texts()).toEqual(["first", "second"])
})

test("keeps a refused message with its reason, and sends the next", async () => {
  jest.spyOn(realtime, "send").mockRejectedValueOnce(new Refusal("thread_closed"))
  messageOutbox.add(draft("refused"))
  messageOutbox.add(draft("taken"))
  await settle()
  expect(texts()).toEqual(["taken"])
  expect(messageOutbox.items.getState()).toMatchObject([
    { text: "refused", refused: "thread_closed" },
  ])
})

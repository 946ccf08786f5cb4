import { createStore, type StoreApi } from "zustand"

import type { EventPayload } from "@/core/contract/socket"
import { MESSAGE_PAGE, type Message } from "@/core/contract/threads"
import { SECOND } from "@/core/time/local-time"
import { api } from "@/lib/api/client"
import { realtime } from "@/lib/api/realtime"
import { createOutbox } from "@/lib/storage/outbox"

interface ConversationState {
  /** In order and without gaps. Null until the first page has come. */
  messages: Message[] | null
  error: unknown
}

interface Conversation {
  state: StoreApi<ConversationState>
  /** Follows the channel, through reconnects. Returns what stops it. */
  follow(): () => void
  catchUp(): Promise<void>
  loadEarlier(): Promise<void>
}

/** Word of a message can be lost between two servers, so an open conversation also asks. */
const CHECK_INTERVAL = 20 * SECOND

const followers = new Map<(message: Message) => void, string>()

export const messageOutbox = createOutbox<EventPayload<"message">>(
  "message-outbox",
  async (draft) => {
    const message = await realtime.send("message", draft)
    for (const hear of followers.keys()) hear(message)
  },
  true,
)

export function openConversation(channel: string): Conversation {
  const state = createStore<ConversationState>(() => ({ messages: null, error: null }))
  const held = (): Message[] => state.getState().messages ?? []
  const lastPosition = (): number => held().at(-1)?.position ?? 0

  function merge(arrived: Message[]): void {
    const byPosition = new Map(
      [...held(), ...arrived].map((message) => [message.position, message]),
    )
    const messages = [...byPosition.values()].sort((a, b) => a.position - b.position)
    state.setState({ messages, error: null })
  }

  async function fetchPage(query: { after?: number; before?: number }): Promise<number> {
    const { messages } = await api("messages", { params: { id: channel }, query })
    merge(messages)
    return messages.length
  }

  async function catchUp(): Promise<void> {
    try {
      // Joining first leaves no moment in which a message is neither heard nor fetched.
      if (realtime.isConnected()) await realtime.send("join", { channel })
      if (state.getState().messages === null) await fetchPage({})
      else while ((await fetchPage({ after: lastPosition() })) === MESSAGE_PAGE);
    } catch (error) {
      state.setState({ error })
    }
  }

  function hear(message: Message): void {
    if (message.channel !== channel) return
    if (message.position <= lastPosition() + 1) merge([message])
    else catchUp()
  }

  return {
    state,
    catchUp,
    async loadEarlier() {
      await fetchPage({ before: held()[0]?.position })
    },
    follow() {
      followers.set(hear, channel)
      const stops = [realtime.on("message_received", hear), realtime.on("connect", catchUp)]
      const timer = setInterval(catchUp, CHECK_INTERVAL)
      catchUp()
      return () => {
        followers.delete(hear)
        for (const stop of stops) stop()
        clearInterval(timer)
        if (![...followers.values()].includes(channel))
          realtime.send("leave", { channel }).catch(() => {})
      }
    },
  }
}

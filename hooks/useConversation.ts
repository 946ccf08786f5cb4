import { useEffect, useMemo, useSyncExternalStore } from "react"
import { useStore } from "zustand"

import type { EventPayload } from "@/core/contract/socket"
import type { Message } from "@/core/contract/threads"
import { realtime } from "@/lib/api/realtime"
import { messageOutbox, openConversation } from "@/lib/chat/conversation"
import type { Queued } from "@/lib/storage/outbox"

export interface LiveConversation {
  channel: string
  data: Message[] | undefined
  unsent: Queued<EventPayload<"message">>[]
  error: unknown
  connected: boolean
  refetch(): Promise<void>
  loadEarlier(): Promise<void>
}

function watchSocket(onChange: () => void): () => void {
  const [up, down] = [realtime.on("connect", onChange), realtime.on("disconnect", onChange)]
  return () => {
    up()
    down()
  }
}

export function useConversation(channel: string): LiveConversation {
  const conversation = useMemo(() => openConversation(channel), [channel])
  useEffect(() => conversation.follow(), [conversation])
  const { messages, error } = useStore(conversation.state)
  const unsent = useStore(messageOutbox.items).filter(
    (draft) => draft.channel === channel && !messages?.some((message) => message.id === draft.id),
  )
  return {
    channel,
    data: messages ?? undefined,
    unsent,
    error,
    connected: useSyncExternalStore(watchSocket, realtime.isConnected),
    refetch: conversation.catchUp,
    loadEarlier: conversation.loadEarlier,
  }
}

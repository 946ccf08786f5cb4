import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"

import { Chat } from "@/components/chat/chat"
import type { Thread } from "@/core/contract/threads"
import { useConversation } from "@/hooks/useConversation"
import { api } from "@/lib/api/client"
import { refresh } from "@/lib/api/queries"

interface ThreadChatProps {
  thread: Thread
  /** It was readable when opened, and no longer is. A reply that came too late stays in view. */
  withdrawn?: boolean
}

/** A thread's chat, which marks what it shows as read. */
export function ThreadChat({
  thread: { id, kind, state, chat_channel_id },
  withdrawn,
}: ThreadChatProps): ReactNode {
  const { t } = useTranslation()
  const conversation = useConversation(chat_channel_id)
  const position = conversation.data?.at(-1)?.position
  useEffect(() => {
    if (!position) return
    api("markRead", { params: { id }, body: { position } }).then(
      () => refresh("threads"),
      () => {},
    )
  }, [id, position])

  let closed = state === "closed" ? t("reason.thread_closed") : undefined
  if (withdrawn) closed = t("chat.withdrawn")
  return (
    <Chat
      conversation={conversation}
      closed={closed}
      empty={t(kind === "support" ? "chat.supportIntro" : "chat.dedicatedIntro")}
    />
  )
}

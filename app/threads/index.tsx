import { type ReactNode, useState } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Chips } from "@/components/ui/chips"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { ZoneNote } from "@/components/lessons/zone-note"
import { ThreadRow } from "@/components/threads/thread-row"
import { THREAD_STATES, type Thread } from "@/core/contract/threads"
import { usePages } from "@/hooks/usePages"
import { useProfile } from "@/hooks/useProfile"

/** A learner's questions, or the inbox of a teacher or a support agent. */
export default function ThreadsScreen(): ReactNode {
  const { t } = useTranslation()
  const { role } = useProfile()
  const asks = role === "learner"
  const [state, setState] = useState<Thread["state"]>("open")
  const threads = usePages("threads", { query: asks ? {} : { state } }, (reply) => reply.threads)
  const states = THREAD_STATES.map((value) => ({ value, label: t(`chat.${value}`) }))

  return (
    <Screen
      title={t(`chat.${role}`)}
      layout="fill"
      footer={
        asks && (
          <Button
            icon="Plus"
            className="flex-1"
            label={t("chat.ask")}
            onPress={() => router.push("/ask")}
          />
        )
      }
    >
      {!asks && <Chips choices={states} value={state} onChange={setState} className="px-4 py-1" />}
      <ZoneNote className="bg-muted px-4 py-1.5" />
      <PagedList
        pages={threads}
        row={(thread) => <ThreadRow thread={thread} />}
        empty={{
          icon: "MessageCircle",
          title: t("chat.none"),
          message: t(asks ? "chat.askHint" : "chat.inboxHint"),
        }}
      />
    </Screen>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { Row } from "@/components/ui/row"
import type { Thread } from "@/core/contract/threads"
import { MINUTE, millis } from "@/core/time/local-time"
import { useFormats } from "@/hooks/useFormats"
import { useNow } from "@/hooks/useNow"
import { useProfile } from "@/hooks/useProfile"

const STATE_TONES = { open: "amber", answered: "green", closed: "plain" } as const

interface ThreadRowProps {
  thread: Thread
}

export function ThreadRow({ thread }: ThreadRowProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const asks = useProfile().role === "learner"
  const now = useNow(MINUTE)
  const other = asks ? thread.assignee_name : thread.learner_name
  const timeLeft = thread.reply_due_at && !asks ? millis(thread.reply_due_at) - now : null
  return (
    <Row
      title={thread.preview || other || t("chat.photo")}
      subtitle={[other, formats.dateTime(thread.updated_at)].filter(Boolean).join(" · ")}
      onPress={() => router.push(`/threads/${thread.id}`)}
    >
      <View className="flex-row flex-wrap gap-1.5">
        {thread.unread && <Badge tone="blue" label={t("chat.unread")} />}
        {thread.kind === "dedicated" && <Badge tone="purple" label={t("chat.dedicated")} />}
        {(thread.kind === "qa" || thread.state !== "answered") && (
          <Badge tone={STATE_TONES[thread.state]} label={t(`chat.${thread.state}`)} />
        )}
        {timeLeft !== null && (
          <Badge
            tone="red"
            label={
              timeLeft > 0
                ? t("chat.replyWithin", { span: formats.span(timeLeft) })
                : t("chat.overdue")
            }
          />
        )}
      </View>
    </Row>
  )
}

import type { ReactNode } from "react"
import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { ZoneNote } from "@/components/lessons/zone-note"
import type { LiveConversation } from "@/hooks/useConversation"
import { useFormats } from "@/hooks/useFormats"
import { useProfile } from "@/hooks/useProfile"
import { messageOutbox } from "@/lib/chat/conversation"
import { showFailure } from "@/stores/toast"
import { Bubble } from "./bubble"

interface TranscriptProps {
  conversation: LiveConversation
}

/** The messages read so far, then one's own that the server does not have yet. */
export function Transcript({
  conversation: { data = [], unsent, loadEarlier },
}: TranscriptProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const me = useProfile().id
  const earlier = useMutation({ mutationFn: loadEarlier, onError: showFailure })
  return (
    <>
      {(data[0]?.position ?? 1) > 1 && (
        <Button
          variant="ghost"
          size="small"
          label={t("chat.earlier")}
          busy={earlier.isPending}
          onPress={earlier.mutate}
        />
      )}
      {data.length > 0 && <ZoneNote className="text-center" />}
      {data.map((message) => {
        const own = message.sender_id === me
        const time = formats.dateTime(message.created_at)
        return (
          <Bubble
            key={message.id}
            message={message}
            own={own}
            caption={own ? time : `${message.sender_name} · ${time}`}
          />
        )
      })}
      {unsent.map(({ id, refused, ...message }) => (
        <Bubble
          key={id}
          own
          message={message}
          caption={refused ? t("chat.notSent", { why: t(`reason.${refused}`) }) : t("chat.sending")}
        >
          {refused && (
            <Button
              variant="outline"
              size="small"
              label={t("common.delete")}
              onPress={() => messageOutbox.discard(id)}
            />
          )}
        </Bubble>
      ))}
    </>
  )
}

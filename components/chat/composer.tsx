import type { ReactNode } from "react"
import { type TextInputKeyPressEvent, View } from "react-native"
import { randomUUID } from "expo-crypto"
import { useTranslation } from "react-i18next"

import { Callout } from "@/components/ui/callout"
import { IconButton } from "@/components/ui/icon-button"
import { Input } from "@/components/ui/input"
import { MAX_MESSAGE_LENGTH } from "@/core/contract/threads"
import { useAttachment } from "@/hooks/useAttachment"
import { useTypedText } from "@/hooks/useTypedText"
import { messageOutbox } from "@/lib/chat/conversation"
import { readDraft, writeDraft } from "@/lib/storage/drafts"
import { AttachmentPreview } from "./attachment-preview"

/** Browsers give this code only to an Enter that is not confirming Japanese composition. */
const PLAIN_ENTER = 13

interface ComposerProps {
  channel: string
}

export function Composer({ channel }: ComposerProps): ReactNode {
  const { t } = useTranslation()
  const typed = useTypedText(readDraft(channel))
  const attachment = useAttachment()
  const text = typed.text.trim().normalize()
  const tooLong = text.length > MAX_MESSAGE_LENGTH
  const sendable = !tooLong && !attachment.busy && Boolean(text || attachment.photoUrl)

  function send(): void {
    if (!sendable) return
    messageOutbox.add({ id: randomUUID(), channel, text, photo_url: attachment.photoUrl })
    writeDraft(channel, undefined)
    typed.replace("")
    attachment.remove()
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { keyCode, shiftKey } = event.nativeEvent as Partial<KeyboardEvent>
    if (keyCode !== PLAIN_ENTER || shiftKey) return
    event.preventDefault()
    send()
  }

  return (
    <View className="gap-2 border-t border-line p-2">
      <AttachmentPreview attachment={attachment} />
      {tooLong && <Callout tone="red" text={t("chat.tooLong", { n: MAX_MESSAGE_LENGTH })} />}
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="ImagePlus"
          colour="muted-ink"
          label={t("chat.addPhoto")}
          onPress={attachment.choose}
        />
        <Input
          revision={typed.revision}
          multiline
          label={t("chat.message")}
          placeholder={t("chat.message")}
          defaultValue={typed.text}
          onKeyPress={sendOnEnter}
          onChangeText={(next) => {
            typed.type(next)
            writeDraft(channel, next)
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            height: /\n|.{24}/.test(typed.text) ? 96 : 48,
          }}
        />
        <IconButton
          icon="ArrowUp"
          colour="on-primary"
          className="bg-primary"
          label={t("chat.send")}
          disabled={!sendable}
          onPress={send}
        />
      </View>
    </View>
  )
}

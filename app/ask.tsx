import type { ReactNode } from "react"
import { router, useLocalSearchParams } from "expo-router"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { Screen } from "@/components/ui/screen"
import { TextForm } from "@/components/ui/text-form"
import { AttachmentPreview } from "@/components/chat/attachment-preview"
import { ROUTES } from "@/core/contract/routes"
import { useAttachment } from "@/hooks/useAttachment"
import { useRequestId } from "@/hooks/useRequestId"
import { api } from "@/lib/api/client"

export default function AskScreen(): ReactNode {
  const { t } = useTranslation()
  const { word, entry } = useLocalSearchParams<{ word?: string; entry?: string }>()
  const attachment = useAttachment()
  const idOf = useRequestId()

  async function ask(text: string): Promise<void> {
    const id = idOf(text)
    await api("ask", { body: { id, text, photo_url: attachment.photoUrl } })
    router.replace(`/threads/${id}`)
  }

  return (
    <Screen title={t("chat.ask")}>
      <Card>
        <TextForm
          label={t("chat.question")}
          hint={t("chat.askHint")}
          rule={ROUTES.ask.body.shape.text}
          saved={word && t("entry.mistakeReport", { word, entry })}
          draft={`question:${entry ?? ""}`}
          action={t("chat.send")}
          disabled={attachment.busy}
          onSave={ask}
        >
          <AttachmentPreview attachment={attachment} />
          <Button
            variant="outline"
            icon="ImagePlus"
            label={t("chat.addPhoto")}
            onPress={attachment.choose}
          />
        </TextForm>
      </Card>
    </Screen>
  )
}

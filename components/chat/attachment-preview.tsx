import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/icon-button"
import type { Attachment } from "@/hooks/useAttachment"
import { MessagePhoto } from "./message-photo"

interface AttachmentPreviewProps {
  attachment: Attachment
}

export function AttachmentPreview({
  attachment: { photoUrl, busy, remove },
}: AttachmentPreviewProps): ReactNode {
  const { t } = useTranslation()
  if (busy) return <ActivityIndicator aria-label={t("common.loading")} />
  if (!photoUrl) return null
  return (
    <View className="flex-row items-center gap-2">
      <MessagePhoto url={photoUrl} height={64} />
      <IconButton icon="Trash" colour="muted-ink" label={t("chat.removePhoto")} onPress={remove} />
    </View>
  )
}

import type { ReactNode } from "react"
import { ActivityIndicator, Image, View } from "react-native"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/icon-button"
import type { Attachment } from "@/hooks/useAttachment"

interface AttachmentPreviewProps {
  attachment: Attachment
}

export function AttachmentPreview({
  attachment: { photo, busy, remove },
}: AttachmentPreviewProps): ReactNode {
  const { t } = useTranslation()
  if (busy) return <ActivityIndicator aria-label={t("common.loading")} />
  if (!photo) return null
  return (
    <View className="flex-row items-center gap-2">
      <Image
        aria-label={t("chat.photo")}
        source={{ uri: photo.uri }}
        style={{ width: 64, height: 64, borderRadius: 8 }}
      />
      <IconButton icon="Trash" colour="muted-ink" label={t("chat.removePhoto")} onPress={remove} />
    </View>
  )
}

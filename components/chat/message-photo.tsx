import { type ReactNode, useState } from "react"
import { ActivityIndicator, Image, Pressable, useWindowDimensions } from "react-native"
import { useQuery } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/icon"
import { Sheet } from "@/components/ui/sheet"
import { fetchPhoto } from "@/lib/chat/photos"

interface MessagePhotoProps {
  url: string
  height?: number
}

export function MessagePhoto({ url, height = 160 }: MessagePhotoProps): ReactNode {
  const { t } = useTranslation()
  const window = useWindowDimensions()
  const [enlarged, setEnlarged] = useState(false)
  const photo = useQuery({
    queryKey: ["photo", url],
    queryFn: () => fetchPhoto(url),
    staleTime: "static",
  })
  const picture = (tall: number): ReactNode => (
    <Image
      aria-label={t("chat.photo")}
      source={{ uri: photo.data }}
      resizeMode="contain"
      style={{ width: "100%", height: tall }}
    />
  )
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(photo.error ? "common.retry" : "chat.enlarge")}
        onPress={() => (photo.data ? setEnlarged(true) : photo.refetch())}
        style={{ height, width: height * 1.3 }}
        className="items-center justify-center overflow-hidden rounded-lg bg-muted active:opacity-80"
      >
        {photo.isSuccess && picture(height)}
        {photo.isPending && <ActivityIndicator aria-hidden />}
        {photo.isError && <Icon name="RotateCcw" />}
      </Pressable>
      {enlarged && (
        <Sheet title={t("chat.photo")} onClose={() => setEnlarged(false)}>
          {picture(window.height * 0.7)}
        </Sheet>
      )}
    </>
  )
}

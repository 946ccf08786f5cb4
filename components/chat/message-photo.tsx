import { type ReactNode, useState } from "react"
import { ActivityIndicator, Image, Pressable, useWindowDimensions } from "react-native"
import { useQuery } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/icon"
import { Sheet } from "@/components/ui/sheet"
import { fetchPhoto } from "@/lib/chat/photos"

interface MessagePhotoProps {
  url: string
}

export function MessagePhoto({ url }: MessagePhotoProps): ReactNode {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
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
        className="h-40 w-52 items-center justify-center overflow-hidden rounded-lg bg-muted active:opacity-80"
      >
        {photo.isSuccess && picture(160)}
        {photo.isPending && <ActivityIndicator aria-hidden />}
        {photo.isError && <Icon name="RotateCcw" />}
      </Pressable>
      {enlarged && (
        <Sheet title={t("chat.photo")} onClose={() => setEnlarged(false)}>
          {picture(height * 0.7)}
        </Sheet>
      )}
    </>
  )
}

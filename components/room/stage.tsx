import type { ReactNode } from "react"
import { Linking, Platform, View } from "react-native"
import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { Avatar } from "@/components/ui/avatar"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useIsDemo } from "@/hooks/useIsDemo"
import { usePartner } from "@/hooks/usePartner"
import { showFailure } from "@/stores/toast"
import { OwnPicture } from "./own-picture"
import type { RoomProps } from "./room-props"
import { VideoView } from "./video-view"

/** The other person's picture, one's own in a corner, and whatever keeps them from being seen. */
export function Stage({ booking, room }: RoomProps): ReactNode {
  const { t } = useTranslation()
  const { name, photoUrl } = usePartner(booking)
  const canOpenWindow = useIsDemo() && Platform.OS === "web"
  const rejoin = useMutation({ mutationFn: room.join, onError: showFailure })
  const { phase, remote, peer } = useStore(room.state)
  const connected = phase === "connected"

  return (
    <View className="flex-1 overflow-hidden bg-stage">
      {remote && <VideoView stream={remote} label={t("room.videoOf", { name })} />}
      {!(connected && peer.camera) && (
        <View className="absolute inset-0 items-center justify-center gap-2 bg-stage p-4">
          <Avatar photoUrl={photoUrl} size={56} />
          <Text variant="label" role="status" className="text-center text-white">
            {t(`room.${phase}`, { name })}
          </Text>
          {(phase === "lost" || phase === "replaced") && (
            <Button
              variant="onAccent"
              size="small"
              label={t("room.rejoin")}
              busy={rejoin.isPending}
              onPress={rejoin.mutate}
            />
          )}
          {phase === "waiting" && canOpenWindow && (
            <Button
              variant="onAccent"
              size="small"
              icon="ExternalLink"
              label={t("room.secondWindow")}
              onPress={() => Linking.openURL(`${process.env.EXPO_BASE_URL ?? ""}/sign-in`)}
            />
          )}
        </View>
      )}
      {connected && (
        <View className="absolute bottom-2 left-2 max-w-[90%] flex-row items-center gap-1 rounded-full bg-scrim px-2.5 py-0.5">
          {!peer.microphone && <Icon name="MicOff" size={14} colour="white" />}
          <Text variant="caption" numberOfLines={1} className="shrink text-white">
            {peer.microphone ? name : t("room.mutedName", { name })}
          </Text>
        </View>
      )}
      <OwnPicture room={room} className="absolute top-2 right-2 w-[22%] border border-white" />
    </View>
  )
}

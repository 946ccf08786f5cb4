import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/icon"
import type { LiveRoom } from "@/hooks/useRoom"
import { classNames } from "@/lib/theme/class-names"
import { VideoView } from "./video-view"

interface OwnPictureProps {
  room: LiveRoom
  className: string
}

export function OwnPicture({ room, className }: OwnPictureProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className={classNames("aspect-[4/3] overflow-hidden rounded-lg bg-stage", className)}>
      {room.local && room.camera ? (
        <VideoView
          own
          stream={room.local}
          mirror={room.facing === "user"}
          label={t("room.ownVideo")}
        />
      ) : (
        <View className="flex-1 items-center justify-center">
          <Icon name="VideoOff" size={24} colour="white" />
        </View>
      )}
    </View>
  )
}

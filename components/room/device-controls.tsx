import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import type { IconName } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import type { LiveRoom } from "@/hooks/useRoom"
import { webRtc } from "@/lib/call/webrtc"
import { showFailure } from "@/stores/toast"

interface DeviceControlsProps {
  room: LiveRoom
  /** Given during the call. */
  onLeave?(): void
}

export function DeviceControls({ room, onLeave }: DeviceControlsProps): ReactNode {
  const { t } = useTranslation()

  function deviceSwitch(
    device: Parameters<LiveRoom["toggle"]>[0],
    onIcon: IconName,
    offIcon: IconName,
  ): ReactNode {
    const on = room[device]
    return (
      <IconButton
        icon={on ? onIcon : offIcon}
        label={t(`room.${device}${on ? "Off" : "On"}`)}
        colour={on ? "ink" : "on-primary"}
        className={on ? "h-12 w-12 bg-muted" : "h-12 w-12 bg-primary"}
        onPress={() => room.toggle(device)}
      />
    )
  }

  return (
    <View className="flex-row justify-center gap-3">
      {deviceSwitch("microphone", "Mic", "MicOff")}
      {room.hasCamera && deviceSwitch("camera", "Video", "VideoOff")}
      {room.hasCamera && (
        <IconButton
          icon="SwitchCamera"
          label={t("room.flip")}
          className="h-12 w-12 bg-muted"
          onPress={() => room.flipCamera().catch(showFailure)}
        />
      )}
      {onLeave && webRtc.audioRoute && deviceSwitch("loudspeaker", "Volume2", "Volume1")}
      {onLeave && (
        <IconButton
          icon="PhoneOff"
          colour="white"
          label={t("room.leave")}
          className="h-12 w-12 bg-red"
          onPress={onLeave}
        />
      )}
    </View>
  )
}

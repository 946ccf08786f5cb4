import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { webRtc } from "@/lib/call/webrtc"

interface MicrophoneCheckProps {
  stream: MediaStream
}

export function MicrophoneCheck({ stream }: MicrophoneCheckProps): ReactNode {
  const { t } = useTranslation()
  // Flipping the camera replaces the stream with one that has no sound.
  const [source] = useState(stream)
  const [level, setLevel] = useState(0)
  useEffect(() => webRtc.meter?.(source, setLevel), [source])
  return (
    <View className="gap-2">
      {webRtc.meter && <ProgressBar label={t("room.level")} share={level} colour="green" />}
      <Text variant="secondary" className="text-center">
        {t(webRtc.meter ? "room.speakToTest" : "room.microphoneReady")}
      </Text>
    </View>
  )
}

import type { ReactNode } from "react"
import { Linking, Platform, View } from "react-native"
import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Callout, FailureCallout } from "@/components/ui/callout"
import { Card } from "@/components/ui/card"
import { Notice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { LessonRow } from "@/components/lessons/lesson-row"
import { ZoneNote } from "@/components/lessons/zone-note"
import { DeviceControls } from "./device-controls"
import { MicrophoneCheck } from "./microphone-check"
import { OwnPicture } from "./own-picture"
import type { RoomProps } from "./room-props"

/** The camera and microphone check before joining. */
export function Lobby({ booking, room }: RoomProps): ReactNode {
  const { t } = useTranslation()
  const join = useMutation({ mutationFn: room.join })
  const onWeb = Platform.OS === "web"

  if (room.step === "no_microphone") {
    return (
      <Screen title={t("room.checkTitle")}>
        <Notice
          icon="MicOff"
          tone="red"
          title={t("room.noMicrophone")}
          message={t(onWeb ? "room.allowInBrowser" : "room.allowInSettings")}
        />
        {!onWeb && (
          <Button
            icon="Settings"
            label={t("room.openSettings")}
            onPress={() => Linking.openSettings()}
          />
        )}
        <Button variant="outline" label={t("room.checkAgain")} onPress={room.checkDevices} />
      </Screen>
    )
  }

  const ready = room.step === "ready"
  const joinButton = (
    <Button
      variant="lesson"
      size="large"
      className="flex-1"
      label={t("room.enter")}
      disabled={!ready}
      busy={join.isPending}
      onPress={join.mutate}
    />
  )
  return (
    <Screen title={t("room.checkTitle")} footer={joinButton}>
      <View className="w-full max-w-md gap-4 self-center">
        <FailureCallout error={join.error} />
        <OwnPicture room={room} className="w-full" />
        {!ready && <Callout tone="blue" text={t("room.asking")} />}
        {ready && !room.hasCamera && (
          <Callout tone="amber" icon="VideoOff" text={t("room.audioOnlyHint")} />
        )}
        {ready && <DeviceControls room={room} />}
        {room.local && <MicrophoneCheck stream={room.local} />}
        <Card rows={<LessonRow booking={booking} opens={false} />} />
        <ZoneNote />
      </View>
    </Screen>
  )
}

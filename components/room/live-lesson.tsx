import { type ReactNode, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { useTranslation } from "react-i18next"

import { Chips } from "@/components/ui/chips"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { Chat } from "@/components/chat/chat"
import { useConversation } from "@/hooks/useConversation"
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { classNames } from "@/lib/theme/class-names"
import { openLookup } from "@/stores/lookup"
import { DeviceControls } from "./device-controls"
import { LessonClock } from "./lesson-clock"
import { MaterialPane } from "./material-pane"
import type { RoomProps } from "./room-props"
import { Stage } from "./stage"

const LAPTOP_WIDTH = 900

interface LiveLessonProps extends RoomProps {
  onLeave(): void
}

/** A phone shows material or chat beside the video. A laptop shows all three at once. */
export function LiveLesson({ booking, room, onLeave }: LiveLessonProps): ReactNode {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const laptop = width >= LAPTOP_WIDTH && height >= LAPTOP_WIDTH / 2
  const sideways = laptop || width > height
  const typing = useKeyboardOpen()
  const conversation = useConversation(booking.room_id)
  const [pane, setPane] = useState({ chat: false, read: 0 })
  const [leaving, setLeaving] = useState(false)
  useLeaveGuard(() => setLeaving(true))

  const said = conversation.data?.at(-1)?.position ?? 0
  const unread = pane.chat ? 0 : said - pane.read
  const panes = [
    { value: false, label: t("booking.material") },
    { value: true, label: unread > 0 ? `${t("room.chat")} (${unread})` : t("room.chat") },
  ]
  const chat = <Chat conversation={conversation} empty={t("room.noChat")} />

  return (
    <Screen
      layout="wide"
      footer={
        !typing && (
          <View className="flex-1">
            <DeviceControls room={room} onLeave={() => setLeaving(true)} />
          </View>
        )
      }
    >
      <View className="flex-row items-center gap-2 px-2 py-1">
        <IconButton icon="X" label={t("common.close")} onPress={() => setLeaving(true)} />
        <LessonClock lesson={booking} />
        <IconButton icon="BookA" label={t("dictionary.title")} onPress={openLookup} />
      </View>
      <View className={classNames("flex-1", sideways && "flex-row")}>
        <View style={sideways ? { flex: 1 } : { height: height * (typing ? 0.12 : 0.3) }}>
          <View className="flex-[3]">
            <Stage booking={booking} room={room} />
          </View>
          {laptop && <View className="flex-[2]">{chat}</View>}
        </View>
        <View className={classNames("flex-1 border-line", sideways && "border-t border-l")}>
          {!laptop && (
            <Chips
              choices={panes}
              value={pane.chat}
              onChange={(shown) => setPane({ chat: shown, read: said })}
              className="px-4"
            />
          )}
          {pane.chat && !laptop ? (
            chat
          ) : (
            <MaterialPane state={room.state} turnPage={room.turnPage} />
          )}
        </View>
      </View>
      {leaving && (
        <ConfirmSheet
          title={t("room.leaveTitle")}
          message={t("room.leaveHint")}
          action={t("room.confirmLeave")}
          onConfirm={onLeave}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  )
}

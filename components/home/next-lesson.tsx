import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Avatar } from "@/components/ui/avatar"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { JoinButton } from "@/components/lessons/join-button"
import type { Booking } from "@/core/contract/bookings"
import { millis } from "@/core/time/local-time"
import { useFormats } from "@/hooks/useFormats"
import { useNow } from "@/hooks/useNow"
import { usePartner } from "@/hooks/usePartner"

interface NextLessonProps {
  booking: Booking
}

export function NextLesson({ booking }: NextLessonProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const partner = usePartner(booking)
  const wait = millis(booking.starts_at) - useNow()

  return (
    <View className="gap-3 rounded-lg border border-shade bg-blue p-4">
      <Pressable
        role="button"
        onPress={() => router.push(`/lessons/${booking.id}`)}
        className="gap-3 active:opacity-80"
      >
        <View>
          <View className="flex-row items-center justify-between">
            <Text variant="label" className="text-white">
              {t("home.nextLesson")}
            </Text>
            <Icon name="ChevronRight" colour="white" />
          </View>
          <Text variant="greeting" className="text-white">
            {wait > 0 ? t("home.startsIn", { span: formats.span(wait) }) : t("home.started")}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          <Avatar photoUrl={partner.photoUrl} />
          <View className="flex-1">
            <Text variant="strong" className="text-white">
              {formats.lessonTime(booking)}
            </Text>
            <Text variant="secondary" className="text-white">
              {partner.name}
            </Text>
          </View>
        </View>
      </Pressable>
      <JoinButton booking={booking} variant="onAccent" />
      <Text variant="caption" className="text-white">
        {formats.zoneNote(booking.starts_at)}
      </Text>
    </View>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { Headword } from "@/components/dictionary/headword"
import { useVietnameseVoice } from "@/hooks/useVietnameseVoice"
import type { SectionProps } from "./section-props"

interface HeroProps extends Pick<SectionProps, "entry"> {
  onBack(): void
}

export function Hero({ entry, onBack }: HeroProps): ReactNode {
  const { t } = useTranslation()
  const say = useVietnameseVoice()
  const corner = { colour: "white", className: "bg-shade" } as const
  const labels = [
    t("entry.level", { n: entry.level }),
    ...entry.topics.map((topic) => t(`topic.${topic}`)),
  ]
  return (
    <View className="-mx-4 -mt-4 items-center bg-purple px-4 pt-3 pb-6">
      <View className="flex-row gap-2 self-stretch">
        <IconButton {...corner} icon="ChevronLeft" label={t("common.back")} onPress={onBack} />
        <View className="flex-1" />
        {say && (
          <IconButton
            {...corner}
            icon="Volume2"
            label={t("entry.listen")}
            onPress={() => say(entry.vi)}
          />
        )}
        {say && (
          <IconButton
            {...corner}
            icon="Snail"
            label={t("entry.listenSlowly")}
            onPress={() => say(entry.vi, true)}
          />
        )}
      </View>
      <Headword word={entry.vi} largest={60} />
      <Text variant="header" className="text-center text-white">
        {entry.ja}
      </Text>
      <View className="mt-3 flex-row flex-wrap justify-center gap-2">
        {labels.map((label) => (
          <Badge key={label} tone="onAccent" label={label} />
        ))}
      </View>
    </View>
  )
}

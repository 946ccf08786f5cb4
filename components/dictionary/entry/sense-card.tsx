import type { ReactNode } from "react"
import { Text as NativeText, View } from "react-native"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { Card } from "@/components/ui/card"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { WordLinks } from "@/components/dictionary/word-links"
import type { SenseDetail } from "@/core/dictionary/schema"
import { useVietnameseVoice } from "@/hooks/useVietnameseVoice"
import { placed } from "@/lib/dictionary/tapped-word"
import type { SectionProps } from "./section-props"

interface SenseCardProps extends SectionProps {
  sense: SenseDetail
}

export function SenseCard({ entry, sense, onOpen }: SenseCardProps): ReactNode {
  const { t } = useTranslation()
  const say = useVietnameseVoice()
  const readings = sense.glosses.flatMap((gloss) => gloss.reading ?? [])
  const number = entry.senses.length > 1 ? `${entry.senses.indexOf(sense) + 1}. ` : ""

  const example = placed(sense.segments).map(({ at, text, entry_id }) => {
    if (!entry_id) return text
    return entry_id === entry.id ? (
      <NativeText key={at} className="text-purple-ink">
        {text}
      </NativeText>
    ) : (
      <NativeText
        key={at}
        role="link"
        className="underline decoration-muted-ink decoration-dotted web:underline-offset-[6px]"
        onPress={() => onOpen(entry_id)}
      >
        {text}
      </NativeText>
    )
  })

  return (
    <Card>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge tone="purple" label={t(`part.${sense.part_of_speech}`)} />
        {sense.region && <Badge tone="blue" label={t(`entry.${sense.region}`)} />}
        {sense.registers.map((register) => (
          <Badge
            key={register}
            tone={register === "rude" ? "red" : "plain"}
            label={t(`entry.${register}`)}
          />
        ))}
      </View>
      <View>
        <Text variant="header" selectable>
          {number + sense.ja}
        </Text>
        {readings.length > 0 && <Text variant="caption">{readings.join("、")}</Text>}
      </View>
      <View className="flex-row items-center rounded-md bg-muted p-3">
        <View className="flex-1 gap-1">
          <Text variant="strong" className="leading-8">
            {example}
          </Text>
          <Text variant="secondary">{sense.example_ja}</Text>
        </View>
        {say && (
          <IconButton
            icon="Volume2"
            colour="muted-ink"
            label={t("entry.listenExample")}
            onPress={() => say(sense.example_vi)}
          />
        )}
      </View>
      <WordLinks label={t("entry.classifier")} words={sense.links.classifiers} onOpen={onOpen} />
      <WordLinks
        label={t(sense.region === "north" ? "entry.inSouth" : "entry.inNorth")}
        words={sense.links.counterparts}
        onOpen={onOpen}
      />
    </Card>
  )
}

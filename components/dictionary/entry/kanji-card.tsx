import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Callout } from "@/components/ui/callout"
import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { WordLinks } from "@/components/dictionary/word-links"
import { placed } from "@/lib/dictionary/tapped-word"
import type { SectionProps } from "./section-props"

export function KanjiCard({ entry, onOpen }: SectionProps): ReactNode {
  const { t } = useTranslation()
  const syllables = placed(entry.syllables)
  if (!entry.origin) return null
  return (
    <Card title={t("entry.kanji")}>
      <View className="flex-row flex-wrap gap-2">
        {syllables.map(({ at, text, kanji }) => (
          <View key={at} className="min-w-16 items-center rounded-lg border border-line px-3 py-1">
            <Text variant="display">{kanji ?? "–"}</Text>
            <Text variant="secondary">{text}</Text>
          </View>
        ))}
      </View>
      {entry.false_friend !== null && (
        <Callout
          tone="amber"
          icon="TriangleAlert"
          text={`${t("entry.falseFriend")}\n${entry.false_friend}`}
        />
      )}
      {syllables.map(({ at, kanji, same_kanji }) => (
        <WordLinks
          key={at}
          label={t("entry.sameKanji", { kanji })}
          words={same_kanji}
          onOpen={onOpen}
        />
      ))}
    </Card>
  )
}

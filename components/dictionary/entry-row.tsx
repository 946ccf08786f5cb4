import { memo, type ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { Row } from "@/components/ui/row"
import { Text } from "@/components/ui/text"
import type { DictEntry, SearchResult } from "@/core/dictionary/schema"
import { isGuess } from "@/lib/i18n/text/dictionary-labels"

interface EntryRowProps {
  entry: DictEntry & Partial<SearchResult>
  onOpen(id: string): void
}

/** Memoised, since each keystroke draws the list once before its new rows have come. */
export const EntryRow = memo(function EntryRow({ entry, onOpen }: EntryRowProps): ReactNode {
  const { t } = useTranslation()
  const sense = entry.senses[entry.sense_index ?? 0]
  const meanings = [sense, ...entry.senses.filter((other) => other !== sense)].map((one) => one?.ja)
  const level = (
    <View className="h-12 w-12 items-center justify-center rounded-lg bg-purple">
      <Text variant="label" maxFontSizeMultiplier={1.3} className="text-white">
        {`Lv${entry.level}`}
      </Text>
    </View>
  )
  const rude = sense?.registers.includes("rude")
  const badge = rude ? (
    <Badge tone="red" label={t("entry.rude")} />
  ) : (
    <Badge label={t(`part.${(sense ?? entry).part_of_speech}`)} />
  )
  return (
    <Row
      leading={level}
      title={entry.vi}
      subtitle={meanings.join(" ／ ")}
      trailing={badge}
      onPress={() => onOpen(entry.id)}
    >
      {isGuess(entry.match) && (
        <Text variant="caption" className="text-purple-ink">
          {t(`match.${entry.match}`, { kanji: entry.kanji ?? "" })}
        </Text>
      )}
    </Row>
  )
})

import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { AddToDeck } from "@/components/decks/add-to-deck"
import { WordLinks } from "@/components/dictionary/word-links"
import { Hero } from "./hero"
import { KanjiCard } from "./kanji-card"
import type { SectionProps } from "./section-props"
import { SenseCard } from "./sense-card"
import { SoundCard } from "./sound-card"

interface EntryPageProps extends SectionProps {
  onBack(): void
}

/** A whole entry, for its own screen and for the look-up sheet: one card per section that it has. */
export function EntryPage({ entry, onOpen, onBack }: EntryPageProps): ReactNode {
  const { t } = useTranslation()
  const { related, opposite } = entry.links
  return (
    <>
      <Hero entry={entry} onBack={onBack} />
      {entry.senses.map((sense) => (
        <SenseCard key={sense.ja + sense.example_vi} entry={entry} sense={sense} onOpen={onOpen} />
      ))}
      <AddToDeck entryIds={[entry.id]} />
      {entry.note !== null && (
        <Card title={t("entry.usage")}>
          <Text selectable>{entry.note}</Text>
        </Card>
      )}
      <SoundCard entry={entry} onOpen={onOpen} />
      <KanjiCard entry={entry} onOpen={onOpen} />
      {related.length + opposite.length > 0 && (
        <Card title={t("entry.neighbours")}>
          <WordLinks label={t("entry.related")} words={related} onOpen={onOpen} />
          <WordLinks label={t("entry.opposite")} words={opposite} onOpen={onOpen} />
        </Card>
      )}
      <Text variant="caption">{t("entry.modelWritten")}</Text>
    </>
  )
}

import { type ReactNode, useState } from "react"
import { useLocalSearchParams } from "expo-router"
import { useTranslation } from "react-i18next"

import { Chips } from "@/components/ui/chips"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { EntryRow } from "@/components/dictionary/entry-row"
import { OfflineNote } from "@/components/dictionary/offline-note"
import { openEntry } from "@/components/dictionary/open-entry"
import { ROUTES } from "@/core/contract/routes"
import { LEVELS } from "@/core/dictionary/schema"
import { usePages } from "@/hooks/usePages"

export default function WordsScreen(): ReactNode {
  const { t } = useTranslation()
  const asked = ROUTES.words.query.safeParse(useLocalSearchParams()).data
  const topic = asked?.topic
  const [level, setLevel] = useState(asked?.level)
  const words = usePages("words", { query: { topic, level } }, (reply) => reply.results)
  const levels = [undefined, ...LEVELS].map((value) => ({
    value,
    label: value ? t("entry.level", { n: value }) : t("dictionary.all"),
  }))

  return (
    <Screen title={t(topic ? `topic.${topic}` : "dictionary.byLevel")} layout="fill">
      <Chips choices={levels} value={level} onChange={setLevel} className="px-4 py-1" />
      <OfflineNote />
      <PagedList
        key={level}
        pages={words}
        row={(entry) => <EntryRow entry={entry} onOpen={openEntry} />}
        empty={{ icon: "Search", title: t("dictionary.none"), message: t("dictionary.otherLevel") }}
      />
    </Screen>
  )
}

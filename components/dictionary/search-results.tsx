import { type ReactNode, useCallback, useEffect, useRef, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Chips } from "@/components/ui/chips"
import { Loaded } from "@/components/ui/loaded"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import {
  MAX_QUERY_LENGTH,
  type PartOfSpeech,
  type SearchReply,
  type SearchResult,
} from "@/core/dictionary/schema"
import { useApi } from "@/hooks/useApi"
import { EntryRow } from "./entry-row"
import { WordLinks } from "./word-links"

const LIMITS = { first: 10, more: 100 }

function partOf(result: SearchResult): PartOfSpeech {
  return (result.senses[result.sense_index] ?? result).part_of_speech
}

interface SearchResultsProps {
  query: string
  onOpen(id: string): void
}

/** Searches at each keystroke. Replies are keyed by their query, so a late one replaces nothing. */
export function SearchResults({ query, onOpen }: SearchResultsProps): ReactNode {
  const { t } = useTranslation()
  const fresh = { query, limit: LIMITS.first, part: null as PartOfSpeech | null }
  const [chosen, choose] = useState(fresh)
  const view = chosen.query === query ? chosen : fresh
  const tooLong = query.length > MAX_QUERY_LENGTH
  const search = useApi(
    "search",
    { query: { q: query, limit: view.limit } },
    { enabled: !tooLong, keepPrevious: true },
  )

  const latestOpen = useRef(onOpen)
  useEffect(() => {
    latestOpen.current = onOpen
  })
  const open = useCallback((id: string) => latestOpen.current(id), [])

  function show({ results, total, segments = [] }: SearchReply): ReactNode {
    if (results.length === 0)
      return (
        <Notice icon="Search" title={t("dictionary.none")} message={t("dictionary.noneHint")} />
      )
    const words = segments.filter(({ text }) => /[\p{L}\p{N}]/u.test(text))
    const ofPart = (part: PartOfSpeech | null): SearchResult[] =>
      results.filter((result) => !part || partOf(result) === part)
    const parts = [null, ...new Set(results.map(partOf))].map((value) => ({
      value,
      label: `${t(value ? `part.${value}` : "dictionary.all")} ${ofPart(value).length}`,
    }))
    return (
      <>
        {words.length > 0 && (
          <View className="border-b border-line p-4">
            <WordLinks
              label={t("dictionary.sentence")}
              words={words.map((word) => ({ id: word.entry_id, vi: word.text, ja: word.gloss }))}
              onOpen={onOpen}
            />
          </View>
        )}
        <Chips
          choices={parts}
          value={view.part}
          onChange={(part) => choose({ ...view, part })}
          className="px-4"
        />
        <Text variant="caption" role="status" className="border-b border-line px-4 pb-1.5">
          {t("dictionary.total", { shown: results.length, total })}
        </Text>
        {ofPart(view.part).map((entry) => (
          <EntryRow key={entry.id} entry={entry} onOpen={open} />
        ))}
        {total > results.length && view.limit < LIMITS.more && (
          <Button
            variant="ghost"
            label={t("common.more")}
            onPress={() => choose({ ...view, limit: LIMITS.more })}
          />
        )}
      </>
    )
  }

  if (tooLong)
    return (
      <Notice
        icon="CircleAlert"
        tone="amber"
        title={t("dictionary.tooLong")}
        message={t("reason.query_too_long")}
      />
    )
  return (
    <Loaded query={search} shape="rows">
      {show}
    </Loaded>
  )
}

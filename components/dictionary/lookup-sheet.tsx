import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Loaded } from "@/components/ui/loaded"
import { SearchField } from "@/components/ui/search-field"
import { Sheet } from "@/components/ui/sheet"
import { Skeleton } from "@/components/ui/skeleton"
import { MAX_QUERY_LENGTH } from "@/core/dictionary/schema"
import { useApi } from "@/hooks/useApi"
import { useTypedText } from "@/hooks/useTypedText"
import { type Tap, tappedEntry } from "@/lib/dictionary/tapped-word"
import { closeLookup } from "@/stores/lookup"
import { EntryPage } from "./entry/entry-page"
import { LetterBar } from "./letter-bar"
import { OfflineNote } from "./offline-note"
import { SearchResults } from "./search-results"

interface LookupSheetProps {
  tap: Tap
}

/** The dictionary over the present screen, which stays mounted: a call goes on beneath it. */
export function LookupSheet({ tap }: LookupSheetProps): ReactNode {
  const { t } = useTranslation()
  const typed = useTypedText(tap.phrase)
  const query = typed.text.trim()
  const q = tap.phrase.slice(0, MAX_QUERY_LENGTH)
  const phrase = useApi("search", { query: { q, limit: 1 } }, { enabled: q !== "" })
  const tapped = phrase.data && tappedEntry(phrase.data, tap.syllable)
  const [walked, setTrail] = useState<string[]>()
  const trail = walked ?? (tapped ? [tapped] : [])
  const id = trail.at(-1)
  const entry = useApi("entry", { params: { id: id ?? "" } }, { enabled: id !== undefined })
  const open = (next: string): void => setTrail([...trail, next])
  const back = (): void => setTrail(trail.slice(0, -1))

  const search = (
    <View className="-m-4">
      <View className="px-4 pt-3">
        <SearchField label={t("dictionary.search")} typed={typed} autoFocus={!tap.phrase} />
      </View>
      <LetterBar typed={typed} />
      <OfflineNote />
      {query !== "" && <SearchResults query={query} onOpen={open} />}
    </View>
  )
  return (
    <Sheet title={t("dictionary.title")} share={0.66} page={id} onClose={closeLookup}>
      {id && (
        <Loaded query={entry}>
          {(shown) => <EntryPage entry={shown} onOpen={open} onBack={back} />}
        </Loaded>
      )}
      {!id && (phrase.isLoading ? <Skeleton /> : search)}
    </Sheet>
  )
}

import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { LetterBar } from "@/components/dictionary/letter-bar"
import { OfflineNote } from "@/components/dictionary/offline-note"
import { openEntry } from "@/components/dictionary/open-entry"
import { SearchResults } from "@/components/dictionary/search-results"
import { SearchStart } from "@/components/dictionary/search-start"
import { useTypedText } from "@/hooks/useTypedText"
import { rememberSearch } from "@/lib/dictionary/recent-searches"

export default function DictionaryScreen(): ReactNode {
  const { t } = useTranslation()
  const typed = useTypedText()
  const query = typed.text.trim()

  function open(id: string): void {
    rememberSearch(query)
    openEntry(id)
  }

  return (
    <Screen
      layout="fill"
      title={
        <SearchField
          autoFocus
          label={t("dictionary.search")}
          typed={typed}
          onSubmit={() => rememberSearch(query)}
        />
      }
    >
      <OfflineNote />
      <ScrollView keyboardShouldPersistTaps="handled">
        <LetterBar typed={typed} />
        {query ? (
          <SearchResults query={query} onOpen={open} />
        ) : (
          <SearchStart onSearch={typed.replace} />
        )}
      </ScrollView>
    </Screen>
  )
}

import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { Chip } from "@/components/ui/chips"
import { Row } from "@/components/ui/row"
import { Shortcut } from "@/components/ui/shortcut"
import { Text } from "@/components/ui/text"
import { forgetSearches, recentSearches } from "@/lib/dictionary/recent-searches"

const WAYS = [
  ["cam on", "wayToneless"],
  ["食べました", "wayJapanese"],
  ["シンチャオ", "waySound"],
  ["注意", "wayKanji"],
  ["Tôi muốn học tiếng Việt", "waySentence"],
] as const

interface SearchStartProps {
  onSearch(query: string): void
}

/** What shows before anything is typed. */
export function SearchStart({ onSearch }: SearchStartProps): ReactNode {
  const { t } = useTranslation()
  const [recent, setRecent] = useState(recentSearches)

  function forget(): void {
    forgetSearches()
    setRecent([])
  }

  return (
    <View className="gap-4 p-4">
      {recent.length > 0 && (
        <View>
          <View className="flex-row items-center justify-between">
            <Text variant="strong">{t("dictionary.recent")}</Text>
            <Button variant="ghost" size="small" label={t("dictionary.forget")} onPress={forget} />
          </View>
          <View className="flex-row flex-wrap gap-x-2">
            {recent.map((query) => (
              <Chip key={query} label={query} onPress={() => onSearch(query)} />
            ))}
          </View>
        </View>
      )}
      <Shortcut
        icon="LayoutGrid"
        href="/dictionary/browse"
        title={t("dictionary.browse")}
        subtitle={t("dictionary.browseHint")}
      />
      <Card
        title={t("dictionary.ways")}
        rows={WAYS.map(([query, way]) => (
          <Row
            key={way}
            title={query}
            subtitle={t(`dictionary.${way}`)}
            onPress={() => onSearch(query)}
          />
        ))}
      />
      <Text variant="caption">{t("entry.modelWritten")}</Text>
    </View>
  )
}

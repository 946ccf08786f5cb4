import type { ReactElement, ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Grid, GridCell } from "@/components/ui/grid"
import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { OfflineNote } from "@/components/dictionary/offline-note"
import { useApi } from "@/hooks/useApi"

export default function BrowseScreen(): ReactNode {
  const { t } = useTranslation()

  function cell(
    label: string,
    n: number,
    params: { level: number } | { topic: string },
  ): ReactElement {
    return (
      <GridCell
        key={label}
        label={label}
        note={t("dictionary.words", { n })}
        onPress={() => router.push({ pathname: "/dictionary/words", params })}
      />
    )
  }

  return (
    <Screen title={t("dictionary.browse")}>
      <OfflineNote />
      <Loaded query={useApi("dictionaryOverview", {})}>
        {({ total, levels, topics }) => (
          <>
            <Card title={t("dictionary.byLevel")}>
              <Text variant="secondary">{t("dictionary.levelHint", { n: total })}</Text>
              <Grid columns={3}>
                {levels.map(({ level, count }) =>
                  cell(t("entry.level", { n: level }), count, { level }),
                )}
              </Grid>
            </Card>
            <Card title={t("dictionary.byTopic")}>
              <Grid columns={2}>
                {topics.map(({ topic, count }) => cell(t(`topic.${topic}`), count, { topic }))}
              </Grid>
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  )
}

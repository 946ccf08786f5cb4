import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { EntryPage } from "@/components/dictionary/entry/entry-page"
import { openEntry } from "@/components/dictionary/open-entry"
import { useApi } from "@/hooks/useApi"
import { useProfile } from "@/hooks/useProfile"
import { useRouteId } from "@/hooks/useRouteId"
import { goBack } from "@/lib/device/go-back"

export default function EntryScreen(): ReactNode {
  const { t } = useTranslation()
  const learns = useProfile().role === "learner"
  const query = useApi("entry", useRouteId())
  return (
    <Screen title={query.data && !query.error ? undefined : t("dictionary.title")}>
      <Loaded query={query}>
        {(entry) => (
          <>
            <EntryPage entry={entry} onOpen={openEntry} onBack={goBack} />
            {learns && (
              <Button
                variant="ghost"
                size="small"
                icon="Flag"
                label={t("entry.report")}
                onPress={() =>
                  router.push({ pathname: "/ask", params: { word: entry.vi, entry: entry.id } })
                }
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}

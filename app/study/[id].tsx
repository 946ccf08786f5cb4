import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { StudyRound } from "@/components/decks/study-round"
import { useApi } from "@/hooks/useApi"
import { useRouteId } from "@/hooks/useRouteId"

export default function StudyScreen(): ReactNode {
  const { t } = useTranslation()
  const deck = useApi("deck", useRouteId())
  return (
    <Screen title={deck.data?.name ?? t("decks.title")}>
      <Loaded query={deck}>{({ cards }) => <StudyRound cards={cards} />}</Loaded>
    </Screen>
  )
}

import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { DeckRow } from "@/components/decks/deck-row"
import { NoWords } from "@/components/decks/no-words"
import { useApi } from "@/hooks/useApi"

export default function DecksScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t("decks.title")}>
      <Loaded query={useApi("decks", {})}>
        {({ decks }) =>
          decks.length === 0 ? (
            <NoWords />
          ) : (
            <Card rows={decks.map((deck) => <DeckRow key={deck.id} deck={deck} />)} />
          )
        }
      </Loaded>
    </Screen>
  )
}

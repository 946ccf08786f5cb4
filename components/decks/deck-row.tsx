import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { Row } from "@/components/ui/row"
import type { DeckHead } from "@/core/contract/decks"
import { countDue } from "@/core/study/boxes"
import { useToday } from "@/hooks/useToday"

interface DeckRowProps {
  deck: DeckHead
}

export function DeckRow({ deck }: DeckRowProps): ReactNode {
  const { t } = useTranslation()
  const due = countDue(deck.due_calendar, useToday())
  return (
    <Row
      title={deck.name}
      subtitle={t("decks.size", { n: deck.size })}
      trailing={due > 0 && <Badge tone="purple" label={t("decks.dueCount", { n: due })} />}
      onPress={() => router.push(`/decks/${deck.id}`)}
    />
  )
}

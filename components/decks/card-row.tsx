import { type ReactNode, useState } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { Row } from "@/components/ui/row"
import { Text } from "@/components/ui/text"
import type { Card } from "@/core/contract/decks"
import { useFormats } from "@/hooks/useFormats"
import { api } from "@/lib/api/client"

interface CardRowProps {
  card: Card
}

export function CardRow({ card }: CardRowProps): ReactNode {
  const { t } = useTranslation()
  const [removing, setRemoving] = useState(false)
  const remove = t("decks.removeCard", { word: card.entry.vi })
  return (
    <>
      <Row
        title={card.entry.vi}
        subtitle={card.entry.ja}
        onPress={() => router.push(`/dictionary/${card.entry_id}`)}
        action={
          <IconButton
            icon="X"
            colour="muted-ink"
            label={remove}
            onPress={() => setRemoving(true)}
          />
        }
      >
        <Text variant="caption">
          {t("decks.placement", { box: card.box, day: useFormats().day(card.due_at) })}
        </Text>
      </Row>
      {removing && (
        <ConfirmSheet
          title={remove}
          message={t("decks.removeHint")}
          action={t("common.delete")}
          onConfirm={() => api("deleteCard", { params: { id: card.id } })}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  )
}

import { type ReactNode, useState } from "react"
import { FlashList } from "@shopify/flash-list"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { Sheet } from "@/components/ui/sheet"
import { TextForm } from "@/components/ui/text-form"
import { CardRow } from "@/components/decks/card-row"
import { NoWords } from "@/components/decks/no-words"
import { ROUTES } from "@/core/contract/routes"
import { isDue } from "@/core/study/boxes"
import { useApi } from "@/hooks/useApi"
import { useRouteId } from "@/hooks/useRouteId"
import { useToday } from "@/hooks/useToday"
import { api } from "@/lib/api/client"
import { goBack } from "@/lib/device/go-back"

export default function DeckScreen(): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const request = useRouteId()
  const deck = useApi("deck", request)
  const [sheet, setSheet] = useState<"rename" | "delete" | null>(null)
  const close = (): void => setSheet(null)
  const due = deck.data?.cards.filter((card) => isDue(card, today)).length

  const actions = deck.data && (
    <>
      <IconButton
        icon="Pencil"
        colour="muted-ink"
        label={t("decks.rename")}
        onPress={() => setSheet("rename")}
      />
      <IconButton
        icon="Trash"
        colour="muted-ink"
        label={t("decks.delete")}
        onPress={() => setSheet("delete")}
      />
    </>
  )
  const study = deck.data && (
    <Button
      size="large"
      className="flex-1"
      label={due ? t("decks.study", { n: due }) : t("decks.nothingDue")}
      disabled={!due}
      onPress={() => router.push(`/study/${request.params.id}`)}
    />
  )
  return (
    <Screen
      title={deck.data?.name ?? t("decks.title")}
      action={actions}
      footer={study}
      layout="fill"
    >
      <Loaded query={deck} shape="rows">
        {({ cards }) => (
          <FlashList
            data={cards}
            keyExtractor={(card) => card.id}
            renderItem={({ item }) => <CardRow card={item} />}
            ListEmptyComponent={NoWords}
          />
        )}
      </Loaded>
      {sheet === "rename" && (
        <Sheet title={t("decks.rename")} onClose={close}>
          <TextForm
            label={t("decks.name")}
            rule={ROUTES.saveDeck.body.shape.name}
            saved={deck.data?.name}
            onSave={(name) => api("saveDeck", { ...request, body: { name } }).then(close)}
          />
        </Sheet>
      )}
      {sheet === "delete" && (
        <ConfirmSheet
          title={t("decks.delete")}
          message={t("decks.deleteHint")}
          action={t("common.delete")}
          onConfirm={() => api("deleteDeck", request).then(goBack)}
          onClose={close}
        />
      )}
    </Screen>
  )
}

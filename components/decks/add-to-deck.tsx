import { type ReactNode, useState } from "react"
import { randomUUID } from "expo-crypto"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { Loaded } from "@/components/ui/loaded"
import { Row } from "@/components/ui/row"
import { Sheet } from "@/components/ui/sheet"
import { TextForm } from "@/components/ui/text-form"
import { ROUTES } from "@/core/contract/routes"
import { useChange } from "@/hooks/useAction"
import { useApi } from "@/hooks/useApi"
import { useProfile } from "@/hooks/useProfile"
import { api } from "@/lib/api/client"
import { showToast } from "@/stores/toast"

interface AddToDeckProps {
  entryIds: string[]
  suggestedName?: string
}

interface DeckSheetProps extends AddToDeckProps {
  onClose(): void
}

function DeckSheet({ entryIds, suggestedName, onClose }: DeckSheetProps): ReactNode {
  const { t } = useTranslation()
  const [newId] = useState(randomUUID)

  async function addTo({ id, name }: { id: string; name: string }): Promise<void> {
    const { added } = await api("saveDeck", { params: { id }, body: { name, entry_ids: entryIds } })
    showToast(t(added > 0 ? "decks.added" : "decks.alreadyIn", { name }))
    onClose()
  }
  const add = useChange(addTo)

  return (
    <Sheet title={t("decks.addTo")} onClose={onClose}>
      <Loaded query={useApi("decks", {})} shape="rows">
        {({ decks }) =>
          decks.length > 0 && (
            <Card
              rows={decks.map((deck) => (
                <Row
                  key={deck.id}
                  title={deck.name}
                  subtitle={t("decks.size", { n: deck.size })}
                  onPress={() => add.mutate(deck)}
                />
              ))}
            />
          )
        }
      </Loaded>
      <TextForm
        label={t("decks.newDeck")}
        rule={ROUTES.saveDeck.body.shape.name}
        saved={suggestedName}
        action={t("decks.makeAndAdd")}
        onSave={(name) => addTo({ id: newId, name })}
      />
    </Sheet>
  )
}

/** For learners: puts entries in a deck, chosen or new. */
export function AddToDeck(props: AddToDeckProps): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  if (useProfile().role !== "learner") return null
  return (
    <>
      <Button
        variant="outline"
        icon="Plus"
        label={t("decks.addTo")}
        onPress={() => setOpen(true)}
      />
      {open && <DeckSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}

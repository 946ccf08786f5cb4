import { Fragment, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { AddToDeck } from "@/components/decks/add-to-deck"
import type { ReplyOf } from "@/core/contract/routes"
import { unitPages, unitWords } from "@/core/study/unit-text"
import { UnitText } from "./unit-text"

const ANSWERS_HEADING = "## 答え"

interface UnitReaderProps {
  unit: ReplyOf<"unit">
}

export function UnitReader({ unit }: UnitReaderProps): ReactNode {
  const { t } = useTranslation()
  const [answersShown, setAnswersShown] = useState(false)
  return (
    <>
      <Text variant="secondary">{t("materials.tapHint")}</Text>
      {unitPages(unit.body_md).map((page) => (
        <Fragment key={page}>
          {page.startsWith(ANSWERS_HEADING) && !answersShown ? (
            <Button
              variant="outline"
              label={t("materials.showAnswers")}
              onPress={() => setAnswersShown(true)}
            />
          ) : (
            <UnitText markdown={page} />
          )}
          {unitWords(page).length > 0 && (
            <AddToDeck entryIds={unit.entry_ids} suggestedName={unit.title_ja} />
          )}
        </Fragment>
      ))}
      <Text variant="caption">{t("materials.modelWritten")}</Text>
    </>
  )
}

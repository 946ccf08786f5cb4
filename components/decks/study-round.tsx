import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { NotificationFeedbackType, notificationAsync } from "expo-haptics"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { Tile } from "@/components/ui/tile"
import type { Card } from "@/core/contract/decks"
import { advanceRound, type Grade, isDue } from "@/core/study/boxes"
import { useToday } from "@/hooks/useToday"
import { goBack } from "@/lib/device/go-back"
import { answerCard } from "@/lib/study/offline-study"
import { StudyCard } from "./study-card"

interface StudyRoundProps {
  cards: Card[]
}

/** Goes through the cards that were due when it began, until each is known. */
export function StudyRound({ cards }: StudyRoundProps): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const [round, setRound] = useState(() => cards.filter((card) => isDue(card, today)))
  const [size] = useState(round.length)
  const [misses, setMisses] = useState<string[]>([])
  const [card] = round

  function grade(answer: Grade): void {
    if (!card) return
    notificationAsync(
      answer === "know" ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    )
    answerCard(card, answer, today)
    if (answer === "again") setMisses([...misses, card.id])
    setRound(advanceRound(round, answer))
  }

  if (!card) {
    return (
      <>
        <Text variant="display" className="mt-8 text-center">
          {t(size > 0 ? "decks.finished" : "decks.nothingDue")}
        </Text>
        <View className="my-4 flex-row gap-4">
          <Tile accent="purple" icon="Layers" count={size} label={t("decks.studied")} />
          <Tile
            accent="green"
            icon="Check"
            count={size - new Set(misses).size}
            label={t("decks.firstTry")}
          />
        </View>
        <Button size="large" label={t("decks.backToDeck")} onPress={goBack} />
      </>
    )
  }
  return (
    <>
      <View className="gap-1">
        <ProgressBar label={t("decks.studied")} share={1 - round.length / size} colour="purple" />
        <Text variant="caption">{t("decks.left", { n: round.length })}</Text>
      </View>
      <StudyCard key={`${card.id}/${misses.length}`} card={card} onGrade={grade} />
      <View className="flex-row gap-4">
        <Button
          variant="danger"
          icon="RotateCcw"
          className="min-h-16 flex-1"
          label={t("decks.again")}
          onPress={() => grade("again")}
        />
        <Button
          variant="success"
          icon="Check"
          className="min-h-16 flex-1"
          label={t("decks.know")}
          onPress={() => grade("know")}
        />
      </View>
    </>
  )
}

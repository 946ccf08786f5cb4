import { type ReactNode, useState } from "react"
import { Pressable, View } from "react-native"
import { useTranslation } from "react-i18next"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated"

import { Text } from "@/components/ui/text"
import { Headword } from "@/components/dictionary/headword"
import type { Card } from "@/core/contract/decks"
import type { Grade } from "@/core/study/boxes"
import { useTheme } from "@/hooks/useTheme"

const SWIPE = 90

interface StudyCardProps {
  card: Card
  onGrade(grade: Grade): void
}

/** Tap to see the meaning. Swipe right for "know" and left for "again". */
export function StudyCard({ card: { entry }, onGrade }: StudyCardProps): ReactNode {
  const { t } = useTranslation()
  const { red, purple, green } = useTheme().colours
  const [revealed, setRevealed] = useState(false)
  const drag = useSharedValue(0)

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => drag.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < SWIPE) drag.set(withSpring(0))
      else onGrade(translationX > 0 ? "know" : "again")
    })
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: drag.get() }, { rotate: `${drag.get() / 30}deg` }],
    backgroundColor: interpolateColor(drag.get(), [-SWIPE, 0, SWIPE], [red, purple, green]),
  }))

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[{ flexGrow: 1, borderRadius: 24, backgroundColor: purple }, motion]}>
        <Pressable
          role="button"
          onPress={() => setRevealed(true)}
          className="grow items-center justify-center gap-4 p-5"
        >
          <Headword word={entry.vi} largest={72} />
          {revealed ? (
            <>
              <Text variant="title" className="text-center text-white">
                {entry.ja}
              </Text>
              <View className="gap-1 self-stretch rounded-lg bg-shade p-3">
                <Text variant="strong" className="text-center text-white">
                  {entry.example_vi}
                </Text>
                <Text variant="secondary" className="text-center text-white">
                  {entry.example_ja}
                </Text>
              </View>
            </>
          ) : (
            <Text variant="secondary" className="text-center text-white">
              {t("decks.reveal")}
            </Text>
          )}
        </Pressable>
      </Animated.View>
    </GestureDetector>
  )
}

import type { ReactNode } from "react"
import { Pressable, ScrollView, View } from "react-native"
import { useTranslation } from "react-i18next"

import { Text } from "@/components/ui/text"
import { TONE_FACTS, TONES, withTone, withToneOnLastSyllable } from "@/core/vietnamese/tones"
import type { TypedText } from "@/hooks/useTypedText"
import { classNames } from "@/lib/theme/class-names"

const LETTERS = [..."ăâđêôơư"]

interface LetterBarProps {
  typed: TypedText
}

/** The letters and tones that a Japanese keyboard lacks. A tone goes on the last syllable. */
export function LetterBar({ typed }: LetterBarProps): ReactNode {
  const { t } = useTranslation()
  const keys = [
    ...LETTERS.map((letter) => ({
      face: letter,
      name: letter,
      isTone: false,
      result: () => typed.text + letter,
    })),
    ...TONES.map((tone) => ({
      face: withTone("a", tone),
      name: t("dictionary.toneKey", { name: TONE_FACTS[tone].name }),
      isTone: true,
      result: () => withToneOnLastSyllable(typed.text, tone),
    })),
  ]
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="px-3 py-1"
      >
        {keys.map(({ face, name, isTone, result }) => (
          <Pressable
            key={name}
            role="button"
            aria-label={name}
            onPress={() => typed.replace(result())}
            className="h-11 w-11 p-0.5 active:opacity-60"
          >
            <View
              className={classNames(
                "flex-1 items-center justify-center rounded-md",
                isTone ? "bg-purple-tint" : "border border-line",
              )}
            >
              <Text
                variant="header"
                maxFontSizeMultiplier={1.3}
                className={classNames(isTone && "text-purple-ink")}
              >
                {face}
              </Text>
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  )
}

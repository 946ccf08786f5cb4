import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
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

  function key(face: string, edit: (text: string) => string, toneName?: string): ReactNode {
    return (
      <Pressable
        key={face}
        role="button"
        aria-label={toneName && t("dictionary.toneKey", { name: toneName })}
        onPress={() => typed.replace(edit(typed.text))}
        className="h-11 flex-1 px-0.5 py-1 active:opacity-60"
      >
        <View
          className={classNames(
            "flex-1 items-center justify-center rounded-md",
            toneName ? "bg-purple-tint" : "border border-line",
          )}
        >
          <Text
            variant="header"
            maxFontSizeMultiplier={1.2}
            className={classNames(toneName && "text-purple-ink")}
          >
            {face}
          </Text>
        </View>
      </Pressable>
    )
  }

  return (
    <View className="flex-row flex-wrap border-b border-line px-1.5 py-1">
      <View className="min-w-72 grow flex-row">
        {LETTERS.map((letter) => key(letter, (text) => text + letter))}
      </View>
      <View className="min-w-72 grow flex-row">
        {TONES.map((tone) =>
          key(
            withTone("a", tone),
            (text) => withToneOnLastSyllable(text, tone),
            TONE_FACTS[tone].name,
          ),
        )}
      </View>
    </View>
  )
}

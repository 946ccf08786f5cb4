import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Chips } from "@/components/ui/chips"
import { Fact } from "@/components/ui/fact"
import { Text } from "@/components/ui/text"
import { WordLinks } from "@/components/dictionary/word-links"
import { type Dialect, TONE_FACTS } from "@/core/vietnamese/tones"
import { useVietnameseVoice } from "@/hooks/useVietnameseVoice"
import { placed } from "@/lib/dictionary/tapped-word"
import { PitchCurve } from "./pitch-curve"
import type { SectionProps } from "./section-props"

const DIALECTS = ["hanoi", "saigon"] as const
/** The app's fonts lack most IPA letters, and a mix of two fonts would collide. */
const IPA_TYPE = { fontFamily: "System", fontWeight: "400", fontSize: 17 } as const

export function SoundCard({
  entry: { syllables, pronunciation, links },
  onOpen,
}: SectionProps): ReactNode {
  const { t } = useTranslation()
  const say = useVietnameseVoice()
  const [dialect, setDialect] = useState<Dialect>("hanoi")
  const dialects = DIALECTS.map((value) => ({ value, label: t(`entry.${value}`) }))

  return (
    <Card title={t("entry.sound")}>
      {pronunciation ? (
        <View className="gap-1">
          <Fact label={t("entry.katakana")} value={pronunciation.katakana} />
          {dialects.map(({ value, label }) => (
            <Fact
              key={value}
              label={label}
              value={<Text style={IPA_TYPE}>{`[${pronunciation[value]}]`}</Text>}
            />
          ))}
        </View>
      ) : (
        <Text variant="secondary">{t("entry.foreignSpelling")}</Text>
      )}
      {syllables.some(({ tone }) => tone) && (
        <Chips choices={dialects} value={dialect} onChange={setDialect} />
      )}
      {placed(syllables).map(
        ({ at, text, tone }) =>
          tone && (
            <View key={at} className="flex-row items-center gap-4">
              <PitchCurve contour={TONE_FACTS[tone][dialect]} />
              <View className="flex-1">
                <Text variant="strong">
                  {t("entry.syllableTone", { syllable: text, name: TONE_FACTS[tone].name })}
                </Text>
                <Text variant="secondary">{t(`tone.${dialect}_${tone}`)}</Text>
              </View>
            </View>
          ),
      )}
      <WordLinks label={t("entry.otherTones")} words={links.other_tones} onOpen={onOpen} />
      {say === null && <Text variant="caption">{t("entry.noVoice")}</Text>}
    </Card>
  )
}

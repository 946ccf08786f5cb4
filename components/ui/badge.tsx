import type { ReactNode } from "react"
import { View } from "react-native"

import { classNames } from "@/lib/theme/class-names"
import { Text } from "./text"
import { TONES, type Tone } from "./tones"

interface BadgeProps {
  label: string
  tone?: Tone
}

export function Badge({ label, tone = "plain" }: BadgeProps): ReactNode {
  return (
    <View className={classNames("rounded-full px-2.5 py-0.5", TONES[tone].fill)}>
      <Text variant="label" className={classNames("text-xs leading-[18px]", TONES[tone].text)}>
        {label}
      </Text>
    </View>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { reasonOf } from "@/lib/api/failure"
import { classNames } from "@/lib/theme/class-names"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import { TONES, type Tone } from "./tones"

interface CalloutProps {
  text: string
  tone: Tone
  icon?: IconName
}

export function Callout({ text, tone, icon = "CircleAlert" }: CalloutProps): ReactNode {
  return (
    <View
      role={tone === "red" ? "alert" : undefined}
      className={classNames("flex-row gap-2 rounded-md p-3", TONES[tone].fill)}
    >
      <Icon name={icon} colour={TONES[tone].icon} />
      <Text variant="secondary" className={classNames("flex-1", TONES[tone].text)}>
        {text}
      </Text>
    </View>
  )
}

interface FailureCalloutProps {
  error: unknown
}

/** Why a form was turned down, if it was. */
export function FailureCallout({ error }: FailureCalloutProps): ReactNode {
  const { t } = useTranslation()
  return error ? <Callout tone="red" text={t(`reason.${reasonOf(error)}`)} /> : null
}

import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { reasonOf } from "@/lib/api/failure"
import { classNames } from "@/lib/theme/class-names"
import { Button, type ButtonProps } from "./button"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import { TONES, type Tone } from "./tones"

export interface NoticeProps {
  icon: IconName
  title: string
  message: string
  tone?: Tone
  action?: ButtonProps
}

/** An empty or error state, which says what to do next. */
export function Notice({ icon, title, message, tone = "plain", action }: NoticeProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View
        className={classNames(
          "mb-2 h-20 w-20 items-center justify-center rounded-full",
          TONES[tone].fill,
        )}
      >
        <Icon name={icon} size={40} colour={TONES[tone].icon} />
      </View>
      <Text variant="title" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
      {action && <Button variant="outline" className="mt-3" {...action} />}
    </View>
  )
}

interface FailureNoticeProps {
  error: unknown
  onRetry(): void
}

export function FailureNotice({ error, onRetry }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation()
  const reason = reasonOf(error)
  const action = { label: t("common.retry"), onPress: onRetry }
  if (reason === "offline") {
    return (
      <Notice
        icon="WifiOff"
        tone="orange"
        title={t("reason.offline")}
        message={t("common.needsConnection")}
        action={action}
      />
    )
  }
  return (
    <Notice
      icon="CircleAlert"
      tone="red"
      title={t("common.notLoaded")}
      message={t(`reason.${reason}`)}
      action={action}
    />
  )
}

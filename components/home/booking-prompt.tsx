import type { ReactNode } from "react"
import { View } from "react-native"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"

interface BookingPromptProps {
  trial: number
}

/** Stands where the next lesson would. */
export function BookingPrompt({ trial }: BookingPromptProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-2 rounded-lg border border-shade bg-blue p-4">
      {trial > 0 && (
        <View className="flex-row">
          <Badge tone="onAccent" label={t("home.trialBalance", { n: trial })} />
        </View>
      )}
      <Text variant="title" className="text-white">
        {t(trial ? "home.trialTitle" : "home.noLesson")}
      </Text>
      <Text variant="secondary" className="mb-1 text-white">
        {t(trial ? "home.trialHint" : "home.noLessonHint")}
      </Text>
      <Button
        variant="onAccent"
        icon="CalendarPlus"
        label={t(trial ? "home.bookTrial" : "home.book")}
        onPress={() => router.push("/teachers")}
      />
    </View>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { type LessonTime, lessonEnd, roomCloses } from "@/core/lessons/timing"
import { millis } from "@/core/time/local-time"
import { useNow } from "@/hooks/useNow"
import { stopwatch } from "@/lib/i18n/formats"

interface LessonClockProps {
  lesson: LessonTime
}

/** Runs on the booked times and the server's clock, whatever happens to the call. */
export function LessonClock({ lesson }: LessonClockProps): ReactNode {
  const { t } = useTranslation()
  const now = useNow()
  const [start, end] = [millis(lesson.starts_at), lessonEnd(lesson)]
  const marks = [
    { key: "room.startsIn", at: start },
    { key: "room.timeLeft", at: end },
  ] as const
  const next =
    marks.find(({ at }) => now < at) ?? ({ key: "room.closesIn", at: roomCloses(lesson) } as const)
  return (
    <View className="flex-1 gap-1">
      <Text variant="label" role="timer" className="text-center">
        {t(next.key, { time: stopwatch(next.at - now) })}
      </Text>
      <ProgressBar
        label={t("lessons.lesson")}
        share={(now - start) / (end - start)}
        colour="blue"
      />
    </View>
  )
}

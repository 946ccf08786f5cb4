import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { PagedCard } from "@/components/ui/paged-list"
import { Text } from "@/components/ui/text"
import { LessonRow } from "@/components/lessons/lesson-row"
import { useFormats } from "@/hooks/useFormats"
import { usePages } from "@/hooks/usePages"
import { useProfile } from "@/hooks/useProfile"

interface LessonHistoryProps {
  learnerId: string
}

/** A learner's lessons, with when the server saw each person enter the room. */
export function LessonHistory({ learnerId }: LessonHistoryProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const teaches = useProfile().role === "teacher"
  const lessons = usePages(
    "learnerLessons",
    { params: { id: learnerId }, query: { limit: 10 } },
    (reply) => reply.bookings,
  )
  const entered = (at: string | null): string => (at ? formats.time(at) : "–")
  return (
    <PagedCard
      title={t("staff.history")}
      pages={lessons}
      empty={t("lessons.nonePast")}
      row={(booking) => (
        <LessonRow key={booking.id} booking={booking} opens={teaches}>
          <Text variant="caption">
            {t("staff.attendance", {
              learner: entered(booking.learner_joined_at),
              teacher: entered(booking.teacher_joined_at),
            })}
          </Text>
        </LessonRow>
      )}
    />
  )
}

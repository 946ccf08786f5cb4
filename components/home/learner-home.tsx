import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Loaded } from "@/components/ui/loaded"
import { Shortcut } from "@/components/ui/shortcut"
import { BalanceTiles } from "@/components/plans/balance-tiles"
import { countDue } from "@/core/study/boxes"
import { useApi } from "@/hooks/useApi"
import { useToday } from "@/hooks/useToday"
import { useUpcomingLessons } from "@/hooks/useUpcomingLessons"
import { BookingPrompt } from "./booking-prompt"
import { DedicatedCard } from "./dedicated-card"
import { NextLesson } from "./next-lesson"
import { ReferenceShortcuts } from "./reference-shortcuts"

export function LearnerHome(): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const upcoming = useUpcomingLessons()
  const entitlement = useApi("entitlement", {})
  const course = useApi("dedicated", {}).data?.dedicated
  const unread = useApi("attention", {}).data
  const due = useApi("decks", {}).data?.decks.reduce(
    (sum, deck) => sum + countDue(deck.due_calendar, today),
    0,
  )

  return (
    <>
      <Loaded query={entitlement}>
        {(held) => (
          <Loaded query={upcoming}>
            {({ bookings: [next] }) => (
              <>
                {next ? <NextLesson booking={next} /> : <BookingPrompt trial={held.trial} />}
                <BalanceTiles entitlement={held} onPress={() => router.push("/plans")} />
                {next && (
                  <Shortcut
                    icon="CalendarPlus"
                    href="/teachers"
                    title={t(held.trial ? "home.bookTrial" : "home.book")}
                    subtitle={t("home.bookHint")}
                  />
                )}
              </>
            )}
          </Loaded>
        )}
      </Loaded>
      {course && <DedicatedCard course={course} />}
      <Shortcut
        icon="CalendarCheck"
        href="/lessons"
        title={t("lessons.title")}
        subtitle={t("home.lessonsHint")}
      />
      <ReferenceShortcuts />
      <Shortcut
        icon="Layers"
        href="/decks"
        title={t("decks.title")}
        subtitle={t("home.decksHint")}
        count={due}
      />
      <Shortcut
        icon="CircleQuestionMark"
        href="/threads"
        title={t("chat.learner")}
        subtitle={t("home.questionsHint")}
        count={unread?.questions}
      />
      <Shortcut
        icon="Ticket"
        href="/plans"
        title={t("plans.title")}
        subtitle={t("home.plansHint")}
      />
      <Shortcut
        icon="Headset"
        href="/support"
        title={t("common.support")}
        subtitle={t("home.supportHint")}
        count={unread?.support}
      />
    </>
  )
}

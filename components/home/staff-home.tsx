import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Loaded } from "@/components/ui/loaded"
import { Shortcut } from "@/components/ui/shortcut"
import { Text } from "@/components/ui/text"
import { useApi } from "@/hooks/useApi"
import { useProfile } from "@/hooks/useProfile"
import { useUpcomingLessons } from "@/hooks/useUpcomingLessons"
import { NextLesson } from "./next-lesson"
import { ReferenceShortcuts } from "./reference-shortcuts"

function Teaching(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Loaded query={useUpcomingLessons()}>
        {({ bookings: [next] }) =>
          next ? (
            <NextLesson booking={next} />
          ) : (
            <Card title={t("home.noLesson")}>
              <Text variant="secondary">{t("lessons.noneForTeacher")}</Text>
            </Card>
          )
        }
      </Loaded>
      <Shortcut
        icon="CalendarDays"
        href="/schedule"
        title={t("schedule.title")}
        subtitle={t("home.scheduleHint")}
      />
      <Shortcut
        icon="CalendarCheck"
        href="/lessons"
        title={t("lessons.title")}
        subtitle={t("home.lessonsHint")}
      />
    </>
  )
}

export function StaffHome(): ReactNode {
  const { t } = useTranslation()
  const { role } = useProfile()
  const waiting = useApi("attention", {}).data
  const teaches = role === "teacher"
  return (
    <>
      {teaches && <Teaching />}
      <Shortcut
        icon="Inbox"
        href="/threads"
        title={t(`chat.${role}`)}
        subtitle={t("home.inboxHint")}
        count={teaches ? waiting?.questions : waiting?.support}
      />
      <Shortcut
        icon="Users"
        href="/learners"
        title={t("staff.learners")}
        subtitle={t(teaches ? "home.filesHint" : "home.ledgersHint")}
      />
      <ReferenceShortcuts />
    </>
  )
}

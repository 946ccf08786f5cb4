import { type ReactNode, useState } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Chips } from "@/components/ui/chips"
import type { NoticeProps } from "@/components/ui/notice"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { LessonRow } from "@/components/lessons/lesson-row"
import { ZoneNote } from "@/components/lessons/zone-note"
import { usePages } from "@/hooks/usePages"
import { useProfile } from "@/hooks/useProfile"

const LISTS = ["upcoming", "past"] as const

export default function LessonsScreen(): ReactNode {
  const { t } = useTranslation()
  const teaches = useProfile().role === "teacher"
  const [when, setWhen] = useState<(typeof LISTS)[number]>("upcoming")
  const lists = {
    upcoming: usePages("bookings", { query: { when: "upcoming" } }, (reply) => reply.bookings),
    past: usePages("bookings", { query: { when: "past" } }, (reply) => reply.bookings),
  }
  const choices = LISTS.map((value) => ({
    value,
    label: `${t(`lessons.${value}`)} ${lists[value].first?.total ?? ""}`,
  }))
  const empty: NoticeProps = {
    icon: "CalendarCheck",
    title: t(when === "past" ? "lessons.nonePast" : "home.noLesson"),
    message: t(teaches ? "lessons.noneForTeacher" : "home.noLessonHint"),
    action: {
      label: t(teaches ? "schedule.title" : "home.book"),
      onPress: () => router.push(teaches ? "/schedule" : "/teachers"),
    },
  }

  return (
    <Screen title={t("lessons.title")} layout="fill">
      <Chips choices={choices} value={when} onChange={setWhen} className="px-4 py-1" />
      <ZoneNote className="bg-muted px-4 py-1.5" />
      <PagedList
        key={when}
        pages={lists[when]}
        empty={empty}
        row={(booking) => <LessonRow booking={booking} />}
      />
    </Screen>
  )
}

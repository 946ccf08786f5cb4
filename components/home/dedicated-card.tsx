import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Avatar } from "@/components/ui/avatar"
import { Card } from "@/components/ui/card"
import { Row } from "@/components/ui/row"
import type { Dedicated } from "@/core/contract/learners"

interface DedicatedCardProps {
  course: Dedicated
}

export function DedicatedCard({ course }: DedicatedCardProps): ReactNode {
  const { t } = useTranslation()
  const rows = (
    <>
      <Row
        leading={<Avatar photoUrl={course.teacher_photo_url} />}
        title={course.teacher_name}
        subtitle={t("home.bookDedicated")}
        onPress={() => router.push(`/teachers/${course.teacher_id}`)}
      />
      <Row
        title={t("home.askDedicated")}
        onPress={() => router.push(`/threads/${course.thread_id}`)}
      />
      <Row title={t("staff.curriculum")} onPress={() => router.push("/curriculum")} />
    </>
  )
  return <Card title={t("staff.dedicatedTeacher")} rows={rows} />
}

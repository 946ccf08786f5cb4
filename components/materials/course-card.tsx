import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { Card } from "@/components/ui/card"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Row } from "@/components/ui/row"
import { Text } from "@/components/ui/text"
import type { Course } from "@/core/contract/materials"
import { useDoneUnits } from "@/hooks/useDoneUnits"

interface CourseCardProps {
  course: Course
}

export function CourseCard({ course }: CourseCardProps): ReactNode {
  const { t } = useTranslation()
  const doneUnits = useDoneUnits()
  const done = course.units.filter((unit) => doneUnits?.includes(unit.id))
  const rows = course.units.map((unit) => (
    <Row
      key={unit.id}
      title={`${unit.order}. ${unit.title_ja}`}
      trailing={done.includes(unit) && <Badge tone="green" label={t("materials.done")} />}
      onPress={() => router.push(`/materials/${unit.id}`)}
    />
  ))
  return (
    <Card title={course.title_ja} rows={rows}>
      <Text variant="secondary">{course.summary_ja}</Text>
      {doneUnits && (
        <ProgressBar
          label={course.title_ja}
          share={done.length / course.units.length}
          colour="green"
        />
      )}
    </Card>
  )
}

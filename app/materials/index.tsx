import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Chips } from "@/components/ui/chips"
import { Loaded } from "@/components/ui/loaded"
import { Notice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { CourseCard } from "@/components/materials/course-card"
import { CATEGORIES, type Category } from "@/core/contract/materials"
import { useApi } from "@/hooks/useApi"

export default function MaterialsScreen(): ReactNode {
  const { t } = useTranslation()
  const [category, setCategory] = useState<Category>("grammar")
  const categories = CATEGORIES.map((value) => ({ value, label: t(`materials.${value}`) }))
  return (
    <Screen title={t("materials.title")}>
      <Chips choices={categories} value={category} onChange={setCategory} />
      <Loaded query={useApi("courses", {})}>
        {({ courses }) => {
          const shown = courses.filter((course) => course.category === category)
          if (shown.length > 0)
            return shown.map((course) => <CourseCard key={course.id} course={course} />)
          return (
            <Notice icon="BookOpen" title={t("materials.none")} message={t("materials.noneHint")} />
          )
        }}
      </Loaded>
      <Text variant="caption">{t("materials.modelWritten")}</Text>
    </Screen>
  )
}

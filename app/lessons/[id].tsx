import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { LessonDetails } from "@/components/lessons/lesson-details"
import { useApi } from "@/hooks/useApi"
import { useRouteId } from "@/hooks/useRouteId"

export default function LessonScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t("lessons.lesson")}>
      <Loaded query={useApi("booking", useRouteId())}>
        {(booking) => <LessonDetails booking={booking} />}
      </Loaded>
    </Screen>
  )
}

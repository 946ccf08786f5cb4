import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Loaded } from "@/components/ui/loaded"
import { Notice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { CurriculumSteps } from "@/components/learners/curriculum-steps"
import { useApi } from "@/hooks/useApi"

export default function CurriculumScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t("staff.curriculum")}>
      <Loaded query={useApi("dedicated", {})}>
        {({ dedicated }) =>
          dedicated?.curriculum.length ? (
            <Card
              title={dedicated.teacher_name}
              rows={<CurriculumSteps steps={dedicated.curriculum} />}
            />
          ) : (
            <Notice
              icon="GraduationCap"
              title={t("staff.noCurriculum")}
              message={t("staff.noCurriculumHint")}
            />
          )
        }
      </Loaded>
    </Screen>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/badge"
import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { LessonHistory } from "@/components/learners/lesson-history"
import { SupportFile } from "@/components/learners/support-file"
import { TeachingFile } from "@/components/learners/teaching-file"
import { ZoneNote } from "@/components/lessons/zone-note"
import { useApi } from "@/hooks/useApi"
import { useProfile } from "@/hooks/useProfile"
import { useRouteId } from "@/hooks/useRouteId"

export default function LearnerScreen(): ReactNode {
  const { t } = useTranslation()
  const RoleFile = useProfile().role === "teacher" ? TeachingFile : SupportFile
  return (
    <Screen title={t("staff.file")}>
      <Loaded query={useApi("learner", useRouteId())}>
        {(learner) => (
          <>
            <View className="-mx-4 -mt-4 gap-2 bg-blue px-4 py-6">
              <Text variant="display" className="text-center text-white">
                {learner.display_name}
              </Text>
              {learner.email !== null && (
                <Text selectable className="text-center text-white">
                  {learner.email}
                </Text>
              )}
              <View className="flex-row flex-wrap justify-center gap-2">
                <Badge tone="onAccent" label={t(`common.${learner.level}`)} />
                <Badge tone="onAccent" label={learner.time_zone} />
                {learner.sample && <Badge tone="onAccent" label={t("common.sample")} />}
              </View>
            </View>
            <RoleFile learner={learner} />
            <LessonHistory learnerId={learner.id} />
            <ZoneNote />
          </>
        )}
      </Loaded>
    </Screen>
  )
}

import type { ReactNode } from "react"
import { useLocalSearchParams } from "expo-router"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { SlotPicker } from "@/components/booking/slot-picker"
import { TeacherRow } from "@/components/teachers/teacher-row"
import { useApi } from "@/hooks/useApi"
import { useRouteId } from "@/hooks/useRouteId"

export default function TeacherScreen(): ReactNode {
  const { t } = useTranslation()
  const { date } = useLocalSearchParams<{ date?: string }>()
  const request = useRouteId()
  const offered = useApi("slots", request)
  return (
    <Screen title={t("booking.pickTime")}>
      <Loaded query={useApi("teacher", request)}>
        {(teacher) => (
          <>
            <Card
              rows={
                <TeacherRow teacher={teacher}>
                  <Text variant="secondary">{teacher.bio_ja}</Text>
                </TeacherRow>
              }
            />
            <Loaded query={offered}>
              {({ slots }) => <SlotPicker teacher={teacher} slots={slots} firstDay={date} />}
            </Loaded>
          </>
        )}
      </Loaded>
    </Screen>
  )
}

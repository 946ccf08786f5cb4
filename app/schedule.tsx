import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { DayStrip } from "@/components/booking/day-strip"
import { LessonRow } from "@/components/lessons/lesson-row"
import { ZoneNote } from "@/components/lessons/zone-note"
import { DaySlots } from "@/components/schedule/day-slots"
import { addDays, daysFrom, mondayOf } from "@/core/time/local-time"
import { useApi } from "@/hooks/useApi"
import { useFormats } from "@/hooks/useFormats"
import { useToday } from "@/hooks/useToday"
import { api } from "@/lib/api/client"

export default function ScheduleScreen(): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const today = useToday()
  const [day = today, setDay] = useState<string>()
  const [copying, setCopying] = useState(false)
  const monday = mondayOf(day)
  const schedule = useApi("schedule", { query: { week: monday } })

  async function copyWeek(): Promise<void> {
    await api("copyWeek", { body: { week: monday } })
    setDay(addDays(day, 7))
  }

  return (
    <Screen title={t("schedule.title")}>
      <View className="-my-2 flex-row items-center">
        <IconButton
          icon="ChevronLeft"
          label={t("schedule.previousWeek")}
          onPress={() => setDay(addDays(day, -7))}
        />
        <Text variant="strong" className="flex-1 text-center">
          {`${formats.day(monday)} – ${formats.day(addDays(monday, 6))}`}
        </Text>
        <IconButton
          icon="ChevronRight"
          label={t("schedule.nextWeek")}
          onPress={() => setDay(addDays(day, 7))}
        />
      </View>
      <Loaded query={schedule}>
        {(week) => (
          <>
            <Card>
              <Text variant="secondary">
                {t("schedule.summary", {
                  open: week.slots.filter((slot) => slot.state === "open").length,
                  booked: week.bookings.length,
                })}
              </Text>
              <Button
                variant="outline"
                size="small"
                icon="Copy"
                label={t("schedule.copy")}
                disabled={week.slots.length === 0}
                onPress={() => setCopying(true)}
              />
            </Card>
            <Card title={formats.day(day)}>
              <DayStrip days={daysFrom(monday, 7)} value={day} onChange={setDay} />
              <ZoneNote at={`${day}T12:00Z`} />
              <DaySlots day={day} week={week} />
            </Card>
            {week.bookings.length > 0 && (
              <Card
                title={t("schedule.lessons")}
                rows={week.bookings.map((booking) => (
                  <LessonRow key={booking.id} booking={booking} />
                ))}
              />
            )}
          </>
        )}
      </Loaded>
      {copying && (
        <ConfirmSheet
          variant="primary"
          title={t("schedule.copy")}
          message={t("schedule.copyHint")}
          action={t("schedule.confirmCopy")}
          done={t("schedule.copied")}
          onConfirm={copyWeek}
          onClose={() => setCopying(false)}
        />
      )}
    </Screen>
  )
}

import { type ReactNode, useState } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Grid, GridCell } from "@/components/ui/grid"
import { Notice } from "@/components/ui/notice"
import { ZoneNote } from "@/components/lessons/zone-note"
import type { Slot, Teacher } from "@/core/contract/teachers"
import { formLesson, isBookable, PICKER_DAYS } from "@/core/lessons/timing"
import { addDays, dayStart, daysFrom, iso, localDate, SECOND } from "@/core/time/local-time"
import { useApi } from "@/hooks/useApi"
import { useFormats } from "@/hooks/useFormats"
import { useNow } from "@/hooks/useNow"
import { useProfile } from "@/hooks/useProfile"
import { showToast } from "@/stores/toast"
import { BookingSheet } from "./booking-sheet"
import { DayStrip } from "./day-strip"

interface SlotPickerProps {
  teacher: Teacher
  slots: Slot[]
  firstDay: string | undefined
}

export function SlotPicker({ teacher, slots, firstDay }: SlotPickerProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const zone = useProfile().time_zone
  const now = useNow(10 * SECOND)
  const held = useApi("entitlement", {}).data
  const [chosenDay, setDay] = useState(firstDay)
  const [chosen, setChosen] = useState<Slot | null>(null)

  const ahead = slots.filter((slot) => isBookable(slot.starts_at, now))
  const days = daysFrom(localDate(now, zone), PICKER_DAYS)
  function slotsOn(date: string): Slot[] {
    const [from, until] = [iso(dayStart(date, zone)), iso(dayStart(addDays(date, 1), zone))]
    return ahead.filter((slot) => slot.starts_at >= from && slot.starts_at < until)
  }
  const openDays = days.filter((date) => slotsOn(date).some((slot) => slot.state === "open"))
  const day = days.find((date) => date === chosenDay) ?? openDays[0]

  function choose(slot: Slot): void {
    if (!held || held.trial || held.tickets || held.plan) {
      setChosen(slot)
    } else {
      showToast(t("reason.no_entitlement"), true)
      router.push("/plans")
    }
  }

  if (!day)
    return (
      <Notice icon="Calendar" title={t("booking.noSlots")} message={t("booking.noSlotsHint")} />
    )
  return (
    <Card title={formats.day(day)}>
      <DayStrip
        days={days}
        value={day}
        onChange={setDay}
        isEmpty={(date) => !openDays.includes(date)}
      />
      <ZoneNote at={slotsOn(day)[0]?.starts_at} />
      <Grid columns={4}>
        {slotsOn(day).map((slot) => (
          <GridCell
            key={slot.id}
            label={formats.time(slot.starts_at)}
            look={slot.state === "open" ? "open" : "plain"}
            disabled={slot.state !== "open"}
            onPress={() => choose(slot)}
          />
        ))}
      </Grid>
      {chosen && (
        <BookingSheet
          teacher={teacher}
          slot={chosen}
          following={slots.find((slot) => slot.state === "open" && formLesson([chosen, slot], 50))}
          onClose={() => setChosen(null)}
        />
      )}
    </Card>
  )
}

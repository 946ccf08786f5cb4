import { type ReactNode, useState } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Grid, GridCell } from "@/components/ui/grid"
import { Text } from "@/components/ui/text"
import type { ReplyOf } from "@/core/contract/routes"
import type { Slot } from "@/core/contract/teachers"
import { slotStartsOn } from "@/core/lessons/timing"
import { iso, MINUTE } from "@/core/time/local-time"
import { useAction } from "@/hooks/useAction"
import { useFormats } from "@/hooks/useFormats"
import { useNow } from "@/hooks/useNow"
import { useProfile } from "@/hooks/useProfile"

const LOOKS = { open: "open", booked: "taken", closed: "plain" } as const

interface DaySlotsProps {
  day: string
  week: ReplyOf<"schedule">
}

/** The half hours still ahead on one day. Pressing one opens or closes it, or shows its lesson. */
export function DaySlots({ day, week }: DaySlotsProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const now = useNow(MINUTE)
  const times = slotStartsOn(day, useProfile().time_zone)
    .filter((at) => at > now)
    .map(iso)
  const setSlots = useAction("setSlots")
  const [saving, setSaving] = useState<Record<string, Slot["state"] | undefined>>({})

  async function set(time: string, state: "open" | "closed"): Promise<void> {
    if (saving[time]) return
    setSaving((others) => ({ ...others, [time]: state }))
    await setSlots.mutateAsync({ body: { starts_at: [time], state } }).catch(() => {})
    setSaving((others) => ({ ...others, [time]: undefined }))
  }

  if (times.length === 0) return <Text variant="secondary">{t("schedule.dayOver")}</Text>
  return (
    <Grid columns={4}>
      {times.map((time) => {
        const slot = week.slots.find(({ starts_at }) => starts_at === time)
        const lesson = slot && week.bookings.find(({ slot_ids }) => slot_ids.includes(slot.id))
        const state = saving[time] ?? slot?.state ?? "closed"
        return (
          <GridCell
            key={time}
            label={formats.time(time)}
            note={t(`schedule.${state}`)}
            look={LOOKS[state]}
            onPress={() =>
              lesson
                ? router.push(`/lessons/${lesson.id}`)
                : set(time, state === "open" ? "closed" : "open")
            }
          />
        )
      })}
    </Grid>
  )
}

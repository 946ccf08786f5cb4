import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { DateInput } from "@/components/ui/date-input"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { Select } from "@/components/ui/select"
import { Text } from "@/components/ui/text"
import { ZoneNote } from "@/components/lessons/zone-note"
import { TeacherRow } from "@/components/teachers/teacher-row"
import { date as dateRule } from "@/core/contract/fields"
import { CATEGORIES, type Category } from "@/core/contract/materials"
import { PICKER_DAYS } from "@/core/lessons/timing"
import { addDays } from "@/core/time/local-time"
import { useFormats } from "@/hooks/useFormats"
import { usePages } from "@/hooks/usePages"
import { useToday } from "@/hooks/useToday"

export default function TeachersScreen(): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const today = useToday()
  const [specialty, setSpecialty] = useState<Category | "">("")
  const [date, setDate] = useState("")
  // A browser reports a date while its year is still being typed.
  const query = { specialty: specialty || undefined, date: dateRule.safeParse(date).data }
  const teachers = usePages("teachers", { query }, (reply) => reply.teachers, true)
  const specialties = CATEGORIES.map((value) => ({ value, label: t(`materials.${value}`) }))

  function clear(): void {
    setSpecialty("")
    setDate("")
  }

  return (
    <Screen
      title={t("booking.teachers")}
      layout="fill"
      action={
        Boolean(specialty || date) && (
          <Button variant="ghost" size="small" label={t("common.clear")} onPress={clear} />
        )
      }
    >
      <View className="flex-row gap-3 px-4 py-3">
        <View className="flex-1">
          <Select<Category | "">
            label={t("booking.specialty")}
            choices={[{ value: "" as const, label: t("common.any") }, ...specialties]}
            value={specialty}
            onChange={setSpecialty}
          />
        </View>
        <View className="flex-1 gap-1.5">
          <Text variant="label">{t("booking.date")}</Text>
          <DateInput
            label={t("booking.date")}
            value={date}
            min={today}
            max={addDays(today, PICKER_DAYS - 1)}
            onChange={setDate}
          />
        </View>
      </View>
      <ZoneNote className="bg-muted px-4 py-1.5" />
      <PagedList
        pages={teachers}
        empty={{
          icon: "Users",
          title: t("booking.noTeachers"),
          message: t("booking.noTeachersHint"),
        }}
        row={(teacher) => (
          <TeacherRow
            teacher={teacher}
            onPress={() =>
              router.push({
                pathname: "/teachers/[id]",
                params: { id: teacher.id, date: query.date },
              })
            }
          >
            <Text variant="secondary" numberOfLines={2}>
              {teacher.bio_ja}
            </Text>
            <Text
              variant="label"
              className={teacher.next_open_at ? "text-green-ink" : "text-muted-ink"}
            >
              {teacher.next_open_at
                ? t("booking.nextOpen", { time: formats.dateTime(teacher.next_open_at) })
                : t("booking.noSlots")}
            </Text>
          </TeacherRow>
        )}
      />
    </Screen>
  )
}

import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Loaded } from "@/components/ui/loaded"
import { Screen } from "@/components/ui/screen"
import { UnitReader } from "@/components/materials/unit-reader"
import { useApi } from "@/hooks/useApi"
import { useDoneUnits } from "@/hooks/useDoneUnits"
import { useRouteId } from "@/hooks/useRouteId"
import { markUnit } from "@/lib/study/offline-study"
import { openLookup } from "@/stores/lookup"

export default function UnitScreen(): ReactNode {
  const { t } = useTranslation()
  const query = useApi("unit", useRouteId())
  const doneUnits = useDoneUnits()
  const { data } = query
  const done = Boolean(data && doneUnits?.includes(data.id))

  const footer = data && (
    <>
      <IconButton
        icon="ChevronLeft"
        className="mr-auto"
        label={t("materials.previous")}
        disabled={!data.previous_id}
        onPress={() => router.replace(`/materials/${data.previous_id}`)}
      />
      {doneUnits && (
        <Button
          variant={done ? "success" : "primary"}
          className="flex-1"
          icon={done ? "CircleCheck" : "Circle"}
          label={t(done ? "materials.done" : "materials.markDone")}
          onPress={() => markUnit(data.id, !done)}
        />
      )}
      <IconButton
        icon="ChevronRight"
        label={t("materials.next")}
        disabled={!data.next_id}
        onPress={() => router.replace(`/materials/${data.next_id}`)}
      />
    </>
  )
  return (
    <Screen
      title={data?.title_ja ?? t("materials.title")}
      action={<IconButton icon="BookA" label={t("dictionary.title")} onPress={openLookup} />}
      footer={footer}
    >
      <Loaded query={query}>{(unit) => <UnitReader unit={unit} />}</Loaded>
    </Screen>
  )
}

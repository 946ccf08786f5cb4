import { memo, type ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { IconButton } from "@/components/ui/icon-button"
import { Loaded } from "@/components/ui/loaded"
import { Select } from "@/components/ui/select"
import { Text } from "@/components/ui/text"
import { UnitText } from "@/components/materials/unit-text"
import { unitPages } from "@/core/study/unit-text"
import { useApi } from "@/hooks/useApi"
import { useUnitChoices } from "@/hooks/useUnitChoices"
import type { Room } from "@/lib/call/room-state"
import { showFailure } from "@/stores/toast"

/** The page that both people see. Either can turn it or change the unit. */
export const MaterialPane = memo(
  ({ state, turnPage }: Pick<Room, "state" | "turnPage">): ReactNode => {
    const { t } = useTranslation()
    const { unit_id, page } = useStore(state, (room) => room.page)
    const unit = useApi("unit", { params: { id: unit_id ?? "" } }, { enabled: unit_id !== null })
    const pages = unitPages(unit.data?.body_md ?? "")
    const turn = (id: string | null, to: number): unknown => turnPage(id, to).catch(showFailure)

    return (
      <View className="flex-1">
        {unit.data && (
          <View className="flex-row items-center border-b border-line px-1">
            <IconButton
              icon="ChevronLeft"
              label={t("room.previousPage")}
              disabled={page === 0}
              onPress={() => turn(unit_id, page - 1)}
            />
            <Text variant="label" numberOfLines={1} className="flex-1 text-center">
              {unit.data.title_ja}
            </Text>
            <Text variant="caption">{`${page + 1} / ${pages.length}`}</Text>
            <IconButton
              icon="ChevronRight"
              label={t("room.nextPage")}
              disabled={page >= pages.length - 1}
              onPress={() => turn(unit_id, page + 1)}
            />
          </View>
        )}
        <ScrollView key={`${unit_id}/${page}`} contentContainerClassName="gap-4 p-4">
          {unit_id === null ? (
            <Text variant="secondary">{t("room.noMaterial")}</Text>
          ) : (
            <Loaded query={unit}>{() => <UnitText markdown={pages[page] ?? ""} />}</Loaded>
          )}
          <Select
            label={t("room.changeMaterial")}
            choices={useUnitChoices()}
            value={unit_id ?? ""}
            onChange={(id) => turn(id || null, 0)}
          />
        </ScrollView>
      </View>
    )
  },
)

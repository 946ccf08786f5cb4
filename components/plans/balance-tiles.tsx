import type { ReactNode } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Tile } from "@/components/ui/tile"
import type { Entitlement } from "@/core/contract/paying"
import { CATALOGUE } from "@/core/paying/catalogue"
import { lessonsLeft } from "@/core/paying/plan-period"
import { localDate, MINUTE } from "@/core/time/local-time"
import { useNow } from "@/hooks/useNow"

interface BalanceTilesProps {
  entitlement: Entitlement
  onPress?(): void
}

export function BalanceTiles({
  entitlement: { plan, tickets },
  onPress,
}: BalanceTilesProps): ReactNode {
  const { t } = useTranslation()
  const now = useNow(MINUTE)
  const left = plan ? lessonsLeft(plan, localDate(now, plan.time_zone)) : 0
  const span = plan && (CATALOGUE[plan.plan_code].kind === "daily" ? "leftToday" : "leftInPeriod")
  return (
    <View className="flex-row gap-4">
      <Tile
        accent="blue"
        icon="CalendarCheck"
        count={left}
        label={t(`plans.${span ?? "planLessons"}`)}
        onPress={onPress}
      />
      <Tile
        accent="pink"
        icon="Ticket"
        count={tickets}
        label={t("booking.ticket")}
        onPress={onPress}
      />
    </View>
  )
}

import type { ReactNode } from "react"
import { router } from "expo-router"
import { useTranslation } from "react-i18next"

import { Loaded } from "@/components/ui/loaded"
import { Notice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { BalanceTiles } from "@/components/plans/balance-tiles"
import { HoldingsCard } from "@/components/plans/holdings-card"
import { Shop } from "@/components/plans/shop"
import { useApi } from "@/hooks/useApi"

export default function PlansScreen(): ReactNode {
  const { t } = useTranslation()
  const school = useApi("school", {})
  const closedShop = (
    <Notice
      icon="Ticket"
      title={t("plans.unavailable")}
      message={t("plans.unavailableHint")}
      action={{ label: t("plans.contactSupport"), onPress: () => router.push("/support") }}
    />
  )
  return (
    <Screen title={t("plans.title")}>
      <Loaded query={useApi("entitlement", {})}>
        {(held) => (
          <>
            <BalanceTiles entitlement={held} />
            <HoldingsCard entitlement={held} />
            <Loaded query={school}>
              {({ billing }) => (billing ? <Shop heldPlan={held.plan?.plan_code} /> : closedShop)}
            </Loaded>
          </>
        )}
      </Loaded>
    </Screen>
  )
}

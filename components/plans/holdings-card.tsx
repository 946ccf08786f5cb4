import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/card"
import { Fact } from "@/components/ui/fact"
import { ZoneNote } from "@/components/lessons/zone-note"
import type { Entitlement } from "@/core/contract/paying"
import { useFormats } from "@/hooks/useFormats"
import { productName } from "./product-name"

interface HoldingsCardProps {
  entitlement: Entitlement
}

/** The plan's paid time and each lot's expiry. */
export function HoldingsCard({
  entitlement: { trial, plan, renewals, lots },
}: HoldingsCardProps): ReactNode {
  const { t } = useTranslation()
  const formats = useFormats()
  const last = renewals.at(-1) ?? plan
  if (!trial && !last && lots.length === 0) return null
  return (
    <Card title={t("plans.holdings")} className="gap-2">
      {trial > 0 && <Fact label={t("booking.trial")} value={t("plans.unused")} />}
      {last && (
        <Fact
          label={productName(t, last.plan_code)}
          value={t(last.status === "cancelled" ? "plans.endsOn" : "plans.paidUntil", {
            day: formats.day(last.period_end),
          })}
        />
      )}
      {lots.map((lot) => (
        <Fact
          key={lot.id}
          label={t("plans.ticketsName", { n: lot.remaining })}
          value={t("plans.expires", { time: formats.fullDateTime(lot.expires_at) })}
        />
      ))}
      {lots.length > 0 && <ZoneNote />}
    </Card>
  )
}

import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { Button } from "@/components/ui/button"
import { Callout } from "@/components/ui/callout"
import { Fact } from "@/components/ui/fact"
import { Sheet } from "@/components/ui/sheet"
import { CATALOGUE } from "@/core/paying/catalogue"
import { localCheckout } from "@/lib/billing/local-billing"
import { yen } from "@/lib/i18n/formats"
import { productName } from "./product-name"

/** The local store's purchase sheet. A real store shows its own. */
export function LocalCheckoutSheet(): ReactNode {
  const { t } = useTranslation()
  const checkout = useStore(localCheckout)
  if (!checkout) return null
  const { code, answer } = checkout
  return (
    <Sheet title={t("plans.checkoutTitle")} onClose={() => answer(false)}>
      <Fact
        label={productName(t, code)}
        value={t("plans.price", { price: yen(CATALOGUE[code].price_jpy) })}
      />
      <Callout tone="blue" text={t("plans.checkoutHint")} />
      <Button size="large" label={t("plans.checkoutConfirm")} onPress={() => answer(true)} />
    </Sheet>
  )
}

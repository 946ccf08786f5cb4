import type { ReactNode } from "react"
import { useQuery } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { Loaded } from "@/components/ui/loaded"
import { Row } from "@/components/ui/row"
import { Text } from "@/components/ui/text"
import { isPlanCode, type PlanCode, type Product, pricePerLesson } from "@/core/paying/catalogue"
import { useChange } from "@/hooks/useAction"
import { billing } from "@/lib/billing/billing"
import { buy, restorePurchases } from "@/lib/billing/redeem"
import { yen } from "@/lib/i18n/formats"
import { LocalCheckoutSheet } from "./local-checkout-sheet"
import { productName } from "./product-name"

const KINDS = ["tickets", "monthly", "daily"] as const

interface ShopProps {
  heldPlan: PlanCode | undefined
}

export function Shop({ heldPlan }: ShopProps): ReactNode {
  const { t } = useTranslation()
  const products = useQuery({ queryKey: ["products"], queryFn: () => billing.listProducts() })
  const purchase = useChange(buy, { done: t("plans.bought") })
  const restore = useChange(restorePurchases, { done: t("plans.restored") })

  function productRow(product: Product): ReactNode {
    const { code, kind } = product
    const name = productName(t, code)
    const label = t(code === heldPlan ? "plans.renew" : "plans.buy")
    const button = (
      <Button
        size="small"
        label={label}
        description={`${label}: ${name}`}
        busy={purchase.isPending && purchase.variables === code}
        disabled={purchase.isPending || (heldPlan && isPlanCode(code) && code !== heldPlan)}
        onPress={() => purchase.mutate(code)}
      />
    )
    return (
      <Row key={code} title={name} action={button}>
        <Text>
          {t(kind === "tickets" ? "plans.price" : "plans.monthlyPrice", {
            price: yen(product.price_jpy),
          })}
        </Text>
        <Text variant="caption">
          {t(kind === "daily" ? "plans.perDay" : "plans.perLesson", {
            price: yen(pricePerLesson(product)),
          })}
        </Text>
      </Row>
    )
  }

  return (
    <>
      <Loaded query={products}>
        {(all) =>
          KINDS.map((kind) => (
            <Card
              key={kind}
              title={t(`plans.${kind}Title`)}
              className="gap-1"
              rows={all.filter((product) => product.kind === kind).map(productRow)}
            >
              <Text variant="secondary">{t(`plans.${kind}Hint`)}</Text>
              {heldPlan && kind !== "tickets" && (
                <Text variant="secondary">{t("reason.plan_active")}</Text>
              )}
            </Card>
          ))
        }
      </Loaded>
      <Button
        variant="outline"
        icon="RotateCcw"
        label={t("plans.restore")}
        busy={restore.isPending}
        onPress={restore.mutate}
      />
      <LocalCheckoutSheet />
    </>
  )
}

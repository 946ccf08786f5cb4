import type { TFunction } from "i18next"

import { CATALOGUE, type ProductCode } from "@/core/paying/catalogue"

export function productName(t: TFunction, code: ProductCode): string {
  const { kind, lessons, minutes } = CATALOGUE[code]
  return t(`plans.${kind}Name`, { n: kind === "daily" ? minutes : lessons })
}

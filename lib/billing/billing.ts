import type { Product, ProductCode } from "@/core/paying/catalogue"
import { localBilling } from "./local-billing"

/** A store's billing. Receipts mean nothing until the server has verified them. */
export interface Billing {
  listProducts(): Promise<Product[]>
  /** Shows the purchase sheet. Throws the Failure `purchase_cancelled` or `purchase_failed`. */
  purchase(code: ProductCode): Promise<string>
  /** The receipts of this person's purchases and renewals, oldest first. */
  restore(): Promise<string[]>
}

/** The billing in use. A store's adapter goes here. */
export const billing: Billing = localBilling

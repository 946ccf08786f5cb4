import type { ProductCode } from "@/core/paying/catalogue"
import { api } from "@/lib/api/client"
import { accountStorage } from "@/lib/storage/device-storage"
import { billing } from "./billing"

const KEY = "redeemed-receipts"

function redeemed(): string[] {
  return accountStorage.read(KEY) ?? []
}

async function redeem(receipt: string): Promise<void> {
  await api("redeemReceipt", { body: { receipt } })
  accountStorage.write(KEY, [...new Set([...redeemed(), receipt])])
}

export async function buy(code: ProductCode): Promise<void> {
  // Nobody should pay while the school cannot be reached.
  await api("health", {})
  await redeem(await billing.purchase(code))
}

/**
 * Hands the server each receipt that it has not confirmed to this device: renewals, and purchases
 * cut off after paying. One refused receipt does not hold up the rest.
 */
export async function restorePurchases(): Promise<void> {
  const failures: unknown[] = []
  for (const receipt of await billing.restore()) {
    if (!redeemed().includes(receipt)) await redeem(receipt).catch((error) => failures.push(error))
  }
  if (failures.length > 0) throw failures[0]
}

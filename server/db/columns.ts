import { customType, uuid } from "drizzle-orm/pg-core"

import { iso } from "@/core/time/local-time"

/** Read as the ISO 8601 text that the API sends, so rows need no mapping. */
export const instant = customType<{ data: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => iso(value as string),
})

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (value) => Buffer.from(value),
})

export function randomId() {
  return uuid().primaryKey().defaultRandom()
}

import * as z from "zod"

import { PLAN_CODES } from "@/core/paying/catalogue"
import { day, timestamp } from "./fields"
import type { Routes } from "./route"

export const PLAN_STATUSES = ["active", "cancelled", "expired"] as const

const periodSchema = z.object({
  plan_code: z.enum(PLAN_CODES),
  status: z.enum(PLAN_STATUSES),
  period_start: day,
  period_end: day,
  time_zone: z.string(),
  used_this_period: z.number(),
  used_days: z.array(day),
})

export const entitlementSchema = z.object({
  trial: z.literal([0, 1]),
  tickets: z.number(),
  plan: periodSchema.nullable(),
  /** Periods already paid for that follow the present one. */
  renewals: z.array(periodSchema),
  lots: z.array(z.object({ id: z.string(), remaining: z.number(), expires_at: timestamp })),
})
export type Entitlement = z.infer<typeof entitlementSchema>

export const PAYING_ROUTES = {
  entitlement: {
    summary: "What the learner can pay with",
    method: "GET",
    path: "/entitlement",
    access: ["learner"],
    reply: entitlementSchema,
  },
  redeemReceipt: {
    summary: "Verify a store receipt and credit it, once",
    method: "POST",
    path: "/purchases",
    access: ["learner"],
    body: z.object({ receipt: z.string().min(1).max(20_000) }),
    reply: entitlementSchema,
  },
  cancelPlan: {
    summary: "Let the plan end with its paid period",
    method: "POST",
    path: "/plan/cancel",
    access: ["learner"],
    reply: entitlementSchema,
  },
} as const satisfies Routes

import type { LessonLength } from "@/core/lessons/timing"

const PACK_CODES = ["tickets4", "tickets9", "tickets14"] as const
export const PLAN_CODES = [
  "daily25",
  "daily50",
  "monthly4",
  "monthly8",
  "monthly12",
  "monthly16",
  "monthly20",
  "monthly24",
] as const
export const PRODUCT_CODES = [...PACK_CODES, ...PLAN_CODES] as const
export type PlanCode = (typeof PLAN_CODES)[number]
export type ProductCode = (typeof PRODUCT_CODES)[number]

export interface Product {
  code: ProductCode
  kind: "tickets" | "daily" | "monthly"
  /** Tickets in a pack, or lessons in a month. A daily plan counts 30 days. */
  lessons: number
  minutes: LessonLength
  /** Tax included. */
  price_jpy: number
}

/**
 * The school's price list fixes the monthly plans of 4 and 24 lessons.
 * The four between are even steps of ¥2,400.
 */
export const CATALOGUE: Record<ProductCode, Omit<Product, "code">> = {
  tickets4: { kind: "tickets", lessons: 4, minutes: 25, price_jpy: 1800 },
  tickets9: { kind: "tickets", lessons: 9, minutes: 25, price_jpy: 3600 },
  tickets14: { kind: "tickets", lessons: 14, minutes: 25, price_jpy: 5400 },
  daily25: { kind: "daily", lessons: 30, minutes: 25, price_jpy: 9600 },
  daily50: { kind: "daily", lessons: 30, minutes: 50, price_jpy: 16800 },
  monthly4: { kind: "monthly", lessons: 4, minutes: 25, price_jpy: 3600 },
  monthly8: { kind: "monthly", lessons: 8, minutes: 25, price_jpy: 6000 },
  monthly12: { kind: "monthly", lessons: 12, minutes: 25, price_jpy: 8400 },
  monthly16: { kind: "monthly", lessons: 16, minutes: 25, price_jpy: 10800 },
  monthly20: { kind: "monthly", lessons: 20, minutes: 25, price_jpy: 13200 },
  monthly24: { kind: "monthly", lessons: 24, minutes: 25, price_jpy: 15600 },
}

export const PRODUCTS: Product[] = PRODUCT_CODES.map((code) => ({ code, ...CATALOGUE[code] }))

export function isPlanCode(code: ProductCode): code is PlanCode {
  return CATALOGUE[code].kind !== "tickets"
}

export function pricePerLesson(product: Product): number {
  return Math.round(product.price_jpy / product.lessons)
}

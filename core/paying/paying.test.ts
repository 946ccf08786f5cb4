import { describe, expect, test } from "vitest"

import { PRODUCTS, pricePerLesson } from "./catalogue"
import { choosePayment } from "./payment"
import { periodEnd } from "./plan-period"
import { drawTickets, earnsGrace } from "./ticket-lots"

test("the catalogue holds the school's prices, and each one per lesson", () => {
  const prices = PRODUCTS.map((product) => [
    product.code,
    product.price_jpy,
    pricePerLesson(product),
  ])
  expect(prices).toEqual([
    ["tickets4", 1800, 450],
    ["tickets9", 3600, 400],
    ["tickets14", 5400, 386],
    ["daily25", 9600, 320],
    ["daily50", 16800, 560],
    ["monthly4", 3600, 900],
    ["monthly8", 6000, 750],
    ["monthly12", 8400, 700],
    ["monthly16", 10800, 675],
    ["monthly20", 13200, 660],
    ["monthly24", 15600, 650],
  ])
})

test.each([
  ["2027-03-01", "2027-03-31"],
  ["2027-12-15", "2028-01-14"],
  ["2027-01-28", "2027-02-27"],
  ["2027-01-31", "2027-02-28"],
  ["2028-01-30", "2028-02-29"],
])("a period from %s lasts through %s", (start, end) => {
  expect(periodEnd(start)).toBe(end)
})

describe("what pays for a lesson on 2 March", () => {
  const march = (plan_code: string, ...used_days: string[]) => ({
    plan_code,
    period_start: "2027-03-01",
    period_end: "2027-03-31",
    time_zone: "Asia/Tokyo",
    used_days,
  })
  const choose = (holdings: object, minutes = 25, starts_at = "2027-03-02T07:00+09:00") =>
    choosePayment(
      { trial: 0, tickets: 0, plan: null, renewals: [], ...holdings },
      { starts_at, minutes },
    )
  const thatDay = "2027-03-02"

  test.each([
    ["the trial first", { trial: 1, plan: march("daily25"), tickets: 4 }, 25, { paid_by: "trial" }],
    ["then the plan", { plan: march("daily25"), tickets: 4 }, 25, { paid_by: "plan" }],
    ["then a ticket", { tickets: 1 }, 25, { paid_by: "ticket", tickets: 1, gap: null }],
    ["two tickets for 50 minutes", { trial: 1, tickets: 2 }, 50, { paid_by: "ticket", tickets: 2 }],
    ["never a mix", { trial: 1, tickets: 1 }, 50, { reason: "no_entitlement" }],
    ["nothing", {}, 25, { reason: "no_entitlement" }],
    ["tickets, naming the gap", { plan: march("daily50"), tickets: 1 }, 25, { gap: "plan_length" }],
  ])("%s", (_name, holdings, minutes, payment) => {
    expect(choose(holdings, minutes)).toMatchObject(payment)
  })

  test.each([
    ["daily25", ["2027-03-01"], 25, "plan"],
    ["daily25", [thatDay], 25, "daily_limit"],
    ["daily25", [], 50, "plan_length"],
    ["daily50", [], 25, "plan_length"],
    ["daily50", [], 50, "plan"],
    ["monthly4", [], 50, "plan_length"],
    ["monthly4", [thatDay, thatDay, thatDay], 25, "plan"],
    ["monthly4", [thatDay, thatDay, thatDay, thatDay], 25, "monthly_limit"],
  ])("%s used on %j, for %i minutes: %s", (code, used, minutes, expected) => {
    const payment = choose({ plan: march(code, ...used) }, minutes)
    expect(payment.paid_by ?? payment.reason).toBe(expected)
  })

  test("a plan covers lessons that start inside its period, and a renewal those after it", () => {
    const plan = march("daily50")
    const april = { ...plan, period_start: "2027-04-01", period_end: "2027-04-30" }
    const [last, next] = ["2027-03-31T23:30+09:00", "2027-04-01T00:00+09:00"]
    expect(choose({ plan }, 50, last)).toEqual({ paid_by: "plan", period: plan })
    expect(choose({ plan }, 50, next)).toEqual({ paid_by: null, reason: "outside_period" })
    expect(choose({ plan, renewals: [april] }, 50, next)).toEqual({
      paid_by: "plan",
      period: april,
    })
  })
})

describe("ticket lots", () => {
  const later = { id: "later", remaining: 4, expires_at: "2027-06-01T00:00Z" }
  const sooner = { id: "sooner", remaining: 1, expires_at: "2027-05-01T00:00Z" }
  const expiry = Date.parse(sooner.expires_at)

  test("are spent soonest expiry first", () => {
    expect(drawTickets([later, sooner], 2, expiry - 1)).toEqual([
      { lot_id: "sooner", count: 1 },
      { lot_id: "later", count: 1 },
    ])
  })

  test("cannot be spent once expired", () => {
    expect(drawTickets([later, sooner], 2, expiry)).toEqual([{ lot_id: "later", count: 2 }])
    expect(drawTickets([later, sooner], 5, expiry)).toBeNull()
  })

  test("give a refund more days only after expiry, and only once", () => {
    expect(earnsGrace({ ...sooner, grace: false }, expiry - 1)).toBe(false)
    expect(earnsGrace({ ...sooner, grace: false }, expiry)).toBe(true)
    expect(earnsGrace({ ...sooner, grace: true }, expiry)).toBe(false)
  })
})

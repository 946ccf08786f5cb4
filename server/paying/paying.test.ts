import { randomUUID } from "node:crypto"
import { describe, expect, test, vi } from "vitest"

import { tally, times } from "@/server/testing/client"
import { startSchool, tokyo } from "@/server/testing/school"

const school = await startSchool()
const agent = await school.agent()

const slotsAt = async (...starts: string[]) => (await school.teacher()).open(...starts.map(tokyo))
const ledgerOf = async ({ id }) => (await agent.get(`/learners/${id}/ledger`)).rows
const lotsOf = async (learner) =>
  (await learner.holds()).lots.map((lot) => [lot.remaining, lot.expires_at])

describe("receipts", () => {
  test.each([
    ["tickets9", { tickets: 9, plan: null }],
    ["monthly8", { tickets: 0, plan: { plan_code: "monthly8" }, renewals: [] }],
  ])("one for %s, delivered twenty times and restored, is credited once", async (code, holds) => {
    const learner = await school.learner()
    const receipt = await learner.post("/demo/receipts", { code })
    expect(await tally(times(20, () => learner.post("/purchases", receipt)))).toEqual({ ok: 20 })
    expect(await learner.holds()).toMatchObject(holds)
    await school.moveTo("07-01 09:00")
    expect(await learner.post("/purchases", receipt)).toMatchObject({ tickets: 0, plan: null })
  })

  test("another account's or an altered one is refused, and the buyer keeps it", async () => {
    const [buyer, other] = [await school.learner(), await school.learner()]
    const { receipt } = await buyer.post("/demo/receipts", { code: "tickets14" })
    await expect(other.post("/purchases", { receipt })).rejects.toThrow("foreign_receipt")
    for (const altered of [receipt.slice(1), receipt.slice(0, -1), "tickets14"]) {
      await expect(buyer.post("/purchases", { receipt: altered })).rejects.toThrow(
        "invalid_receipt",
      )
    }
    expect((await other.holds()).tickets).toBe(0)
    expect((await buyer.post("/purchases", { receipt })).tickets).toBe(14)
  })
})

describe("plans", () => {
  test("the trial pays, then the plan, then with consent a ticket", async () => {
    const learner = await school.learner()
    await learner.buy("daily25")
    await learner.buy("tickets4")
    const payers = []
    for (const slot of await slotsAt("03-01 19:00", "03-01 20:00", "03-01 21:00")) {
      payers.push((await learner.book(slot, { paid_by: "ticket" })).paid_by)
    }
    expect(payers).toEqual(["trial", "plan", "ticket"])
  })

  test.each([
    ["daily_limit", "daily25", 1, ["03-02 20:00"]],
    ["monthly_limit", "monthly4", 4, ["03-20 20:00"]],
    ["plan_length", "daily50", 0, ["03-02 20:00"]],
    ["plan_length", "monthly4", 0, ["03-02 20:00", "03-02 20:30"]],
    ["outside_period", "daily25", 0, ["04-01 00:00"]],
  ])("%s on %s spends tickets only with consent", async (reason, plan, used, starts) => {
    const learner = await school.customer(plan, "tickets4")
    const slots = await slotsAt(...times(used, (index) => `03-02 1${index}:00`), ...starts)
    for (const slot of slots.splice(0, used)) await learner.book(slot)
    await expect(learner.book(slots)).rejects.toThrow(reason)
    await learner.book(slots, { paid_by: "ticket" })
    expect(await learner.holds()).toMatchObject({
      tickets: 4 - starts.length,
      plan: { used_this_period: used },
    })
  })

  test("no ticket is spent where the learner expected the trial to pay", async () => {
    const [learner, slots] = [await school.customer("tickets4"), await slotsAt("03-01 20:00")]
    await expect(learner.book(slots, { paid_by: "trial" })).rejects.toThrow("payment_changed")
  })

  test("days are local ones, and changing zone wins no lesson", async () => {
    const learner = await school.customer("daily25")
    const slots = await slotsAt("03-01 20:00", "03-02 07:00", "03-02 20:00")
    await learner.book(slots[0])
    expect((await learner.book(slots[1])).paid_by).toBe("plan")
    await learner.patch("/account", { time_zone: "Europe/London" })
    await expect(learner.book(slots[2])).rejects.toThrow("daily_limit")
  })

  test("a timely cancellation frees the day, and a late one uses it up", async () => {
    const learner = await school.customer("daily50")
    const slots = await slotsAt("03-01 10:00", "03-01 10:30", "03-01 20:00", "03-01 20:30")
    await learner.cancel(await learner.book(slots.slice(2)))
    await learner.cancel(await learner.book(slots.slice(0, 2)))
    await expect(learner.book(slots.slice(2))).rejects.toThrow("daily_limit")
  })

  test("one at a time: a cancelled plan lasts out its period, and then another can begin", async () => {
    const learner = await school.customer("monthly4")
    const { plan } = await learner.post("/plan/cancel")
    expect(plan).toMatchObject({ status: "cancelled", period_end: "2027-03-31" })
    await school.moveTo("03-31 23:00")
    expect((await learner.book(await slotsAt("03-31 23:30"))).paid_by).toBe("plan")
    const receipt = await learner.post("/demo/receipts", { code: "daily25" })
    await expect(learner.post("/purchases", receipt)).rejects.toThrow("plan_active")
    await school.moveTo("04-01 00:00")
    expect((await learner.holds()).plan).toBeNull()
    expect((await learner.post("/purchases", receipt)).plan.period_start).toBe("2027-04-01")
  })

  test("two plans bought at once give one", async () => {
    const learner = await school.learner()
    expect(await tally(["daily25", "monthly4"].map(learner.buy))).toEqual({ ok: 1, plan_active: 1 })
  })

  test("a renewal follows on, and nothing rolls over into it", async () => {
    const learner = await school.customer("monthly4", "monthly4")
    const [first, ...rest] = await slotsAt(...times(5, (index) => `04-01 1${index}:00`))
    expect((await learner.book(first)).paid_by).toBe("plan")
    await school.moveTo("04-01 00:00")
    expect((await learner.holds()).plan).toMatchObject({
      period_end: "2027-04-30",
      used_this_period: 1,
    })
    expect(await tally(rest.map((slot) => learner.book(slot)))).toEqual({ ok: 3, monthly_limit: 1 })
  })
})

describe("tickets", () => {
  test("are spent soonest expiry first, and refunded to their own lots", async () => {
    const learner = await school.customer("tickets4")
    await agent.adjust(learner, -3)
    await school.moveTo("03-02 09:00")
    await learner.buy("tickets9")
    const lesson = await learner.book(await slotsAt("03-03 20:00", "03-03 20:30"))
    expect(await lotsOf(learner)).toEqual([[8, tokyo("05-31 09:00")]])
    await learner.cancel(lesson)
    expect(await lotsOf(learner)).toEqual([
      [1, tokyo("05-30 09:00")],
      [9, tokyo("05-31 09:00")],
    ])
  })

  test("expire after 90 days, even before their expiry row is written", async () => {
    const [learner, slots] = [await school.customer("tickets4"), await slotsAt("05-30 20:00")]
    await school.moveTo("05-30 08:59:59.999")
    expect((await learner.holds()).tickets).toBe(4)
    vi.setSystemTime(Date.now() + 1)
    await expect(learner.book(slots)).rejects.toThrow("no_entitlement")
    await school.runJobs()
    await school.runJobs()
    expect(await ledgerOf(learner)).toMatchObject([
      { reason: "expiry", delta: -4 },
      { reason: "purchase", delta: 4 },
    ])
  })

  test("refunded after expiry get 7 days, once", async () => {
    const [learner, slots] = [await school.customer("tickets4"), await slotsAt("06-10 20:00")]
    await school.moveTo("05-29 09:00")
    const first = await learner.book(slots)
    await school.moveTo("06-01 09:00")
    await learner.cancel(first)
    expect(await lotsOf(learner)).toEqual([[1, tokyo("06-08 09:00")]])
    const second = await learner.book(slots)
    await school.moveTo("06-09 09:00")
    await learner.cancel(second)
    expect(await lotsOf(learner)).toEqual([])
  })
})

describe("support's adjustments", () => {
  test("need a reason, record who made them, and count once however often sent", async () => {
    const learner = await school.learner()
    await expect(agent.adjust(learner, 2, { note: "　" })).rejects.toThrow("note: is required")
    const request = { id: randomUUID(), note: "通信障害" }
    await Promise.all(times(5, () => agent.adjust(learner, 2, request)))
    expect(await ledgerOf(learner)).toMatchObject([
      { reason: "adjustment", delta: 2, note: "通信障害", agent_name: "鈴木 あおい" },
    ])
  })

  test("never take a balance below zero", async () => {
    const learner = await school.customer("tickets4")
    expect(await tally(times(3, () => agent.adjust(learner, -3)))).toEqual({
      ok: 1,
      too_few_tickets: 2,
    })
    expect((await learner.holds()).tickets).toBe(1)
  })
})

test.each([
  ["update ticket_ledger set delta = 9", "append-only"],
  [`update ticket_ledger set learner_id = '${agent.id}'`, "append-only"],
  ["update ticket_ledger set note = 'rewritten'", "append-only"],
  ["update ticket_ledger set booking_id = gen_random_uuid()", "append-only"],
  ["delete from ticket_ledger", "append-only"],
  ["truncate ticket_ledger", "append-only"],
  [
    `insert into ticket_ledger (lot_id, delta, reason, created_at)
     select id, -remaining - 1, 'booking', now() from ticket_lots`,
    "never_overdrawn",
  ],
])("the database itself refuses ledger edit %#", async (statement, error) => {
  await school.customer("tickets4")
  await expect(school.query(statement)).rejects.toThrow(error)
})

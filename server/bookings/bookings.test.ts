import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"

import { outcome, tally, times } from "@/server/testing/client"
import { startSchool, tokyo } from "@/server/testing/school"

const school = await startSchool()

/** A teacher with open slots at these times in Tokyo. */
async function openAt(...starts: string[]) {
  const teacher = await school.teacher()
  return { teacher, slots: await teacher.open(...starts.map(tokyo)) }
}
const evening = () => openAt("03-01 20:00", "03-01 20:30", "03-01 21:00", "03-01 21:30")

describe("booking", () => {
  test("a new account's trial pays for one 25-minute lesson", async () => {
    const [learner, { teacher, slots }] = [await school.learner(), await evening()]
    expect(await learner.holds()).toMatchObject({ trial: 1, tickets: 0, plan: null })
    await expect(learner.book(slots.slice(0, 2))).rejects.toThrow("no_entitlement")
    expect(await learner.book(slots[0])).toMatchObject({
      learner_id: learner.id,
      teacher_id: teacher.id,
      slot_ids: [slots[0].id],
      starts_at: "2027-03-01T11:00:00.000Z",
      minutes: 25,
      material_unit_id: null,
      paid_by: "trial",
      state: "booked",
    })
    expect((await learner.get("/account")).trial_used).toBe(true)
    await expect(learner.book(slots[1])).rejects.toThrow("no_entitlement")
    expect(await teacher.slotStates()).toEqual(["booked", "open", "open", "open"])
  })

  test("50 minutes take two adjacent slots, in either order, and two tickets", async () => {
    const [learner, { teacher, slots }] = [await school.customer("tickets4"), await evening()]
    const others = (await evening()).slots
    for (const second of [slots[2], slots[0], others[1]]) {
      await expect(learner.book([slots[0], second])).rejects.toThrow("slots_not_adjacent")
    }
    await expect(learner.book(slots[0], { minutes: 50 })).rejects.toThrow("slots_not_adjacent")
    const lesson = await learner.book([slots[1], slots[0]])
    expect(lesson).toMatchObject({ starts_at: tokyo("03-01 20:00"), paid_by: "ticket" })
    expect((await learner.holds()).tickets).toBe(2)
    expect(await teacher.slotStates()).toEqual(["booked", "booked", "open", "open"])
  })

  test("exactly 15 minutes before the start still books", async () => {
    const [learner, { slots }] = [await school.customer("tickets4"), await evening()]
    await school.moveTo("03-01 19:45:00.001")
    await expect(learner.book(slots[0])).rejects.toThrow("too_late")
    await school.moveTo("03-01 20:15")
    expect((await learner.book(slots[1])).state).toBe("booked")
  })

  test("an overlap is refused, and before the learner is sent to buy anything", async () => {
    const [learner, a, b] = [await school.customer("tickets4"), await evening(), await evening()]
    await learner.book(a.slots.slice(0, 2))
    await expect(learner.book(b.slots[1])).rejects.toThrow("overlap")
    await learner.book(b.slots.slice(2))
    expect((await learner.holds()).tickets).toBe(0)
    await expect(learner.book(b.slots[0])).rejects.toThrow("overlap")
  })

  test("a closed or unknown slot, or an unknown unit, books and costs nothing", async () => {
    const [learner, { teacher, slots }] = [await school.learner(), await evening()]
    await teacher.put("/schedule/slots", { starts_at: [slots[0].starts_at], state: "closed" })
    await expect(learner.book(slots[0])).rejects.toThrow("slot_closed")
    await expect(learner.book({ id: randomUUID() })).rejects.toThrow("404")
    await expect(learner.book(slots[1], { material_unit_id: randomUUID() })).rejects.toThrow("404")
    expect((await learner.holds()).trial).toBe(1)
  })

  test("a repeated Idempotency-Key gives the first booking, to its own learner only", async () => {
    const [learner, { slots }] = [await school.customer("tickets4"), await evening()]
    const key = { "Idempotency-Key": "once" }
    const replies = await Promise.all(times(5, () => learner.book(slots[0], {}, key)))
    expect(replies).toEqual(times(5, () => replies[0]))
    expect((await learner.holds()).tickets).toBe(3)
    await expect(learner.book(slots[1], {}, key)).rejects.toThrow("key_reused")
    const rival = await school.learner()
    await expect(rival.book(slots[0], {}, key)).rejects.toThrow(
      "409 slot_taken: This time was just booked",
    )
  })
})

describe("cancelling", () => {
  test("exactly 2 hours before refunds, later forfeits, and both reopen the slots", async () => {
    const [learner, { teacher, slots }] = [await school.customer("tickets4"), await evening()]
    const [late, timely] = [await learner.book(slots[0]), await learner.book(slots.slice(1, 3))]
    await school.moveTo("03-01 18:00:00.001")
    expect(await learner.cancel(late)).toMatchObject({ state: "cancelled", refunded: false })
    expect((await learner.holds()).tickets).toBe(1)
    await school.moveTo("03-01 18:30")
    expect(await learner.cancel(timely)).toMatchObject({ state: "cancelled", refunded: true })
    expect((await learner.holds()).tickets).toBe(3)
    expect(await teacher.slotStates()).toEqual(["open", "open", "open", "open"])
  })

  test("restores the trial, and a second cancel changes nothing", async () => {
    const [learner, { teacher, slots }] = [await school.learner(), await openAt("03-01 20:00")]
    const first = await learner.cancel(await learner.book(slots))
    expect((await learner.book(slots)).paid_by).toBe("trial")
    expect(await learner.cancel(first)).toEqual(first)
    expect((await learner.holds()).trial).toBe(0)
    expect(await teacher.slotStates()).toEqual(["booked"])
  })

  test.each([
    ["03-01 18:00", 4],
    ["03-01 18:00:00.001", 5],
  ])("by the teacher at %s leaves the learner %i tickets of 4", async (time, tickets) => {
    const [learner, { teacher, slots }] = [await school.customer("tickets4"), await evening()]
    const lesson = await learner.book(slots.slice(0, 2))
    await school.moveTo(time)
    await teacher.cancel(lesson)
    expect((await learner.holds()).tickets).toBe(tickets)
  })

  test("ends at the start", async () => {
    const [learner, { slots }] = [await school.learner(), await evening()]
    const lesson = await learner.book(slots[0])
    await school.moveTo("03-01 20:00")
    await expect(learner.cancel(lesson)).rejects.toThrow("not_cancellable")
  })
})

describe("at the same moment", () => {
  test("ten requests for one slot give one booking and one charge", async () => {
    const { slots } = await evening()
    const learners = await Promise.all(times(10, () => school.customer("tickets4")))
    expect(await tally(learners.map((one) => one.book(slots[0])))).toEqual({ ok: 1, slot_taken: 9 })
    const holdings = await Promise.all(learners.map((one) => one.holds()))
    expect(holdings.map(({ tickets }) => tickets).sort()).toEqual([3, ...times(9, () => 4)])
  })

  test("50-minute requests that share a slot leave no half booked", async () => {
    const { teacher, slots } = await evening()
    const learners = await Promise.all(times(6, () => school.customer("tickets4")))
    const requests = learners.map((one, index) => one.book([slots[1], slots[(index % 2) * 2]]))
    expect(await tally(requests)).toEqual({ ok: 1, slot_taken: 5 })
    expect((await teacher.slotStates()).sort()).toEqual(["booked", "booked", "open", "open"])
  })

  test.each([
    ["tickets4", { ok: 5, no_entitlement: 5 }],
    ["monthly4", { ok: 5, monthly_limit: 5 }],
    ["daily25", { ok: 2, daily_limit: 8 }],
  ])("the trial and %s are not overspent by ten bookings", async (code, expected) => {
    const learner = await school.learner()
    await learner.buy(code)
    const { slots } = await openAt(...times(10, (index) => `03-02 1${index}:00`))
    expect(await tally(slots.map((slot) => learner.book(slot)))).toEqual(expected)
    expect(await learner.holds()).toMatchObject({ trial: 0, tickets: 0 })
  })

  test("cancels by both people refund once", async () => {
    const [learner, { teacher, slots }] = [await school.customer("tickets4"), await evening()]
    const lesson = await learner.book(slots[0])
    const cancels = times(10, (index) => (index % 2 ? teacher : learner).cancel(lesson))
    expect(await tally(cancels)).toEqual({ ok: 10 })
    expect((await learner.holds()).tickets).toBe(4)
  })

  test("a slot is booked or closed, never both", async () => {
    const [learner, { teacher, slots }] = [await school.customer("tickets4"), await evening()]
    for (const slot of slots) {
      const close = teacher.put("/schedule/slots", { starts_at: [slot.starts_at], state: "closed" })
      const results = await Promise.all([learner.book(slot), close].map(outcome))
      expect(["ok,slot_booked", "slot_closed,ok"]).toContain(String(results))
    }
  })

  test.each(["teacher", "learner"])(
    "the database itself refuses to book a %s twice",
    async (seat) => {
      const [learner, { teacher, slots }] = [await school.customer("tickets4"), await evening()]
      await learner.book(slots.slice(0, 2))
      const pair =
        seat === "teacher" ? [await school.learner(), teacher] : [learner, await school.teacher()]
      const insert = school.query(`
      insert into bookings (learner_id, teacher_id, slot_ids, starts_at, ends_at, minutes, paid_by, created_at)
      values ('${pair[0].id}', '${pair[1].id}', '{}', '${tokyo("03-01 20:30")}', '${tokyo("03-01 20:55")}', 25, 'trial', now())`)
      await expect(insert).rejects.toThrow(`${seat}_never_double_booked`)
    },
  )
})

describe("the schedule", () => {
  const startsOf = ({ slots }) => slots.map((slot) => slot.starts_at)

  test("the picker runs to the end of the 14th day in the learner's own zone", async () => {
    const starts = ["03-01 20:00", "03-14 23:30", "03-15 00:00", "03-15 01:30", "03-15 02:00"]
    const [learner, { teacher }] = [await school.learner(), await openAt(...[...starts].reverse())]
    const picker = async () => startsOf(await learner.get(`/teachers/${teacher.id}/slots`))
    expect(await picker()).toEqual(starts.slice(0, 2).map(tokyo))
    await learner.patch("/account", { time_zone: "Asia/Saigon" })
    expect(await picker()).toEqual(starts.slice(0, 4).map(tokyo))
  })

  test("slots open only on the half hour, and not in the past", async () => {
    await expect(openAt("03-01 20:15")).rejects.toThrow("must be on the hour or half hour")
    await expect(openAt("03-01 20:00", "03-01 08:30")).rejects.toThrow("slot_in_past")
  })

  test("a booked slot cannot be closed or reopened, and a refusal closes nothing", async () => {
    const [learner, { teacher, slots }] = [await school.learner(), await evening()]
    const lesson = await learner.book(slots[1])
    const starts_at = startsOf({ slots })
    await expect(teacher.put("/schedule/slots", { starts_at, state: "closed" })).rejects.toThrow(
      "slot_booked",
    )
    await teacher.open(starts_at[1])
    expect(await teacher.slotStates()).toEqual(["open", "booked", "open", "open"])
    expect((await teacher.get("/schedule?week=2027-03-01")).bookings).toEqual([lesson])
  })

  test("a week copied across a clock change keeps its local hours, all open", async () => {
    const teacher = await school.teacher({ time_zone: "America/New_York" })
    const [monday] = await teacher.open("2027-03-08T14:00:00.000Z", "2027-03-15T03:30:00.000Z")
    await (await school.learner()).book(monday)
    expect(await teacher.post("/schedule/copy", { week: "2027-03-08" })).toEqual({ opened: 2 })
    expect((await teacher.get("/schedule?week=2027-03-15")).slots).toMatchObject([
      { starts_at: "2027-03-15T13:00:00.000Z", state: "open" },
      { starts_at: "2027-03-22T03:30:00.000Z", state: "open" },
    ])
  })

  test("teachers are filtered by specialty, and by a local day with a slot to book", async () => {
    const teacher = await school.teacher({}, { specialties: ["kids", "business"] })
    const [, tuesday] = await teacher.open(tokyo("03-01 09:00"), tokyo("03-02 07:00"))
    const learner = await school.learner()
    const listed = async (filter: string) =>
      (await learner.get(`/teachers?limit=100&${filter}`)).teachers.some(
        ({ id }) => id === teacher.id,
      )
    expect([await listed("specialty=kids"), await listed("specialty=grammar")]).toEqual([
      true,
      false,
    ])
    expect([await listed("date=2027-03-02"), await listed("date=2027-03-01")]).toEqual([
      true,
      false,
    ])
    expect((await learner.get(`/teachers/${teacher.id}`)).next_open_at).toBe(tuesday.starts_at)
    await learner.book(tuesday)
    expect(await listed("date=2027-03-02")).toBe(false)
  })

  test("the demo's teachers stay open 14 days ahead of a clock that only moves forward", async () => {
    const learner = await school.learner()
    expect(await school.moveTo("08-01 23:45")).toEqual({ now: tokyo("08-01 23:45") })
    await expect(school.moveTo("08-01 23:00")).rejects.toThrow("clock_backwards")
    const sample = (await learner.get("/teachers?limit=100")).teachers.find((one) => one.sample)
    const starts = startsOf(await learner.get(`/teachers/${sample.id}/slots`))
    expect([starts[0], starts.at(-1)]).toEqual([tokyo("08-02 06:00"), tokyo("08-14 23:30")])
  })
})

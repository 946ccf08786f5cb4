import fc from "fast-check"
import { expect, test } from "vitest"

import { outcome, times } from "@/server/testing/client"
import { createRuleModel } from "@/server/testing/rule-model"
import { startSchool, tokyo } from "@/server/testing/school"

const school = await startSchool()

/** Days on both sides of the plan's end and of the first tickets' expiry. */
const DAYS = ["03-01", "03-02", "03-31", "04-01", "05-29", "06-02", "06-12", "06-30", "07-09"]
const STARTS = DAYS.flatMap((day) => ["12:00", "12:30", "13:00"].map((at) => tokyo(`${day} ${at}`)))

const either = fc.integer({ min: 0, max: 1 })
const step = fc.record({
  action: fc.constantFrom(...times(6, () => "book"), "buy", "cancel", "cancel", "wait", "wait"),
  learner: either,
  teacher: either,
  /** Makes a lesson 50 minutes long, or has its teacher cancel it. */
  other: fc.boolean(),
  pick: fc.integer({ min: 0, max: 7 }),
})

async function play(steps: Record<string, never>[], seen: Set<string>) {
  await school.rewind()
  const model = createRuleModel(Date.now(), Date.parse(tokyo("04-01 00:00")))
  const learners = [await school.learner(), await school.learner()]
  const teachers = [await school.teacher(), await school.teacher()]
  const slots = await Promise.all(teachers.map((teacher) => teacher.open(...STARTS)))
  const bookings = []
  await learners[0].buy("monthly4")

  /** The index of a slot some way ahead of the clock. */
  const ahead = (pick: number) =>
    Math.min(STARTS.filter((at) => Date.parse(at) < model.now()).length + pick, STARTS.length - 1)

  const actions = {
    async buy({ learner }) {
      await learners[learner].buy("tickets4")
      model.grant(learner, 4)
    },
    async book({ learner, teacher, other, pick }) {
      const first = ahead(pick)
      const chosen = slots[teacher].slice(first, first + (other && first % 3 < 2 ? 2 : 1))
      const request = learners[learner].book(chosen, { paid_by: "ticket" })
      const reply = await request.catch((refusal) => refusal)
      if (reply.id) bookings.push(reply)
      const expected = model.book(
        learner,
        teacher,
        chosen.map((slot) => Date.parse(slot.starts_at)),
      )
      expect(reply.paid_by ?? reply.reason).toBe(expected)
      seen.add(expected)
    },
    async cancel({ other, pick }) {
      const index = bookings.length - 1 - (pick % 3)
      const lesson = model.lessons[index]
      if (!lesson) return
      const person = other ? teachers[lesson.teacher] : learners[lesson.learner]
      expect(await outcome(person.cancel(bookings[index]))).toBe(model.cancel(lesson, other))
    },
    async wait({ pick }) {
      const minutesBefore = [10, 15, 119, 120][pick % 4]
      const time = Date.parse(STARTS[ahead(pick % 7)]) - minutesBefore * 60_000
      model.moveTo(Math.max(time, model.now()))
      await school.visitor.post("/demo/clock", { now: new Date(model.now()) })
    },
  }

  await actions.buy({ learner: 1 })
  for (const next of steps) {
    await actions[next.action](next)
    const holdings = await Promise.all(learners.map((learner) => learner.holds()))
    expect(holdings).toMatchObject([0, 1].map(model.holdings))
  }

  await school.runJobs()
  for (const side of [0, 1]) {
    const [ledger] = await school.query(
      `select coalesce(sum(delta), 0)::int as sum from ticket_ledger where learner_id = '${learners[side].id}'`,
    )
    expect(ledger.sum).toBe(model.holdings(side).tickets)
    expect(await teachers[side].slotStates()).toEqual(
      STARTS.map((at) => (model.isTaken(side, Date.parse(at)) ? "booked" : "open")),
    )
  }
}

test("no ticket or slot is lost or made by any buys, bookings, cancels and waits", async () => {
  const seen = new Set<string>()
  const story = fc.array(step, { minLength: 50, maxLength: 60 })
  await fc.assert(
    fc.asyncProperty(story, (steps) => play(steps, seen)),
    { seed: 1, numRuns: 4, unbiased: true },
  )

  // The stories must have met every payer, refusal, ledger reason and kind of lot.
  expect([...seen].sort().join(" ")).toBe(
    "no_entitlement overlap plan slot_taken ticket too_late trial",
  )
  const reasons = await school.query("select distinct reason from ticket_ledger")
  const kinds = await school.query("select distinct grace from ticket_lots")
  expect([reasons.length, kinds.length]).toEqual([5, 2])
})

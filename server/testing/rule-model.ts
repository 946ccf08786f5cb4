/** The paying and booking rules, written again without the product's code, to check it against. */
const HOUR = 3_600_000
const DAY = 24 * HOUR

interface Ticket {
  expires: number
  extended: boolean
}

interface Lesson {
  learner: number
  teacher: number
  starts: number[]
  paid_by: string
  tickets: Ticket[]
  state: "booked" | "cancelled" | "no_show_teacher"
}

/** Learner 0 starts with four plan lessons, good until `planEnds`. Nobody comes to a lesson. */
export function createRuleModel(start: number, planEnds: number) {
  const accounts = [4, 0].map((plan) => ({ trial: 1, plan, tickets: [] as Ticket[] }))
  const lessons: Lesson[] = []
  let now = start

  function grant(learner: number, count: number) {
    const ticket = { expires: now + 90 * DAY, extended: false }
    accounts[learner].tickets.push(...Array(count).fill(ticket))
  }

  function spendable(learner: number) {
    const account = accounts[learner]
    account.tickets = account.tickets.filter(({ expires }) => expires > now)
    return account.tickets.sort((a, b) => a.expires - b.expires)
  }

  function refund({ learner, paid_by, tickets }: Lesson) {
    if (paid_by !== "ticket") accounts[learner][paid_by] += 1
    for (const ticket of tickets) {
      const extend = ticket.expires <= now && !ticket.extended
      accounts[learner].tickets.push(extend ? { expires: now + 7 * DAY, extended: true } : ticket)
    }
  }

  const isTaken = (teacher: number, at: number) =>
    lessons.some(
      (one) => one.teacher === teacher && one.state !== "cancelled" && one.starts.includes(at),
    )
  const isBusy = (learner: number, at: number) =>
    lessons.some(
      (one) => one.learner === learner && one.state === "booked" && one.starts.includes(at),
    )

  return {
    lessons,
    grant,
    isTaken,
    now: () => now,
    holdings: (learner: number) => ({
      trial: accounts[learner].trial,
      tickets: spendable(learner).length,
      plan: learner === 0 && now < planEnds ? { used_this_period: 4 - accounts[0].plan } : null,
    }),

    /** What pays, or the reason for the refusal. */
    book(learner: number, teacher: number, starts: number[]) {
      if (starts[0] - now < HOUR / 4) return "too_late"
      if (starts.some((at) => isTaken(teacher, at))) return "slot_taken"
      if (starts.some((at) => isBusy(learner, at))) return "overlap"
      const account = accounts[learner]
      const offers = starts.length > 1 ? [] : starts[0] < planEnds ? ["trial", "plan"] : ["trial"]
      const paid_by = offers.find((payer) => account[payer] > 0) ?? "ticket"
      const cost = paid_by === "ticket" ? starts.length : 0
      if (spendable(learner).length < cost) return "no_entitlement"
      if (paid_by !== "ticket") account[paid_by] -= 1
      const tickets = spendable(learner).splice(0, cost)
      lessons.push({ learner, teacher, starts, paid_by, tickets, state: "booked" })
      return paid_by
    },

    cancel(lesson: Lesson, byTeacher: boolean) {
      if (lesson.state === "cancelled") return "ok"
      if (now >= lesson.starts[0]) return "not_cancellable"
      const late = lesson.starts[0] - now < 2 * HOUR
      lesson.state = "cancelled"
      if (byTeacher || !late) refund(lesson)
      if (byTeacher && late) grant(lesson.learner, 1)
      return "ok"
    },

    moveTo(time: number) {
      now = time
      for (const lesson of lessons) {
        if (lesson.state !== "booked" || now < lesson.starts[0] + HOUR / 6) continue
        lesson.state = "no_show_teacher"
        refund(lesson)
      }
    },
  }
}

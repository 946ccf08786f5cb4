import { randomUUID } from "node:crypto"
import type * as z from "zod"

import type { BOOKING_ROUTES, Booking } from "@/core/contract/bookings"
import { Refusal } from "@/core/contract/reasons"
import { formLesson, isBookable, type LessonTime, lessonEnd } from "@/core/lessons/timing"
import { choosePayment, type Payment } from "@/core/paying/payment"
import { iso, localDate } from "@/core/time/local-time"
import { lockActive, updateProfile } from "@/server/accounts/profiles"
import type { Db } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { type Holdings, readEntitlement } from "@/server/paying/entitlement"
import { takeTickets } from "@/server/paying/ledger"
import type { PaidPeriod } from "@/server/paying/plans"
import type { School } from "@/server/school"
import { readOwnBooking } from "./queries"
import { insertBooking, lockSlots, selectEarlier } from "./statements"

type Order = z.output<typeof BOOKING_ROUTES.book.body> & {
  learner_id: string
  idempotency_key: string | undefined
}

type HeldSlot = Awaited<ReturnType<typeof lockSlots>>[number]

async function readRepeat(tx: Db, order: Order, id: string): Promise<Booking> {
  const first = await readOwnBooking(tx, order.learner_id, id)
  if (String([...first.slot_ids].sort()) !== String([...order.slot_ids].sort())) {
    throw new Refusal("key_reused")
  }
  return first
}

/** The lesson's first slot, unless the slots cannot be booked. */
function requireOpen(held: HeldSlot[], order: Order, now: number): HeldSlot {
  const [first] = held
  if (!first || held.length < new Set(order.slot_ids).size) throw new Refusal("not_found")
  if (!formLesson(held, order.minutes)) throw new Refusal("slots_not_adjacent")
  if (!isBookable(first.starts_at, now)) throw new Refusal("too_late")
  if (held.some((slot) => slot.state === "booked")) throw new Refusal("slot_taken")
  if (held.some((slot) => slot.state === "closed" || !slot.active)) throw new Refusal("slot_closed")
  return first
}

/** Comes before payment, so that nobody is sent to buy tickets for a lesson they cannot hold. */
function refuseOverlap(
  earlier: Record<"starts_at" | "ends_at", string>[],
  lesson: LessonTime,
): void {
  const end = iso(lessonEnd(lesson))
  if (earlier.some((other) => other.starts_at < end && other.ends_at > lesson.starts_at)) {
    throw new Refusal("overlap")
  }
}

/** Tickets are never spent where the learner expected the trial or a plan to pay. */
function agreePayment(
  holdings: Holdings,
  lesson: LessonTime,
  expected: Order["paid_by"],
): Exclude<Payment<PaidPeriod>, { paid_by: null }> {
  const payment = choosePayment(holdings, lesson)
  if (payment.paid_by === null) {
    throw new Refusal(expected === "ticket" ? "no_entitlement" : payment.reason)
  }
  if (payment.paid_by === "ticket" && expected !== "ticket" && (payment.gap || expected)) {
    throw new Refusal(payment.gap ?? "payment_changed")
  }
  return payment
}

export function bookLesson(school: School, order: Order): Promise<Booking> {
  const { learner_id, minutes, material_unit_id = null, idempotency_key = null } = order
  return school.db.transaction(async (tx) => {
    const learner = await lockActive(tx, learner_id, "learner")
    const now = school.now()
    const [earlier, holdings, held] = await Promise.all([
      selectEarlier(tx, { learner_id, idempotency_key }),
      readEntitlement(tx, learner, now),
      lockSlots(tx, { slot_ids: order.slot_ids }),
    ])
    const repeated = earlier.find(({ hasKey }) => hasKey)
    if (repeated) return readRepeat(tx, order, repeated.id)

    const { starts_at, teacher_id, teacher_name, teacher_photo_url } = requireOpen(held, order, now)
    const lesson = { starts_at, minutes }
    refuseOverlap(earlier, lesson)
    const payment = agreePayment(holdings, lesson, order.paid_by)
    const period = payment.paid_by === "plan" ? payment.period : undefined

    const terms = {
      id: randomUUID(),
      learner_id,
      teacher_id,
      slot_ids: held.map((slot) => slot.id),
      starts_at,
      ends_at: iso(lessonEnd(lesson)),
      minutes,
      material_unit_id,
      paid_by: payment.paid_by,
      subscription_id: period?.id,
      plan_day: period && localDate(starts_at, period.time_zone),
      idempotency_key,
      created_at: iso(now),
    }
    const cause = { learner_id, reason: "booking", booking_id: terms.id } as const
    // A transaction runs its queries in the order given, so the ledger finds its booking.
    const [stored] = await Promise.all([
      insertBooking(tx, terms),
      payment.paid_by === "trial" && updateProfile(tx, learner_id, { trial_used: true }),
      payment.paid_by === "ticket" && takeTickets(tx, cause, payment.tickets, holdings.lots, now),
    ])
    const names = { teacher_name, teacher_photo_url, learner_name: learner.display_name }
    return Object.assign(terms, one(stored), names)
  })
}

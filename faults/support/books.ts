import { queryAt } from "./postgres"

/** Each query finds the rows that break one rule. */
const BREACHES = {
  "a slot is booked when exactly one lesson holds it": `
    select s.id from slots s
    left join bookings b on s.id = any(b.slot_ids) and b.state <> 'cancelled'
    group by s.id having count(b.id) <> (s.state = 'booked')::int`,
  "a lesson is charged once, and refunded at most once": `
    select b.id from bookings b left join ticket_ledger l on l.booking_id = b.id,
      lateral (select (b.paid_by = 'ticket')::int * cardinality(b.slot_ids) as cost) price
    group by b.id, cost
    having coalesce(sum(delta) filter (where reason = 'booking'), 0) <> -cost
      or coalesce(sum(delta) filter (where reason = 'refund'), 0) <> cost * b.refunded::int`,
  "a charge has its lesson": `
    select id from ticket_ledger l
    where reason = 'booking' and not exists (select from bookings b where b.id = l.booking_id)`,
  "a lot holds the sum of its ledger rows": `
    select t.id from ticket_lots t left join ticket_ledger l on l.lot_id = t.id
    group by t.id having t.remaining is distinct from sum(delta)`,
  "a used trial paid for exactly one lesson": `
    select p.id from profiles p
    left join bookings b on b.learner_id = p.id and b.paid_by = 'trial' and not b.refunded
    group by p.id having count(b.id) <> p.trial_used::int`,
  "tickets that were bought are credited once": `
    select learner_id as id from (
      select learner_id, substring(code from '^tickets(\\d+)')::int as count from purchases
      union all select learner_id, -delta from ticket_ledger where reason = 'purchase'
    ) moves group by learner_id having sum(count) <> 0`,
}

/** Where slots, bookings, purchases and the ledger disagree. */
export async function auditBooks(url: string) {
  const faults = []
  for (const [rule, statement] of Object.entries(BREACHES)) {
    for (const { id } of await queryAt(url, statement)) faults.push(`${rule}: ${id}`)
  }
  return faults
}

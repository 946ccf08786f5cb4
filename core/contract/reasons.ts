/** Every refusal of the API, with its HTTP status and English message. */
export const REASONS = {
  invalid_input: [400, "Something in the request is not valid."],
  signed_out: [401, "Please sign in again."],
  wrong_credentials: [401, "The e-mail address or password is wrong."],
  wrong_code: [401, "The code is wrong or has expired."],
  wrong_password: [403, "Your current password is wrong."],
  forbidden: [403, "Your account cannot do this."],
  not_found: [404, "We could not find that."],
  email_taken: [409, "This e-mail address already has an account. Please sign in."],
  slot_taken: [409, "This time was just booked"],
  too_large: [413, "That is too large to send."],
  photo_too_large: [413, "A photo can be 10 MB at most."],
  not_an_image: [415, "That file is not a JPEG, PNG or WebP picture."],
  query_too_long: [400, "A search can be 500 characters at most."],
  slot_closed: [422, "The teacher has closed this time."],
  slots_not_adjacent: [422, "A 25-minute lesson takes one slot, and a 50-minute one two in a row."],
  slot_booked: [422, "A booked time cannot be closed. Cancel the lesson first."],
  slot_in_past: [422, "That time has already passed."],
  too_late: [422, "Booking closes 15 minutes before the start."],
  overlap: [422, "You already have a lesson at this time."],
  key_reused: [422, "This Idempotency-Key was already used for another booking."],
  no_entitlement: [422, "You need a plan or more tickets for this lesson."],
  payment_changed: [422, "Your trial or plan no longer covers this lesson. Please check again."],
  daily_limit: [422, "Your plan covers one lesson a day, and this day's is used."],
  monthly_limit: [422, "You have used all of this period's lessons."],
  plan_length: [422, "Your plan does not cover lessons of this length."],
  outside_period: [422, "This lesson is outside your plan's paid period."],
  not_cancellable: [422, "This lesson has already started."],
  not_held: [422, "Only a lesson that took place can be rated."],
  room_not_open: [422, "The room opens 5 minutes before the start."],
  room_closed: [422, "This lesson's room has closed."],
  replaced: [422, "You joined this lesson on another device."],
  billing_unavailable: [422, "Buying is unavailable for now. Please contact support."],
  invalid_receipt: [422, "We could not verify this purchase."],
  foreign_receipt: [403, "This purchase belongs to another account."],
  plan_active: [422, "You can hold one plan at a time. Choose another when yours has ended."],
  too_few_tickets: [422, "The learner has fewer tickets than that."],
  teacher_full: [422, "This teacher already has three dedicated learners."],
  thread_closed: [422, "This conversation is closed."],
  too_many_decks: [422, "You can keep 100 decks at most."],
  deck_full: [422, "A deck holds 500 cards at most."],
  clock_backwards: [422, "The clock only moves forward."],
  too_many_guesses: [429, "Too many wrong tries. Please wait a while."],
  rate_limited: [429, "Too many requests. Please wait a moment."],
  server_error: [500, "Something went wrong on our side. Please try again."],
} as const satisfies Record<string, readonly [number, string]>

export type Reason = keyof typeof REASONS

/** A request turned down for a reason that the app can explain. */
export class Refusal extends Error {
  readonly reason: Reason

  constructor(reason: Reason, message: string = REASONS[reason][1]) {
    super(message)
    this.reason = reason
  }
}

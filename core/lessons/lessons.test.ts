import { describe, expect, test } from "vitest"

import { cancellation, isCancellable, roomStatus, settlement } from "./outcome"
import { formLesson, isBookable, isSlotStart, pickerEnd, slotStartsOn } from "./timing"

const text = (time: string) => `2027-03-01T${time}Z`
const at = (time: string) => Date.parse(text(time))
const LESSON = {
  starts_at: text("12:00"),
  minutes: 25,
  state: "booked",
  learner_joined_at: null,
  teacher_joined_at: null,
} as const

describe("slots", () => {
  test("start at :00 and :30 UTC", () => {
    const times = ["12:00", "12:30", "12:15", "12:25", "12:00:01"]
    expect(times.filter((time) => isSlotStart(at(time)))).toEqual(["12:00", "12:30"])
  })

  test.each([
    ["2027-03-02", "Asia/Tokyo", 48, "2027-03-01T15:00Z"],
    ["2027-03-02", "Asia/Kathmandu", 48, "2027-03-01T18:30Z"],
    ["2027-03-14", "America/New_York", 46, "2027-03-14T05:00Z"],
    ["2027-11-07", "America/New_York", 50, "2027-11-07T04:00Z"],
  ])("%s in %s has %i, from %s", (date, zone, count, first) => {
    const starts = slotStartsOn(date, zone)
    expect([starts.length, starts[0]]).toEqual([count, Date.parse(first)])
  })

  test.each([
    [["a 12:00"], 25, true],
    [["a 12:00", "a 12:30"], 50, true],
    [["a 12:00"], 50, false],
    [["a 12:00", "a 12:30"], 25, false],
    [["a 12:00", "a 13:00"], 50, false],
    [["a 12:00", "b 12:30"], 50, false],
    [[], 25, false],
  ] as const)("%j as a %i-minute lesson: %s", (slots, minutes, expected) => {
    const rows = slots.map((slot) => ({ teacher_id: slot[0], starts_at: text(slot.slice(2)) }))
    expect(formLesson(rows, minutes)).toBe(expected)
  })

  test("the picker covers today and 13 more local days, each to its end", () => {
    expect(pickerEnd(at("14:59"), "Asia/Tokyo")).toBe(Date.parse("2027-03-15T00:00+09:00"))
    expect(pickerEnd(at("15:00"), "Asia/Tokyo")).toBe(Date.parse("2027-03-16T00:00+09:00"))
    expect(pickerEnd(at("15:00"), "America/New_York")).toBe(Date.parse("2027-03-15T00:00-04:00"))
  })

  test("exactly 15 minutes before the start still books", () => {
    expect(isBookable(LESSON.starts_at, at("11:45"))).toBe(true)
    expect(isBookable(LESSON.starts_at, at("11:45:00.001"))).toBe(false)
  })
})

test.each([
  ["learner", "10:00", true, false],
  ["learner", "10:00:00.001", false, false],
  ["teacher", "10:00", true, false],
  ["teacher", "10:00:00.001", true, true],
] as const)(
  "the %s cancels a 12:00 lesson at %s: refund %s, bonus %s",
  (by, time, refund, bonus) => {
    expect(cancellation(LESSON, by, at(time))).toEqual({ state: "cancelled", refund, bonus })
  },
)

test("a lesson can be cancelled until it starts or both people are in", () => {
  expect(isCancellable(LESSON, at("11:59:59.999"))).toBe(true)
  expect(isCancellable(LESSON, at("12:00"))).toBe(false)
  expect(isCancellable({ ...LESSON, state: "in_progress" }, at("11:58"))).toBe(false)
})

test.each([
  ["booked", 25, "11:54:59.999", "room_not_open"],
  ["booked", 25, "11:55", "open"],
  ["booked", 25, "12:09:59.999", "open"],
  ["booked", 50, "12:10", "room_closed"],
  ["in_progress", 25, "12:29:59.999", "open"],
  ["in_progress", 25, "12:30", "room_closed"],
  ["in_progress", 50, "12:54:59.999", "open"],
  ["in_progress", 50, "12:55", "room_closed"],
  ["cancelled", 25, "12:00", "room_closed"],
] as const)("a 12:00 lesson, %s and %i minutes, at %s: %s", (state, minutes, time, status) => {
  expect(roomStatus({ ...LESSON, state, minutes }, at(time))).toBe(status)
})

test.each([
  ["learner and teacher", false, "completed", false, false],
  ["learner", false, "no_show_teacher", true, true],
  ["teacher", false, "no_show_learner", false, false],
  ["nobody", false, "no_show_teacher", true, false],
  ["teacher", true, "cancelled", true, false],
  ["nobody", true, "no_show_teacher", true, false],
])("%s came, server down %s: %s, refund %s, bonus %s", (who, down, state, refund, bonus) => {
  const came = (seat: string) => (who.includes(seat) ? LESSON.starts_at : null)
  const lesson = {
    ...LESSON,
    learner_joined_at: came("learner"),
    teacher_joined_at: came("teacher"),
  }
  expect(settlement(lesson, down)).toEqual({ state, refund, bonus })
})

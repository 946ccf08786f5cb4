import { expect, test } from "vitest"

import { addDays, dayStart, daysFrom, iso, localDate, mondayOf, sameLocalTime } from "./local-time"

test("Monday 20:00 and Tuesday 07:00 in Tokyo are two days, though one in UTC", () => {
  const times = ["2027-03-01T11:00:00Z", "2027-03-01T22:00:00Z"]
  expect(times.map((at) => localDate(at, "Asia/Tokyo"))).toEqual(["2027-03-01", "2027-03-02"])
  expect(times.map((at) => localDate(at, "UTC"))).toEqual(["2027-03-01", "2027-03-01"])
})

test.each([
  ["2027-03-01", "Asia/Tokyo", "2027-02-28T15:00:00.000Z"],
  ["2027-03-01", "Asia/Saigon", "2027-02-28T17:00:00.000Z"],
  ["2027-03-01", "Asia/Kathmandu", "2027-02-28T18:15:00.000Z"],
  // Cuba's clocks skip from midnight to 01:00 on this day.
  ["2027-03-14", "America/Havana", "2027-03-14T05:00:00.000Z"],
])("%s begins in %s at %s", (date, zone, start) => {
  expect(iso(dayStart(date, zone))).toBe(start)
})

test("days are counted over the ends of months and years", () => {
  expect(addDays("2027-01-01", -1)).toBe("2026-12-31")
  expect(daysFrom("2028-02-28", 3)).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"])
})

test("a week runs from Monday to Sunday", () => {
  expect(mondayOf("2027-03-01")).toBe("2027-03-01")
  expect(mondayOf("2027-03-07")).toBe("2027-03-01")
})

test.each([
  ["2027-03-08T09:00:00-05:00", "2027-03-15T09:00:00-04:00"],
  ["2027-11-01T09:00:00-04:00", "2027-11-08T09:00:00-05:00"],
])("09:00 in New York stays 09:00 a week after %s", (from, to) => {
  expect(sameLocalTime(from, 7, "America/New_York")).toBe(Date.parse(to))
})

test("an hour that the clocks skip has no same time", () => {
  expect(sameLocalTime("2027-03-07T02:30:00-05:00", 7, "America/New_York")).toBeNull()
})

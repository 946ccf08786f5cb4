import { getFixedT, default as i18next } from "i18next"

import { createFormats, stopwatch } from "./formats"
import { startI18n } from "./i18n"

startI18n("ja")

test("both languages fill the same placeholders", () => {
  const placeholders = (language) =>
    Object.entries(i18next.getResourceBundle(language, "translation")).map(([key, text]) => [
      key,
      text.match(/{{\w+}}/g)?.sort(),
    ])
  expect(placeholders("en")).toEqual(placeholders("ja"))
})

test("times follow the profile's zone and the app's language", () => {
  const lesson = { starts_at: "2027-03-01T15:30:00.000Z", minutes: 50 }
  const tokyo = createFormats(getFixedT("ja"), "Asia/Tokyo")
  const newYork = createFormats(getFixedT("en"), "America/New_York")
  expect(tokyo.lessonTime(lesson)).toBe("3月2日(火) 00:30–01:20")
  expect(newYork.lessonTime(lesson)).toBe("Mon 1 Mar 10:30–11:20")
  expect(newYork.day("2027-03-01")).toBe("Mon 1 Mar")
  expect(newYork.zoneNote("2027-03-15T00:00Z")).toBe("Times in America/New_York (UTC-4)")
  expect([61_000, 3_660_000, 90_000_000].map(tokyo.span)).toEqual([
    "1分1秒",
    "1時間1分",
    "1日1時間",
  ])
  expect([-1, 65_000].map(stopwatch)).toEqual(["0:00", "1:05"])
})

import { expect, test } from "vitest"

import { advanceRound, countDue, dueCalendar, placeCard } from "./boxes"
import { unitPages, unitWords } from "./unit-text"

const TODAY = "2027-03-01"

test.each([
  [5, "again", 1, "2027-03-02"],
  [1, "know", 2, "2027-03-03"],
  [2, "know", 3, "2027-03-05"],
  [3, "know", 4, "2027-03-09"],
  [4, "know", 5, "2027-03-17"],
  [5, "know", 5, "2027-03-17"],
] as const)("on 1 March, box %i and %s give box %i, due %s", (from, grade, box, due_at) => {
  expect(placeCard({ box: from, due_at: "2027-02-20" }, grade, TODAY)).toEqual({ box, due_at })
})

test("a card missed and then known in one round stays in box 1 until tomorrow", () => {
  const missed = placeCard({ box: 3, due_at: TODAY }, "again", TODAY)
  expect(placeCard(missed, "know", TODAY)).toEqual({ box: 1, due_at: "2027-03-02" })
})

test("again sends a card to the end of the round, and know takes it out", () => {
  expect(advanceRound(["a", "b", "c"], "again")).toEqual(["b", "c", "a"])
  expect(advanceRound(["a", "b", "c"], "know")).toEqual(["b", "c"])
  expect(advanceRound(["a"], "again")).toEqual(["a"])
})

test("the due count grows as days pass", () => {
  const calendar = dueCalendar(["2027-02-27", TODAY, TODAY, "2027-03-03"])
  const days = ["2027-02-26", TODAY, "2027-03-03"]
  expect(days.map((day) => countDue(calendar, day))).toEqual([0, 3, 4])
})

test.each(["\n", "\r\n"])("a unit with %j line ends splits into pages and words", (end) => {
  const lines = [
    "## 目標",
    "- `chào`",
    "## 単語",
    "- `cảm ơn` 礼",
    "### 補足",
    "- `ạ` 敬語",
    "## 解説",
  ]
  const unit = lines.join(end)
  expect(unitPages(unit).map((page) => page.slice(0, 5))).toEqual(["## 目標", "## 単語", "## 解説"])
  expect(unitWords(unit)).toEqual(["cảm ơn", "ạ"])
})

import { expect, test } from "vitest"

import { headwordKey, placeTone } from "./spelling"
import { TONES, toneOf, withToneOnLastSyllable } from "./tones"

test("names the six tones", () => {
  expect(["ma", "mà", "má", "mả", "mã", "mạ"].map(toneOf)).toEqual(TONES)
})

test("leaves well-placed marks, and moves the others", () => {
  const placed =
    "hòa hoàn khỏe thủy quý quả già gì giữa người thuở khuỷu ngoài của tiếng soóc".split(" ")
  expect(placed.map(placeTone)).toEqual(placed)
  expect(["hoà", "THUỶ", "qúy", "cuả"].map(placeTone)).toEqual(["hòa", "THỦY", "quý", "của"])
})

test("takes i and y for one letter only where they sound the same", () => {
  expect(headwordKey("kĩ thuật")).toBe(headwordKey("kỹ thuật"))
  expect(headwordKey("tai")).not.toBe(headwordKey("tay"))
  expect(headwordKey("túi")).not.toBe(headwordKey("túy"))
})

test.each([
  ["xin chao", "huyen", "xin chào"],
  ["Viêt ", "nang", "Việt "],
  ["bán", "nang", "bạn"],
  ["cảm ớn", "ngang", "cảm ơn"],
  ["hòan", "huyen", "hoàn"],
  ["xin ch", "sac", "xin ch"],
  ["ma 猫", "sac", "ma 猫"],
  ["", "sac", ""],
])("the letter bar turns %j with %s into %j", (text, tone, expected) => {
  expect(withToneOnLastSyllable(text, tone)).toBe(expected)
})

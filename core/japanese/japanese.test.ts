import { expect, test } from "vitest"

import { deinflect } from "./deinflect"
import { createRespellingTest, foldJapanese, looseReading } from "./kana"
import { readRomaji } from "./romaji"

test("folds script, case and punctuation", () => {
  expect(["「コーヒ-」", "Tシャツ", "〜の 前。"].map(foldJapanese)).toEqual([
    "こーひー",
    "tしゃつ",
    "の前",
  ])
})

test.each([
  ["がっこう", "gakkou gakkō gakkô gakko gakkoo GAKKOH"],
  ["しゃしん", "shashin syasin syasinn"],
  ["しんぶん", "shinbun shimbun"],
  ["こんにちは", "konnichiwa konnichiha konnnitiha"],
  ["きんようび", "kin'youbi kinyobi"],
  ["まっちゃ", "matcha mattya"],
  ["つづく", "tsuzuku tuduku"],
  ["ぱーてぃー", "pātī pa-ti- pati"],
])("reads %s from %s", (kana, spellings) => {
  for (const romaji of spellings.split(" "))
    expect(looseReading(readRomaji(romaji).kana), romaji).toBe(looseReading(kana))
})

test("tells unfinished romaji, and Vietnamese, from romaji", () => {
  expect(readRomaji("arigat")).toEqual({ kana: "ありが", unfinished: true })
  expect(["khong", "cam on", "bạn"].map(readRomaji)).toEqual([undefined, undefined, undefined])
})

test.each([
  ["食べる", "食べました 食べない 食べさせられたくなかった 食べれば 食べよう 食べろ 食べています"],
  ["行く", "行って 行った 行きませんでした 行こう 行ける 行かなければならない"],
  ["読む", "読んで 読んじゃった 読まないでください 読みたいです"],
  ["くる", "きました こない こられる"],
  ["勉強する", "勉強しました 勉強できる"],
  ["高い", "高くなかった 高くて 高ければ 高すぎます 高くありません"],
  ["いい", "よかった よくない"],
  ["静か", "静かでした 静かじゃない 静かではありません"],
  ["くれる", "くださいました"],
])("finds %s behind its forms", (plain, forms) => {
  for (const form of forms.split(" "))
    expect(
      deinflect(form).map(({ text }) => text),
      form,
    ).toContain(plain)
})

test("does not take a bare stem or a noun for a verb", () => {
  expect(["かき", "やま"].flatMap(deinflect)).toEqual([])
})

test.each([
  ["たべ物", "食べ物", "たべもの", true],
  ["申込み", "申し込み", "もうしこみ", true],
  ["学", "学校", "がっこう", false],
  ["上げる", "上がる", "あがる", false],
])("whether %s can be %s", (typed, spelling, reading, expected) => {
  expect(createRespellingTest(typed)(spelling, reading)).toBe(expected)
})

import { expect, test } from "vitest"

import { foldJapanese } from "@/core/japanese/kana"
import { createEarFinder } from "./by-ear"
import { toIpa } from "./ipa"
import { toKatakanaHint } from "./katakana"
import { parseSyllable } from "./syllable"

test.each([
  ["bánh", "ɓajŋ˧˥", "ɓan˦˥", "バイン"],
  ["Việt", "viət˧˨ˀ", "jiək˨˩˨", "ヴィエット"],
  ["không", "xəwŋ͡m˧˧", "xəwŋ͡m˧˧", "コン"],
  ["sữa", "sɨə˧ˀ˥", "ʂɨə˨˩˦", "スア"],
  ["gì", "zi˨˩", "jɪj˨˩", "ジー"],
  ["quá", "kwaː˧˥", "waː˦˥", "クア"],
  ["quốc", "kuək˧˥", "wək˦˥", "クオック"],
  ["nguyên", "ŋwiən˧˧", "ŋwiəŋ˧˧", "グエン"],
  ["chào", "t͡ɕaːw˨˩", "caːw˨˩", "チャオ"],
  ["tay", "taj˧˧", "taːj˧˧", "タイ"],
  ["phở", "fəː˧˩˨", "fəː˨˩˦", "フォー"],
  ["đi", "ɗi˧˧", "ɗɪj˧˧", "ディー"],
])("pronounces %s", (text, ...expected) => {
  const syllable = parseSyllable(text)
  expect([toIpa(syllable, "hanoi"), toIpa(syllable, "saigon"), toKatakanaHint(syllable)]).toEqual(
    expected,
  )
})

test.each(["taxi", "web", "ng", "ă", "tiê", ""])("takes %j for no syllable", (text) => {
  expect(parseSyllable(text)).toBeUndefined()
})

test.each([
  ["áo dài", "アオザイ アオヤイ"],
  ["nước mắm", "ヌオックマム ヌックマム ニョクマム"],
  ["tạm biệt", "タムビエット タンビエッ"],
  ["Việt Nam", "ベトナム ヴィエットナム"],
  ["gỏi cuốn", "ゴイクオン ゴイクン ゴイクォン"],
])("hears %s in %s", (word, spellings) => {
  const find = createEarFinder(
    ["áo dài", "nước mắm", "tạm biệt", "Việt Nam", "gỏi cuốn", "taxi"],
    String,
  )
  for (const kana of spellings.split(" "))
    expect([...find(foldJapanese(kana), 5).keys()], kana).toEqual([word])
})

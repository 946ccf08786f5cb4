import { expect, test } from "vitest"

import { decodeKeystrokes, decodeSyllable } from "./keystrokes"

test.each([
  ["được", "dduwowcj dduwowjc dduowcj dduwocj dduocwj duocjwd", "d9u7o7c5 d9uo75c duoc975"],
  ["tiếng", "tieengs tieesng tiengse tiêngs", "tie61ng tieng16"],
  ["người", "nguwowif nguoiwf ngwowif", "ngu7o72i nguoi27"],
  ["hoặc", "hoawcj hoacjw", "hoa85c"],
  ["quăng", "quawng quangw", "quang8"],
  ["mưa", "muwa muaw mwa", "mua7"],
  ["thuở", "thuowr", "thuo73"],
  ["cứu", "cuwus cuuws", "cuu71"],
  ["giữ", "giuwx giwx", "giu74"],
  ["đâu", "ddaau dauad", "dau69"],
  ["ngoèo", "ngoeof", "ngoeo2"],
  ["xoong", "xooong", "xoong"],
  ["ma", "masz", "ma10"],
])("reads %s from its keys in any order", (syllable, telex, vni) => {
  for (const keys of telex.split(" ")) expect(decodeSyllable(keys, "telex"), keys).toBe(syllable)
  for (const keys of vni.split(" ")) expect(decodeSyllable(keys, "vni"), keys).toBe(syllable)
})

test("offers each thing that the keys may mean, and nothing for plain text", () => {
  const decode = (text) => decodeKeystrokes(text, "telex", () => true)
  expect(decode("quaanf soocs")).toEqual(["quần sốc", "quần soóc"])
  expect(decode("hocjsinh")).toContain("họcsinh")
  expect(decode("xin chao")).toEqual([])
})

import { expect, test } from "vitest"

import { packBasicWords, unpackBasicWords } from "./basic-words"
import { formatEntry, parseLexicon } from "./lexicon-format"
import { SAMPLE_ENTRIES, SAMPLE_TEXT } from "./testing/sample-lexicon"

const HEAD = "@d1 chó | 1 | animals"
const SENSE = "- noun | 犬[いぬ] | Chó sủa. | 犬がほえる。"

test("writes back exactly what it read", () => {
  expect(`${SAMPLE_ENTRIES.map(formatEntry).join("\n\n")}\n`).toBe(SAMPLE_TEXT)
})

test("reads marks and every part of a gloss", () => {
  const sense =
    "- noun, cl=con/chú, south=cẩu, spoken, rude | （飼い）犬/イヌ[いぬ] | Chó sủa. | ほえる。"
  expect(parseLexicon(`${HEAD}\n${sense}`)[0].senses[0]).toMatchObject({
    glosses: [{ qualifier: "飼い", text: "犬", spellings: ["イヌ"], reading: "いぬ" }],
    classifiers: ["con", "chú"],
    region: "south",
    counterparts: ["cẩu"],
    registers: ["spoken", "rude"],
  })
})

test("reads a file saved with a BOM, CRLF and decomposed letters as the clean one", () => {
  const saved = `\ufeff${SAMPLE_TEXT.normalize("NFD").replaceAll("\n", " \r\n")}`
  expect(parseLexicon(saved)).toEqual(SAMPLE_ENTRIES)
})

test.each([
  [SENSE, "line 1: an entry begins with a head line"],
  [`@chó | 1 | animals\n${SENSE}`, "line 1: a head line is"],
  [`@d1 chó | 6 | animals\n${SENSE}`, 'line 1: "6" is not a level'],
  [`@d1 chó | 1 | pets\n${SENSE}`, 'line 1: "pets" is not a topic'],
  [`${HEAD} | 子犬\n${SENSE}`, 'line 1: "子犬" must be one kanji'],
  [`\n${HEAD}`, 'line 2: "chó" has no sense'],
  [`${HEAD}\n- noun | 犬[いぬ] | Chó sủa.`, "line 2: a sense is"],
  [`${HEAD}\n${SENSE.replace("noun", "noun, old")}`, 'line 2: "old" is not a mark'],
  [`${HEAD}\n${SENSE.replace("]", "")}`, 'line 2: the gloss "犬[いぬ"'],
  [`${HEAD}\n${SENSE}\nsee: mèo`, 'line 3: "see" is not a line label'],
])("names the line and cause of a fault: %#", (text, message) => {
  expect(() => parseLexicon(text)).toThrow(message)
})

test("reports every fault at once", () => {
  expect(() => parseLexicon(`${HEAD}\n- noun\n${HEAD}\n- verb`)).toThrow(/line 2: .*\nline 4: /)
})

test("the offline list keeps whole entries: the lowest levels, and then the most used", () => {
  const firstLevel = SAMPLE_ENTRIES.filter(({ level }) => level === 1)
  expect(unpackBasicWords(packBasicWords(SAMPLE_ENTRIES, firstLevel.length))).toEqual(firstLevel)
  expect(unpackBasicWords(packBasicWords(SAMPLE_ENTRIES, 2)).map(({ vi }) => vi)).toEqual([
    "bạn",
    "tôi",
  ])
})

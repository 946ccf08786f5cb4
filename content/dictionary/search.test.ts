import { expect, test } from "vitest"

import { createDictionary } from "@/core/dictionary/dictionary"
import { entryDetailSchema } from "@/core/dictionary/schema"
import { plain } from "@/core/vietnamese/spelling"
import { readOwnQueries, scoreQueries } from "@/scripts/dictionary/scores/queries"
import { LEXICON_FOLDER } from "@/scripts/dictionary/script"
import { readLexicon } from "@/server/dictionary/lexicon-files"
import { exportSpreadsheet, importSpreadsheet } from "@/server/dictionary/spreadsheet"

const entries = readLexicon(LEXICON_FOLDER)
const dictionary = createDictionary(entries)
const search = (query, limit) => dictionary.search(query, limit).results

/** Shares, not every row, so that a teacher's new synonym does not fail the build. */
test("learners' queries find their word", () => {
  const { value, misses } = scoreQueries(readOwnQueries(), search)
  expect(value, misses.join("\n")).toBeGreaterThanOrEqual(0.97)
})

test.each([
  ["without marks or spaces", ({ vi }) => plain(vi).replaceAll(" ", "")],
  ["with its last letters swapped", ({ vi }) => plain(vi).replace(/(\S)(\S)$/, "$2$1")],
  ["with r for l and b for v", ({ vi }) => plain(vi).replaceAll("l", "r").replaceAll("v", "b")],
  ["by its first gloss", ({ senses }) => senses[0].glosses[0].text],
  ["by its kanji", ({ id }) => dictionary.summary(id).kanji],
  ["by its katakana hint", ({ id }) => dictionary.entry(id).pronunciation?.katakana],
])("an everyday compound comes among the first three %s", (_, queryOf) => {
  const rows = entries
    .filter((entry) => entry.level <= 3 && entry.vi.includes(" ") && queryOf(entry))
    .map((entry) => ["", queryOf(entry), entry.vi, "3"])
  const { value, misses } = scoreQueries(rows, search)
  expect(value, misses.join("\n")).toBeGreaterThanOrEqual(0.97)
})

test.each([
  ["疲れる", "mệt"],
  ["まず", "đầu tiên"],
  ["またがる", "cưỡi"],
  ["こねる", "nhào"],
  ["コム", "cốm"],
])("only a verb is taken for the state that it leads to: %s", (query, first) => {
  expect(search(query, 1)[0].vi).toBe(first)
})

test("every headword finds itself first", () => {
  expect(entries.filter(({ id, vi }) => search(vi, 1)[0]?.id !== id).map(({ vi }) => vi)).toEqual(
    [],
  )
})

test("every entry page fits the contract, and its examples join up again", () => {
  for (const { id } of entries) {
    for (const { segments, example_vi } of entryDetailSchema.parse(dictionary.entry(id)).senses) {
      expect(segments.map(({ text }) => text).join("")).toBe(example_vi)
    }
  }
})

test("the whole lexicon comes back from a spreadsheet unchanged", () => {
  expect(importSpreadsheet(Buffer.from(exportSpreadsheet(entries)), entries)).toEqual({
    ok: true,
    entries: [],
  })
})

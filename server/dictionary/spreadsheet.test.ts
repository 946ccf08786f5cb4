import Papa from "papaparse"
import { describe, expect, test } from "vitest"

import { formatEntry, parseLexicon } from "@/core/dictionary/lexicon-format"
import { SAMPLE_ENTRIES } from "@/core/dictionary/testing/sample-lexicon"
import { exportSpreadsheet, importSpreadsheet } from "./spreadsheet"

const EXPORTED = exportSpreadsheet(SAMPLE_ENTRIES)
const { data: ROWS, meta } = Papa.parse(EXPORTED, { header: true, skipEmptyLines: true })
const DOG = {
  headword: "chó",
  part_of_speech: "noun",
  glosses: "犬[いぬ]",
  example_vi: "Chó sủa to.",
  example_ja: "犬がほえる。",
  level: "1",
  topics: "animals",
}

const row = (headword, changes = {}, sense = "1") => ({
  ...ROWS.find((cells) => cells.headword === headword && cells.sense === sense),
  ...changes,
})
const csv = (rows, options = {}) => Papa.unparse(rows, { columns: meta.fields, ...options })
const read = (text, entries = SAMPLE_ENTRIES) => importSpreadsheet(Buffer.from(text), entries)
const meanings = ({ entries }) => entries[0].senses.map(({ glosses }) => glosses[0].text)

test("an export has a row for each sense, and importing it changes nothing, even sorted", () => {
  expect(ROWS).toHaveLength(SAMPLE_ENTRIES.flatMap(({ senses }) => senses).length)
  expect(read(EXPORTED)).toEqual({ ok: true, entries: [] })
  expect(read(csv([...ROWS].reverse()))).toEqual({ ok: true, entries: [] })
})

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "＝1", "'=1"])(
  "exports %s as text and reads it back",
  (note) => {
    const entry = { ...SAMPLE_ENTRIES[0], note }
    const text = exportSpreadsheet([entry])
    expect(text).toContain(`"'${note}"`)
    expect(read(text).entries).toEqual([entry])
  },
)

describe("a file as spreadsheets save it", () => {
  const rows = [row("bạn", { level: "2", related: "tôi, anh" }), row("tôi")]
  const text = csv(rows)
  test.each([
    ["a BOM and LF", `\ufeff${text.replaceAll("\r\n", "\n")}`],
    ["tabs", csv(rows, { delimiter: "\t" })],
    ["semicolons under a title", `Words, corrected;;\r\n\r\n${csv(rows, { delimiter: ";" })}`],
    ["empty rows", text.replaceAll("\r\n", "\r\n,,,\r\n\r\n")],
    [
      "another header case",
      text.replace(/.*/, (header) => header.toUpperCase().replaceAll("_", " ")),
    ],
    ["moved and added columns", csv(rows, { columns: ["comment", ...meta.fields].reverse() })],
    ["decomposed letters", text.normalize("NFD")],
    [
      "a Japanese keyboard's signs",
      csv([row("bạn", { level: "２", related: "tôi、anh　", glosses: "友達［ともだち］" })]),
    ],
  ])("with %s", (_, saved) => {
    expect(read(saved).entries).toEqual([
      { ...SAMPLE_ENTRIES[1], level: 2, related: ["tôi", "anh"] },
    ])
  })

  test("in another encoding is refused with how to save it", () => {
    const { problems } = importSpreadsheet(Buffer.from(EXPORTED, "utf16le"), SAMPLE_ENTRIES)
    expect(problems).toEqual([{ row: 1, cause: expect.stringContaining("CSV UTF-8") }])
  })
})

test("keeps a sense that has no row, adds one by its number, and removes an emptied one", () => {
  expect(meanings(read(csv([row("đường", { level: "2" })])))).toEqual(["道", "砂糖"])
  expect(meanings(read(csv([row("đường", { sense: "3", glosses: "線[せん]" })])))).toEqual([
    "道",
    "砂糖",
    "線",
  ])
  expect(meanings(read(csv([row("đường"), { id: "d16", sense: "2" }])))).toEqual(["道"])
})

test("takes the row of a later sense alone, keeping the rest of the entry", () => {
  const before = SAMPLE_ENTRIES.find(({ vi }) => vi === "đường")
  const senses = [before.senses[0], { ...before.senses[1], example_ja: "砂糖は控えめに。" }]
  expect(read(csv([row("đường", { example_ja: "砂糖は控えめに。" }, "2")])).entries).toEqual([
    { ...before, senses },
  ])
})

test("gives a new entry an id that no release uses, once, and lets others link to it", () => {
  const text = csv([DOG, row("lợn", { related: "chó" })])
  const { entries } = read(text)
  expect(entries.map(({ id }) => id)).toEqual([expect.stringMatching(/^x\d+$/), "d18"])
  expect(parseLexicon(entries.map(formatEntry).join("\n"))).toEqual(entries)
  expect(read(text, [...SAMPLE_ENTRIES, ...entries])).toEqual({ ok: true, entries: [] })
})

test.each([
  [row("tôi", { level: "9" }), '"9" is not a level'],
  [row("tôi", { id: "d999" }), 'no entry has the id "d999"'],
  [row("tôi", { sense: "" }), "the sense must be a number"],
  [row("tôi", { related: "mèo" }), 'the link "mèo" is not a headword'],
  [row("tôi", { example_vi: "Em đi." }), "does not hold the headword"],
  [row("tôi", { glosses: "私" }), "needs its reading"],
  [row("tôi", { note: "a | b" }), "may not hold a |"],
  [row("tôi", { headword: "tôi｜ta" }), "may not hold a |"],
  [row("tôi", { note: "a\0b" }), "control character"],
  [row("bạn"), "sense 1 twice"],
  [row("bạn", { sense: "2", level: "3" }), "the level differs from row 2"],
  [row("tôi", { id: "" }), '"tôi" is already the entry d6'],
  [row("thấp", { headword: "hơi thấp" }), 'still link to "thấp": cao'],
  [
    { id: "d6", headword: "tôi", sense: "1", level: "1", topics: "pronouns" },
    "an entry needs a sense",
  ],
])("imports nothing, and names the row and cause: %#", (bad, cause) => {
  expect(read(csv([row("bạn", { note: "よい行" }), bad]))).toEqual({
    ok: false,
    problems: [{ row: 3, cause: expect.stringContaining(cause) }],
  })
})

test("counts rows as the spreadsheet shows them, and reports them all", () => {
  const rows = [row("bạn", { note: "two\nlines", level: "0" }), row("tôi", { topics: "" })]
  expect(read(`Title\n\n${csv(rows)}`).problems.map((problem) => problem.row)).toEqual([4, 5])
})

test.each([
  ["", "the header lacks"],
  [EXPORTED.replace("glosses", "meaning"), "the header lacks these columns: glosses"],
  [`${csv([row("bạn")])}\nd6,"tôi`, "not closed"],
  [`${csv([row("bạn")])},stray`, "more cells than the header"],
])("refuses a broken table: %#", (text, cause) => {
  expect(read(text).problems).toEqual([
    { row: expect.any(Number), cause: expect.stringContaining(cause) },
  ])
})

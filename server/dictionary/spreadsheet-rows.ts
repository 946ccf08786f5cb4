/** An entry as rows of cells, one for each sense, and back. */
import {
  FieldError,
  formatGlosses,
  oneOf,
  parseGlosses,
  parseLevel,
  parseOrigin,
  parsePartOfSpeech,
  parseTopics,
  required,
  splitList,
} from "@/core/dictionary/entry-fields"
import { type LexiconEntry, type LexiconSense, REGIONS, REGISTERS } from "@/core/dictionary/schema"
import { tidy } from "@/core/vietnamese/spelling"
import type { Row, RowProblem } from "./spreadsheet-table"

// biome-ignore format: a short list
const SENSE_COLUMNS = [
  "part_of_speech", "glosses", "example_vi", "example_ja",
  "classifiers", "region", "counterparts", "registers",
] as const
// biome-ignore format: a short list
export const COLUMNS = [
  "id", "headword", "sense", ...SENSE_COLUMNS,
  "level", "topics", "kanji", "also", "related", "opposite", "note", "false_friend",
] as const
type Column = (typeof COLUMNS)[number]
export type SenseRow = Row<Column>

/** What a Japanese keyboard gives in place of the signs of a gloss. */
const GLOSS_SIGNS: Record<string, string> = {
  "(": "（",
  ")": "）",
  "［": "[",
  "］": "]",
  "／": "/",
  "～": "〜",
  "~": "〜",
}

/** What belongs to the whole entry stands on its first row only, so that it is edited once. */
export function rowsOf(entry: LexiconEntry): Record<Column, string>[] {
  return entry.senses.map((sense, index) => {
    const once = (text: string | null): string => (index === 0 && text) || ""
    return {
      id: entry.id,
      headword: entry.vi,
      sense: String(index + 1),
      part_of_speech: sense.part_of_speech,
      glosses: formatGlosses(sense.glosses),
      example_vi: sense.example_vi,
      example_ja: sense.example_ja,
      classifiers: sense.classifiers.join(", "),
      region: sense.region ?? "",
      counterparts: sense.counterparts.join(", "),
      registers: sense.registers.join(", "),
      level: once(String(entry.level)),
      topics: once(entry.topics.join(", ")),
      kanji: once(entry.origin),
      also: once(entry.also.join(", ")),
      related: once(entry.related.join(", ")),
      opposite: once(entry.opposite.join(", ")),
      note: once(entry.note),
      false_friend: once(entry.false_friend),
    }
  })
}

function listOf(cell: string): string[] {
  return splitList(tidy(cell), /[,、;/]/)
}

/** A cell formatted as a number is saved as 2.00, or 2,00. */
function wholeNumber(cell: string): string {
  const text = tidy(cell)
  return String(Number(text.replace(",", ".")) || text)
}

function parseSense(cells: Record<Column, string>): LexiconSense {
  if (cells.counterparts && !cells.region) throw new FieldError("a counterpart needs a region")
  return {
    part_of_speech: parsePartOfSpeech(tidy(cells.part_of_speech)),
    glosses: parseGlosses(
      cells.glosses.replace(/[()［］／～~]/g, (sign) => GLOSS_SIGNS[sign] ?? sign),
    ),
    example_vi: required(cells.example_vi, "example_vi"),
    example_ja: required(cells.example_ja, "example_ja"),
    classifiers: listOf(cells.classifiers),
    region: cells.region ? oneOf(tidy(cells.region), REGIONS, "region") : null,
    counterparts: listOf(cells.counterparts),
    registers: listOf(cells.registers).map((name) => oneOf(name, REGISTERS, "register")),
  }
}

/** Runs one row's reader, and turns its complaint into a problem of that row. */
function attempt<T>(row: SenseRow, problems: RowProblem[], read: () => T): T | undefined {
  try {
    return read()
  } catch (error) {
    if (!(error instanceof FieldError)) throw error
    problems.push({ row: row.number, cause: error.message })
    return undefined
  }
}

/** A sense with no row stays as it is; one whose row has been emptied is removed. */
function readSenses(
  rows: SenseRow[],
  current: readonly LexiconSense[],
  problems: RowProblem[],
): LexiconSense[] {
  const senses = new Map(current.map((sense, index) => [index + 1, sense]))
  const seen = new Set<number>()
  rows.forEach((row, index) => {
    attempt(row, problems, () => {
      const { cells } = row
      const barred = COLUMNS.find((column) => tidy(cells[column]).includes("|"))
      if (barred) throw new FieldError(`the ${barred} may not hold a |`)
      const text = wholeNumber(cells.sense) || (current.length === 0 ? String(index + 1) : "")
      if (!/^[1-9]\d?$/.test(text))
        throw new FieldError(`the sense must be a number from 1 to 99, not "${text}"`)
      const number = Number(text)
      if (seen.has(number)) throw new FieldError(`this entry has sense ${number} twice`)
      seen.add(number)
      if (SENSE_COLUMNS.some((column) => cells[column])) senses.set(number, parseSense(cells))
      else senses.delete(number)
    })
  })
  return [...senses].sort(([a], [b]) => a - b).map(([, sense]) => sense)
}

/** Adds to `problems` and returns nothing where a row is at fault. */
export function entryOf(
  id: string,
  rows: SenseRow[],
  before: LexiconEntry | undefined,
  problems: RowProblem[],
): LexiconEntry | undefined {
  const [first] = rows
  if (!first) return undefined
  const problemsBefore = problems.length
  // Without the first sense's row, empty cells say nothing about the entry as a whole.
  const [stored] =
    before && !rows.some(({ cells }) => wholeNumber(cells.sense) === "1") ? rowsOf(before) : []
  const fallback = { number: first.number, cells: stored ?? first.cells }

  const shared = <T>(column: Column, parse: (cell: string) => T): T | undefined => {
    const [source = fallback, ...others] = rows.filter(({ cells }) => cells[column])
    const other = others.find(({ cells }) => cells[column] !== source.cells[column])
    if (other)
      problems.push({
        row: other.number,
        cause: `the ${column} differs from row ${source.number} of the same entry`,
      })
    return attempt(source, problems, () => parse(source.cells[column]))
  }

  const vi = shared("headword", (cell) => required(tidy(cell), "headword"))
  const level = shared("level", (cell) => parseLevel(wholeNumber(cell)))
  const rest = {
    topics: shared("topics", (cell) => parseTopics(listOf(cell))) ?? [],
    origin:
      (vi && shared("kanji", (cell) => parseOrigin(tidy(cell).replace(/ー/g, "-"), vi))) || null,
    senses: readSenses(rows, before?.senses ?? [], problems),
    also: shared("also", listOf) ?? [],
    related: shared("related", listOf) ?? [],
    opposite: shared("opposite", listOf) ?? [],
    note: shared("note", String) || null,
    false_friend: shared("false_friend", String) || null,
  }
  if (!vi || !level || problems.length > problemsBefore) return undefined
  if (rest.senses.length > 0) return { id, vi, level, ...rest }
  problems.push({
    row: first.number,
    cause: "an entry needs a sense: cards may point to it, so it cannot be removed",
  })
  return undefined
}

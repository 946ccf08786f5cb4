/** A table of named columns as CSV, written safely and read as spreadsheets really save it. */
import Papa from "papaparse"

export interface RowProblem {
  /** As the spreadsheet numbers it, from 1. */
  row: number
  cause: string
}
export interface Row<Column extends string> {
  number: number
  cells: Record<Column, string>
}
interface Table<Column extends string> {
  rows: Row<Column>[]
  problems: RowProblem[]
}

const DELIMITERS = [",", "\t", ";"]
/** Japanese Excel takes the full-width signs too. A cell's own leading ' is guarded to survive. */
const FORMULA_START = /^'*[=+\-@＝＋－＠\t\r]/
const NOT_UTF8 = 'the file is not UTF-8: choose Save As, then "CSV UTF-8", and import that file'

/** Begins with a byte order mark, without which Excel garbles the text. */
export function writeTable<Column extends string>(
  columns: readonly Column[],
  rows: Record<Column, string>[],
): string {
  const table = [[...columns], ...rows.map((row) => columns.map((column) => row[column]))]
  return `\ufeff${Papa.unparse(table, { escapeFormulae: FORMULA_START })}\r\n`
}

function columnName(cell: string): string {
  return cell
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, "_")
}

function cleanCell(cell = ""): string {
  const text = cell
    .normalize("NFC")
    .replace(/[^\S\u3000]+/g, " ")
    .trim()
  return FORMULA_START.test(text) ? text.replace(/^'/, "") : text
}

/** The row, under any delimiter, that names the most columns. A title may stand above it. */
function findHeader(
  text: string,
  columns: readonly string[],
): { delimiter: string; at: number; names: string[] } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: 20 }).data.map((cells, at) => {
      const names = cells.map(columnName)
      return {
        delimiter,
        at,
        names,
        known: columns.filter((column) => names.includes(column)).length,
      }
    }),
  )
  return candidates.sort((a, b) => b.known - a.known)[0] ?? { delimiter: ",", at: 0, names: [] }
}

export function readTable<Column extends string>(
  columns: readonly Column[],
  bytes: Uint8Array,
): Table<Column> {
  const refuse = (row: number, cause: string): Table<Column> => ({
    rows: [],
    problems: [{ row, cause }],
  })
  let text: string
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes).replace(/\r\n?/g, "\n")
  } catch {
    return refuse(1, NOT_UTF8)
  }

  const { delimiter, at, names } = findHeader(text, columns)
  const missing = columns.filter((column) => !names.includes(column))
  if (missing.length > 0)
    return refuse(at + 1, `the header lacks these columns: ${missing.join(", ")}`)
  const twice = columns.find((column) => names.indexOf(column) !== names.lastIndexOf(column))
  if (twice) return refuse(at + 1, `the header has the column ${twice} twice`)

  const { data, errors } = Papa.parse<string[]>(text, { delimiter })
  if (errors[0])
    return refuse((errors[0].row ?? at) + 1, 'a cell opens a " that is not closed at its end')

  const table: Table<Column> = { rows: [], problems: [] }
  data.forEach((raw, index) => {
    const values = raw.map((cell) => cleanCell(cell))
    if (index <= at || !values.some(Boolean)) return
    if (values.slice(names.length).some(Boolean)) {
      table.problems.push({ row: index + 1, cause: "the row has more cells than the header" })
      return
    }
    if (values.some((value) => /\p{Cc}/u.test(value))) {
      table.problems.push({ row: index + 1, cause: "a cell holds an invisible control character" })
      return
    }
    const cells = columns.map((column) => [column, values[names.indexOf(column)] ?? ""])
    table.rows.push({ number: index + 1, cells: Object.fromEntries(cells) })
  })
  return table
}

/** The operator's corrections: the lexicon out to a spreadsheet, and the changes back in. */
import { createHash } from "node:crypto"

import { entryFaults } from "@/core/dictionary/entry-faults"
import { createIdFinder, linksOf } from "@/core/dictionary/headwords"
import { formatEntry } from "@/core/dictionary/lexicon-format"
import type { LexiconEntry } from "@/core/dictionary/schema"
import { addTo, type Groups, groupBy } from "@/core/dictionary/tables"
import { headwordKey, tidy } from "@/core/vietnamese/spelling"
import { COLUMNS, entryOf, rowsOf, type SenseRow } from "./spreadsheet-rows"
import { type RowProblem, readTable, writeTable } from "./spreadsheet-table"

/** All or nothing: the changed and new entries, or every problem. */
type SpreadsheetImport =
  { ok: true; entries: LexiconEntry[] } | { ok: false; problems: RowProblem[] }

interface Change {
  entry: LexiconEntry
  before: LexiconEntry | undefined
  row: number
}

export function exportSpreadsheet(entries: readonly LexiconEntry[]): string {
  return writeTable(COLUMNS, entries.flatMap(rowsOf))
}

/**
 * Releases use `d` ids and spreadsheets `x` ids, so the two never collide. The number comes from
 * the headword, so importing a file twice adds its new words once.
 */
function newId(headword: string, current: Map<string, LexiconEntry>): string {
  let number = createHash("sha256").update(headword).digest().readUIntBE(0, 5)
  while ((current.get(`x${number}`)?.vi ?? headword) !== headword) number++
  return `x${number}`
}

function readChanges(
  rows: SenseRow[],
  current: Map<string, LexiconEntry>,
  problems: RowProblem[],
): Change[] {
  const byId: Groups<SenseRow> = new Map()
  for (const row of rows) {
    const id = tidy(row.cells.id).toLowerCase()
    if (!id || current.has(id)) addTo(byId, id || newId(tidy(row.cells.headword), current), row)
    else
      problems.push({
        row: row.number,
        cause: `no entry has the id "${id}": leave it empty for a new entry`,
      })
  }
  return [...byId].flatMap(([id, group]) => {
    const before = current.get(id)
    const entry = entryOf(
      id,
      group,
      group.some(({ cells }) => cells.id) ? before : undefined,
      problems,
    )
    if (!entry || (before && formatEntry(before) === formatEntry(entry))) return []
    return { entry, before, row: group[0]?.number ?? 1 }
  })
}

/** Judges the changes against the lexicon as it would be, and blames none for an older fault. */
function checkChanges(changes: Change[], current: Map<string, LexiconEntry>): RowProblem[] {
  const after = [
    ...new Map([...current, ...changes.map(({ entry }) => [entry.id, entry] as const)]).values(),
  ]
  const idBefore = createIdFinder([...current.values()])
  const idAfter = createIdFinder(after)
  const byHeadword = groupBy(after, ({ vi }) => headwordKey(vi))
  const stranded: Groups<string> = new Map()
  for (const entry of after) {
    for (const link of linksOf(entry))
      if (!idAfter(link)) addTo(stranded, idBefore(link) ?? "", entry.vi)
  }

  return changes.flatMap(({ entry, before, row }) => {
    const older = before ? entryFaults(before, idBefore) : []
    const causes = entryFaults(entry, idAfter).filter((fault) => !older.includes(fault))
    const twin = byHeadword.get(headwordKey(entry.vi))?.find(({ id }) => id !== entry.id)
    if (twin && entry.vi !== before?.vi)
      causes.push(`"${twin.vi}" is already the entry ${twin.id}: add senses under that id`)
    const linking = stranded.get(entry.id)
    if (linking) causes.push(`these entries still link to "${before?.vi}": ${linking.join(", ")}`)
    return causes.map((cause) => ({ row, cause }))
  })
}

/** `entries` is the lexicon with earlier corrections. Those that the file leaves out stay as they are. */
export function importSpreadsheet(
  bytes: Uint8Array,
  entries: readonly LexiconEntry[],
): SpreadsheetImport {
  const current = new Map(entries.map((entry) => [entry.id, entry]))
  const { rows, problems } = readTable(COLUMNS, bytes)
  const changes = readChanges(rows, current, problems)
  const all = [...problems, ...(changes.length > 0 ? checkChanges(changes, current) : [])]
  if (all.length > 0) return { ok: false, problems: all.sort((a, b) => a.row - b.row) }
  return { ok: true, entries: changes.map(({ entry }) => entry) }
}

import { asc, desc, type SQL, sql } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"

import { Refusal } from "@/core/contract/reasons"
import { iso } from "@/core/time/local-time"

/** The one row asked for. A row that is someone else's is not found either. */
export function one<Row>([row]: Row[]): Row {
  return found(row)
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refusal("not_found")
  return value
}

export interface PageRequest {
  cursor?: string
  limit: number
}

interface PageOrder<Time> {
  table: Record<"id" | (Time & string), PgColumn>
  by: Time
  latestFirst: boolean
}

/**
 * Reads one page in the order of a time column, and gives the cursor of the next. `read` may give
 * a page of each of several lists, which are merged.
 */
export async function readPage<Time extends string, Row extends Record<"id" | Time, string>>(
  { cursor, limit }: PageRequest,
  { table, by, latestFirst }: PageOrder<Time>,
  read: (page: { after: SQL | undefined; order: SQL[]; limit: number }) => Promise<Row[]>,
): Promise<{ rows: Row[]; next: string | null }> {
  const [time, id] = cursor?.split("_") ?? []
  const beyond = latestFirst ? sql`<` : sql`>`
  const rows = await read({
    after: time ? sql`(${table[by]}, ${table.id}) ${beyond} (${iso(time)}, ${id})` : undefined,
    order: [table[by], table.id].map((column) => (latestFirst ? desc(column) : asc(column))),
    limit: limit + 1,
  })
  const cursorOf = (row: Row): string => `${row[by]}_${row.id}`
  rows.sort((a, b) => (cursorOf(a) < cursorOf(b) === latestFirst ? 1 : -1))
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return { rows: rows.slice(0, limit), next: last ? cursorOf(last) : null }
}

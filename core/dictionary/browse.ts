import { type DictEntry, LEVELS, type Overview, TOPICS, type Topic, type WordsPage } from "./schema"

export interface BrowseOptions {
  topic?: Topic
  level?: number
  /** The `next` of the page before: the id of this page's first entry. */
  cursor?: string | null
  limit: number
}

/** A cursor that is not in the list gives an empty last page. */
export function browse(entries: readonly DictEntry[], options: BrowseOptions): WordsPage {
  const { topic, level, cursor, limit } = options
  const chosen = entries.filter(
    (entry) => (!topic || entry.topics.includes(topic)) && (!level || entry.level === level),
  )
  const found = cursor ? chosen.findIndex((entry) => entry.id === cursor) : 0
  const start = found < 0 ? chosen.length : found
  return {
    results: chosen.slice(start, start + limit),
    total: chosen.length,
    next: chosen[start + limit]?.id ?? null,
  }
}

/** Leaves out topics and levels that have no entry. */
export function countEntries(entries: readonly DictEntry[]): Overview {
  const count = (filter: Partial<BrowseOptions>): number =>
    browse(entries, { ...filter, limit: 0 }).total
  return {
    total: entries.length,
    topics: TOPICS.map((topic) => ({ topic, count: count({ topic }) })).filter((row) => row.count),
    levels: LEVELS.map((level) => ({ level, count: count({ level }) })).filter((row) => row.count),
  }
}

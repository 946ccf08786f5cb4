import { plain, syllablesOf, tidy } from "@/core/vietnamese/spelling"
import { toneOf } from "@/core/vietnamese/tones"
import { type BrowseOptions, browse, countEntries } from "./browse"
import type {
  DictEntry,
  EntryDetail,
  LexiconEntry,
  Overview,
  SearchReply,
  WordsPage,
} from "./schema"
import { summarize } from "./summary"

export interface Dictionary {
  /** Best first. Throws a RangeError past MAX_QUERY_LENGTH, so callers refuse such text first. */
  search(query: string, limit: number): SearchReply
  entry(id: string): EntryDetail | undefined
  summary(id: string): DictEntry | undefined
  byHeadword(vi: string): DictEntry | undefined
  /** The most basic words first. */
  browse(options: BrowseOptions): WordsPage
  overview(): Overview
}

/**
 * An EntryDetail is a LexiconEntry too. Of entries that share an id the last wins, so corrections
 * and cached entry pages go after the released ones.
 */
export function createDictionary(entries: readonly LexiconEntry[]): Dictionary {
  const byId = new Map(entries.map((entry) => [entry.id, entry]))
  const summaries = [...byId.values()].map(summarize)
  return {
    search(query, limit) {
      const text = tidy(query)
      const found = text
        ? summaries.filter((e) => e.vi_plain.startsWith(plain(text)) || e.ja.includes(text))
        : []
      const results = found
        .slice(0, limit)
        .map((e) => ({ ...e, match: "prefix" as const, sense_index: 0 }))
      return { results, total: found.length }
    },
    entry(id) {
      const entry = byId.get(id)
      if (!entry) return undefined
      const summary = summarize(entry)
      return {
        ...entry,
        ...summary,
        senses: summary.senses.map((sense) => ({
          ...sense,
          segments: [{ text: sense.example_vi, entry_id: null, gloss: null }],
          links: { classifiers: [], counterparts: [] },
        })),
        syllables: syllablesOf(entry.vi).map((text) => ({
          text,
          tone: toneOf(text),
          kanji: null,
          same_kanji: [],
        })),
        pronunciation: null,
        links: { related: [], opposite: [], other_tones: [] },
      }
    },
    summary: (id) => summaries.find((entry) => entry.id === id),
    byHeadword: (vi) => summaries.find((entry) => entry.vi === tidy(vi)),
    browse: (options) => browse(summaries, options),
    overview: () => countEntries(summaries),
  }
}

import { type BrowseOptions, browse, countEntries } from "./browse"
import { createEntryPages } from "./entry-detail"
import { createHeadwordFinder } from "./headwords"
import {
  type DictEntry,
  type EntryDetail,
  type LexiconEntry,
  type Overview,
  type SearchReply,
  TOPICS,
  type WordsPage,
} from "./schema"
import { createSearch } from "./search/search"
import { createSplitter } from "./splitter"
import { learnUsage } from "./usage"
import { spellingsOf, toWord } from "./word"

export interface Dictionary {
  /** Best first. Throws a RangeError past MAX_QUERY_LENGTH, so callers refuse such text first. */
  search(query: string, limit: number): SearchReply
  entry(id: string): EntryDetail | undefined
  summary(id: string): DictEntry | undefined
  /** Takes any case and any listed spelling, but every mark must be there. */
  byHeadword(vi: string): DictEntry | undefined
  /** By level, then by topic, then in the order of the files. */
  browse(options: BrowseOptions): WordsPage
  overview(): Overview
}

function teachingPlace({ level, topics: [topic] }: DictEntry): number {
  return level * TOPICS.length + (topic ? TOPICS.indexOf(topic) : 0)
}

/**
 * An EntryDetail is a LexiconEntry too. Of entries that share an id the last wins, so corrections
 * and cached entry pages go after the released ones.
 */
export function createDictionary(entries: readonly LexiconEntry[]): Dictionary {
  const words = [...new Map(entries.map((entry) => [entry.id, entry])).values()].map(toWord)
  const spellings = words.flatMap(spellingsOf)
  const split = createSplitter(spellings)
  const surprise = learnUsage(words)
  const findHeadword = createHeadwordFinder(spellings)
  const pageOf = createEntryPages(words, findHeadword, (text) => split(text, surprise, true))
  const byId = new Map(words.map((word) => [word.entry.id, word]))
  const listed = words
    .map(({ summary }) => summary)
    .sort((a, b) => teachingPlace(a) - teachingPlace(b))
  let overview: Overview | undefined

  return {
    search: createSearch(words, spellings, (text) => split(text, surprise)),
    entry(id) {
      const word = byId.get(id)
      return word && pageOf(word)
    },
    summary: (id) => byId.get(id)?.summary,
    byHeadword: (vi) => findHeadword(vi)?.summary,
    browse: (options) => browse(listed, options),
    overview() {
      overview ??= countEntries(listed)
      return overview
    },
  }
}

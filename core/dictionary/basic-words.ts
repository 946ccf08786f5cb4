/** The list that ships inside the app, for searching offline. */
import { formatEntry, parseLexicon } from "./lexicon-format"
import type { LexiconEntry } from "./schema"
import { learnUsage } from "./usage"
import { commonestFirst, toWord } from "./word"

/** The most basic entries, each in the lexicon's text format, which is more compact than JSON. */
export function packBasicWords(entries: readonly LexiconEntry[], count: number): string[] {
  const words = entries.map(toWord)
  learnUsage(words)
  return words
    .sort((a, b) => a.entry.level - b.entry.level || commonestFirst(a, b))
    .slice(0, count)
    .sort((a, b) => a.index - b.index)
    .map(({ entry }) => formatEntry(entry))
}

export function unpackBasicWords(packed: readonly string[]): LexiconEntry[] {
  return parseLexicon(packed.join("\n"))
}

import { type Letters, toLetters } from "@/core/vietnamese/letters"
import type { DictEntry, LexiconEntry } from "./schema"
import { summarize } from "./summary"

/** An entry inside one dictionary, which its tables point to. */
export interface Word {
  index: number
  entry: LexiconEntry
  summary: DictEntry
  /** From 0 for the commonest word to 60; one level is 10. `learnUsage` adds the frequency. */
  rarity: number
  /** The Japanese of other entries' examples that use this word. `learnUsage` fills it. */
  translations: string[]
}

/** The headword, or one of its other spellings. */
export interface Spelling extends Letters {
  word: Word
  text: string
}

const LEVEL_RARITY = 10

export function toWord(entry: LexiconEntry, index: number): Word {
  return {
    index,
    entry,
    summary: summarize(entry),
    rarity: (entry.level - 1) * LEVEL_RARITY,
    translations: [],
  }
}

export function spellingsOf(word: Word): Spelling[] {
  return [word.entry.vi, ...word.entry.also].map((text) => {
    const { key, marks } = toLetters(text)
    return { key, marks, word, text }
  })
}

export function commonestFirst(a: Word, b: Word): number {
  return a.rarity - b.rarity || a.index - b.index
}

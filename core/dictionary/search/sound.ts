import type { Spelling } from "@/core/dictionary/word"
import { foldJapanese } from "@/core/japanese/kana"
import { createEarFinder } from "@/core/vietnamese/by-ear"
import { syllablesOf } from "@/core/vietnamese/spelling"
import { type Candidate, cheapestCover, type Piece } from "./cover"
import type { Hits } from "./hits"

/** Each unusual hearing of a sound costs more than a level of rarity. */
const ODDNESS_COST = 14
const MOST_ODDNESS = 5
const SYLLABLE_END = /[・ ]|ー(?![ンムイウオッ])/
/** Phrases that a learner picks up by ear are short, and made of basic words. */
const PHRASE = { longest: 40, level: 2, oddness: 1 }

/** Headwords by how they sound to a Japanese ear. */
export class SoundIndex {
  private readonly byEar: (hiragana: string, mostOddness: number) => Map<Spelling, number>

  constructor(spellings: readonly Spelling[]) {
    this.byEar = createEarFinder(spellings, ({ text }) => text)
  }

  /** Kana that is Japanese as well is only taken for words that sound very like it. */
  find(hits: Hits, kana: string, tier: number, isJapanese = false): void {
    const beats = kana.split(SYLLABLE_END).filter(Boolean).length
    for (const { word, cost } of this.candidates(
      foldJapanese(kana),
      isJapanese ? 1 : MOST_ODDNESS,
    )) {
      const isTooShort = beats > 1 && syllablesOf(word.entry.vi).length < beats
      hits.add(word, "sound", tier + cost + (isTooShort ? 3 * ODDNESS_COST : 0))
    }
  }

  wordsIn(hiragana: string): Piece[] {
    if (hiragana.length > PHRASE.longest) return []
    return cheapestCover(hiragana.length, (start, end) =>
      /[ぁぃぅぇぉゃゅょー]/.test(hiragana.charAt(end))
        ? []
        : this.candidates(hiragana.slice(start, end), PHRASE.oddness).filter(
            ({ word }) => word.entry.level <= PHRASE.level,
          ),
    )
  }

  /** Short text gets less leeway, or it would fit any word. */
  private candidates(hiragana: string, mostOddness: number): Candidate[] {
    const found = this.byEar(hiragana, Math.min(mostOddness, hiragana.length))
    return Array.from(found, ([{ word }, oddness]) => ({ word, cost: oddness * ODDNESS_COST }))
  }
}

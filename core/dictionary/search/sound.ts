import type { Spelling } from "@/core/dictionary/word"
import { createEarFinder } from "@/core/vietnamese/by-ear"
import { type Candidate, cheapestCover, type Piece } from "./cover"
import type { Hits } from "./hits"

/** Each unusual hearing of a sound costs more than a level of rarity. */
const ODDNESS_COST = 14
const MOST_ODDNESS = 5
/** Phrases that a learner picks up by ear are short, and made of basic words. */
const PHRASE = { longest: 40, level: 2, oddness: 1 }

/** Headwords by how they sound to a Japanese ear. */
export class SoundIndex {
  private readonly byEar: (hiragana: string, mostOddness: number) => Map<Spelling, number>

  constructor(spellings: readonly Spelling[]) {
    this.byEar = createEarFinder(spellings, ({ text }) => text)
  }

  find(hits: Hits, hiragana: string, tier: number, mostOddness: number = MOST_ODDNESS): void {
    hits.addAll(this.candidates(hiragana, mostOddness), "sound", tier)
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

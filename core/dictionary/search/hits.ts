import type { Match, SearchResult } from "@/core/dictionary/schema"
import type { Word } from "@/core/dictionary/word"
import type { Candidate } from "./cover"

/**
 * The ranking, cheapest first. A hit costs its tier, plus its word's rarity (0 to 60), plus a little
 * for each way in which it falls short. Distant tiers therefore never mix, and close ones mix so
 * that a common word of the lower tier passes a rare word of the higher.
 */
export const TIER = {
  asTyped: 0,
  otherSpelling: 100,
  /** Marks or spaces left out, and whole Japanese glosses. */
  folded: 200,
  keystrokes: 215,
  sound: 220,
  romaji: 235,
  classifier: 265,
  /** The sound of katakana that is a Japanese word as it stands. */
  soundOfLoanword: 280,
  origin: 280,
  inflected: 280,
  prefix: 320,
  laterSyllable: 345,
  soundAlike: 350,
  partOfGloss: 420,
  wrongMarks: 480,
  slip: 540,
  otherClassifier: 560,
  plainPhrase: 590,
  /** The start of a reading, and Vietnamese written in romaji by ear. */
  remote: 600,
  sentence: 800,
}

/** The best hit for each word. One instance serves every search, which saves allocating per hit. */
export class Hits {
  private readonly costs: Float64Array
  private readonly senses: Uint8Array
  private readonly matches: Match[]
  private found: number[] = []

  constructor(private readonly words: readonly Word[]) {
    this.costs = new Float64Array(words.length).fill(Number.POSITIVE_INFINITY)
    this.senses = new Uint8Array(words.length)
    this.matches = words.map(() => "exact")
  }

  get size(): number {
    return this.found.length
  }

  clear(): void {
    for (const index of this.found) this.costs[index] = Number.POSITIVE_INFINITY
    this.found = []
  }

  add(word: Word, match: Match, cost: number, senseIndex = 0): void {
    const before = this.costOf(word.index)
    if (cost + word.rarity >= before) return
    if (before === Number.POSITIVE_INFINITY) this.found.push(word.index)
    this.costs[word.index] = cost + word.rarity
    this.senses[word.index] = senseIndex
    this.matches[word.index] = match
  }

  /** Says whether there were any. */
  addAll(candidates: readonly Candidate[], match: Match, tier: number): boolean {
    for (const { word, cost, senseIndex } of candidates)
      this.add(word, match, tier + cost, senseIndex)
    return candidates.length > 0
  }

  /** The words of a sentence keep its order, whatever their rarity. */
  addInOrder(pieces: readonly Omit<Candidate, "cost">[], tier: number): void {
    pieces.forEach(({ word, senseIndex }, place) => {
      this.add(word, "sentence", tier - word.rarity + place / pieces.length, senseIndex)
    })
  }

  /** Moves a word that has been added up to `place`, counted from 1, unless it is there already. */
  lift(word: Word, place: number): void {
    const best = this.best(place)
    if (best.includes(word.index)) return
    const [above = 0, holder = 0] = best.slice(-2).map((index) => this.costOf(index))
    this.costs[word.index] = Math.min((above + holder) / 2, holder - 0.01)
  }

  results(limit: number): SearchResult[] {
    return this.best(limit).map((index) => {
      const row = (this.words[index] as Word).summary
      // Spelled out, since a spread here would take longer than the search.
      return {
        id: row.id,
        vi: row.vi,
        vi_plain: row.vi_plain,
        ja: row.ja,
        part_of_speech: row.part_of_speech,
        example_vi: row.example_vi,
        example_ja: row.example_ja,
        level: row.level,
        topics: row.topics,
        kanji: row.kanji,
        senses: row.senses,
        match: this.matches[index] as Match,
        sense_index: this.senses[index] as number,
      }
    })
  }

  private costOf(index: number): number {
    return this.costs[index] as number
  }

  /** An insertion sort of the best few: most hits fail its first comparison. */
  private best(limit: number): number[] {
    const best: number[] = []
    for (const index of this.found) {
      const cost = this.costOf(index)
      let at = best.length
      for (; at > 0 && cost < this.costOf(best[at - 1] as number); at--) {
        if (at < limit) best[at] = best[at - 1] as number
      }
      if (at < limit) best[at] = index
    }
    return best
  }
}

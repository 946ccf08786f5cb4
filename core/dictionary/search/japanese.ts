import type { Match } from "@/core/dictionary/schema"
import { type Groups, groupBy, NONE, PrefixTable, SubstringTable } from "@/core/dictionary/tables"
import type { Word } from "@/core/dictionary/word"
import { deinflect, stateForms } from "@/core/japanese/deinflect"
import {
  foldJapanese,
  hasKanji,
  isHiragana,
  isSpellingOf,
  looseReading,
} from "@/core/japanese/kana"
import { type GlossKey, glossKeysOf } from "./gloss-keys"
import { type Hits, TIER } from "./hits"

/** What each shortfall adds to a hit's cost. Ten is one level of rarity. */
const COST = {
  otherScript: 8,
  /** The gloss is also the word's origin, as 注意 is for chú ý. */
  sameOrigin: -8,
  looseReading: 25,
  eachEnding: 2,
  notAtStart: 15,
  kanaInside: 60,
  eachExtraCharacter: 4,
  partOfOrigin: 40,
}
const LONGEST_WORD = 12

function addAll(hits: Hits, glosses: readonly GlossKey[], match: Match, cost: number): boolean {
  for (const gloss of glosses) hits.add(gloss.word, match, cost + gloss.cost, gloss.senseIndex)
  return glosses.length > 0
}

/** Glosses and origins by folded key. Each `find` adds its hits; some say whether any was whole. */
export class JapaneseIndex {
  private readonly glosses: Groups<GlossKey>
  private readonly readings: PrefixTable<GlossKey>
  private readonly origins: Groups<Word>
  private readonly parts: SubstringTable

  constructor(words: readonly Word[]) {
    const keys = words.flatMap(glossKeysOf)
    this.glosses = groupBy(keys, ({ key }) => key)
    this.readings = new PrefixTable(
      groupBy(keys, ({ key }) => (isHiragana(key) ? looseReading(key) : null)),
    )
    this.origins = groupBy(words, ({ entry }) => entry.origin)
    this.parts = new SubstringTable(
      new Set([...this.glosses.keys(), ...this.origins.keys()]),
      hasKanji,
    )
  }

  findWhole(hits: Hits, key: string, text: string): boolean {
    const glosses = this.get(key)
    for (const { word, written, senseIndex, cost } of glosses) {
      const script = written === text ? 0 : COST.otherScript
      const origin = word.entry.origin === key ? COST.sameOrigin : 0
      hits.add(word, "meaning", TIER.folded + cost + script + origin, senseIndex)
    }
    return glosses.length > 0
  }

  /** The word written with these very kanji always shows among the first three. */
  findOrigin(hits: Hits, key: string): boolean {
    const words = this.origins.get(key) ?? NONE
    for (const word of words) {
      hits.add(word, "kanji", TIER.origin)
      hits.lift(word, 3)
    }
    return words.length > 0
  }

  /** Readings that agree once vowel length and the like are set aside. */
  findReading(hits: Hits, kana: string, match: Match, tier: number): boolean {
    const glosses = this.readings.get(looseReading(kana))
    for (const { key, word, senseIndex, cost } of glosses) {
      hits.add(word, match, tier + cost + (key === kana ? 0 : COST.looseReading), senseIndex)
    }
    return glosses.length > 0
  }

  findReadingStarts(hits: Hits, kana: string, match: Match): void {
    addAll(hits, this.readings.extending(looseReading(kana)), match, TIER.slip)
  }

  findInflected(
    hits: Hits,
    key: string,
    tier: number = TIER.inflected,
    match: Match = "inflected",
  ): boolean {
    let fits = false
    for (const { text, conjugates, steps } of deinflect(key)) {
      if (text.length < 2 && !hasKanji(text)) continue
      const spelled = match === "romaji" ? this.readings.get(looseReading(text)) : this.get(text)
      // かった may be 勝つ, but not カツ.
      const glosses = conjugates
        ? spelled.filter(({ written }) => written.endsWith(text.slice(-1)))
        : spelled
      fits = addAll(hits, glosses, match, tier + steps * COST.eachEnding) || fits
    }
    for (const state of stateForms(key)) {
      const glosses = this.get(state).filter(({ written }) => written.endsWith(state.slice(-1)))
      fits =
        addAll(hits, glosses, match, tier - TIER.inflected + TIER.folded + COST.looseReading) ||
        fits
    }
    return fits
  }

  /** Spellings with more or fewer kanji than the entry lists: たべ物, 申込み. */
  findRespelled(hits: Hits, key: string): boolean {
    const kanji = [...key].find(hasKanji)
    const glosses = (kanji ? [kanji, ...this.parts.holding(kanji)] : [])
      .flatMap((other) => this.get(other))
      .filter(({ key: spelling, word, senseIndex }) =>
        word.entry.senses[senseIndex]?.glosses.some(
          ({ text, reading }) =>
            text === spelling && reading && isSpellingOf(key, text, foldJapanese(reading)),
        ),
      )
    return addAll(hits, glosses, "meaning", TIER.folded + COST.otherScript)
  }

  findParts(hits: Hits, key: string): void {
    const inside = COST.notAtStart + (hasKanji(key) ? 0 : COST.kanaInside)
    for (const longer of this.parts.holding(key)) {
      const extra = Math.min(longer.length - key.length, 5) * COST.eachExtraCharacter
      const cost = TIER.inside + extra + (longer.startsWith(key) ? 0 : inside)
      addAll(hits, this.get(longer), "meaning_part", cost)
      for (const word of this.origins.get(longer) ?? NONE)
        hits.add(word, "kanji", cost + COST.partOfOrigin)
    }
  }

  /** The words of a longer text, the longest at each place: 水を飲みたい gives nước and uống. */
  findWords(hits: Hits, key: string): void {
    for (let start = 0; start < key.length; start++) {
      for (let end = Math.min(key.length, start + LONGEST_WORD); end > start; end--) {
        const piece = key.slice(start, end)
        if (piece.length < 2 && !hasKanji(piece)) continue
        const fits =
          addAll(hits, this.get(piece), "sentence", TIER.sentence) ||
          this.findInflected(hits, piece, TIER.sentence, "sentence")
        if (!fits) continue
        start = end - 1
        break
      }
    }
  }

  private get(key: string): readonly GlossKey[] {
    return this.glosses.get(key) ?? NONE
  }
}

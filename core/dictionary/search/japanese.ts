import type { Match } from "@/core/dictionary/schema"
import { type Groups, groupBy, NONE, PrefixTable, SubstringTable } from "@/core/dictionary/tables"
import type { Word } from "@/core/dictionary/word"
import { deinflect, stateForms } from "@/core/japanese/deinflect"
import {
  createRespellingTest,
  hasKanji,
  hasKatakana,
  isHiragana,
  looseReading,
} from "@/core/japanese/kana"
import { type Candidate, cheapestCover, type Piece } from "./cover"
import { type GlossKey, glossKeysOf } from "./gloss-keys"
import { type Hits, TIER } from "./hits"

/** What each shortfall adds to a hit's cost. Ten is one level of rarity. */
const COST = {
  otherSpelling: 3,
  /** Katakana that is a gloss as it stands does not mean its homophones: カエル is not 帰る. */
  homophone: 35,
  hiraganaForKatakana: 8,

  looseReading: 25,
  eachEnding: 2,
  inflectedRomaji: 120,
  /** 疲れる for the gloss 疲れた. */
  state: 20,
  skippedKana: 65,
  skippedKanji: 150,
  notAtStart: 15,
  kanaInside: 60,
  eachExtraCharacter: 4,
  partOfOrigin: 40,
}
const LONGEST_WORD = 12
/** Every stretch of a sentence is deinflected, so the time is bounded by reading only its start. */
const LONGEST_SENTENCE = 60

/** All that is filed under one key. */
interface Filed {
  key: string
  glosses: readonly GlossKey[]
  origins: readonly Word[]
}

function scriptCost(written: string, typed: string, isLoanword: boolean): number {
  if (written === typed) return 0
  if (isLoanword) return COST.homophone
  return hasKatakana(written) ? COST.hiraganaForKatakana : COST.otherSpelling
}

/** かった may be 勝つ, whose last kana is written out, but not カツ. */
function conjugating(glosses: readonly GlossKey[], form: string): GlossKey[] {
  return glosses.filter(({ written }) => written.endsWith(form.slice(-1)))
}

/** また and あした end as verbs do, but are none. */
function namesState({ word, senseIndex }: GlossKey): boolean {
  const kind = word.entry.senses[senseIndex]?.part_of_speech
  return kind === "adjective" || kind === "verb"
}

/** Glosses and origins by folded key. Each `find` adds its hits; some say whether any was whole. */
export class JapaneseIndex {
  private readonly glosses: Groups<GlossKey>
  private readonly readings: PrefixTable<GlossKey>
  private readonly origins: Groups<Word>
  private readonly parts: SubstringTable<Filed>

  constructor(words: readonly Word[]) {
    const keys = words.flatMap(glossKeysOf)
    this.glosses = groupBy(keys, ({ key }) => key)
    this.readings = new PrefixTable(
      groupBy(keys, ({ key }) => (isHiragana(key) ? looseReading(key) : null)),
    )
    this.origins = groupBy(words, ({ entry }) => entry.origin)
    const texts = new Set([...this.glosses.keys(), ...this.origins.keys()])
    this.parts = new SubstringTable(
      Array.from(texts, (key) => this.filedUnder(key)),
      hasKanji,
    )
  }

  isLoanword(key: string, text: string): boolean {
    return hasKatakana(text) && this.get(key).some(({ written }) => written === text)
  }

  findWhole(hits: Hits, key: string, text: string): boolean {
    const glosses = this.get(key)
    const isLoanword = this.isLoanword(key, text)
    for (const { word, written, senseIndex, cost } of glosses) {
      const script = scriptCost(written, text, isLoanword)

      hits.add(word, "meaning", TIER.folded + cost + script, senseIndex)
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
    hits.addAll(this.readings.extending(looseReading(kana)), match, TIER.slip)
  }

  findRomaji(hits: Hits, kana: string, tier: number): boolean {
    const fits = this.findReading(hits, kana, "romaji", tier)
    const inflected = this.inflections(kana, (form) => this.readings.get(looseReading(form)))
    return hits.addAll(inflected, "romaji", tier + COST.inflectedRomaji) || fits
  }

  findInflected(hits: Hits, key: string, text: string): boolean {
    const inflected = this.inflections(key)
    const isKnown = inflected.length > 0 || this.glosses.has(key)
    const plainForms = isKnown ? [] : deinflect(key).filter(({ conjugates }) => conjugates)
    const states = [key, ...plainForms.map((form) => form.text)]
      .flatMap(stateForms)
      .flatMap((form) => conjugating(this.get(form), form).filter(namesState))
    const script = hasKatakana(text) ? COST.homophone : 0
    const fits = hits.addAll(states, "inflected", TIER.folded + COST.state + script)
    return hits.addAll(inflected, "inflected", TIER.inflected) || fits
  }

  /** Spellings with more or fewer kanji than the entry lists: たべ物, 申込み. */
  findRespelled(hits: Hits, key: string): boolean {
    if (key.length > LONGEST_WORD) return false
    if (hits.addAll(this.respellings(key), "meaning", TIER.folded + COST.otherSpelling)) return true
    const inflected = this.inflections(key, (form) => this.respellings(form))
    return hits.addAll(inflected, "inflected", TIER.inflected)
  }

  findParts(hits: Hits, key: string): void {
    const inside = COST.notAtStart + (hasKanji(key) ? 0 : COST.kanaInside)
    for (const { key: longer, glosses, origins } of this.parts.holding(key)) {
      const extra = Math.min(longer.length - key.length, 5) * COST.eachExtraCharacter
      const cost = TIER.partOfGloss + extra + (longer.startsWith(key) ? 0 : inside)
      hits.addAll(glosses, "meaning_part", cost)
      for (const word of origins) hits.add(word, "kanji", cost + COST.partOfOrigin)
    }
  }

  /**
   * The words of a longer text: 水を飲みたい gives nước and uống. Katakana must be loanwords from
   * end to end, or any name would fall apart into short Japanese words.
   */
  wordsIn(key: string, isKatakana: boolean): Piece[] {
    return cheapestCover(
      Math.min(key.length, LONGEST_SENTENCE),
      (start, end) => {
        const piece = key.slice(start, end)
        if (piece.length < 2 && !hasKanji(piece)) return []
        if (isKatakana) return this.get(piece).filter(({ written }) => /^[ァ-ー]{3}/.test(written))
        return [...this.get(piece), ...this.inflections(piece)]
      },
      isKatakana
        ? undefined
        : (at) => (hasKanji(key.charAt(at)) ? COST.skippedKanji : COST.skippedKana),
    )
  }

  private respellings(key: string): GlossKey[] {
    const kanji = [...key].find(hasKanji)
    if (!kanji) return []
    const isRespelling = createRespellingTest(key)
    return [this.filedUnder(kanji), ...this.parts.holding(kanji)]
      .filter((other) => Math.abs(other.key.length - key.length) <= 2)
      .flatMap((other) => other.glosses.filter(({ reading }) => isRespelling(other.key, reading)))
  }

  private inflections(key: string, lookUp?: (form: string) => readonly GlossKey[]): Candidate[] {
    const found: Candidate[] = []
    for (const { text, conjugates, steps } of deinflect(key)) {
      if (text.length < 2 && !hasKanji(text)) continue
      const glosses = lookUp ? lookUp(text) : this.get(text)
      for (const { word, senseIndex, cost } of conjugates ? conjugating(glosses, text) : glosses) {
        found.push({ word, senseIndex, cost: cost + steps * COST.eachEnding })
      }
    }
    return found
  }

  private filedUnder(key: string): Filed {
    return { key, glosses: this.get(key), origins: this.origins.get(key) ?? NONE }
  }

  private get(key: string): readonly GlossKey[] {
    return this.glosses.get(key) ?? NONE
  }
}

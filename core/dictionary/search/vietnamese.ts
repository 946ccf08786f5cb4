import type { Match } from "@/core/dictionary/schema"
import {
  addTo,
  type Groups,
  groupBy,
  NONE,
  PrefixTable,
  type Slip,
  SlipTable,
} from "@/core/dictionary/tables"
import type { Spelling } from "@/core/dictionary/word"
import {
  differences,
  hasMarks,
  isBoundary,
  type Letters,
  looseDifferences,
  MISSING_MARK,
  MISSING_SPACE,
  mergeSoundAlikes,
  sliceLetters,
  toLetters,
  WRONG,
  WRONG_MARK,
  WRONG_SPACE,
  WRONG_Y,
} from "@/core/vietnamese/letters"
import { syllablesOf } from "@/core/vietnamese/spelling"
import { cheapestCover } from "./cover"
import { type Hits, TIER } from "./hits"

/** What each shortfall adds to a hit's cost. Ten is one level of rarity. */
const COST = {
  otherCase: 65,
  missingSpace: 25,
  /** Counted only when other marks were typed. */
  missingMark: 15,
  midSyllable: 8,
  wrongMark: 25,
  wrongSpace: 25,
  wrongY: 5,
  /** The longer the word, the less likely it is one slip from the text by chance. */
  eachLetterAroundSlip: -3,
  keystrokePrefix: 40,
}
/** A given letter is far more often left out or swapped than hit by mistake. */
const SLIP_COST: Record<Slip, number> = {
  swapped: 0,
  doubled: 0,
  dropped: 5,
  added: 25,
  changed: 25,
}
const SHORTEST_SLIP = 3
const EVERYDAY_LEVEL = 3
const GENERAL_CLASSIFIER_SHARE = 0.02

/** A headword from its second or a later syllable on. */
interface Tail {
  spelling: Spelling
  offset: number
}

interface Classifier {
  text: string
  letters: Letters
  /** Counts so many nouns that a learner may put it before any. */
  isGeneral: boolean
}

function classifiersOf(spellings: readonly Spelling[]): Classifier[] {
  const named = spellings.flatMap(({ word }) =>
    word.entry.senses.flatMap((sense) => sense.classifiers),
  )
  return Array.from(groupBy(named, String), ([text, uses]) => ({
    text,
    letters: toLetters(text),
    isGeneral: uses.length >= named.length * GENERAL_CLASSIFIER_SHARE,
  }))
}

function shortfall(unlike: number, typedMarks: boolean): number {
  return (
    (unlike & MISSING_SPACE ? COST.missingSpace : 0) +
    (unlike & MISSING_MARK && typedMarks ? COST.missingMark : 0) +
    (unlike & WRONG_MARK ? COST.wrongMark : 0) +
    (unlike & WRONG_SPACE ? COST.wrongSpace : 0) +
    (unlike & WRONG_Y ? COST.wrongY : 0)
  )
}

function bare(text: string): string {
  return syllablesOf(text).join(" ")
}

/** For text whose letters and marks are all the word's. */
function addSpelledOut(hits: Hits, text: string, { word }: Spelling): void {
  const [typed, headword] =
    text === word.entry.vi ? [text, text] : [bare(text), bare(word.entry.vi)]
  if (typed === headword) hits.add(word, "exact", TIER.asTyped)
  else if (typed.toLowerCase() === headword.toLowerCase())
    hits.add(word, "exact", TIER.asTyped + COST.otherCase)
  else hits.add(word, "spelling", TIER.otherSpelling)
}

/** Headwords by their letters. Each `find` adds its hits; some say whether a whole word fitted. */
export class VietnameseIndex {
  private readonly spellings: PrefixTable<Spelling>
  private readonly tails: PrefixTable<Tail>
  private readonly soundAlikes: Groups<Spelling>
  private readonly slips: SlipTable
  private readonly classifiers: Groups<Classifier>

  constructor(spellings: readonly Spelling[]) {
    const byKey = groupBy(spellings, ({ key }) => key)
    const tails: Groups<Tail> = new Map()
    for (const spelling of spellings) {
      for (let offset = 1; offset < spelling.key.length; offset++) {
        if (isBoundary(spelling, offset))
          addTo(tails, spelling.key.slice(offset), { spelling, offset })
      }
    }
    this.spellings = new PrefixTable(byKey)
    this.tails = new PrefixTable(tails)
    this.soundAlikes = groupBy(spellings, ({ key }) => mergeSoundAlikes(key))
    this.slips = new SlipTable(byKey.keys())
    this.classifiers = groupBy(classifiersOf(spellings), ({ letters }) => letters.key.charAt(0))
  }

  /** Whether some headword starts with these letters, marks aside. */
  beginsWord(text: string): boolean {
    return this.spellings.hasPrefix(toLetters(text).key)
  }

  findWhole(hits: Hits, typed: Letters, text: string): boolean {
    let fits = false
    for (const spelling of this.spellings.get(typed.key)) {
      const unlike = differences(typed, spelling)
      const cost = shortfall(unlike, hasMarks(typed))
      if (unlike & WRONG) {
        hits.add(
          spelling.word,
          unlike & (WRONG_SPACE | WRONG_Y) ? "typo" : "marks",
          TIER.wrongMarks + cost,
        )
        continue
      }
      fits = true
      if (unlike) hits.add(spelling.word, "toneless", TIER.folded + cost)
      else addSpelledOut(hits, text, spelling)
    }
    return fits
  }

  /** For the letters that Telex or VNI keys stand for. */
  findDecoded(hits: Hits, typed: Letters, method: Match): boolean {
    let fits = false
    for (const spelling of this.spellings.get(typed.key)) {
      const unlike = differences(typed, spelling)
      if (unlike & WRONG) continue
      fits = true
      // Keys that spell a word in full leave no doubt, however rare the word.
      const cost = unlike
        ? TIER.keystrokes + shortfall(unlike, true)
        : TIER.otherSpelling + COST.missingSpace
      hits.add(spelling.word, method, cost)
    }
    this.findStarting(hits, typed, method, TIER.prefix + COST.keystrokePrefix)
    return fits
  }

  findStarting(
    hits: Hits,
    typed: Letters,
    match: Match = "prefix",
    tier: number = TIER.prefix,
  ): void {
    const typedMarks = hasMarks(typed)
    for (const spelling of this.spellings.extending(typed.key)) {
      const unlike = differences(typed, spelling)
      if (unlike & WRONG) continue
      const cut = isBoundary(spelling, typed.key.length) ? 0 : COST.midSyllable
      hits.add(spelling.word, match, tier + cut + shortfall(unlike, typedMarks))
    }
  }

  /** Whole later syllables: viện finds bệnh viện. Only the last of several may be unfinished. */
  findInside(hits: Hits, typed: Letters): void {
    if (typed.key.length < 2 && !hasMarks(typed)) return
    const typedMarks = hasMarks(typed)
    const isSeveral = typed.marks.some((_, at) => at > 0 && isBoundary(typed, at))
    for (const tails of [this.tails.get(typed.key), this.tails.extending(typed.key)]) {
      for (const { spelling, offset } of tails) {
        if (!isSeveral && !isBoundary(spelling, offset + typed.key.length)) continue
        const unlike = differences(typed, spelling, offset)
        if (!(unlike & WRONG))
          hits.add(spelling.word, "syllable", TIER.laterSyllable + shortfall(unlike, typedMarks))
      }
    }
  }

  findAfterClassifier(hits: Hits, typed: Letters): void {
    for (const { text, letters, isGeneral } of this.classifiers.get(typed.key.charAt(0)) ?? NONE) {
      const cut = letters.key.length
      if (!typed.key.startsWith(letters.key)) continue
      if (differences(sliceLetters(typed, 0, cut), letters) & WRONG) continue
      const rest = sliceLetters(typed, cut)
      for (const noun of this.spellings.get(rest.key)) {
        const unlike = differences(rest, noun)
        if (unlike & WRONG) continue
        const { senses } = noun.word.entry
        const cost = shortfall(unlike, hasMarks(typed))
        const counted = senses.findIndex((sense) => sense.classifiers.includes(text))
        const anyNoun = senses.findIndex((sense) => sense.part_of_speech === "noun")
        if (counted >= 0) hits.add(noun.word, "classifier", TIER.classifier + cost, counted)
        else if (anyNoun >= 0 && isGeneral && isBoundary(typed, cut)) {
          hits.add(noun.word, "classifier", TIER.otherClassifier + cost, anyNoun)
        }
      }
    }
  }

  /** Puts spaces into one run of letters, if it is all everyday words: camonban. */
  withSpaces(typed: Letters, text: string): string {
    const pieces = cheapestCover(typed.key.length, (start, end) =>
      this.spellings
        .get(typed.key.slice(start, end))
        .filter(({ word, text }) => text === word.entry.vi && word.entry.level <= EVERYDAY_LEVEL)
        .filter((spelling) => !(differences(sliceLetters(typed, start, end), spelling) & WRONG))
        .map(({ word }) => ({ word, cost: 0 })),
    )
    let end = 0
    return pieces
      .flatMap(({ word }) => syllablesOf(word.entry.vi))
      .map(({ length }) => {
        end += length
        return text.slice(end - length, end)
      })
      .join(" ")
  }

  /** Where the text is no word itself, a first-level word shows among the first three: sin for xin. */
  findSoundAlikes(hits: Hits, typed: Letters, isWord: boolean): void {
    for (const spelling of this.soundAlikes.get(mergeSoundAlikes(typed.key)) ?? NONE) {
      if (spelling.key === typed.key) continue
      const unlike = looseDifferences(typed, spelling)
      const tier = unlike & WRONG ? TIER.slip : TIER.soundAlike
      hits.add(spelling.word, "typo", tier + shortfall(unlike, hasMarks(typed)))
      if (!isWord && !(unlike & WRONG) && spelling.word.entry.level === 1)
        hits.lift(spelling.word, 3)
    }
  }

  findSlips(hits: Hits, typed: Letters): void {
    if (typed.key.length < SHORTEST_SLIP) return
    const tier = TIER.slip + Math.min(typed.key.length - 5, 10) * COST.eachLetterAroundSlip
    for (const [key, slip] of this.slips.near(typed.key)) {
      for (const spelling of this.spellings.get(key)) {
        const cost = SLIP_COST[slip] + shortfall(looseDifferences(typed, spelling), hasMarks(typed))
        hits.add(spelling.word, "typo", tier + cost)
      }
    }
  }
}

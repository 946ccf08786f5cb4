import type { Gloss, LexiconSense } from "@/core/dictionary/schema"
import type { Word } from "@/core/dictionary/word"
import { foldJapanese } from "@/core/japanese/kana"

/** One way of writing one gloss. */
export interface GlossKey {
  key: string
  /** As the entry spells it; for a reading, the spelling that it reads. */
  written: string
  word: Word
  senseIndex: number
  /** How far this is from being the word's main meaning. Ten is one level of rarity. */
  cost: number
}

const COST = {
  laterSense: 7,
  laterGloss: 20,
  eachFurther: 2,
  qualified: 9,
  gap: 4,
  /** The standard language is the northern one. */
  southern: 4,
  register: { spoken: 3, formal: 3, literary: 10, rude: 20 },
  classifier: 12,
  /** Leaving out な, だ or お changes nothing; leaving out する, に or の changes the word class. */
  sameStem: 2,
  otherStem: 12,
}

const LINKING_END = /(?<=.)[なだ]$/
const CLASS_END = /(?<=[^ぁ-ゖ]|..)(?:を?する|(?<![ぁ-ゖ]も|こ)[にのと])$/
const POLITE_START = /^[おご](?=[^ぁ-ゖ])/

function position(index: number, later: number): number {
  return index === 0 ? 0 : later + COST.eachFurther * (index - 1)
}

function senseCost(sense: LexiconSense, index: number): number {
  return (
    position(index, COST.laterSense) +
    (sense.region === "south" ? COST.southern : 0) +
    (sense.part_of_speech === "classifier" ? COST.classifier : 0) +
    sense.registers.reduce((sum, register) => sum + COST.register[register], 0)
  )
}

/** How many kana a learner may leave off each end of the gloss, and at what cost. */
function trimsOf(
  { text }: Gloss,
  sense: LexiconSense,
): [start: number, end: number, cost: number][] {
  const trims: [number, number, number][] = [[0, 0, 0]]
  const isNoun = sense.part_of_speech === "noun" || sense.part_of_speech === "name"
  const classEnd = isNoun ? undefined : CLASS_END.exec(text)?.[0]
  if (classEnd) trims.push([0, classEnd.length, COST.otherStem])
  else if (!isNoun && LINKING_END.test(text) && !/ん.$/.test(text))
    trims.push([0, 1, COST.sameStem])
  if (POLITE_START.test(text)) trims.push([1, 0, COST.otherStem])
  return trims
}

export function glossKeysOf(word: Word): GlossKey[] {
  const keys: GlossKey[] = []
  word.entry.senses.forEach((sense, senseIndex) => {
    sense.glosses.forEach((gloss, glossIndex) => {
      const cost =
        senseCost(sense, senseIndex) +
        position(glossIndex, COST.laterGloss) +
        (gloss.qualifier ? COST.qualified : 0) +
        (gloss.text.includes("〜") ? COST.gap : 0)
      const trims = trimsOf(gloss, sense)
      const spellings = [gloss.text, ...gloss.spellings]
      for (const form of new Set([...spellings, gloss.reading ?? gloss.text])) {
        const folded = foldJapanese(form)
        const spelled = spellings.includes(form) ? form : gloss.text
        for (const [start, end, extra] of trims) {
          const key = folded.slice(start, folded.length - end)
          const written = spelled.slice(start, spelled.length - end).replace(/〜/g, "")
          keys.push({ key, written, word, senseIndex, cost: cost + extra })
        }
      }
    })
  })
  return keys
}

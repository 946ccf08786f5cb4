import type { Gloss, LexiconSense } from "@/core/dictionary/schema"
import { rarityOfUses } from "@/core/dictionary/usage"
import type { Word } from "@/core/dictionary/word"
import { foldJapanese } from "@/core/japanese/kana"

/** One way of writing one gloss. */
export interface GlossKey {
  key: string
  /** As the entry spells it; for a reading, the spelling that it reads. */
  written: string
  reading: string
  word: Word
  senseIndex: number
  /** How far this is from being the word's main meaning. Ten is one level of rarity. */
  cost: number
}

const COST = {
  laterSense: 7,

  /** The gloss is also the word's origin, as 注意 is for chú ý. */
  sameOrigin: -12,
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
  otherStem: 8,
}

const LINKING_END = /(?<!^[こそあど]ん|^〜?)な$|[^ん〜]だ$/
const CLASS_END = /(?<=[^ぁ-ゖ]|..)(?:を?する|(?<![もこ])[にのと])$/
const INFLECTING_END =
  /〜|(?<=[^ぁ-ゖ〜]|[^〜]{3})(?:する|[ぁ-ゖ])$|(?<=[^ぁ-ゖ〜].{1,2})[いるうくす]$/g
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

/**
 * Trades the word's frequency for that of this meaning: how often the examples that use the word
 * are translated with the gloss. trời is commoner than thời tiết, but seldom as 天気.
 */
function usageCost({ translations }: Word, { text }: Gloss): number {
  if (translations.length === 0) return 0
  const stem = text.replace(INFLECTING_END, "")
  let uses = 0
  for (const translation of translations) if (translation.includes(stem)) uses++
  return rarityOfUses(uses) - rarityOfUses(translations.length)
}

/** How many kana a learner may leave off each end of a gloss, and at what cost. */
interface Trim {
  start: number
  end: number
  extra: number
}

function trimsOf({ text }: Gloss, sense: LexiconSense): Trim[] {
  const trims: Trim[] = [{ start: 0, end: 0, extra: 0 }]
  if (POLITE_START.test(text)) trims.push({ start: 1, end: 0, extra: COST.otherStem })
  if (sense.part_of_speech === "noun" || sense.part_of_speech === "name") return trims
  const classEnd = CLASS_END.exec(text)?.[0]
  if (classEnd) trims.push({ start: 0, end: classEnd.length, extra: COST.otherStem })
  else if (LINKING_END.test(text)) trims.push({ start: 0, end: 1, extra: COST.sameStem })
  return trims
}

export function glossKeysOf(word: Word): GlossKey[] {
  const keys: GlossKey[] = []
  const { senses, origin } = word.entry
  senses.forEach((sense, senseIndex) => {
    sense.glosses.forEach((gloss, glossIndex) => {
      const cost =
        senseCost(sense, senseIndex) +
        usageCost(word, gloss) +
        (origin && origin.length > 1 && gloss.text.startsWith(origin) ? COST.sameOrigin : 0) +
        position(glossIndex, COST.laterGloss) +
        (gloss.qualifier ? COST.qualified : 0) +
        (gloss.text.includes("〜") ? COST.gap : 0)
      const trims = trimsOf(gloss, sense)
      const spellings = [gloss.text, ...gloss.spellings]
      const reading = foldJapanese(gloss.reading ?? gloss.text)
      const forms = spellings.map(foldJapanese)
      if (!forms.includes(reading)) forms.push(reading)
      for (const { start, end, extra } of trims) {
        forms.forEach((form, index) => {
          const spelled = (spellings[index] ?? gloss.text).replace(/〜/g, "")
          const key = form.slice(start, form.length - end)
          const written = spelled.slice(start, spelled.length - end)
          keys.push({
            key,
            written,
            reading: reading.slice(start, reading.length - end),
            word,
            senseIndex,
            cost: cost + extra,
          })
        })
      }
    })
  })
  return keys
}

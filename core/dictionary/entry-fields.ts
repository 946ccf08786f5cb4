/** The rules of each field of an entry, shared by the lexicon's files and by spreadsheets. */
import { syllablesOf } from "@/core/vietnamese/spelling"
import {
  type Gloss,
  LEVELS,
  type LexiconEntry,
  PARTS_OF_SPEECH,
  type PartOfSpeech,
  TOPICS,
  type Topic,
} from "./schema"

/** A field that breaks its rule. The reader that catches it adds the line or row. */
export class FieldError extends Error {}

const MAX_TOPICS = 3
const GLOSS = /^(?:（([^（）]+)）)?([^[\]（）()|]+)(?:\[([ぁ-ゖァ-ヺー・〜、]+)\])?$/

export function splitList(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean)
}

export function required(text: string, name: string): string {
  if (!text) throw new FieldError(`the ${name} is missing`)
  return text
}

export function oneOf<T extends string | number>(
  text: string,
  known: readonly T[],
  name: string,
): T {
  const wanted = required(text, name).toLowerCase()
  const found = known.find((value) => String(value) === wanted)
  if (found !== undefined) return found
  throw new FieldError(`"${text}" is not a ${name}: use ${known.join(", ")}`)
}

export function parseLevel(text: string): LexiconEntry["level"] {
  return oneOf(text, LEVELS, "level")
}

export function parsePartOfSpeech(text: string): PartOfSpeech {
  return oneOf(text, PARTS_OF_SPEECH, "part of speech")
}

export function parseTopics(names: string[]): Topic[] {
  if (names.length < 1 || names.length > MAX_TOPICS) {
    throw new FieldError(`an entry has 1 to ${MAX_TOPICS} topics, not ${names.length}`)
  }
  return [...new Set(names.map((name) => oneOf(name, TOPICS, "topic")))]
}

export function parseOrigin(text: string, headword: string): string | null {
  if (/^-*$/.test(text)) return null
  if (/^[\p{Script=Han}-]+$/u.test(text) && [...text].length === syllablesOf(headword).length) {
    return text
  }
  throw new FieldError(`"${text}" must be one kanji, or -, for each syllable of "${headword}"`)
}

function parseGloss(source: string): Gloss {
  const [, qualifier = null, body = "", reading = null] = GLOSS.exec(source) ?? []
  const [text, ...spellings] = splitList(body, "/")
  if (!text) {
    throw new FieldError(
      `the gloss "${source}" must have the form （qualifier）text/spelling[kana]`,
    )
  }
  return { text, spellings, reading, qualifier }
}

export function parseGlosses(text: string): Gloss[] {
  const sources = splitList(text, /[;；]/)
  if (sources.length === 0) throw new FieldError("the glosses are missing")
  return sources.map(parseGloss)
}

/** A gloss as readers see it: with its qualifier, without reading or other spellings. */
export function displayGloss({ qualifier, text }: Gloss): string {
  return qualifier ? `（${qualifier}）${text}` : text
}

export function formatGlosses(glosses: readonly Gloss[]): string {
  return glosses
    .map((gloss) => {
      const spelled = [displayGloss(gloss), ...gloss.spellings].join("/")
      return gloss.reading ? `${spelled}[${gloss.reading}]` : spelled
    })
    .join("; ")
}

/** Text as bare letters with their marks set aside, so that one key finds it however it is typed. */
import { TONE_FACTS, TONES } from "./tones"

export interface Letters {
  /** Lower-case a to z and digits, without marks or spaces, and with i for y. */
  key: string
  /** For each letter of the key, the bits below. */
  marks: number[]
}

const TONE = 0b111
const SHAPE = 0b111 << 3
const IS_Y = 1 << 6
/** An i or y that may be spelled either way: kĩ and kỹ, but not tai and tay. */
const I_OR_Y = 1 << 7
const STARTS_SYLLABLE = 1 << 8
/** Above this bit, every letter carries its syllable's tone, as people differ on where it goes. */
const SYLLABLE_TONE_SHIFT = 9

/** How typed letters differ from a word's: any sum of these, and 0 for no difference. */
export const MISSING_MARK = 1
export const MISSING_SPACE = 2
export const WRONG_MARK = 4
export const WRONG_SPACE = 8
export const WRONG_Y = 16
export const WRONG = WRONG_MARK | WRONG_SPACE | WRONG_Y

const STROKE = "\u0335"
const SHAPES = ["\u0306", "\u0302", "\u031b", STROKE]
const LONE_I = /^(?:qu|[^aeiou]*)i(?![aeiou])/
/** No Latin letter lies past this code. */
const LAST_LATIN = 0x1eff

interface Letter {
  base: string
  marks: number
}
const known: (Letter | null)[] = new Array(LAST_LATIN + 1)

function analyse(character: string): Letter | null {
  const parts = character.toLowerCase().replace("đ", `d${STROKE}`).normalize("NFD")
  const base = parts.charAt(0)
  if (!/[a-z\d]/.test(base)) return null
  const tone = TONES.findIndex((name) => name !== "ngang" && parts.includes(TONE_FACTS[name].mark))
  const shape = SHAPES.findIndex((mark) => parts.includes(mark)) + 1
  const marks = Math.max(tone, 0) | (shape << 3)
  return base === "y" ? { base: "i", marks: marks | IS_Y } : { base, marks }
}

function letterAt(text: string, index: number): Letter | null {
  const code = text.charCodeAt(index)
  if (code > LAST_LATIN) return null
  if (known[code] === undefined) known[code] = analyse(text.charAt(index))
  return known[code]
}

/** Takes composed (NFC) text. Whatever is not a Latin letter or a digit separates syllables. */
export function toLetters(text: string): Letters {
  const marks: number[] = []
  let key = ""
  let syllable = ""
  let tone = 0
  for (let index = 0; index <= text.length; index++) {
    const letter = index < text.length ? letterAt(text, index) : null
    if (letter) {
      marks.push(syllable ? letter.marks : letter.marks | STARTS_SYLLABLE)
      syllable += letter.base
      tone = letter.marks & TONE || tone
    } else if (syllable) {
      const shared = (tone << SYLLABLE_TONE_SHIFT) | (LONE_I.test(syllable) ? I_OR_Y : 0)
      for (let at = key.length; at < marks.length; at++) marks[at] = (marks[at] ?? 0) | shared
      key += syllable
      syllable = ""
      tone = 0
    }
  }
  return { key, marks }
}

export function sliceLetters({ key, marks }: Letters, start: number, end?: number): Letters {
  return { key: key.slice(start, end), marks: marks.slice(start, end) }
}

export function hasMarks({ marks }: Letters): boolean {
  return marks.some((bits) => bits & (TONE | SHAPE))
}

/** True at each end of the text and wherever a syllable starts. */
export function isBoundary({ marks }: Letters, at: number): boolean {
  return at >= marks.length || ((marks[at] ?? 0) & STARTS_SYLLABLE) !== 0
}

/** Compares typed letters with those of the word from `offset` on, given that their keys agree. */
export function differences(typed: Letters, word: Letters, offset = 0): number {
  let found = 0
  let tonesMissing = 0
  for (let at = 0; at < typed.marks.length; at++) {
    const given = typed.marks[at] ?? 0
    const wanted = word.marks[offset + at] ?? 0
    const unlike = given ^ wanted
    if (wanted & TONE) tonesMissing++
    if (given & TONE) {
      tonesMissing--
      if ((given & TONE) !== wanted >> SYLLABLE_TONE_SHIFT) found |= WRONG_MARK
    }
    if (unlike & SHAPE) found |= given & SHAPE ? WRONG_MARK : MISSING_MARK
    if (unlike & STARTS_SYLLABLE) found |= given & STARTS_SYLLABLE ? WRONG_SPACE : MISSING_SPACE
    if (unlike & IS_Y && !(wanted & I_OR_Y)) found |= WRONG_Y
  }
  return tonesMissing > 0 ? found | MISSING_MARK : found
}

/** 0 if the word has just the typed marks of this kind, 1 if it has more, 2 if it lacks any. */
function compareInOrder(typed: Letters, word: Letters, kind: number): 0 | 1 | 2 {
  const given = typed.marks.filter((marks) => marks & kind)
  const wanted = word.marks.filter((marks) => marks & kind)
  let matched = 0
  for (const marks of wanted) if (((given[matched] ?? 0) & kind) === (marks & kind)) matched++
  if (matched < given.length) return 2
  return matched < wanted.length ? 1 : 0
}

/** The differences of letters that a typo has shifted, so that only the marks' order can count. */
export function looseDifferences(typed: Letters, word: Letters): number {
  const marks = [0, MISSING_MARK, WRONG_MARK] as const
  const spaces = [0, MISSING_SPACE, WRONG_SPACE] as const
  return (
    marks[compareInOrder(typed, word, TONE)] |
    marks[compareInOrder(typed, word, SHAPE)] |
    spaces[compareInOrder(typed, word, STARTS_SYLLABLE)]
  )
}

/** `tl` is here since l stands for r. */
// biome-ignore format: a table
const SOUND_ALIKES: Record<string, string> = {
  tr: "ch", tl: "ch", r: "l", v: "b", x: "s", sh: "s", f: "ph", k: "c", q: "c", z: "d", j: "d",
  gi: "d", gh: "g", w: "u",
}
const SOUND_ALIKE = /t[rl]|sh|(?<!n)gi(?=[aeou])|gh|[rvxfkqzjw]/g

/** Merges the letters of a key that Japanese learners mix up: l and r, b and v, ch and tr. */
export function mergeSoundAlikes(key: string): string {
  return key.replace(SOUND_ALIKE, (letters) => SOUND_ALIKES[letters] ?? letters)
}

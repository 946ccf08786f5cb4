import { type Dialect, type Tone, toneOf, withoutTones } from "./tones"

// biome-ignore format: a short list
export type Onset =
  | "" | "b" | "ch" | "d" | "đ" | "g" | "gi" | "h" | "k" | "kh" | "l" | "m" | "n" | "ng" | "nh"
  | "p" | "ph" | "r" | "s" | "t" | "th" | "tr" | "v" | "x"
// biome-ignore format: a short list
export type Vowel =
  | "a" | "ă" | "â" | "e" | "ê" | "i" | "iê" | "o" | "oo" | "ô" | "ơ" | "u" | "uô" | "ư" | "ươ"
/** j is the closing i or y of tai and tay; w is the closing o or u of sao and sau. */
export type Coda = "" | "j" | "w" | "m" | "n" | "ng" | "nh" | "p" | "t" | "c" | "ch"

/** A syllable's sounds, each under one of its spellings: c, k and q are all `k`. */
export interface Syllable {
  onset: Onset
  /** The w sound of hoa, tuần and qua. */
  glide: boolean
  vowel: Vowel
  coda: Coda
  tone: Tone
}

type Rime = Pick<Syllable, "glide" | "vowel" | "coda">
/** A vowel's spelling, its sound, and the endings that may follow, with `-` for none. */
type RimeRow = [spelling: string, vowel: Vowel, endings: string]

const PLAIN_RIMES: RimeRow[] = [
  ["a", "a", "- c ch i m n ng nh o p t"],
  ["a", "ă", "u y"],
  ["ă", "ă", "c m n ng p t"],
  ["â", "â", "c m n ng p t u y"],
  ["e", "e", "- c m n ng o p t"],
  ["ê", "ê", "- ch m n nh p t u"],
  ["i", "i", "- ch m n nh p t u"],
  ["y", "i", "-"],
  ["ia", "iê", "-"],
  ["iê", "iê", "c m n ng p t u"],
  ["yê", "iê", "m n ng t u"],
  ["o", "o", "- c i m n ng p t"],
  ["oo", "oo", "c ng"],
  ["ô", "ô", "- c i m n ng p t"],
  ["ơ", "ơ", "- i m n p t"],
  ["u", "u", "- c i m n ng p t"],
  ["ua", "uô", "-"],
  ["uô", "uô", "c i m n ng t"],
  ["ư", "ư", "- c i m n ng t u"],
  ["ưa", "ươ", "-"],
  ["ươ", "ươ", "c i m n ng p t u"],
]
const GLIDE_RIMES: RimeRow[] = [
  ["oa", "a", "- c ch i m n ng nh o p t"],
  ["oa", "ă", "u y"],
  ["oă", "ă", "c m n ng p t"],
  ["oe", "e", "- m n o p t"],
  ["uâ", "â", "c n ng t y"],
  ["uê", "ê", "- ch n nh t u"],
  ["uơ", "ơ", "- n"],
  ["uy", "i", "- ch n nh p t u"],
  ["uya", "iê", "-"],
  ["uyê", "iê", "n t"],
]

const ENDING_SOUNDS: Record<string, Coda> = { i: "j", y: "j", o: "w", u: "w" }
const ONSET_SOUNDS: Record<string, Onset> = { c: "k", qu: "k", gh: "g", ngh: "ng" }
const ONSET = /^(?:ngh?|[cgknpt]h|gi|qu|tr|[bcdđghklmnprstvx])?/

function spellOut(rows: RimeRow[], glide: boolean): [string, Rime][] {
  return rows.flatMap(([spelling, vowel, endings]) =>
    endings
      .replace("-", "")
      .split(" ")
      .map((ending): [string, Rime] => [
        spelling + ending,
        { glide, vowel, coda: ENDING_SOUNDS[ending] ?? (ending as Coda) },
      ]),
  )
}

const RIMES = new Map([...spellOut(PLAIN_RIMES, false), ...spellOut(GLIDE_RIMES, true)])

/** qu and gi can share their last letter with the rime: qu + oa is qua, gi + iêng is giêng. */
function rimeAfter(onset: string, rest: string): string {
  if (onset === "qu") return /^[aăe]/.test(rest) ? `o${rest}` : `u${rest.replace(/^i/, "y")}`
  if (onset === "gi" && /^(?:ê.|[cmnpt]|$)/.test(rest)) return `i${rest}`
  return rest
}

/** Undefined for what is not one Vietnamese syllable, such as taxi. */
export function parseSyllable(text: string): Syllable | undefined {
  const letters = withoutTones(text.toLowerCase())
  const onset = ONSET.exec(letters)?.[0] ?? ""
  const rime = RIMES.get(rimeAfter(onset, letters.slice(onset.length)))
  if (!rime) return undefined
  const glide = rime.glide || onset === "qu"
  return { ...rime, glide, onset: ONSET_SOUNDS[onset] ?? (onset as Onset), tone: toneOf(text) }
}

/** quốc sounds like cuốc in Hanoi, and like quấc in Saigon. */
export function asSpoken(syllable: Syllable, dialect: Dialect): Syllable {
  if (!syllable.glide || syllable.vowel !== "uô") return syllable
  return dialect === "hanoi" ? { ...syllable, glide: false } : { ...syllable, vowel: "â" }
}

export const TONES = ["ngang", "huyen", "sac", "hoi", "nga", "nang"] as const
export type Tone = (typeof TONES)[number]
export type Dialect = "hanoi" | "saigon"

export interface Contour {
  /** Pitch at even steps through the syllable, from 1 (lowest) to 5 (highest). */
  pitch: readonly number[]
  /** Where the throat closes and breaks the voice, if it does. */
  glottalStop?: "middle" | "end"
}

interface ToneFacts extends Record<Dialect, Contour> {
  name: string
  /** The combining character; the level tone has none. */
  mark: string
}

export const TONE_FACTS: Record<Tone, ToneFacts> = {
  ngang: { name: "ngang", mark: "", hanoi: { pitch: [3, 3] }, saigon: { pitch: [3, 3] } },
  huyen: { name: "huyền", mark: "\u0300", hanoi: { pitch: [2, 1] }, saigon: { pitch: [2, 1] } },
  sac: { name: "sắc", mark: "\u0301", hanoi: { pitch: [3, 5] }, saigon: { pitch: [4, 5] } },
  hoi: { name: "hỏi", mark: "\u0309", hanoi: { pitch: [3, 1, 2] }, saigon: { pitch: [2, 1, 4] } },
  nga: {
    name: "ngã",
    mark: "\u0303",
    hanoi: { pitch: [3, 2, 5], glottalStop: "middle" },
    saigon: { pitch: [2, 1, 4] },
  },
  nang: {
    name: "nặng",
    mark: "\u0323",
    hanoi: { pitch: [3, 2], glottalStop: "end" },
    saigon: { pitch: [2, 1, 2] },
  },
}

const TONE_MARKS = /[\u0300\u0301\u0303\u0309\u0323]/g
const VOWEL = "aăâeêioôơuưy"
/** The u of qu and the i of gi belong to the consonant when another vowel follows. */
const AROUND_VOWELS = new RegExp(`^((?:qu|gi)(?=[${VOWEL}])|[^${VOWEL}]*)([${VOWEL}]+)(.*)$`, "i")

export function toneOf(syllable: string): Tone {
  const mark = syllable.normalize("NFD").match(TONE_MARKS)?.[0]
  return TONES.find((tone) => TONE_FACTS[tone].mark === mark) ?? "ngang"
}

/** Drops tone marks and keeps the letters ă â đ ê ô ơ ư. */
export function withoutTones(text: string): string {
  return text.normalize("NFD").replace(TONE_MARKS, "").normalize("NFC")
}

function toneCarrier(vowels: string, isClosed: boolean): number {
  const marked = vowels.search(/[ăâêôơư][^ăâêôơư]*$/i)
  if (marked >= 0) return marked
  return isClosed ? vowels.length - 1 : Math.max(0, vowels.length - 2)
}

/** Replaces one syllable's tone, placing the mark as the lexicon does: hòa, hoàn, thủy, quý. */
export function withTone(syllable: string, tone: Tone): string {
  const [, onset = "", vowels, coda = ""] = AROUND_VOWELS.exec(withoutTones(syllable)) ?? []
  if (!vowels) return syllable
  const cut = toneCarrier(vowels, coda !== "") + 1
  const marked = vowels.slice(0, cut) + TONE_FACTS[tone].mark + vowels.slice(cut)
  return (onset + marked + coda).normalize("NFC")
}

/** What a tone key of the letter bar does to the text typed so far. */
export function withToneOnLastSyllable(text: string, tone: Tone): string {
  return text
    .normalize("NFC")
    .replace(/[\p{Script=Latin}\p{M}]+(?=\s*$)/u, (syllable) => withTone(syllable, tone))
}

import { toneOf, withTone } from "./tones"

/** Zero-width characters and the soft hyphen, which come along with pasted text. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g
const ASCII = /^[ -~]*$/

/** Evens out width, Unicode form and spaces, and reads the Icelandic Ð as Đ. Keeps case. */
export function tidy(text: string): string {
  const even = ASCII.test(text)
    ? text
    : text.replace(INVISIBLE, "").normalize("NFKC").replace(/[ÐƉ]/g, "Đ").replace(/[ðɖ]/g, "đ")
  return even.replace(/\s+/g, " ").trim()
}

/** Lower case without any mark: Cảm ơn becomes cam on. */
export function plain(text: string): string {
  const lower = text.toLowerCase()
  if (ASCII.test(lower)) return lower
  return lower
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/đ/g, "d")
}

/** Takes composed (NFC) text. */
export function syllablesOf(word: string): string[] {
  return word.match(/[\p{Script=Latin}\d]+/gu) ?? []
}

/** Moves the tone mark to where the lexicon puts it: hoà becomes hòa. */
export function placeTone(syllable: string): string {
  return ASCII.test(syllable) ? syllable : withTone(syllable, toneOf(syllable))
}

/** The same for spellings that readers take as one headword: hoà and hòa, kĩ and kỹ. Keeps case. */
export function headwordKey(headword: string): string {
  return syllablesOf(headword)
    .map((syllable) =>
      placeTone(syllable)
        .normalize("NFD")
        .replace(/^(qu|[^aeiouy]+)y(?=\p{M}?$)/iu, "$1i"),
    )
    .join(" ")
}

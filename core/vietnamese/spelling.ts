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

export function syllablesOf(word: string): string[] {
  return word.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
}

/** One form for the spellings that readers take as the same: hoà and hòa, kĩ and kỹ. */
export function canonicalSyllable(syllable: string): string {
  const lower = syllable.toLowerCase()
  const placed = ASCII.test(lower) ? lower : withTone(lower, toneOf(lower))
  return placed
    .normalize("NFD")
    .replace(/^(qu|[^aeiouy]+)y(?=[\u0300-\u036f]?$)/, "$1i")
    .normalize("NFC")
}

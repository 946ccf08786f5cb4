import { toKana } from "wanakana"

import { isHiragana } from "./kana"

// biome-ignore format: a table
const LONG_VOWELS: Record<string, string> = {
  ā: "aa", â: "aa", ī: "ii", î: "ii", ū: "uu", û: "uu", ē: "ei", ê: "ei", ō: "ou", ô: "ou",
}
/** Spares most Vietnamese the conversion: other letters, or consonants that no mora joins. */
const NOT_ROMAJI =
  /[^a-z'’āâīîūûēêōô -]|[lqx]|c(?![ch])|[gkpt]h|tr|ng(?![aiueoyāâīîūûēêōô])|[bcdfgjkmprstvwyz] /

/**
 * Hepburn, Kunrei or keyboard romaji as hiragana, or undefined if the text is none of them.
 * `unfinished` is set where consonants at the end still wait for their vowel.
 */
export function readRomaji(text: string): { kana: string; unfinished: boolean } | undefined {
  const lower = text.toLowerCase().replace(/[.,!?]/g, "")
  if (NOT_ROMAJI.test(lower)) return undefined
  const spelled = lower
    .replace(/[āâīîūûēêōô]/g, (vowel) => LONG_VOWELS[vowel] ?? vowel)
    .replace(/oh(?![aiueoy])/g, "ou")
    .replace(/tch/g, "cch")
    .replace(/dzu/g, "zu")
    .replace(/m(?=[bmp])|nn(?![aiueoy])|n[ ’-]/g, "n'")
    .replace(/ /g, "")
  const converted = toKana(spelled)
  const kana = converted.replace(/[a-z]{1,2}$/, "")
  return isHiragana(kana) ? { kana, unfinished: kana !== converted } : undefined
}

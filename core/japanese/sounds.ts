/** Kana as bare sounds and back. Unlike romaji, ti is ティ and not チ; N is ン and Q is ッ. */
import { toKatakana, toRomaji } from "wanakana"

// biome-ignore format: a table
const MORA_SOUNDS: Record<string, string> = {
  ん: "N", っ: "Q", ー: "", し: "si", ふ: "hu", いぇ: "ye",
  うぁ: "wa", うぃ: "wi", うぇ: "we", うぉ: "wo",
}
// biome-ignore format: a table
const KEYBOARD_SPELLINGS: Record<string, string> = {
  N: "n'", Q: "xtu", ti: "texi", tu: "toxu", di: "dexi", du: "doxu", nyi: "ni",
}
const moraSounds = new Map(Object.entries(MORA_SOUNDS))

function soundOf(mora: string): string {
  const [first = "", small = ""] = mora
  if (!/[ぁぃぅぇぉ]/.test(small) && !/[てでふゔ]./.test(mora)) return toRomaji(mora)
  // A small vowel replaces the one before it (フォ), except where it adds a glide (クァ).
  const consonant = toRomaji(first).slice(0, /[くぐあいえお]/.test(first) ? undefined : -1)
  return consonant + (first === "に" ? "y" : "") + toRomaji(small)
}

export function kanaToSounds(hiragana: string): string {
  return hiragana.replace(/[んっー]|[ぁ-ゖ][ぁぃぅぇぉゃゅょ]?/g, (mora) => {
    const sound = moraSounds.get(mora) ?? soundOf(mora)
    moraSounds.set(mora, sound)
    return sound
  })
}

/** A `-` lengthens the vowel before it. */
export function soundsToKatakana(sounds: string): string {
  return toKatakana(
    sounds.replace(/[NQ]|[td][iu]|nyi/g, (sound) => KEYBOARD_SPELLINGS[sound] ?? sound),
  )
}

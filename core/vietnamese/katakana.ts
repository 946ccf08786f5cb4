import { soundsToKatakana } from "@/core/japanese/sounds"
import { CODAS_HEARD, hearings, ONSETS_HEARD, VOWELS_HEARD } from "./heard-as"
import { asSpoken, type Syllable } from "./syllable"

function usual(row: string): string {
  return hearings(row)[0]?.sound ?? ""
}

function rimeSounds({ glide, vowel, coda }: Syllable): string {
  const sound = glide && vowel === "iê" && coda ? "e" : usual(VOWELS_HEARD[vowel])
  if (!coda && sound.length > 1) return `${sound[0]}a`
  if (!coda) return glide ? sound : `${sound}-`
  if (coda === "w" && (vowel === "a" || vowel === "e")) return `${sound}o`
  const offglide = vowel === "a" && (coda === "nh" || coda === "ch") ? "i" : ""
  return sound + offglide + usual(CODAS_HEARD[coda])
}

function glideSound({ onset, glide, vowel }: Syllable): string {
  if (!glide) return ""
  return onset !== "k" && ["a", "ă", "e"].includes(vowel) ? "o" : "u"
}

/** The nearest katakana to the Hanoi sound, as phrase books write it. */
export function toKatakanaHint(written: Syllable): string {
  const syllable = asSpoken(written, "hanoi")
  const onset = usual(ONSETS_HEARD[syllable.onset])
  return soundsToKatakana(onset + glideSound(syllable) + rimeSounds(syllable))
}

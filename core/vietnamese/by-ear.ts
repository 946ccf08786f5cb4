/** Works back from katakana to the Vietnamese sounds that it could stand for. */
import { kanaToSounds } from "@/core/japanese/sounds"
import { CODAS_HEARD, GLIDE_HEARD, hearings, ONSETS_HEARD, VOWELS_HEARD } from "./heard-as"
import { CODAS, ONSETS, type Syllable, VOWELS } from "./syllable"

interface Step {
  sound: string
  code: string
  oddness: number
}

const GLIDE_CODE = "+"
/** A word may hold about one unusual hearing a syllable. */
const ODDNESS_ALLOWED = { base: 2, perSyllable: 1 }

function codeOf<T>(all: readonly T[], part: T): string {
  return String.fromCharCode(97 + all.indexOf(part))
}

function stepsOf<T extends string>(all: readonly T[], heard: Record<T, string>): Step[] {
  return all.flatMap((part) =>
    hearings(heard[part]).map(([sound, oddness]) => ({ sound, oddness, code: codeOf(all, part) })),
  )
}

function withGlides(vowels: Step[]): Step[] {
  const glided = hearings(GLIDE_HEARD).flatMap(([sound, oddness]) =>
    vowels.map((vowel) => ({
      sound: sound + vowel.sound,
      oddness: oddness + vowel.oddness,
      code: GLIDE_CODE + vowel.code,
    })),
  )
  return [...vowels, ...glided]
}

/** The steps that may apply before each letter. Silent ones, under "", apply before any. */
function byNextLetter(steps: Step[]): Map<string, Step[]> {
  const letters = new Set(steps.map(({ sound }) => sound.charAt(0)))
  return new Map(
    [...letters].map((letter) => [
      letter,
      steps.filter(({ sound }) => !sound || sound[0] === letter),
    ]),
  )
}

const PARTS = [
  stepsOf(ONSETS, ONSETS_HEARD),
  withGlides(stepsOf(VOWELS, VOWELS_HEARD)),
  stepsOf(CODAS, CODAS_HEARD),
].map(byNextLetter)

/** A code for the syllable's sounds, tone aside. A word's key is its syllables' keys, joined. */
export function soundKey({ onset, glide, vowel, coda }: Syllable): string {
  const glideCode = glide ? GLIDE_CODE : ""
  return codeOf(ONSETS, onset) + glideCode + codeOf(VOWELS, vowel) + codeOf(CODAS, coda)
}

/**
 * The sound keys that the hiragana could stand for, each with how unusual that hearing is.
 * `beginsWord` cuts off readings that no word starts with, which would otherwise be countless.
 */
export function soundKeysOf(
  kana: string,
  beginsWord: (key: string) => boolean,
): Map<string, number> {
  const sounds = kanaToSounds(kana)
  const found = new Map<string, number>()

  function follow(at: number, part: number, key: string, oddness: number): void {
    const syllables = Math.floor(part / PARTS.length)
    if (at === sounds.length && part % PARTS.length === 0) {
      found.set(key, Math.min(oddness, found.get(key) ?? oddness))
      return
    }
    const allowed = ODDNESS_ALLOWED.base + ODDNESS_ALLOWED.perSyllable * (syllables + 1)
    const steps = PARTS[part % PARTS.length]
    for (const step of steps?.get(sounds.charAt(at)) ?? steps?.get("") ?? []) {
      if (oddness + step.oddness > allowed || !sounds.startsWith(step.sound, at)) continue
      const longer = key + step.code
      if (beginsWord(longer))
        follow(at + step.sound.length, part + 1, longer, oddness + step.oddness)
    }
  }

  if (sounds) follow(0, 0, "", 0)
  return found
}

/** Works back from kana to the Vietnamese words that it could stand for. */
import { kanaToSounds } from "@/core/japanese/sounds"
import {
  CODAS_HEARD,
  GLIDE_HEARD,
  type Hearing,
  hearings,
  ONSETS_HEARD,
  VOWELS_HEARD,
} from "./heard-as"
import { syllablesOf } from "./spelling"
import { asSpoken, parseSyllable } from "./syllable"

/** A tree of words by their sounds: onset, glide, vowel and coda, syllable after syllable. */
interface Node<T> {
  heardAs: Hearing[]
  next: Node<T>[]
  values: T[] | undefined
}

/**
 * The finder gives each value that the hiragana fits, with how unusual that hearing is, up to
 * `mostOddness`. Words with a foreign spelling are left out.
 */
export function createEarFinder<T>(
  values: readonly T[],
  textOf: (value: T) => string,
): (hiragana: string, mostOddness: number) => Map<T, number> {
  const rows = [ONSETS_HEARD, VOWELS_HEARD, CODAS_HEARD].flatMap(Object.values).concat(GLIDE_HEARD)
  const byRow = new Map(rows.map((row) => [row, hearings(row)]))
  const bySyllable = new Map<string, Hearing[][]>()

  function soundsOf(text: string): Hearing[][] {
    const known = bySyllable.get(text)
    if (known) return known
    const written = parseSyllable(text)
    const parts = written && asSpoken(written, "hanoi")
    const sounds = parts
      ? [
          ONSETS_HEARD[parts.onset],
          parts.glide ? GLIDE_HEARD : "",
          VOWELS_HEARD[parts.vowel],
          CODAS_HEARD[parts.coda],
        ]
          .filter(Boolean)
          .map((row) => byRow.get(row) ?? [])
      : []
    bySyllable.set(text, sounds)
    return sounds
  }

  const root: Node<T> = { heardAs: [], next: [], values: undefined }
  for (const value of values) {
    const syllables = syllablesOf(textOf(value)).map(soundsOf)
    if (syllables.some((sounds) => sounds.length === 0)) continue
    let node = root
    for (const sounds of syllables) {
      for (const heardAs of sounds) {
        let child = node.next.find((other) => other.heardAs === heardAs)
        if (!child) {
          child = { heardAs, next: [], values: undefined }
          node.next = node.next.concat(child)
        }
        node = child
      }
    }
    node.values = [...(node.values ?? []), value]
  }

  return (hiragana, mostOddness) => {
    const sounds = kanaToSounds(hiragana)
    const found = new Map<T, number>()
    const reached = sounds ? [{ node: root, at: 0, oddness: 0 }] : []
    for (const { node, at, oddness } of reached) {
      if (at === sounds.length) {
        for (const value of node.values ?? [])
          found.set(value, Math.min(oddness, found.get(value) ?? oddness))
      }
      for (const child of node.next) {
        for (const heard of child.heardAs) {
          const sum = oddness + heard.oddness
          if (sum <= mostOddness && sounds.startsWith(heard.sound, at)) {
            reached.push({ node: child, at: at + heard.sound.length, oddness: sum })
          }
        }
      }
    }
    return found
  }
}

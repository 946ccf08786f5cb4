import type { SearchReply } from "@/core/dictionary/schema"

const LETTERS = "A-Za-zÀ-ÖØ-öø-ưẠ-ỹ"
const PHRASE = new RegExp(`([${LETTERS}]+(?:[ -][${LETTERS}]+)*)`)
const SYLLABLE = new RegExp(`([${LETTERS}]+)`)
/** Syllables sent on each side of a tapped one: enough to find the word that it belongs to. */
const CONTEXT = 6

/** A tapped syllable, as its place among the syllables of the words around it. */
export interface Tap {
  phrase: string
  syllable: number
}

/** Gives each piece of a text its offset, which tells apart two that read the same. */
export function placed<Piece extends { text: string }>(
  pieces: Piece[],
): (Piece & { at: number })[] {
  let end = 0
  return pieces.map((piece) => {
    end += piece.text.length
    return { ...piece, at: end - piece.text.length }
  })
}

/** Cuts any text into pieces that join back to it. Each Vietnamese syllable can be tapped. */
export function tappablePieces(text: string): { text: string; tap: Tap | null }[] {
  return text
    .normalize()
    .split(PHRASE)
    .flatMap((run, runIndex) => {
      if (runIndex % 2 === 0) return [{ text: run, tap: null }]
      const parts = run.split(SYLLABLE)
      return parts.map((part, index) => {
        const from = Math.max(1, index - 2 * CONTEXT)
        const phrase = parts.slice(from, index + 2 * CONTEXT + 1).join("")
        return { text: part, tap: index % 2 ? { phrase, syllable: (index - from) / 2 } : null }
      })
    })
    .filter((piece) => piece.text)
}

/** The entry of the word that holds a tapped syllable, in the search reply for its phrase. */
export function tappedEntry({ segments, results }: SearchReply, syllable: number): string | null {
  const [best] = results
  if (best?.match === "exact" || best?.match === "spelling") return best.id
  let passed = 0
  for (const segment of segments ?? []) {
    passed += (segment.text.split(SYLLABLE).length - 1) / 2
    if (passed > syllable) return segment.entry_id
  }
  return null
}

import type { Word } from "@/core/dictionary/word"

export interface Candidate {
  word: Word
  cost: number
  senseIndex?: number
}
export interface Piece extends Candidate {
  end: number
}

const LONGEST_PIECE = 14
/** More than any word's rarity, so that fewer and longer words win. */
const PIECE_COST = 70

/**
 * The cheapest words that, end to end, make up text that has no spaces; none if no words do.
 * `skipCost` is the price of leaving the character at a place out.
 */
export function cheapestCover(
  length: number,
  candidatesFor: (start: number, end: number) => readonly Candidate[],
  skipCost: (at: number) => number = () => Number.POSITIVE_INFINITY,
): Piece[] {
  const best: ({ cost: number; pieces: Piece[] } | undefined)[] = [{ cost: 0, pieces: [] }]
  for (let start = 0; start < length; start++) {
    const before = best[start]
    for (let end = start + 1; before && end <= Math.min(length, start + LONGEST_PIECE); end++) {
      const skip = end === start + 1 ? [undefined] : []
      for (const found of [...skip, ...candidatesFor(start, end)]) {
        const cost =
          before.cost + (found ? PIECE_COST + found.cost + found.word.rarity : skipCost(start))
        if (cost >= (best[end]?.cost ?? Number.POSITIVE_INFINITY)) continue
        best[end] = { cost, pieces: found ? [...before.pieces, { ...found, end }] : before.pieces }
      }
    }
  }
  return best[length]?.pieces ?? []
}

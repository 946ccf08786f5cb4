/** Splits Vietnamese text into words, by the cheapest path through every headword that it holds. */
import {
  differences,
  hasMarks,
  type Letters,
  MISSING_MARK,
  toLetters,
  WRONG,
} from "@/core/vietnamese/letters"
import { syllablesOf } from "@/core/vietnamese/spelling"
import { displayGloss } from "./entry-fields"
import type { Segment } from "./schema"
import type { Spelling, Word } from "./word"

/** A stretch of the text: a word, or with no word a name, a number or punctuation. */
export interface Span {
  start: number
  end: number
  word?: Word
}

/** How unlikely a word is after another, as a negative logarithm. */
export type Surprise = (word: Word, previous: Word | undefined) => number
type Splitter = (text: string, surprise: Surprise, isProofread?: boolean) => Span[]

interface Node {
  next?: Map<string, Node>
  endings: { word: Word; syllables: Letters[]; isName: boolean }[]
}
interface Token extends Span {
  letters: Letters
  isCapital: boolean
  /** Has a capital that the start of a sentence does not explain. */
  isName: boolean
}
interface Path {
  cost: number
  from: number
  to: number
  word?: Word
  before?: Path
}

const TOKEN = /\d+(?:[.,:/]\d+)+|[\p{Script=Latin}\d]+|[^\s\p{Script=Latin}\d]+/gu
const SENTENCE_BREAK = /[^\p{Script=Latin}\d,;]$/u
const COST = { unknown: 20, unmarkedInMarkedText: 7, nameInLowerCase: 4 }
/** About 85% of written syllables carry a mark; below this share the writer is leaving them out. */
const MARKED_SHARE = 0.5

function startsWithCapital(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase()
}

function tokenize(text: string, known: Map<string, Letters>): Token[] {
  let opensSentence = true
  const tokens = Array.from(text.matchAll(TOKEN), ({ 0: piece, index }): Token => {
    const isCapital = startsWithCapital(piece)
    const isName = isCapital && !opensSentence
    opensSentence = !known.has(piece) && SENTENCE_BREAK.test(piece)
    const letters = known.get(piece) ?? toLetters(piece)
    return { start: index, end: index + piece.length, letters, isCapital, isName }
  })
  const isHeading = tokens.every((token) => token.isCapital || !/^[a-z]/.test(token.letters.key))
  return isHeading ? tokens.map((token) => ({ ...token, isName: false })) : tokens
}

/** Joins the syllables of an unknown name, such as Nguyễn Văn An. */
function toSpans(last: Path, tokens: Token[]): Span[] {
  const spans: Span[] = []
  let name: Span | undefined
  for (let path = last; path.before; path = path.before) {
    const first = tokens[path.from] as Token
    const span = { start: first.start, end: (tokens[path.to - 1] as Token).end, word: path.word }
    if (name && !path.word && first.isCapital) name.start = span.start
    else spans.push(span)
    name = !path.word && first.isName ? spans[spans.length - 1] : undefined
  }
  return spans.reverse()
}

function extend(
  paths: Path[],
  to: number,
  word: Word | undefined,
  extra: number,
  surprise: Surprise,
): Path {
  const best: Path = { cost: Number.POSITIVE_INFINITY, from: 0, to, word, before: undefined }
  for (const before of paths) {
    const cost = before.cost + extra + (word ? surprise(word, before.word) : 0)
    if (cost >= best.cost) continue
    best.cost = cost
    best.from = before.to
    best.before = before
  }
  return best
}

/** In proofread text, such as our examples, a syllable without marks is never taken for another. */
export function createSplitter(spellings: readonly Spelling[]): Splitter {
  const root: Node = { endings: [] }
  const known = new Map<string, Letters>()
  for (const { word, text } of spellings) {
    let node = root
    const syllables = syllablesOf(text).map((syllable) => {
      const letters = known.get(syllable) ?? toLetters(syllable)
      known.set(syllable, letters)
      const child = node.next?.get(letters.key) ?? { endings: [] }
      node.next = (node.next ?? new Map()).set(letters.key, child)
      node = child
      return letters
    })
    node.endings.push({ word, syllables, isName: startsWithCapital(text) })
  }

  return (text, surprise, isProofread = false) => {
    const tokens = tokenize(text, known)
    const spelled = tokens.filter((token) => token.letters.key)
    const isMarked =
      isProofread ||
      spelled.filter((token) => hasMarks(token.letters)).length > spelled.length * MARKED_SHARE
    const paths: Path[][] = [[{ cost: 0, from: 0, to: 0 }], ...tokens.map(() => [])]

    tokens.forEach((first, from) => {
      const arrivals = paths[from] ?? []
      paths[from + 1]?.push(extend(arrivals, from + 1, undefined, COST.unknown, surprise))
      let node = root.next?.get(first.letters.key)
      for (let to = from + 1; node; node = node.next?.get(tokens[to++]?.letters.key ?? "")) {
        for (const { word, syllables, isName } of node.endings) {
          const unlike = syllables.reduce(
            (sum, letters, at) => sum | differences((tokens[from + at] as Token).letters, letters),
            0,
          )
          if (unlike & (isProofread ? WRONG | MISSING_MARK : WRONG)) continue
          if (first.isName && !isName && syllables.length === 1) continue
          const extra =
            (unlike && isMarked ? COST.unmarkedInMarkedText * syllables.length : 0) +
            (isName && !first.isCapital ? COST.nameInLowerCase : 0)
          paths[to]?.push(extend(arrivals, to, word, extra, surprise))
        }
      }
    })
    const cheapest = extend(
      paths[tokens.length] ?? [],
      tokens.length,
      undefined,
      0,
      surprise,
    ).before
    return cheapest ? toSpans(cheapest, tokens) : []
  }
}

export function toSegment(text: string, { start, end, word }: Span, senseIndex = 0): Segment {
  const gloss = word?.entry.senses[senseIndex]?.glosses[0]
  return {
    text: text.slice(start, end),
    entry_id: word?.entry.id ?? null,
    gloss: gloss ? displayGloss(gloss) : null,
  }
}

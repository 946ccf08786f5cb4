/** Learns how common each word is, and what follows what, from the lexicon's own examples. */
import type { Surprise } from "./splitter"
import type { Word } from "./word"

/** Uses credited to a word of each level before any is counted. */
const ASSUMED_USES = { 1: 8, 2: 3, 3: 1, 4: 0.5, 5: 0.25 }
/** How much of a word's likelihood comes from the word before it. */
const CONTEXT_SHARE = 0.4
/** Each word of a path costs this much more, so that a compound beats its syllables. */
const WORD_COST = 2
/** Frequency moves a word's rarity by up to two levels: this much each time its uses halve. */
const FREQUENCY_RARITY = { most: 20, perHalving: 2.5 }

const SYLLABLE_OR_SIGN = /[a-zà-ỹ\d]+|[^\s-]/g

interface Node {
  word: Word | undefined
  next: Map<string, Node> | undefined
}

function piecesOf(text: string): string[] {
  return text.toLowerCase().match(SYLLABLE_OR_SIGN) ?? []
}

/** Examples are proofread, so the longest headword at each place will do, at a fraction of the time. */
function createLongestMatch(words: readonly Word[]): (example: string) => (Word | undefined)[] {
  const root: Node = { word: undefined, next: undefined }
  for (const word of words) {
    let node = root
    for (const piece of piecesOf(word.entry.vi)) {
      const child = node.next?.get(piece) ?? { word: undefined, next: undefined }
      node.next = (node.next ?? new Map()).set(piece, child)
      node = child
    }
    if (!node.word || word.entry.vi === word.entry.vi.toLowerCase()) node.word = word
  }
  return (example) => {
    const pieces = piecesOf(example)
    const found: (Word | undefined)[] = []
    for (let start = 0; start < pieces.length; start++) {
      let longest: Word | undefined
      let node: Node | undefined = root
      for (let at = start; node && at < pieces.length; at++) {
        node = node.next?.get(pieces[at] as string)
        if (!node?.word) continue
        longest = node.word
        start = at
      }
      found.push(longest)
    }
    return found
  }
}

function usesOf({ translations, entry }: Word): number {
  return translations.length + entry.senses.length
}

export function rarityOfUses(uses: number): number {
  return Math.max(0, FREQUENCY_RARITY.most - FREQUENCY_RARITY.perHalving * Math.log2(1 + uses))
}

/** Completes each word's `rarity` and `translations`, and returns the model that splits sentences. */
export function learnUsage(words: readonly Word[]): Surprise {
  const wordsIn = createLongestMatch(words)

  const pairs = new Map<number, number>()
  const pairOf = (first: Word, second: Word): number => first.index * words.length + second.index

  let total = 0
  for (const owner of words) {
    total += ASSUMED_USES[owner.entry.level]
    for (const sense of owner.entry.senses) {
      let previous: Word | undefined
      for (const word of wordsIn(sense.example_vi)) {
        if (word) {
          total++
          if (word !== owner) word.translations.push(sense.example_ja)
          const pair = previous && pairOf(previous, word)
          if (pair !== undefined) pairs.set(pair, (pairs.get(pair) ?? 0) + 1)
        }
        previous = word
      }
    }
  }

  for (const word of words) word.rarity += rarityOfUses(word.translations.length)

  return (word, previous) => {
    const alone = (usesOf(word) + ASSUMED_USES[word.entry.level]) / total
    const together = previous && pairs.get(pairOf(previous, word))
    const inContext = together ? together / (usesOf(previous) + 1) : 0
    return WORD_COST - Math.log((1 - CONTEXT_SHARE) * alone + CONTEXT_SHARE * inContext)
  }
}

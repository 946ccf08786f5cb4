/** Learns how common each word is, and what follows what, from the lexicon's own examples. */
import type { Splitter, Surprise } from "./splitter"
import type { Word } from "./word"

/** Uses credited to a word of each level before any is counted. */
const ASSUMED_USES = [0, 8, 3, 1, 0.5, 0.25]
/** How much of a word's likelihood comes from the word before it. */
const CONTEXT_SHARE = 0.4
/** Each word of a path costs this much more, so that a compound beats its syllables. */
const WORD_COST = 2
/** Frequency moves a word's rarity by up to two levels: this much each time its uses halve. */
const FREQUENCY_RARITY = { most: 20, perHalving: 2.5 }

/** Adds each word's frequency to its `rarity`, and returns the model that splits sentences. */
export function learnUsage(words: readonly Word[], split: Splitter): Surprise {
  const uses = new Uint32Array(words.length)
  const usesElsewhere = new Uint32Array(words.length)
  const pairs = new Map<number, number>()
  const pairOf = (first: Word, second: Word): number => first.index * words.length + second.index
  const assumed = (word: Word): number => ASSUMED_USES[word.entry.level] ?? 1
  const assumedTotal = words.reduce((sum, word) => sum + assumed(word), 0)
  const byLevel: Surprise = (word) => WORD_COST - Math.log(assumed(word) / assumedTotal)

  let total = assumedTotal
  for (const owner of words) {
    for (const sense of owner.entry.senses) {
      let previous: Word | undefined
      for (const { word } of split(sense.example_vi, byLevel, true)) {
        if (word) {
          total++
          uses[word.index] = (uses[word.index] ?? 0) + 1
          if (word !== owner) usesElsewhere[word.index] = (usesElsewhere[word.index] ?? 0) + 1
          if (previous)
            pairs.set(pairOf(previous, word), (pairs.get(pairOf(previous, word)) ?? 0) + 1)
        }
        previous = word
      }
    }
  }

  for (const word of words) {
    const doublings = Math.log2(1 + (usesElsewhere[word.index] ?? 0))
    word.rarity += Math.max(0, FREQUENCY_RARITY.most - FREQUENCY_RARITY.perHalving * doublings)
  }

  return (word, previous) => {
    const alone = ((uses[word.index] ?? 0) + assumed(word)) / total
    const together = previous && pairs.get(pairOf(previous, word))
    const inContext = together ? together / ((uses[previous.index] ?? 0) + 1) : 0
    return WORD_COST - Math.log((1 - CONTEXT_SHARE) * alone + CONTEXT_SHARE * inContext)
  }
}

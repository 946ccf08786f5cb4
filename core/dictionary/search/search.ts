/** Decides which readings of a query to try. Costlier guesses run only when little else fits. */
import { toRomaji } from "wanakana"

import { MAX_QUERY_LENGTH, type SearchReply, type Segment } from "@/core/dictionary/schema"
import { type Span, toSegment } from "@/core/dictionary/splitter"
import type { Spelling, Word } from "@/core/dictionary/word"
import { foldJapanese, hasJapanese, isHiragana } from "@/core/japanese/kana"
import { readRomaji } from "@/core/japanese/romaji"
import { decodeKeystrokes } from "@/core/vietnamese/keystrokes"
import { toLetters } from "@/core/vietnamese/letters"
import { tidy } from "@/core/vietnamese/spelling"
import { Hits, TIER } from "./hits"
import { JapaneseIndex } from "./japanese"
import { SoundIndex } from "./sound"
import { VietnameseIndex } from "./vietnamese"

const FEW_HITS = 5
const INPUT_METHODS = ["telex", "vni"] as const
/** Words up to this level, side by side, are likelier a phrase than a slip for some other word. */
const PLAIN_PHRASE_LEVEL = 2
const HAS_LATIN = /[a-zà-ỹ]/i

export function createSearch(
  words: readonly Word[],
  spellings: readonly Spelling[],
  split: (text: string) => Span[],
): (query: string, limit: number) => SearchReply {
  const hits = new Hits(words)
  const vietnamese = new VietnameseIndex(spellings)
  const japanese = new JapaneseIndex(words)
  const sounds = new SoundIndex(spellings)

  function findRomaji(text: string): boolean {
    const romaji = readRomaji(text)
    if (!romaji) return false
    const { kana, unfinished } = romaji
    let fits = false
    if (!unfinished) {
      fits = japanese.findReading(hits, kana, "romaji", TIER.romaji)
      fits = japanese.findInflected(hits, kana, TIER.prefix, "romaji") || fits
      if (hits.size === 0) sounds.find(hits, kana, TIER.slip)
    }
    if (hits.size < FEW_HITS && kana.length > 2) japanese.findReadingStarts(hits, kana, "romaji")
    return fits
  }

  function findSentence(text: string): Segment[] | undefined {
    const spans = split(text)
    const pieces = spans.filter(({ start, end }) => HAS_LATIN.test(text.slice(start, end)))
    const known = spans.flatMap(({ word }) => word ?? [])
    const isPlain = pieces.every(({ word }) => word && word.entry.level <= PLAIN_PHRASE_LEVEL)
    const isUnexplained = hits.size === 0
    known.forEach((word, place) => {
      // In the sentence's order, not by rarity.
      hits.add(
        word,
        "sentence",
        (isPlain ? TIER.plainPhrase : TIER.sentence) - word.rarity + place / known.length,
      )
    })
    const isSentence = known.length > 1 || (isUnexplained && known.length > 0 && spans.length > 1)
    return isSentence ? spans.map((span) => toSegment(text, span)) : undefined
  }

  function findLatin(text: string): Segment[] | undefined {
    const typed = toLetters(text)
    if (!typed.key) return undefined
    const isWord = vietnamese.findWhole(hits, typed, text)
    let fits = isWord
    for (const method of INPUT_METHODS) {
      for (const decoded of decodeKeystrokes(text.toLowerCase(), method)) {
        fits = vietnamese.findDecoded(hits, toLetters(decoded), method) || fits
      }
    }
    vietnamese.findStarting(hits, typed)
    vietnamese.findInside(hits, typed)
    if (!isWord || text.includes(" ")) vietnamese.findAfterClassifier(hits, typed)
    if (/^[ -~]+$/.test(text)) japanese.findWhole(hits, foldJapanese(text), text)
    const isRomaji = findRomaji(text)
    vietnamese.findSoundAlikes(hits, typed)
    if (fits) return undefined
    if (!isRomaji || hits.size < FEW_HITS) vietnamese.findSlips(hits, typed)
    return /[^\p{L}\p{N}]/u.test(text) ? findSentence(text) : undefined
  }

  function findJapanese(text: string): boolean {
    const key = foldJapanese(text)
    const isKana = isHiragana(key)
    let fits = japanese.findWhole(hits, key, text)
    fits = japanese.findInflected(hits, key) || fits
    fits = japanese.findOrigin(hits, key) || fits
    fits ||= isKana
      ? japanese.findReading(hits, key, "meaning", TIER.inflected)
      : japanese.findRespelled(hits, key)
    if (isKana && /[ァ-ヺ]/.test(text)) sounds.find(hits, key, TIER.romaji)
    else if (isKana && !fits) sounds.find(hits, key, TIER.inside)
    japanese.findParts(hits, key)
    if (isKana && (key.length === 1 || hits.size === 0))
      japanese.findReadingStarts(hits, key, "meaning_part")
    return hits.size > 0
  }

  function find(text: string): Segment[] | undefined {
    if (!hasJapanese(text)) return findLatin(text)
    if (findJapanese(text)) return undefined
    // A Japanese keyboard turns typed khong into kほんg.
    const isHalfConverted =
      /^[a-zぁ-ゖ ]+$/.test(text) && /[a-z]/.test(text) && !/[aeiou]/.test(text)
    const segments = HAS_LATIN.test(text)
      ? findLatin(isHalfConverted ? toRomaji(text) : text)
      : undefined
    if (hits.size === 0) japanese.findWords(hits, foldJapanese(text))
    return segments
  }

  return (query, limit) => {
    if (query.length > MAX_QUERY_LENGTH) {
      throw new RangeError(`A query may have up to ${MAX_QUERY_LENGTH} characters`)
    }
    hits.clear()
    const segments = find(tidy(query))
    const reply = { results: hits.results(limit), total: hits.size }
    return segments ? { ...reply, segments } : reply
  }
}

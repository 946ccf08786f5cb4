/** Decides which readings of a query to try. Wilder guesses run only when little else fits. */
import { toRomaji } from "wanakana"

import { MAX_QUERY_LENGTH, type SearchReply, type Segment } from "@/core/dictionary/schema"
import { type Span, toSegment } from "@/core/dictionary/splitter"
import type { Spelling, Word } from "@/core/dictionary/word"
import { foldJapanese, hasJapanese, hasKatakana, isHiragana } from "@/core/japanese/kana"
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
const LATIN = /[A-Za-zÀ-ỹ]/
const NO_NAME_OR_NUMBER = /^(?!\p{Lu}\p{Ll})[A-Za-zÀ-ỹ]/u
const ONLY_ASCII = /^[ -~]+$/
const SEPARATOR = /[^A-Za-zÀ-ỹ\d]/

/** What a Japanese keyboard makes of typed Vietnamese: khong comes out as kほんg. */
const HALF_CONVERTED = /^[b-df-hj-np-tv-zぁ-ゖ ]+$/

export function createSearch(
  words: readonly Word[],
  spellings: readonly Spelling[],
  split: (text: string) => Span[],
): (query: string, limit: number) => SearchReply {
  const hits = new Hits(words)
  const vietnamese = new VietnameseIndex(spellings)
  const japanese = new JapaneseIndex(words)
  const sounds = new SoundIndex(spellings)
  const beginsWord = (text: string): boolean => vietnamese.beginsWord(text)

  function findRomaji(text: string): void {
    const romaji = readRomaji(text)
    if (!romaji) return
    const { kana, unfinished } = romaji
    // Romaji for one word is seldom spaced, whereas "ha n" is on its way to Hà Nội.
    if (!unfinished) japanese.findRomaji(hits, kana, text.includes(" ") ? TIER.remote : TIER.romaji)
    if (!unfinished && hits.size === 0) sounds.find(hits, kana, TIER.remote)
    if (hits.size < FEW_HITS && kana.length > 2 && !text.includes(" "))
      japanese.findReadingStarts(hits, kana, "romaji")
  }

  /** Splits whichever reading of the query leaves the fewest syllables unknown. */
  function findSentence(readings: string[]): Segment[] | undefined {
    const [best] = readings
      .filter((text) => SEPARATOR.test(text))
      .map((text) => {
        const spans = split(text)
        const unknown = spans.filter(
          ({ word, start, end }) => !word && NO_NAME_OR_NUMBER.test(text.slice(start, end)),
        )
        return { text, spans, unknown: unknown.length }
      })
      .sort((a, b) => a.unknown - b.unknown)
    if (!best) return undefined

    const known = best.spans.filter((span): span is Required<Span> => span.word !== undefined)
    const isPlain =
      best.unknown === 0 && known.every(({ word }) => word.entry.level <= PLAIN_PHRASE_LEVEL)
    // One known word beside an unknown one is more likely a slip or an unfinished word.
    const fewestWords = hits.size === 0 || best.unknown === 0 ? 1 : 2
    const isSentence = best.spans.length > 1 && known.length >= fewestWords
    hits.addInOrder(known, isPlain ? TIER.plainPhrase : TIER.sentence)
    return isSentence ? best.spans.map((span) => toSegment(best.text, span)) : undefined
  }

  function findLatin(text: string): Segment[] | undefined {
    const typed = toLetters(text)
    if (!typed.key) return undefined
    const readings = [text]
    const isWord = vietnamese.findWhole(hits, typed, text)
    let fits = isWord
    for (const method of INPUT_METHODS) {
      for (const decoded of decodeKeystrokes(text.toLowerCase(), method, beginsWord)) {
        fits = vietnamese.findDecoded(hits, toLetters(decoded), method) || fits
        if (isMostlyKeystrokes(text, decoded)) readings.push(decoded)
      }
    }
    vietnamese.findStarting(hits, typed)
    vietnamese.findInside(hits, typed)
    if (!isWord || text.includes(" ")) vietnamese.findAfterClassifier(hits, typed)
    if (ONLY_ASCII.test(text)) fits = japanese.findWhole(hits, foldJapanese(text), text) || fits
    findRomaji(text)
    vietnamese.findSoundAlikes(hits, typed, fits)
    if (fits) return undefined
    vietnamese.findSlips(hits, typed)
    if (hits.size === 0 && !SEPARATOR.test(text)) readings.push(vietnamese.withSpaces(typed, text))
    return findSentence(readings)
  }

  function findJapanese(text: string, key: string): void {
    const isKana = isHiragana(key)
    let fits = japanese.findWhole(hits, key, text)
    fits = japanese.findInflected(hits, key, text) || fits
    fits = japanese.findOrigin(hits, key) || fits
    fits ||= isKana
      ? japanese.findReading(hits, key, "meaning", TIER.inflected)
      : japanese.findRespelled(hits, key)
    if (isKana && hasKatakana(text)) {
      const tier = japanese.isLoanword(key, text) ? TIER.soundOfLoanword : TIER.sound
      sounds.find(hits, text, tier, fits)
    } else if (isKana && !fits) sounds.find(hits, text, TIER.wrongMarks)
    japanese.findParts(hits, key)
    if (isKana && (key.length === 1 || hits.size === 0))
      japanese.findReadingStarts(hits, key, "meaning_part")
  }

  function find(text: string): Segment[] | undefined {
    if (!hasJapanese(text)) return findLatin(text)
    const key = foldJapanese(text)
    findJapanese(text, key)
    if (hits.size > 0) return undefined
    const segments = LATIN.test(text)
      ? findLatin(HALF_CONVERTED.test(text) ? toRomaji(text) : text)
      : undefined
    const isKatakana = isHiragana(key) && !/[ぁ-ゖ]/.test(text)
    if (hits.size === 0) hits.addInOrder(japanese.wordsIn(key, isKatakana), TIER.sentence)
    if (hits.size === 0 && isKatakana) hits.addInOrder(sounds.wordsIn(key), TIER.sentence)
    return segments
  }

  return (query, limit) => {
    if (query.length > MAX_QUERY_LENGTH) {
      throw new RangeError(`A query may have up to ${MAX_QUERY_LENGTH} characters`)
    }
    hits.clear()
    const segments = find(tidy(query))
    const reply: SearchReply = { results: hits.results(limit), total: hits.size }
    if (segments) reply.segments = segments
    return reply
  }
}

/** One odd word, such as a foreign name, does not make a sentence Telex. */
function isMostlyKeystrokes(text: string, decoded: string): boolean {
  const typed = text.toLowerCase().split(" ")
  const changed = decoded.split(" ").filter((syllable, index) => syllable !== typed[index])
  return typed.length > 1 && changed.length * 2 >= typed.length
}

import { toIpa } from "@/core/vietnamese/ipa"
import { toKatakanaHint } from "@/core/vietnamese/katakana"
import { syllablesOf } from "@/core/vietnamese/spelling"
import { parseSyllable } from "@/core/vietnamese/syllable"
import { withoutTones } from "@/core/vietnamese/tones"
import type { EntryDetail, Segment, WordLink } from "./schema"
import { type Span, toSegment } from "./splitter"
import { addTo, type Groups, groupBy, NONE } from "./tables"
import { commonestFirst, type Word } from "./word"

const MOST_WORDS_PER_KANJI = 12

function toLink({ summary: { id, vi, ja } }: Word): WordLink {
  return { id, vi, ja }
}

function pronounce(headword: string): EntryDetail["pronunciation"] {
  const texts = syllablesOf(headword)
  const syllables = texts.flatMap((text) => parseSyllable(text) ?? [])
  // An abbreviation such as CA is spelled out, not read as a syllable.
  if (syllables.length < texts.length || /\p{Lu}{2}/u.test(headword)) return null
  return {
    hanoi: syllables.map((syllable) => toIpa(syllable, "hanoi")).join(" "),
    saigon: syllables.map((syllable) => toIpa(syllable, "saigon")).join(" "),
    katakana: syllables.map(toKatakanaHint).join("・"),
  }
}

/** What lies between words, names and punctuation included, becomes one segment. */
function exampleSegments(text: string, spans: Span[], owner: Word, senseIndex: number): Segment[] {
  const segments: Segment[] = []
  let start = 0
  for (const span of spans.filter(({ word }) => word)) {
    if (span.start > start) segments.push(toSegment(text, { start, end: span.start }))
    segments.push(toSegment(text, span, span.word === owner ? senseIndex : 0))
    start = span.end
  }
  if (start < text.length) segments.push(toSegment(text, { start, end: text.length }))
  return segments
}

export function createEntryPages(
  words: readonly Word[],
  findHeadword: (vi: string) => Word | undefined,
  splitExample: (text: string) => Span[],
): (word: Word) => EntryDetail {
  const ranked = [...words].sort(commonestFirst)
  const byPlain = groupBy(ranked, ({ summary }) => summary.vi_plain)
  const byKanji: Groups<Word> = new Map()
  for (const word of ranked) {
    for (const kanji of new Set(word.entry.origin)) if (kanji !== "-") addTo(byKanji, kanji, word)
  }

  function resolve(headwords: string[]): WordLink[] {
    return headwords.flatMap((vi) => findHeadword(vi) ?? []).map(toLink)
  }

  function otherTones({ summary }: Word): Word[] {
    const own = summary.vi.toLowerCase()
    return (byPlain.get(summary.vi_plain) ?? NONE).filter(({ entry }) => {
      const other = entry.vi.toLowerCase()
      return other !== own && withoutTones(other) === withoutTones(own)
    })
  }

  return (word) => {
    const { entry, summary } = word
    const origin = [...(entry.origin ?? "")]
    return {
      ...entry,
      ...summary,
      senses: summary.senses.map((sense, index) => ({
        ...sense,
        segments: exampleSegments(sense.example_vi, splitExample(sense.example_vi), word, index),
        links: {
          classifiers: resolve(sense.classifiers),
          counterparts: resolve(sense.counterparts),
        },
      })),
      syllables: syllablesOf(entry.vi).map((text, index) => {
        const sharing = byKanji.get(origin[index] ?? "")
        return {
          text,
          tone: parseSyllable(text)?.tone ?? null,
          kanji: (sharing && origin[index]) ?? null,
          same_kanji: (sharing ?? NONE)
            .filter((other) => other !== word)
            .slice(0, MOST_WORDS_PER_KANJI)
            .map(toLink),
        }
      }),
      pronunciation: [entry.vi, ...entry.also].map(pronounce).find(Boolean) ?? null,
      links: {
        related: resolve(entry.related),
        opposite: resolve(entry.opposite),
        other_tones: otherTones(word).map(toLink),
      },
    }
  }
}

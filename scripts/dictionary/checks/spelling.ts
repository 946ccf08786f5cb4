import type { LexiconEntry } from "@/core/dictionary/schema"
import { headwordKey, placeTone, plain, syllablesOf } from "@/core/vietnamese/spelling"
import { parseSyllable } from "@/core/vietnamese/syllable"
import type { Fault } from "./fault"

/** c, g and ng are written k, gh and ngh before e, ê, i and y, and only there; yê needs no onset. */
const MISSPELLED = /^(?:c[eiy]|c(?:o[ae]|u[ey])|n?ge|ngi|(?:k|n?gh)[aou]|ie|[^aeiouy]+ye)/
const TAKES_Y = /^(?:[hklmt]|qu)[iy]$/

function isVietnamese(syllable: string): boolean {
  const parts = parseSyllable(syllable)
  if (!parts || MISSPELLED.test(plain(syllable))) return false
  const endsInStop = ["p", "t", "c", "ch"].includes(parts.coda)
  return !endsInStop || parts.tone === "sac" || parts.tone === "nang"
}

function syllableFaults(syllable: string): Fault[] {
  const lower = syllable.toLowerCase()
  if (!isVietnamese(lower)) {
    return [{ cause: `"${syllable}" is not a Vietnamese syllable`, exception: `loanword ${lower}` }]
  }
  const placed = placeTone(syllable)
  return placed === syllable ? [] : [{ cause: `"${syllable}" is spelled "${placed}" here` }]
}

function sinoVietnameseFaults({ vi, origin }: LexiconEntry): Fault[] {
  const kanji = [...(origin ?? "")]
  return syllablesOf(vi).flatMap((syllable, index) => {
    const letters = plain(syllable)
    if ((kanji[index] ?? "-") === "-" || !/^(?:qu|[^aeiouy]+)[iy]$/.test(letters)) return []
    const wanted = TAKES_Y.test(letters) ? "y" : "i"
    if (letters.endsWith(wanted)) return []
    return {
      cause: `the Sino-Vietnamese "${syllable}" takes ${wanted}`,
      exception: `spelling ${vi.toLowerCase()}`,
    }
  })
}

/** Names, numbers, letters, and loanwords that are headwords too, may stand in any example. */
export function createSpellingCheck(
  entries: readonly LexiconEntry[],
): (entry: LexiconEntry) => Fault[] {
  const listed = entries
    .flatMap(({ vi, also }) => [vi, ...also])
    .flatMap((vi) => syllablesOf(vi.toLowerCase()))
  const loanwords = new Set([...new Set(listed)].filter((syllable) => !isVietnamese(syllable)))
  const headwords = new Set(entries.map(({ vi }) => syllablesOf(vi.toLowerCase()).join(" ")))
  const byKey = new Map([...headwords].map((vi) => [headwordKey(vi), vi]))

  function exampleFaults(example: string): Fault[] {
    const syllables = syllablesOf(example)
    return syllables.flatMap((syllable, index) => {
      const pair = syllables
        .slice(index, index + 2)
        .map(placeTone)
        .join(" ")
        .toLowerCase()
      const usual = headwords.has(pair) ? undefined : byKey.get(headwordKey(pair))
      if (usual)
        return { cause: `"${pair}" is spelled "${usual}" here`, exception: `spelling ${pair}` }
      const isName = /\p{Lu}/u.test(syllable) && !isVietnamese(syllable)
      const isExempt =
        isName || syllable.length === 1 || /\p{N}/u.test(syllable) || loanwords.has(syllable)
      return isExempt ? [] : syllableFaults(syllable)
    })
  }

  return (entry) => [
    ...syllablesOf(entry.vi)
      .filter((syllable) => !/^[\p{Lu}\d]+$/u.test(syllable))
      .flatMap(syllableFaults),
    ...sinoVietnameseFaults(entry),
    ...entry.senses.flatMap((sense) => exampleFaults(sense.example_vi)),
  ]
}

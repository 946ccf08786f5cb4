import { groupBy, PrefixTable } from "@/core/dictionary/tables"
import type { Spelling } from "@/core/dictionary/word"
import { soundKey, soundKeysOf } from "@/core/vietnamese/by-ear"
import { syllablesOf } from "@/core/vietnamese/spelling"
import { parseSyllable } from "@/core/vietnamese/syllable"
import type { Hits } from "./hits"

/** What each unusual hearing adds to a hit's cost. Ten is one level of rarity. */
const ODDNESS_COST = 14

/** Headwords by how they sound. Those with a foreign spelling are left out. */
export class SoundIndex {
  private readonly spellings: PrefixTable<Spelling>

  constructor(spellings: readonly Spelling[]) {
    const known = new Map<string, string>()
    function keyOfSyllable(text: string): string | undefined {
      if (!known.has(text)) {
        const syllable = parseSyllable(text)
        known.set(text, syllable ? soundKey(syllable) : "")
      }
      return known.get(text)
    }
    this.spellings = new PrefixTable(
      groupBy(spellings, ({ text }) => {
        const keys = syllablesOf(text).map(keyOfSyllable)
        return keys.includes("") ? null : keys.join("")
      }),
    )
  }

  find(hits: Hits, hiragana: string, tier: number): void {
    for (const [key, oddness] of soundKeysOf(hiragana, (start) =>
      this.spellings.hasPrefix(start),
    )) {
      for (const { word } of this.spellings.get(key))
        hits.add(word, "sound", tier + oddness * ODDNESS_COST)
    }
  }
}

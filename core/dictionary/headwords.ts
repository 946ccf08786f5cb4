import { differences, toLetters } from "@/core/vietnamese/letters"
import { tidy } from "@/core/vietnamese/spelling"
import type { LexiconEntry } from "./schema"
import { groupBy, NONE } from "./tables"
import { type Spelling, spellingsOf, toWord, type Word } from "./word"

/** Every headword that an entry names: related and opposite words, classifiers, counterparts. */
export function linksOf(entry: LexiconEntry): string[] {
  const ofSenses = entry.senses.flatMap((sense) => [...sense.classifiers, ...sense.counterparts])
  return [...entry.related, ...entry.opposite, ...ofSenses]
}

/**
 * Finds the word that a link or a course names: by its headword if that is spelled just so, and
 * otherwise in another case or spelling. Marks must all be there.
 */
export function createHeadwordFinder(
  spellings: readonly Spelling[],
): (vi: string) => Word | undefined {
  const byKey = groupBy(spellings, ({ key }) => key)
  return (vi) => {
    const text = tidy(vi)
    const letters = toLetters(text)
    const words = (byKey.get(letters.key) ?? NONE)
      .filter((spelling) => differences(letters, spelling) === 0)
      .map(({ word }) => word)
    return (
      words.find(({ entry }) => entry.vi === text) ??
      words.find(({ entry }) => entry.vi === text.toLowerCase()) ??
      words[0]
    )
  }
}

/** The same for checks, which need no more of a dictionary than this. */
export function createIdFinder(
  entries: readonly LexiconEntry[],
): (vi: string) => string | undefined {
  const find = createHeadwordFinder(entries.map(toWord).flatMap(spellingsOf))
  return (vi) => find(vi)?.entry.id
}

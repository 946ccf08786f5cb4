import type { LexiconEntry } from "@/core/dictionary/schema"
import { headwordKey, syllablesOf } from "@/core/vietnamese/spelling"
import type { Fault } from "./fault"

/** What may stand only once in the lexicon, each with the way to name it in a complaint. */
function claimsOf({ id, vi, also, senses }: LexiconEntry): [key: string, subject: string][] {
  const spaced = (text: string): string => ` ${syllablesOf(text.toLowerCase()).join(" ")} `
  const spellings = new Map([...also, vi].map((text) => [headwordKey(text), text]))
  return [
    [`id ${id}`, `the id ${id}`],
    ...[...spellings].map(([key, text]): [string, string] => [
      `${text === vi ? "headword" : "also"} ${key}`,
      `the spelling "${text}"`,
    ]),
    ...senses.flatMap(({ example_vi }): [string, string][] => [
      [`example ${spaced(example_vi)}`, `the example "${example_vi}"`],
      [`frame ${spaced(example_vi).replace(spaced(vi), " _ ")}`, `the frame of "${example_vi}"`],
    ]),
  ]
}

/** Blames the later of two entries, so call it once for each entry, in order. */
export function createRepeatCheck(): (entry: LexiconEntry) => Fault[] {
  const owners = new Map<string, LexiconEntry>()
  return (entry) =>
    claimsOf(entry).flatMap(([key, subject]) => {
      const owner = owners.get(key)
      if (owner) return { cause: `${subject} is also that of ${owner.id} "${owner.vi}"` }
      owners.set(key, entry)
      return []
    })
}

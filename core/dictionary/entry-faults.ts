import { placeTone, syllablesOf } from "@/core/vietnamese/spelling"
import { linksOf } from "./headwords"
import type { LexiconEntry } from "./schema"

const NEEDS_READING = /[\p{Script=Han}\p{Script=Latin}\p{N}]/u

function spaced(text: string): string {
  return ` ${syllablesOf(text.toLowerCase()).map(placeTone).join(" ")} `
}

/** What is wrong with an entry, by the rules that the files and the operator's corrections share. */
export function entryFaults(
  entry: LexiconEntry,
  idOf: (headword: string) => string | undefined,
): string[] {
  const faults: string[] = []
  for (const { example_vi, glosses } of entry.senses) {
    if (!spaced(example_vi).includes(spaced(entry.vi))) {
      faults.push(`the example "${example_vi}" does not hold the headword`)
    }
    for (const { text, reading } of glosses) {
      if (!reading && NEEDS_READING.test(text))
        faults.push(`the gloss "${text}" needs its reading in [ ]`)
    }
  }
  for (const link of new Set(linksOf(entry))) {
    if (!idOf(link)) faults.push(`the link "${link}" is not a headword`)
  }
  return faults
}

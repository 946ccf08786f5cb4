import { plain } from "@/core/vietnamese/spelling"
import { displayGloss } from "./entry-fields"
import type { DictEntry, LexiconEntry, LexiconSense, Sense } from "./schema"

/** Names each field, since the source may be a cached entry page, which holds many more. */
function toSense(sense: LexiconSense): Sense {
  return {
    ja: sense.glosses.map(displayGloss).join("、"),
    part_of_speech: sense.part_of_speech,
    example_vi: sense.example_vi,
    example_ja: sense.example_ja,
    glosses: sense.glosses,
    classifiers: sense.classifiers,
    region: sense.region,
    counterparts: sense.counterparts,
    registers: sense.registers,
  }
}

export function summarize(entry: LexiconEntry): DictEntry {
  const senses = entry.senses.map(toSense)
  const [first] = senses
  if (!first) throw new Error(`The entry ${entry.id} has no sense`)
  return {
    id: entry.id,
    vi: entry.vi,
    vi_plain: plain(entry.vi),
    ja: first.ja,
    part_of_speech: first.part_of_speech,
    example_vi: first.example_vi,
    example_ja: first.example_ja,
    level: entry.level,
    topics: entry.topics,
    kanji: entry.origin?.includes("-") ? null : entry.origin,
    senses,
  }
}

import { hanvietData } from "hanviet-pinyin-words"
import { Converter } from "opencc-js"

import type { LexiconEntry } from "@/core/dictionary/schema"
import { addTo, type Groups } from "@/core/dictionary/tables"
import { headwordKey, syllablesOf } from "@/core/vietnamese/spelling"
import type { Fault } from "./fault"

const fromTraditional = Converter({ from: "t", to: "jp" })
const fromTaiwanese = Converter({ from: "tw", to: "jp" })

/** The character itself and the forms that Japanese may give it. */
export function formsOf(character: string): string[] {
  return [character, fromTraditional(character), fromTaiwanese(character)]
}

/** `isInUse` tells everyday Japanese forms from the unofficial ones that OpenCC also offers. */
export function createKanjiCheck(
  isInUse: (kanji: string) => boolean,
): (entry: LexiconEntry) => Fault[] {
  const table: Groups<string> = new Map()
  for (const [character, byPinyin] of Object.entries(hanvietData)) {
    for (const form of new Set(formsOf(character))) {
      for (const reading of Object.values(byPinyin).flat()) addTo(table, form, reading)
    }
  }

  return ({ vi, origin }) =>
    [...(origin ?? "")].flatMap((kanji, index) => {
      if (kanji === "-") return []
      const syllable = syllablesOf(vi.toLowerCase())[index] ?? ""
      const modern = fromTraditional(kanji)
      if (modern !== kanji && isInUse(modern) && !isInUse(kanji)) {
        return { cause: `${kanji} is written ${modern} in Japanese`, exception: `form ${kanji}` }
      }
      const readings = [...new Set(table.get(kanji))]
      if (readings.map(headwordKey).includes(headwordKey(syllable))) return []
      const known =
        readings.length > 0 ? `reads ${kanji} as ${readings.join(", ")}` : `lacks ${kanji}`
      return {
        cause: `"${syllable}" is not confirmed: the reading table ${known}`,
        exception: `kanji ${kanji} ${syllable}`,
      }
    })
}

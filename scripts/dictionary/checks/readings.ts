import { promisify } from "node:util"
import kuromoji from "kuromoji"

import type { LexiconEntry } from "@/core/dictionary/schema"
import { addTo, type Groups, NONE } from "@/core/dictionary/tables"
import { foldJapanese, hasKanji } from "@/core/japanese/kana"
import type { Fault } from "./fault"

/** The tokenizer gives only its best guess; its word list, which it does not type, has them all. */
interface WordList {
  target_map: Record<number, number[]>
  getFeatures(id: number): string
}

const DICTIONARY_FOLDER = "node_modules/kuromoji/dict"
const READING_FEATURE = 8

/** The word list keeps old spellings, such as あづける. */
function fold(kana: string): string {
  return foldJapanese(kana).replace(/づ/g, "ず").replace(/ぢ/g, "じ")
}

/** Every word with a kanji, and its readings. People's names could be read any way at all. */
async function loadReadings(): Promise<Groups<string>> {
  const builder = kuromoji.builder({ dicPath: DICTIONARY_FOLDER })
  const tokenizer = await promisify(builder.build.bind(builder))()
  const list = tokenizer.token_info_dictionary as unknown as WordList
  const readings: Groups<string> = new Map()
  for (const id of Object.values(list.target_map).flat()) {
    const features = list.getFeatures(id).split(",")
    const [word = ""] = features
    if (hasKanji(word) && !features.includes("人名"))
      addTo(readings, word, fold(features[READING_FEATURE] ?? ""))
  }
  return readings
}

/** 試 is no word alone, but 試験 is しけん and 験 is けん, so 試 can be し. */
function addBoundReadings(readings: Groups<string>): void {
  const bound: [string, string][] = []
  for (const [word, wholes] of readings) {
    const [first = "", second = ""] = word
    if (word.length !== 2 || !hasKanji(first) || !hasKanji(second)) continue
    for (const whole of wholes) {
      for (let cut = 1; cut < whole.length; cut++) {
        const [head, tail] = [whole.slice(0, cut), whole.slice(cut)]
        if (readings.get(first)?.includes(head)) bound.push([second, tail])
        if (readings.get(second)?.includes(tail)) bound.push([first, head])
      }
    }
  }
  for (const [kanji, reading] of bound) {
    if (!readings.get(kanji)?.includes(reading)) addTo(readings, kanji, reading)
  }
}

/** Inside a compound a first kana may be voiced (箱, ばこ) and a last one clipped (学, がっ). */
function inCompounds(reading: string, isFirst: boolean, isLast: boolean): string[] {
  const voiced = ["\u3099", "\u309a"].map((mark) =>
    fold((reading.charAt(0) + mark + reading.slice(1)).normalize("NFC")),
  )
  const starts = isFirst ? [reading] : [reading, ...voiced]
  return isLast
    ? starts
    : starts.flatMap((start) => [start, start.replace(/(?<=.)[うきくちつ]$/, "っ")])
}

function canBeRead(readings: Groups<string>, text: string, reading: string, at = 0): boolean {
  if (at === text.length) return !reading
  const follows = (length: number, kana: string): boolean =>
    reading.startsWith(kana) && canBeRead(readings, text, reading.slice(kana.length), at + length)

  const latin = /^[A-Za-z\d][A-Za-z\d,. -]*/.exec(text.slice(at))?.[0]
  if (latin)
    return [...reading].some((_, last) => follows(latin.length, reading.slice(0, last + 1)))
  if (!hasKanji(text.charAt(at)) && follows(1, fold(text.charAt(at)))) return true
  for (let end = text.length; end > at; end--) {
    const word = text.slice(at, end)
    const known = [...new Set(readings.get(word === "々" ? text.charAt(at - 1) : word) ?? NONE)]
    const forms = new Set(known.flatMap((kana) => inCompounds(kana, at === 0, end === text.length)))
    if ([...forms].some((kana) => follows(end - at, kana))) return true
  }
  return false
}

/** Accepts any reading that the analyser's word list can put together, not only its likeliest. */
export async function createReadingCheck(): Promise<(entry: LexiconEntry) => Fault[]> {
  const readings = await loadReadings()
  addBoundReadings(readings)
  return (entry) =>
    entry.senses
      .flatMap((sense) => sense.glosses)
      .flatMap(({ text, spellings, reading }) =>
        [text, ...spellings]
          .filter((spelling) => reading && !canBeRead(readings, spelling, fold(reading)))
          .map((spelling) => ({
            cause: `the analyser cannot read ${spelling} as ${reading}`,
            exception: `reading ${spelling} ${reading}`,
          })),
      )
}

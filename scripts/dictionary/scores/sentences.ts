import type { Dictionary } from "@/core/dictionary/dictionary"
import { plain } from "@/core/vietnamese/spelling"
import { type Figure, readRows, shareOf } from "./reference"

interface Place {
  text: string
  start: number
  end: number
}

/** Counts places without spaces, on which the two splits may differ. */
function placesOf(pieces: string[]): Place[] {
  let end = 0
  return pieces.map((text) => {
    const start = end
    end += text.normalize("NFKC").replace(/\s/g, "").length
    return { text, start, end }
  })
}

/** Names, numbers and punctuation. A name has a capital that does not just open the sentence. */
function isAside({ text }: Place, index: number, all: Place[]): boolean {
  if (!/\p{L}/u.test(text) || /\d/.test(text)) return true
  const opens = !/[\p{L}\d,;]/u.test(all[index - 1]?.text ?? "")
  return /\p{Lu}/u.test(opens ? text.slice(1) : text)
}

function scoreSplitting(name: string, rows: string[][], split: (text: string) => string[]): Figure {
  const count = { both: 0, theirs: 0, ours: 0 }
  const misses: string[] = []
  for (const [text = "", words = ""] of rows) {
    const all = placesOf(words.split("|"))
    const aside = all.filter(isAside)
    const theirs = all.filter((place) => !aside.includes(place))
    const ours = placesOf(split(text)).filter(({ start, end }) =>
      theirs.some((word) => start < word.end && word.start < end),
    )
    for (const word of theirs) {
      if (ours.some(({ start, end }) => start === word.start && end === word.end)) count.both++
      else misses.push(word.text.toLowerCase())
    }
    count.theirs += theirs.length
    count.ours += ours.length
  }
  const [precision, recall] = [count.both / count.ours, count.both / count.theirs]
  const basis = `precision ${precision.toFixed(3)}, recall ${recall.toFixed(3)}`
  return {
    name,
    value: (2 * count.both) / (count.ours + count.theirs),
    target: 0.85,
    basis,
    misses,
  }
}

export function scoreSentences(folder: string, dictionary: Dictionary): Figure[] {
  const rows = readRows(folder, "sentences.tsv")
  const split = (text: string): string[] =>
    dictionary.search(text, 1).segments?.map((segment) => segment.text) ?? [text]
  const running = rows
    .flatMap(([, words = ""]) =>
      placesOf(words.split("|")).filter((...place) => !isAside(...place)),
    )
    .map(({ text }) => text.toLowerCase())
  return [
    scoreSplitting("Word splitting F1", rows, split),
    scoreSplitting("Word splitting F1, toneless", rows, (text) => split(plain(text))),
    shareOf(
      "Running words covered",
      0.92,
      running.length,
      running.filter((word) => !dictionary.byHeadword(word)),
    ),
  ]
}

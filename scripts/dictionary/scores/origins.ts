import type { Dictionary } from "@/core/dictionary/dictionary"
import { formsOf } from "@/scripts/dictionary/checks/kanji"
import { type Figure, readRows, shareOf } from "./reference"

function isSameWord(ours: string[], theirs: string[]): boolean {
  return (
    ours.length === theirs.length &&
    ours.every((kanji, at) =>
      formsOf(kanji).some((form) => formsOf(theirs[at] ?? "").includes(form)),
    )
  )
}

/** Of the reference's words that are headwords. One to which we give no kanji is a miss. */
export function scoreOrigins(folder: string, dictionary: Dictionary): Figure {
  const held = readRows(folder, "han-viet.tsv").filter(([vi = ""]) => dictionary.byHeadword(vi))
  const misses = held.flatMap(([vi = "", han = ""]) => {
    const ours = dictionary.byHeadword(vi)?.kanji ?? ""
    const agrees = han.split("|").some((theirs) => isSameWord([...ours], [...theirs]))
    return agrees ? [] : `${vi} has ${ours || "no kanji"}, not ${han}`
  })
  return shareOf("Sino-Vietnamese kanji", 0.95, held.length, misses)
}

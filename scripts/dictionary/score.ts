/** Scores the dictionary on the reference data that docs/dictionary.md lists. */
import { parseArgs } from "node:util"

import { createDictionary } from "@/core/dictionary/dictionary"
import { groupBy } from "@/core/dictionary/tables"
import { readLexicon } from "@/server/dictionary/lexicon-files"
import { scoreIpa } from "./scores/ipa"
import { scoreOrigins } from "./scores/origins"
import { scoreKeystrokes, scoreQueries } from "./scores/queries"
import { readRows } from "./scores/reference"
import { scoreSentences } from "./scores/sentences"
import { LEXICON_FOLDER, run } from "./script"

const DEFAULT_FOLDER = "../shared/data"

run(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { misses: { type: "boolean" } },
  })
  const folder = positionals[0] ?? DEFAULT_FOLDER
  const entries = readLexicon(LEXICON_FOLDER)
  const dictionary = createDictionary(entries)
  const figures = [
    scoreQueries(
      readRows(folder, "queries.tsv"),
      (query, limit) => dictionary.search(query, limit).results,
    ),
    ...scoreKeystrokes(folder),
    scoreIpa(folder, "hanoi"),
    scoreIpa(folder, "saigon"),
    ...scoreSentences(folder, dictionary),
    scoreOrigins(folder, dictionary),
  ]

  const falseFriends = entries.filter((entry) => entry.false_friend).length
  console.log(
    `Headwords: ${entries.length} (target 8500). False friends: ${falseFriends} (target 100).`,
  )
  for (const { name, value, target, basis, misses } of figures) {
    const verdict = `${value >= target ? "meets" : "MISSES"} ${(target * 100).toFixed(1)}%`
    console.log(
      `${name.padEnd(28)} ${(value * 100).toFixed(2).padStart(6)}%  ${verdict}  (${basis})`,
    )
    if (!values.misses) continue
    const commonestFirst = [...groupBy(misses, String)].sort(([, a], [, b]) => b.length - a.length)
    for (const [miss, times] of commonestFirst) console.log(`  ${times.length} × ${miss}`)
  }
})

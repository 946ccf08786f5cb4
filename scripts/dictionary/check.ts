/** Checks the whole lexicon, and prints the problems of the files named, or of all. */
import { existsSync } from "node:fs"
import { basename, join } from "node:path"

import { checkLexicon } from "./checks/check-lexicon"
import { LEXICON_FOLDER, run } from "./script"

run(async () => {
  // By name alone, so that a topic's exception list comes with its entries.
  const names = process.argv.slice(2).map((path) => `${basename(path, ".txt")}.txt`)
  const unknown = names.find((name) => !existsSync(join(LEXICON_FOLDER, name)))
  if (unknown) throw new Error(`${LEXICON_FOLDER} has no file ${unknown}`)

  const { problems, entries } = await checkLexicon(LEXICON_FOLDER)
  const shown = problems.filter(({ file }) => names.length === 0 || names.includes(basename(file)))
  for (const { text } of shown) console.log(text)
  const lastId = entries.reduce(
    (last, { id }) => Math.max(last, Number(/^d(\d+)$/.exec(id)?.[1] ?? 0)),
    0,
  )
  console.log(
    `Problems: ${shown.length}. Entries: ${entries.length}. Next free id: d${lastId + 1}.`,
  )
  if (shown.length > 0) process.exitCode = 1
})

/** Prints a random sample of entries to judge. The same seed and lexicon give the same sample. */
import { hash } from "node:crypto"

import { formatEntry } from "@/core/dictionary/lexicon-format"
import { readLexicon } from "@/server/dictionary/lexicon-files"
import { LEXICON_FOLDER, run } from "./script"

const COUNT = 300

run(async () => {
  const [seed, ...rest] = process.argv.slice(2)
  if (!seed || rest.length > 0) throw new Error("Give one seed: npm run dictionary:sample -- SEED")

  // Each id is hashed alone, so adding or moving entries does not reshuffle the others.
  const sample = readLexicon(LEXICON_FOLDER)
    .map((entry) => ({ entry, lot: hash("sha256", `${seed} ${entry.id}`, "buffer") }))
    .sort((a, b) => a.lot.compare(b.lot))
    .slice(0, COUNT)
  console.log(sample.map(({ entry }) => formatEntry(entry)).join("\n\n"))
})

/** Writes the list that the app searches offline. `unpackBasicWords` reads it. */
import { mkdirSync, writeFileSync } from "node:fs"
import { dirname } from "node:path"

import { packBasicWords } from "@/core/dictionary/basic-words"
import { readLexicon } from "@/server/dictionary/lexicon-files"
import { LEXICON_FOLDER } from "./script"

const OUTPUT = ".cache/basic-words.json"
const COUNT = 2000

const packed = packBasicWords(readLexicon(LEXICON_FOLDER), COUNT)
mkdirSync(dirname(OUTPUT), { recursive: true })
writeFileSync(OUTPUT, JSON.stringify(packed))
console.log(`Wrote the ${packed.length} most basic entries to ${OUTPUT}`)

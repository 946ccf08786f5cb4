import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { parseLexicon } from "@/core/dictionary/lexicon-format"
import type { LexiconEntry } from "@/core/dictionary/schema"

export function listTextFiles(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith(".txt"))
    .sort()
    .map((name) => join(folder, name))
}

/** Throws an error with one line for each fault: the file, its line and the cause. */
export function readLexiconFile(path: string): LexiconEntry[] {
  try {
    return parseLexicon(new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(path)))
  } catch (cause) {
    throw new Error(
      (cause as Error).message.replace(/^/gm, () => `${path}: `),
      { cause },
    )
  }
}

export function readLexicon(folder: string): LexiconEntry[] {
  return listTextFiles(folder).flatMap(readLexiconFile)
}

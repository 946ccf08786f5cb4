import { readFileSync } from "node:fs"
import { join } from "node:path"

import { entryFaults } from "@/core/dictionary/entry-faults"
import { createIdFinder } from "@/core/dictionary/headwords"
import type { LexiconEntry } from "@/core/dictionary/schema"
import { listTextFiles, readLexiconFile } from "@/server/dictionary/lexicon-files"
import type { Fault } from "./fault"
import { createKanjiCheck } from "./kanji"
import { createReadingCheck } from "./readings"
import { createRepeatCheck } from "./repeats"
import { createSpellingCheck } from "./spelling"

export interface Problem {
  file: string
  /** The file, the headword and the cause, on one line. */
  text: string
}

function readExceptions(folder: string): { file: string; line: string }[] {
  return listTextFiles(join(folder, "exceptions")).flatMap((file) =>
    readFileSync(file, "utf8")
      .normalize("NFC")
      .split("\n")
      .map((raw) => ({ file, line: raw.replace(/#.*/, "").replace(/\s+/g, " ").trim() }))
      .filter(({ line }) => line),
  )
}

async function createChecks(
  entries: LexiconEntry[],
): Promise<((entry: LexiconEntry) => Fault[])[]> {
  const idOf = createIdFinder(entries)
  const senses = entries.flatMap((entry) => entry.senses)
  const japanese = new Set(
    senses.map(({ example_ja, glosses }) => example_ja + glosses.map(({ text }) => text)).join(""),
  )
  return [
    (entry) => entryFaults(entry, idOf).map((cause) => ({ cause })),
    createRepeatCheck(),
    createSpellingCheck(entries),
    createKanjiCheck((kanji) => japanese.has(kanji)),
    await createReadingCheck(),
  ]
}

/** Checks a folder of lexicon files, with the lists in its `exceptions` folder. */
export async function checkLexicon(
  folder: string,
): Promise<{ problems: Problem[]; entries: LexiconEntry[] }> {
  const files = listTextFiles(folder).map((file) => ({ file, entries: readLexiconFile(file) }))
  const entries = files.flatMap((file) => file.entries)
  const checks = await createChecks(entries)
  const exceptions = readExceptions(folder)
  const accepted = new Set(exceptions.map(({ line }) => line))

  const faults = files.flatMap(({ file, entries }) =>
    entries.flatMap((entry) =>
      checks.flatMap((check) => check(entry)).map((fault) => ({ ...fault, file, entry })),
    ),
  )
  const needed = new Set(faults.map(({ exception }) => exception))
  const problems = [
    ...faults
      .filter(({ exception }) => !exception || !accepted.has(exception))
      .map(({ file, entry, cause, exception }) => ({
        file,
        text: `${file}: ${entry.vi}: ${cause}${exception ? ` (if right, list "${exception}")` : ""}`,
      })),
    ...exceptions
      .filter(({ line }) => !needed.has(line))
      .map(({ file, line }) => ({ file, text: `${file}: ${line}: no entry needs this exception` })),
  ]
  return { problems, entries }
}

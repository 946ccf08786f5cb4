import { writeFile } from "node:fs/promises"
import type { Command } from "commander"

import { storeCorrections } from "@/server/dictionary/lexicon"
import { exportSpreadsheet, importSpreadsheet } from "@/server/dictionary/spreadsheet"
import { OperatorError } from "@/server/operator-error"
import type { School } from "@/server/school"
import { readInput, withSchool } from "./context"

/** Never over an existing file, which may hold edits that are not imported yet. */
async function exportEntries({ lexicon }: School, file: string): Promise<string> {
  await writeFile(file, exportSpreadsheet(lexicon.entries), { flag: "wx" }).catch(
    (error: Error) => {
      throw new OperatorError(`Cannot write ${file}: ${error.message}`)
    },
  )
  return `Wrote ${lexicon.entries.length} entries to ${file}.`
}

export async function importEntries({ db, lexicon, now }: School, file: string): Promise<string> {
  const result = importSpreadsheet(await readInput(file), lexicon.entries)
  if (!result.ok) {
    const problems = result.problems.map(({ row, cause }) => `${file}, row ${row}: ${cause}`)
    throw new OperatorError([...problems, "Nothing was imported."].join("\n"))
  }
  if (result.entries.length > 0) await storeCorrections(db, result.entries, now())
  return `Entries changed or added: ${result.entries.length}.`
}

export function addDictionaryCommands(program: Command): void {
  const dictionary = program.command("dictionary").description("correct entries in a spreadsheet")
  dictionary
    .command("export <file>")
    .description("write every entry to a new CSV file, one row for each sense")
    .action((file: string) => withSchool((school) => exportEntries(school, file)))
  dictionary
    .command("import <file>")
    .description("take in the file's changed and new entries: all of them, or none")
    .action((file: string) => withSchool((school) => importEntries(school, file)))
}

import { asc } from "drizzle-orm"

import { createDictionary, type Dictionary } from "@/core/dictionary/dictionary"
import { formatEntry, parseLexicon } from "@/core/dictionary/lexicon-format"
import type { LexiconEntry } from "@/core/dictionary/schema"
import { iso } from "@/core/time/local-time"
import type { Db } from "@/server/db/database"
import { dictionaryCorrections } from "@/server/db/schema/study"
import { projectPath } from "@/server/project-path"
import { readLexicon } from "./lexicon-files"

/** The released entries under the operator's corrections, held in memory. */
export interface Lexicon {
  entries: LexiconEntry[]
  dictionary: Dictionary
  /** How many imports of corrections it holds. */
  imports: number
}

export async function openLexicon(db: Db): Promise<Lexicon> {
  const released = readLexicon(projectPath("content/dictionary"))
  const imports = await db
    .select()
    .from(dictionaryCorrections)
    .orderBy(asc(dictionaryCorrections.revision))
  const all = [...released, ...imports.flatMap((row) => parseLexicon(row.entries))]
  const entries = [...new Map(all.map((entry) => [entry.id, entry])).values()]
  return { entries, dictionary: createDictionary(entries), imports: imports.length }
}

/** Takes up corrections that the operator imported while this server ran. */
export async function refreshLexicon(school: { db: Db; lexicon: Lexicon }): Promise<void> {
  if ((await school.db.$count(dictionaryCorrections)) === school.lexicon.imports) return
  school.lexicon = await openLexicon(school.db)
}

export async function storeCorrections(
  db: Db,
  entries: LexiconEntry[],
  now: number,
): Promise<void> {
  await db
    .insert(dictionaryCorrections)
    .values({ entries: entries.map(formatEntry).join("\n\n"), created_at: iso(now) })
}

import { dictEntrySchema, type SearchReply, type SearchResult } from "@/core/dictionary/schema"

/** Keyed by an entry's senses, which are the same array until the lexicon is corrected. */
const rows = new WeakMap<object, Buffer>()

/** An entry's fields as JSON, without the closing brace. */
function openRow(result: SearchResult): Buffer {
  let bytes = rows.get(result.senses)
  if (!bytes) {
    bytes = Buffer.from(JSON.stringify(dictEntrySchema.parse(result)).slice(0, -1))
    rows.set(result.senses, bytes)
  }
  return bytes
}

/** Each entry is checked and encoded only once, since that takes far longer than searching. */
export function searchJson({ results, ...rest }: SearchReply): Buffer {
  const pieces: Buffer[] = []
  let joint = `${JSON.stringify(rest).slice(0, -1)},"results":[`
  for (const result of results) {
    pieces.push(Buffer.from(pieces.length > 0 ? `${joint},` : joint), openRow(result))
    joint = `,"match":"${result.match}","sense_index":${result.sense_index}}`
  }
  return Buffer.concat([...pieces, Buffer.from(`${joint}]}`)])
}

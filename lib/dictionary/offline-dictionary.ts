import basicWords from "@/.cache/basic-words.json"
import { DICTIONARY_ROUTES } from "@/core/contract/dictionary"
import type { ReplyOf, RequestOf } from "@/core/contract/routes"
import { unpackBasicWords } from "@/core/dictionary/basic-words"
import { createDictionary, type Dictionary } from "@/core/dictionary/dictionary"
import type { LexiconEntry } from "@/core/dictionary/schema"
import { cachedReply, cachedRequests } from "@/lib/storage/reply-cache"
import type { DictionaryRoute } from "./read-dictionary"

let basic: Map<string, LexiconEntry> | undefined
let built: { stamp: string; dictionary: Dictionary } | undefined

/** The server's own search code, over the basic words and the entries opened on this device. */
function dictionary(): Dictionary {
  basic ??= new Map(unpackBasicWords(basicWords).map((entry) => [entry.id, entry]))
  const opened = cachedRequests("entry").filter(({ params }) => !basic?.has(params.id))
  const stamp = String(opened.map(({ params }) => params.id).sort())
  if (built?.stamp !== stamp) {
    const extra = opened.flatMap((request) => cachedReply("entry", request) ?? [])
    built = { stamp, dictionary: createDictionary([...basic.values(), ...extra]) }
  }
  return built.dictionary
}

export const OFFLINE_REPLIES: {
  [Name in DictionaryRoute]: (request: RequestOf<Name>) => ReplyOf<Name> | undefined
} = {
  search({ query }) {
    const { q, limit } = DICTIONARY_ROUTES.search.query.parse(query)
    return dictionary().search(q, limit)
  },
  words: ({ query }) => dictionary().browse(DICTIONARY_ROUTES.words.query.parse(query)),
  dictionaryOverview: () => dictionary().overview(),
  entry: (request) => cachedReply("entry", request) ?? dictionary().entry(request.params.id),
}

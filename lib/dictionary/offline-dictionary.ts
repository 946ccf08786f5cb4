import basicWords from "@/.cache/basic-words.json"
import { DICTIONARY_ROUTES } from "@/core/contract/dictionary"
import type { ReplyOf, RequestOf } from "@/core/contract/routes"
import { unpackBasicWords } from "@/core/dictionary/basic-words"
import { createDictionary, type Dictionary } from "@/core/dictionary/dictionary"
import type { LexiconEntry } from "@/core/dictionary/schema"
import { cachedReplies, cachedReply, cacheStamp } from "@/lib/storage/reply-cache"
import type { DictionaryRoute } from "./read-dictionary"

let basic: LexiconEntry[] | undefined
let built: { stamp: string; dictionary: Dictionary } | undefined

/** The server's own search code, over the basic words and the entries opened on this device. */
function dictionary(): Dictionary {
  const stamp = cacheStamp("entry")
  if (built?.stamp !== stamp) {
    basic ??= unpackBasicWords(basicWords)
    const entries = [...basic, ...cachedReplies("entry")]
    built = { stamp, dictionary: createDictionary(entries) }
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

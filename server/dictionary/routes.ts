import type { DICTIONARY_ROUTES } from "@/core/contract/dictionary"
import { Refusal } from "@/core/contract/reasons"
import { MAX_QUERY_LENGTH } from "@/core/dictionary/schema"
import { found } from "@/server/db/rows"
import type { Handlers } from "@/server/http/handler"
import { searchJson } from "./search-json"

export const DICTIONARY_HANDLERS: Handlers<typeof DICTIONARY_ROUTES> = {
  search({ lexicon }, { query }) {
    if (query.q.length > MAX_QUERY_LENGTH) throw new Refusal("query_too_long")
    return searchJson(lexicon.dictionary.search(query.q, query.limit))
  },
  words: ({ lexicon }, { query }) => lexicon.dictionary.browse(query),
  dictionaryOverview: ({ lexicon }) => lexicon.dictionary.overview(),
  entry: ({ lexicon }, { params }) => found(lexicon.dictionary.entry(params.id)),
}

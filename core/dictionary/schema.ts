import { z } from "zod"

import { TONES } from "@/core/vietnamese/tones"

export const MAX_QUERY_LENGTH = 500
export const LEVELS = [1, 2, 3, 4, 5] as const

// biome-ignore format: one line a group of topics
export const TOPICS = [
  "greetings", "classroom", "pronouns", "family", "numbers", "time", "directions", "classifiers",
  "grammar", "food", "cooking", "shopping", "travel", "transport", "town", "home", "clothes",
  "body", "health", "school", "children", "office", "jobs", "factory", "it", "paperwork", "japan",
  "places", "nature", "animals", "farming", "people", "relationships", "feelings", "character",
  "thinking", "speech", "actions", "movement", "qualities", "manner", "concepts", "society",
  "politics", "law", "economy", "military", "science", "culture", "leisure",
] as const
export type Topic = (typeof TOPICS)[number]

// biome-ignore format: a short list
export const PARTS_OF_SPEECH = [
  "noun", "name", "verb", "adjective", "adverb", "auxiliary", "pronoun", "determiner", "number",
  "classifier", "preposition", "conjunction", "particle", "interjection", "affix", "phrase",
] as const
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number]

export const REGIONS = ["north", "south"] as const
export const REGISTERS = ["spoken", "formal", "literary", "rude"] as const

/** Why a result matched. */
export const MATCHES = [
  "exact", // the headword as typed
  "spelling", // another spelling of it: hoà, kĩ, cám ơn
  "toneless", // with marks or spaces left out
  "telex",
  "vni",
  "prefix", // the start of the headword
  "syllable", // its later syllables
  "classifier", // the noun after a classifier
  "marks", // the same letters with other marks
  "typo",
  "meaning", // a whole Japanese gloss, or its reading
  "meaning_part",
  "romaji",
  "inflected", // the dictionary form of the Japanese
  "kanji", // the Sino-Vietnamese origin
  "sound", // katakana by ear
  "sentence", // one word of a longer text
] as const
export type Match = (typeof MATCHES)[number]

const glossSchema = z.object({
  text: z.string(),
  /** Other usual spellings with the same reading. */
  spellings: z.array(z.string()),
  /** Null where the text is kana already. */
  reading: z.string().nullable(),
  /** Shown first, in brackets, and not read: 帽子を. */
  qualifier: z.string().nullable(),
})
export type Gloss = z.infer<typeof glossSchema>

const lexiconSenseSchema = z.object({
  part_of_speech: z.enum(PARTS_OF_SPEECH),
  glosses: z.array(glossSchema).min(1),
  example_vi: z.string(),
  example_ja: z.string(),
  classifiers: z.array(z.string()),
  /** Where this sense is said; `counterparts` is what the other region says. */
  region: z.enum(REGIONS).nullable(),
  counterparts: z.array(z.string()),
  registers: z.array(z.enum(REGISTERS)),
})
export type LexiconSense = z.infer<typeof lexiconSenseSchema>

/** An entry as its file holds it, with nothing derived. Links are headwords. */
const lexiconEntrySchema = z.object({
  id: z.string(),
  vi: z.string(),
  level: z.literal(LEVELS),
  topics: z.array(z.enum(TOPICS)).min(1),
  /** One kanji a syllable, with `-` for a native one. */
  origin: z.string().nullable(),
  senses: z.array(lexiconSenseSchema).min(1),
  also: z.array(z.string()),
  related: z.array(z.string()),
  opposite: z.array(z.string()),
  note: z.string().nullable(),
  false_friend: z.string().nullable(),
})
export type LexiconEntry = z.infer<typeof lexiconEntrySchema>

const senseSchema = lexiconSenseSchema.extend({ ja: z.string() })
export type Sense = z.infer<typeof senseSchema>

/** A row of a list. `ja`, the part of speech and the example are those of the first sense. */
export const dictEntrySchema = z.object({
  ...lexiconEntrySchema.pick({ id: true, vi: true, level: true, topics: true }).shape,
  ...senseSchema.pick({ ja: true, part_of_speech: true, example_vi: true, example_ja: true }).shape,
  vi_plain: z.string(),
  /** Null unless every syllable has one. */
  kanji: z.string().nullable(),
  senses: z.array(senseSchema),
})
export type DictEntry = z.infer<typeof dictEntrySchema>

/** A piece of a sentence. Punctuation, numbers and unknown words have no id and no gloss. */
const segmentSchema = z.object({
  text: z.string(),
  entry_id: z.string().nullable(),
  gloss: z.string().nullable(),
})
export type Segment = z.infer<typeof segmentSchema>

const searchResultSchema = dictEntrySchema.extend({
  match: z.enum(MATCHES),
  sense_index: z.number().int(),
})
export type SearchResult = z.infer<typeof searchResultSchema>

export const searchReplySchema = z.object({
  results: z.array(searchResultSchema),
  /** How many entries matched, before the limit. */
  total: z.number().int(),
  /** For a sentence: its words and punctuation, without the spaces. */
  segments: z.array(segmentSchema).optional(),
})
export type SearchReply = z.infer<typeof searchReplySchema>

export const wordsPageSchema = z.object({
  results: z.array(dictEntrySchema),
  total: z.number().int(),
  next: z.string().nullable(),
})
export type WordsPage = z.infer<typeof wordsPageSchema>

export const overviewSchema = z.object({
  total: z.number().int(),
  topics: z.array(z.object({ topic: z.enum(TOPICS), count: z.number().int() })),
  levels: z.array(z.object({ level: z.literal(LEVELS), count: z.number().int() })),
})
export type Overview = z.infer<typeof overviewSchema>

const wordLinkSchema = dictEntrySchema.pick({ id: true, vi: true, ja: true })
export type WordLink = z.infer<typeof wordLinkSchema>
const wordLinksSchema = z.array(wordLinkSchema)

const senseDetailSchema = senseSchema.extend({
  /** Their texts, spaces included, join to `example_vi`. */
  segments: z.array(segmentSchema),
  links: z.object({ classifiers: wordLinksSchema, counterparts: wordLinksSchema }),
})
export type SenseDetail = z.infer<typeof senseDetailSchema>

const syllableDetailSchema = z.object({
  text: z.string(),
  /** Null for a foreign spelling, such as taxi. */
  tone: z.enum(TONES).nullable(),
  kanji: z.string().nullable(),
  same_kanji: wordLinksSchema,
})

/** The entry page. It is also a whole LexiconEntry, so a cached one can be searched offline. */
export const entryDetailSchema = z.object({
  ...lexiconEntrySchema.shape,
  ...dictEntrySchema.shape,
  senses: z.array(senseDetailSchema).min(1),
  syllables: z.array(syllableDetailSchema),
  /** Null where a syllable has a foreign spelling, which the rules cannot read. */
  pronunciation: z
    .object({ hanoi: z.string(), saigon: z.string(), katakana: z.string() })
    .nullable(),
  links: z.object({
    related: wordLinksSchema,
    opposite: wordLinksSchema,
    /** Words that differ only in tone. */
    other_tones: wordLinksSchema,
  }),
})
export type EntryDetail = z.infer<typeof entryDetailSchema>

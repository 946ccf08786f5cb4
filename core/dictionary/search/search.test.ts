import fc from "fast-check"
import { describe, expect, test } from "vitest"

import { createDictionary } from "@/core/dictionary/dictionary"
import { MAX_QUERY_LENGTH, searchReplySchema } from "@/core/dictionary/schema"
import { SAMPLE_ENTRIES } from "@/core/dictionary/testing/sample-lexicon"

const { search, summary } = createDictionary(SAMPLE_ENTRIES)
const headwords = (query) => search(query, 20).results.map(({ vi }) => vi)
const split = (query) =>
  search(query, 20).segments?.map(({ text, entry_id }) =>
    entry_id ? summary(entry_id).vi : `?${text}`,
  )

test.each([
  [
    "exact",
    "cảm ơn",
    ["cảm ơn", "CẢM ƠN", " cảm　ơn! ", "cảm ơn".normalize("NFD"), "cảm\u200b ơn", "cảm ơnの意味"],
  ],
  ["exact", "đường", ["Ðường"]],
  ["spelling", "cảm ơn", ["cám ơn"]],
  ["spelling", "hòa bình", ["hoà bình"]],
  ["spelling", "kỹ sư", ["kĩ sư"]],
  ["toneless", "cảm ơn", ["cam on", "cảm on", "camon", "ｃａｍ　ｏｎ"]],
  ["toneless", "kỹ sư", ["kisu"]],
  ["telex", "đường", ["dduwowngf", "duongdwf", "DDuowfng"]],
  ["telex", "lịch sự", ["lichj suwj", "lichjsuwj", "lijch s"]],
  ["vni", "cảm ơn", ["ca3m o7n", "cam3on7"]],
  ["prefix", "hòa bình", ["hoa b", "hoà"]],
  ["syllable", "hòa bình", ["bình"]],
  ["marks", "cảm ơn", ["cảm ớn"]],
  ["typo", "du lịch", ["du rich", "zu rich", "du lihc", "du lch", "du licch", "du lish"]],
  ["typo", "trà", ["chà"]],
  ["typo", "lịch sự", ["rich xu"]],
  ["classifier", "bàn", ["cái bàn", "cai ban", "caiban"]],
  ["meaning", "bạn", ["友達", "ともだち", "トモダチ", "ﾄﾓﾀﾞﾁ", "友だち"]],
  ["meaning", "du lịch", ["旅行", "旅行する", "りょこう"]],
  ["meaning", "lịch sự", ["丁寧", "ていねい"]],
  ["meaning", "trà", ["茶"]],
  ["meaning", "taxi", ["タクシ-", "タクシ"]],
  ["meaning_part", "ban", ["委員", "員会", "いいん"]],
  ["romaji", "bàn", ["tsukue", "tukue", "tēburu"]],
  ["romaji", "du lịch", ["ryokou", "ryoko", "ryokō", "ryokoushimashita"]],
  ["inflected", "ăn", ["食べました", "たべたくなかった"]],
  ["inflected", "bàn", ["話しあいました"]],
  ["inflected", "cao", ["高くなかった"]],
  ["inflected", "mệt", ["疲れる", "疲れました"]],
  ["kanji", "cảm ơn", ["感恩"]],
  ["sound", "cảm ơn", ["カムオン", "カモン", "カム・オン", "かむおん", "kamuon"]],
  ["sound", "du lịch", ["ズーリック", "ユーリッチ"]],
  ["toneless", "phố", ["pほ"]],
])("finds by %s: %s", (match, vi, queries) => {
  for (const query of queries)
    expect(search(query, 1).results, query).toMatchObject([{ vi, match }])
})

describe("ranking", () => {
  test("puts the word as typed first, however rare, and then the common ones", () => {
    expect(headwords("ban").slice(0, 4)).toEqual(["ban", "bạn", "bàn", "bận"])
  })

  test("tells case apart, and i from y after a vowel", () => {
    for (const vi of ["anh", "Anh", "tai", "tay"]) expect(headwords(vi)[0]).toBe(vi)
  })

  test("prefers the word whose first gloss it is, and the northern of a pair", () => {
    expect(headwords("道")).toEqual(["đường", "phố"])
    expect(headwords("豚")).toEqual(["lợn", "heo"])
  })

  test("names the sense that matched", () => {
    expect(search("砂糖", 1).results).toMatchObject([{ vi: "đường", ja: "道", sense_index: 1 }])
  })

  test("counts past the limit, and a shorter list is the start of a longer one", () => {
    const [few, all] = [search("b", 2), search("b", 100)]
    expect(few).toEqual({ results: all.results.slice(0, 2), total: 4 })
  })
})

describe("sentences", () => {
  test.each(["Tôi ăn cơm", "toi an com", "TOI AN COM", "toi ăn com", "tooi awn cowm", "toiancom"])(
    "splits %s",
    (query) => {
      expect(split(query)).toEqual(["tôi", "ăn", "cơm"])
      expect(headwords(query)).toEqual(["tôi", "ăn", "cơm"])
    },
  )

  test("keeps compounds whole, and takes no name, number or sign for a word", () => {
    expect(split("Anh Cao Văn Tôi du lịch Anh 1.000 lần!")).toEqual([
      "anh",
      "?Cao Văn Tôi",
      "du lịch",
      "Anh",
      "?1.000",
      "?lần",
      "?!",
    ])
  })

  test("gives each word as typed, with its gloss", () => {
    expect(search("Cam on ban", 1).segments).toEqual([
      { text: "Cam on", entry_id: "d1", gloss: "ありがとう" },
      { text: "ban", entry_id: "d2", gloss: "友達" },
    ])
  })

  test.each(["cảm ơn", "hoa b", "du rich"])("does not split the one word %s", (query) => {
    expect(split(query)).toBeUndefined()
  })

  test("finds the words of a Japanese sentence, and of a phrase caught by ear", () => {
    expect(headwords("私はご飯を食べたい")).toEqual(["tôi", "cơm", "ăn"])
    expect(headwords("カムオンアイン")).toEqual(["cảm ơn", "anh"])
  })
})

describe("bad input", () => {
  test.each([
    "",
    "   ",
    "😀",
    "%",
    "_",
    "'\"",
    "<script>",
    ".*",
    "\\",
    "ー",
    "\ud800",
    "__proto__",
    "constructor",
  ])("finds nothing for %j", (query) => {
    expect(search(query, 20)).toEqual({ results: [], total: 0 })
  })

  test("takes the longest query and refuses a longer one", () => {
    expect(search("ban ".repeat(MAX_QUERY_LENGTH / 4), 1).segments).toHaveLength(
      MAX_QUERY_LENGTH / 4,
    )
    expect(() => search("a".repeat(MAX_QUERY_LENGTH + 1), 1)).toThrow("up to 500 characters")
  })

  test("answers any text in the contract's shape, whatever was asked before", () => {
    const mixed = fc.string({ unit: fc.constantFrom(..."aounwsdj6 ảơđカンーッたてるな食高(.") })
    fc.assert(
      fc.property(fc.oneof(mixed, fc.string({ unit: "binary" })), (query) => {
        const reply = search(query, 5)
        search("ban", 5)
        expect(searchReplySchema.parse(search(query, 5))).toEqual(reply)
      }),
      { seed: 1, numRuns: 500 },
    )
  })
})

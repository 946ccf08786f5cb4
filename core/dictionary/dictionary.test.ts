import { describe, expect, test } from "vitest"

import { createDictionary } from "./dictionary"
import { entryDetailSchema } from "./schema"
import { SAMPLE_ENTRIES } from "./testing/sample-lexicon"

const dictionary = createDictionary(SAMPLE_ENTRIES)
const page = (vi) => dictionary.entry(dictionary.byHeadword(vi).id)
const names = (rows) => rows.map(({ vi }) => vi)

test("a row has its first sense's fields, in clean text", () => {
  expect(dictionary.summary("d3")).toMatchObject({
    vi: "bàn",
    vi_plain: "ban",
    ja: "机、テーブル",
    part_of_speech: "noun",
    kanji: null,
  })
  expect(dictionary.summary("d9").ja).toBe("（物を数えて）〜個")
})

test("finds a headword in any case or spelling, but not without its marks", () => {
  const found = ["Cám ơn", "hoà bình", "Anh", "ANH", "cam on"].map(
    (vi) => dictionary.byHeadword(vi)?.vi,
  )
  expect(found).toEqual(["cảm ơn", "hòa bình", "Anh", "anh", undefined])
  expect([dictionary.entry("d0"), dictionary.summary("constructor")]).toEqual([
    undefined,
    undefined,
  ])
})

describe("an entry page", () => {
  test("splits an example into tappable words, glossing its own word in that sense", () => {
    expect(page("bàn").senses[1].segments).toEqual([
      { text: "Tôi", entry_id: "d6", gloss: "私" },
      { text: " ", entry_id: null, gloss: null },
      { text: "bàn", entry_id: "d3", gloss: "話し合う" },
      { text: " với chị Lan, lúc 10:30.", entry_id: null, gloss: null },
    ])
  })

  test("gives each syllable's tone, kanji and the words that share it", () => {
    expect(page("du lịch").syllables).toEqual([
      { text: "du", tone: "ngang", kanji: "遊", same_kanji: [] },
      {
        text: "lịch",
        tone: "nang",
        kanji: "歴",
        same_kanji: [{ id: "d15", vi: "lịch sự", ja: "丁寧な" }],
      },
    ])
    expect(page("tiếng Nhật")).toMatchObject({
      kanji: null,
      syllables: [{ kanji: null }, { kanji: "日" }],
    })
  })

  test("pronounces Vietnamese spellings and no others", () => {
    expect(page("cảm ơn").pronunciation).toEqual({
      hanoi: "kaːm˧˩˨ ʔəːn˧˧",
      saigon: "kaːm˨˩˦ ʔəːŋ˧˧",
      katakana: "カム・オン",
    })
    expect(page("taxi")).toMatchObject({ pronunciation: null, syllables: [{ tone: null }] })
  })

  test("resolves links, and lists words that differ in tone alone", () => {
    expect(names(page("bàn").links.other_tones)).toEqual(["bạn", "ban"])
    expect(names(page("bàn").senses[0].links.classifiers)).toEqual(["cái"])
    expect(names(page("lợn").senses[0].links.counterparts)).toEqual(["heo"])
    expect(names(page("cao").links.opposite)).toEqual(["thấp"])
    expect(names(page("ăn").links.related)).toEqual(["cơm"])
  })

  test("can be cached and searched beside other entries, replacing one with its id", () => {
    const cached = [page("bàn"), { ...page("cảm ơn"), level: 2 }].map((detail) =>
      entryDetailSchema.parse(JSON.parse(JSON.stringify(detail))),
    )
    const offline = createDictionary([SAMPLE_ENTRIES[0], ...cached])
    expect(offline.search("つくえ", 5)).toEqual(dictionary.search("つくえ", 5))
    expect([offline.overview().total, offline.summary("d1").level]).toEqual([2, 2])
  })
})

describe("browsing", () => {
  test("pages through every entry once, by level", () => {
    const seen = []
    let cursor = null
    do {
      const { results, next } = dictionary.browse({ cursor, limit: 4 })
      seen.push(...results)
      cursor = next
    } while (cursor)
    expect(names(seen).sort()).toEqual(names(SAMPLE_ENTRIES).sort())
    expect(seen.map(({ level }) => level)).toEqual(SAMPLE_ENTRIES.map(({ level }) => level).sort())
  })

  test("filters by any of an entry's topics and by level, as the overview counts", () => {
    expect(names(dictionary.browse({ topic: "food", limit: 9 }).results)).toEqual([
      "đường",
      "ăn",
      "cơm",
      "trà",
    ])
    expect(names(dictionary.browse({ topic: "body", level: 2, limit: 9 }).results)).toEqual(["tai"])
    expect(dictionary.overview().topics).toContainEqual({ topic: "food", count: 4 })
    expect(dictionary.overview().levels).toContainEqual({ level: 4, count: 1 })
  })

  test("ends at a cursor that it does not know", () => {
    expect(dictionary.browse({ cursor: "nonsense", limit: 9 })).toMatchObject({
      results: [],
      next: null,
    })
  })
})

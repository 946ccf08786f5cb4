import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, expect, test } from "vitest"

import { checkLexicon } from "./check-lexicon"

const LEXICON = `
@d1 học | 1 | school | 學
- verb | 勉強する[べんきゅうする] | Em học ở Tokyo. | 東京で学びます。
related: dạy
@d1 hoà | 3 | leisure | 平
- verb | 引き分ける | Hai đội thắng. | 両チームが勝った。
@d3 kỹ sư | 2 | jobs | 技師
- noun | 技師[ぎし]; 本箱[ほんばこ]; 今日[こんにち] | Bố là kỹ sư. | 父は技師です。
@d4 kĩ sư | 2 | jobs | 技師
- noun | エンジニア | Bố là kĩ sư. | 父はエンジニアです。
@d5 taxi | 1 | transport
- noun | タクシー | Taxi ngỉ rồi, màt quá. | タクシーは休みです。
`

const folder = mkdtempSync(join(tmpdir(), "lexicon-"))
afterAll(() => rmSync(folder, { recursive: true }))

test("names each fault, and nothing that is right or listed", async () => {
  mkdirSync(join(folder, "exceptions"))
  writeFileSync(join(folder, "a.txt"), LEXICON)
  writeFileSync(
    join(folder, "exceptions/a.txt"),
    "\ufeffloanword  taxi # French\r\nloanword pizza\r\n",
  )
  const { problems } = await checkLexicon(folder)
  expect(problems.map(({ text }) => text)).toEqual(
    [
      'a.txt: học: the link "dạy" is not a headword',
      "học: 學 is written 学",
      'học: the analyser cannot read 勉強する as べんきゅうする (if right, list "reading 勉強する べんきゅうする")',
      'hoà: the example "Hai đội thắng." does not hold',
      'hoà: the gloss "引き分ける" needs its reading',
      "hoà: the id d1 is also",
      'hoà: "hoà" is spelled "hòa"',
      "the reading table reads 平 as",
      'kĩ sư: the spelling "kĩ sư" is also that of d3',
      "kĩ sư: the frame of",
      'kĩ sư: the Sino-Vietnamese "kĩ" takes y',
      'taxi: "ngỉ" is not a Vietnamese syllable',
      'taxi: "màt" is not a Vietnamese syllable',
      "loanword pizza: no entry needs",
    ].map((part) => expect.stringContaining(part)),
  )
})

test("names the file and line that cannot be read", async () => {
  writeFileSync(join(folder, "b.txt"), "\n@d9 mèo | 7 | animals")
  await expect(checkLexicon(folder)).rejects.toThrow('b.txt: line 2: "7" is not a level')
})

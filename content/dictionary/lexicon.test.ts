import { expect, test } from "vitest"

import { checkLexicon } from "@/scripts/dictionary/checks/check-lexicon"
import { LEXICON_FOLDER } from "@/scripts/dictionary/script"

const { entries, problems } = await checkLexicon(LEXICON_FOLDER)

test("the lexicon passes the content check", () => {
  expect(problems.map(({ text }) => text)).toEqual([])
})

test("it has 8,500 headwords and explains 100 false friends", () => {
  expect(entries.length).toBeGreaterThanOrEqual(8500)
  expect(entries.filter((entry) => entry.false_friend).length).toBeGreaterThanOrEqual(100)
})

import { describe, expect, test } from "vitest"

import { createIdFinder } from "@/core/dictionary/headwords"
import { unitPages, unitWords } from "@/core/study/unit-text"
import { readLexicon } from "@/server/dictionary/lexicon-files"
import { readMaterials } from "@/server/materials/course-files"
import { projectPath } from "@/server/project-path"

const { courses, units } = readMaterials(projectPath("content/courses"))
const idOf = createIdFinder(readLexicon(projectPath("content/dictionary")))

test("there are six units on each subject, and two for each test level", () => {
  expect(
    courses.map((course) => [course.category, course.test_level, course.units.length]),
  ).toEqual([
    ["grammar", null, 6],
    ["conversation", null, 6],
    ["business", null, 6],
    ["kids", null, 6],
    ["test_prep", "pre6", 2],
    ["test_prep", "6", 2],
    ["test_prep", "5", 2],
    ["test_prep", "4", 2],
    ["test_prep", "3", 2],
  ])
})

test("grammar starts with sounds and tones", () => {
  expect(courses[0].units[0].title_ja).toContain("声調")
})

test("no id is used twice", () => {
  const ids = courses.flatMap((course) => [course, ...course.units]).map(({ id }) => id)
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([])
})

describe.each([...units.values()])("$title_ja", ({ body_md }) => {
  const pages = unitPages(body_md)
  const words = unitWords(body_md)

  test("has a goal, a dialogue, words, an explanation, practice and answers", () => {
    const headings = pages.map((page) => /^## (.+)\s+\S/.exec(page)?.[1])
    expect(headings).toEqual(["目標", "会話", "単語", "解説", "練習", "答え"])
    expect(pages[1].match(/^\*\*.+\*\*　`/gm).length).toSatisfy(
      (turns) => turns >= 8 && turns <= 12,
    )
  })

  test("lists 10 to 16 different words, all in the dictionary", () => {
    expect(words.length).toSatisfy((count) => count >= 10 && count <= 16)
    expect(new Set(words).size).toBe(pages[2].match(/^- /gm).length)
    expect(words.filter((word) => !idOf(word))).toEqual([])
  })
})

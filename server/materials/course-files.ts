import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import matter from "gray-matter"
import * as z from "zod"

import { id } from "@/core/contract/fields"
import { CATEGORIES, type Course, type Unit } from "@/core/contract/materials"
import { OperatorError } from "@/server/operator-error"

export interface Materials {
  courses: Course[]
  units: Map<string, Unit>
}

const COURSE_FILE = "course.md"
const byNumber = new Intl.Collator("en", { numeric: true }).compare
const unitHead = z.object({ id, title: z.string() })
const courseHead = unitHead.extend({
  category: z.enum(CATEGORIES),
  test_level: z.coerce.string().optional(),
})

function readPage<Head>(path: string, head: z.ZodType<Head>): Head & { body: string } {
  const { data, content } = matter(readFileSync(path, "utf8").normalize())
  const parsed = head.safeParse(data)
  if (!parsed.success) throw new OperatorError(`${path}:\n${z.prettifyError(parsed.error)}`)
  return { ...parsed.data, body: content.trim() }
}

function readCourse(folder: string): Course & { units: Unit[] } {
  const course = readPage(join(folder, COURSE_FILE), courseHead)
  const pages = readdirSync(folder)
    .filter((name) => name.endsWith(".md") && name !== COURSE_FILE)
    .sort(byNumber)
    .map((name) => readPage(join(folder, name), unitHead))
  return {
    id: course.id,
    category: course.category,
    test_level: course.test_level ?? null,
    title_ja: course.title,
    summary_ja: course.body,
    units: pages.map((page, index) => ({
      id: page.id,
      course_id: course.id,
      order: index + 1,
      title_ja: page.title,
      body_md: page.body,
      previous_id: pages[index - 1]?.id ?? null,
      next_id: pages[index + 1]?.id ?? null,
    })),
  }
}

/** Reads a folder of course folders. Courses and units come in the order of their names. */
export function readMaterials(root: string): Materials {
  const courses = readdirSync(root, { withFileTypes: true })
    .flatMap((item) => (item.isDirectory() ? item.name : []))
    .sort(byNumber)
    .map((name) => readCourse(join(root, name)))
  const units = courses.flatMap((course): Unit[] => course.units)
  return { courses, units: new Map(units.map((unit) => [unit.id, unit])) }
}

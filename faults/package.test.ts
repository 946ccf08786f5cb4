import { execFile } from "node:child_process"
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { pathToFileURL } from "node:url"
import { promisify } from "node:util"
import { expect, onTestFinished, test } from "vitest"

import { startDemoSchool } from "@/e2e/support/demo-school"

const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd })

const SOURCES = {
  async "npm pack"(folder) {
    await npm(".", "pack", "--pack-destination", folder)
    return `./${readdirSync(folder).find((name) => name.endsWith(".tgz"))}`
  },
  "a git URL": async () => `git+${pathToFileURL(".")}`,
}

test.each(Object.keys(SOURCES))(
  "installed from %s, the command serves the demo and a lesson can be booked",
  async (source) => {
    const folder = mkdtempSync(join(tmpdir(), "installed-"))
    onTestFinished(() => rmSync(folder, { recursive: true }))
    writeFileSync(join(folder, "package.json"), "{}")
    await npm(folder, "install", await SOURCES[source](folder))

    const school = await startDemoSchool(["node_modules/.bin/vietnamese-lessons"], folder)
    onTestFinished(school.stop)
    const page = await (await fetch(school.url)).text()
    const script = await fetch(school.url + page.match(/src="([^"]+\.js)"/)[1])
    expect(script.headers.get("content-type")).toContain("javascript")

    await school.newDay()
    const learner = await school.newLearner()
    expect(await learner.book("20:00")).toMatchObject({ state: "booked", paid_by: "trial" })
  },
  20 * 60_000,
)

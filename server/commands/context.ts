import { readFile } from "node:fs/promises"
import { parseEnv } from "node:util"

import { seedDemo } from "@/server/demo/seed"
import { OperatorError } from "@/server/operator-error"
import { openSchool, type School } from "@/server/school"
import { readSettings, type Settings } from "@/server/settings"

export function demoSettings(): Settings {
  return readSettings({ ...process.env, DATA_DIR: process.env.DATA_DIR || ".data" }, "demo")
}

/** Runs a managing command on the school at DATABASE_URL, or else on the demo. */
export async function withSchool(work: (school: School) => Promise<string>): Promise<void> {
  const real = process.env.DATABASE_URL
  const school = await openSchool(real ? readSettings(process.env, "database") : demoSettings())
  try {
    if (!real) await seedDemo(school)
    console.log(`${await work(school)}${real ? "" : " (In the demo: DATABASE_URL is not set.)"}`)
  } finally {
    await school.close()
  }
}

export function readInput(path: string): Promise<Buffer> {
  return readFile(path).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${path}: ${error.message}`)
  })
}

/** The file wins over the environment, and one that names no database does not mean the demo. */
export async function loadSettingsFile(path: string, need: "school" | "database"): Promise<void> {
  Object.assign(process.env, parseEnv(new TextDecoder().decode(await readInput(path))))
  readSettings(process.env, need)
}

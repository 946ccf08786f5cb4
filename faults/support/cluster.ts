import { readFileSync, writeFileSync } from "node:fs"
import { Client } from "pg"
import { afterAll, expect, onTestFinished } from "vitest"

import { openSchool } from "@/server/school"
import { readSettings } from "@/server/settings"
import { eventually, times } from "@/server/testing/client"
import { runCommand, startServer } from "./command"
import { queryAt } from "./postgres"

/**
 * Server processes that start at once on one database, and last for the test file. Each has the
 * shape that server/testing/people takes. Only the demo sells tickets and moves its clock.
 */
export async function startServers(count: number, command: "demo" | "serve", settings) {
  const servers = await Promise.all(times(count, () => startServer(settings, command, "--no-web")))
  const need = command === "demo" ? "demo" : "database"
  const school = await openSchool(readSettings({ ...settings, LOG_LEVEL: "silent" }, need))
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop("SIGKILL")))
    await school.close()
  })
  return servers.map((server) => ({ ...server, school }))
}

/** The operator gives entry d1 one more meaning, by way of a spreadsheet at `sheet`. */
export async function correctDictionary(DATABASE_URL: string, sheet: string, meaning: string) {
  await runCommand({ DATABASE_URL }, "dictionary", "export", sheet)
  writeFileSync(sheet, readFileSync(sheet, "utf8").replace(/^(d1,.*?,phrase,)/m, `$1${meaning}; `))
  await runCommand({ DATABASE_URL }, "dictionary", "import", sheet)
}

/** Takes a lock, so that whoever needs it stops in the middle of their transaction. */
export async function holdLock(url: string, statement: string, values: unknown[] = []) {
  const client = new Client(url)
  await client.connect()
  onTestFinished(() => client.end())
  await client.query("begin")
  await client.query(statement, values)
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`
  return {
    stops: (count: number) =>
      eventually(async () =>
        expect((await queryAt(url, waiting)).length).toBeGreaterThanOrEqual(count),
      ),
    release: () => client.query("rollback"),
  }
}

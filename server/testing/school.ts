import { sql } from "drizzle-orm"
import { afterAll, afterEach, beforeEach, expect, vi } from "vitest"

import { updateProfile } from "@/server/accounts/profiles"
import { outages, schoolState } from "@/server/db/schema/operations"
import { runJobs } from "@/server/jobs/runner"
import { serve } from "@/server/serve"
import { readSettings, type Settings } from "@/server/settings"
import { deviceAt } from "./client"
import { newAgent, newLearner, newTeacher } from "./people"
import { freshDatabase } from "./storage"

/** A time in Tokyo in 2027, such as "03-01 20:00", as the API writes it. */
export function tokyo(time: string): string {
  return new Date(`2027-${time.replace(" ", "T")}+09:00`).toISOString()
}

/**
 * Starts the real server for one test file. `Date` stands still, and each test begins on Monday
 * 1 March 2027 at 09:00 in Tokyo. A test fails if the server logs an error during it.
 */
export async function startSchool(overrides: Partial<Settings> = {}) {
  const start = tokyo("03-01 09:00")
  vi.useFakeTimers({ toFake: ["Date"], now: new Date(start) })
  const DATABASE_URL = await freshDatabase()
  const settings = {
    ...readSettings({ PORT: "0", LOG_LEVEL: "silent", DATABASE_URL }, "demo"),
    ...overrides,
  }
  const errors: unknown[] = []
  const codes = new Map<string, string>()

  async function startServer() {
    const running = await serve(settings)
    running.school.log.error = (entry: unknown) => void errors.push(entry)
    running.school.mailCode = async (address, code) => void codes.set(address, code)
    return running
  }
  const server = await startServer()
  const visitor = deviceAt(server)

  const rewind = () =>
    runJobs(server.school, async () => {
      vi.setSystemTime(start)
      server.school.clockOffset = 0
      await server.school.db.update(schoolState).set({ demo_clock_offset: 0, alive_at: start })
      await server.school.db.delete(outages)
    })

  beforeEach(rewind)
  afterEach(() => expect(errors.splice(0)).toEqual([]))
  afterAll(() => server.stop())

  return {
    server,
    startServer,
    visitor,
    rewind,
    /** The last code mailed to each address. */
    codes,
    device: (token: string) => deviceAt(server, token),
    learner: (fields = {}) => newLearner(server, fields),
    teacher: (fields = {}, teaching = {}) => newTeacher(server, fields, teaching),
    agent: () => newAgent(server),
    /** A learner whose trial is used, and who has bought these products. */
    async customer(...products: string[]) {
      const learner = await newLearner(server)
      await updateProfile(server.school.db, learner.id, { trial_used: true })
      for (const code of products) await learner.buy(code)
      return learner
    },
    /** Lets time pass with the server up. After `vi.setSystemTime` it was down instead. */
    moveTo: (time: string) => visitor.post("/demo/clock", { now: tokyo(time) }),
    runJobs: () => runJobs(server.school),
    async restart(whileDown: () => unknown) {
      await server.stop()
      try {
        await whileDown()
      } finally {
        Object.assign(server, await startServer())
      }
    },
    /** A statement's rows, or the database's own error. */
    query: (statement: string) =>
      server.school.db.execute(sql.raw(statement)).then(
        (result) => result.rows,
        (error) => Promise.reject(error.cause),
      ),
  }
}

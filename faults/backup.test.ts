import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { afterAll, expect, onTestFinished, test } from "vitest"

import { deviceAt, times } from "@/server/testing/client"
import { newAgent, newLearner, newTeacher, PASSWORD } from "@/server/testing/people"
import { SMALL_JPEG } from "@/server/testing/photos"
import { freshDatabase, freshFolder } from "@/server/testing/storage"
import { auditBooks } from "./support/books"
import { correctDictionary, startServers } from "./support/cluster"
import { runCommand, startServer } from "./support/command"
import { queryAt } from "./support/postgres"
import { findProgram } from "./support/programs"
import { setUpRealSchool, slotTimes } from "./support/real-school"

const [ORIGINAL, RESTORED, EMPTY] = await Promise.all(times(3, freshDatabase))
const folder = freshFolder()
const { settings, mailbox } = await setUpRealSchool(ORIGINAL)
afterAll(mailbox.stop)
const [server] = await startServers(1, "serve", settings)

const run = (DATABASE_URL: string, command: string, name: string, rest = {}) =>
  runCommand({ DATABASE_URL, ...rest }, command, join(folder, name))

/** Every row, but for the heartbeat and the events between servers. */
async function contents(url: string) {
  const tables = await queryAt(
    url,
    `select relid::regclass::text as name from pg_stat_user_tables
    where relname not in ('school_state', 'socket_io_attachments')`,
  )
  const rows = {}
  for (const { name } of tables) {
    rows[name] = await queryAt(url, `select t::text from ${name} t order by 1`)
  }
  return rows
}

test("a running school's backup restores whole, with its photos and corrections", async () => {
  const [learner, teacher] = [await newLearner(server), await newTeacher(server)]
  await (await newAgent(server)).adjust(learner, 5)
  const slots = await teacher.open(...slotTimes(2))
  const lesson = await learner.book(slots)
  const photo_url = await learner.upload(SMALL_JPEG)
  await learner.ask("この看板の意味は？", { photo_url })
  const pictures = [photo_url, lesson.teacher_photo_url]
  await correctDictionary(ORIGINAL, join(folder, "first.csv"), "おおきに")

  await run(ORIGINAL, "backup", "school.dump")
  expect(statSync(join(folder, "school.dump")).mode & 0o777).toBe(0o600)
  await run(RESTORED, "restore", "school.dump")
  const restored = await contents(RESTORED)
  expect(restored).toEqual(await contents(ORIGINAL))
  expect(restored.photos).toHaveLength(1)

  await correctDictionary(RESTORED, join(folder, "second.csv"), "だんだん")
  const reborn = await startServer({ ...settings, DATABASE_URL: RESTORED }, "serve", "--no-web")
  onTestFinished(() => reborn.stop("SIGKILL"))
  const device = deviceAt(reborn, learner.token)
  for (const url of pictures) expect(await device.get(url)).toEqual(await learner.get(url))
  expect((await device.get("/dictionary/d1")).ja).toMatch(/だんだん.*おおきに/)
  await device.post("/auth/login", { email: learner.email, password: PASSWORD })
  await device.post(`/bookings/${lesson.id}/cancel`)
  expect(await device.get("/entitlement")).toMatchObject({ tickets: 5 })
  expect(await auditBooks(RESTORED)).toEqual([])
  await expect(queryAt(RESTORED, "delete from ticket_ledger")).rejects.toThrow("append-only")
})

test("neither command overwrites anything", async () => {
  await run(ORIGINAL, "backup", "kept.dump")
  await newLearner(server)
  const state = async () => [
    readFileSync(join(folder, "kept.dump"), "hex"),
    await contents(ORIGINAL),
  ]
  const before = await state()
  await expect(run(ORIGINAL, "backup", "kept.dump")).rejects.toThrow(/exit 1: .*already exists/)
  await expect(run(ORIGINAL, "restore", "kept.dump")).rejects.toThrow(/exit 1: .*is not empty/)
  expect(await state()).toEqual(before)
})

test("a file that is cut short, absent or no backup restores nothing", async () => {
  await run(ORIGINAL, "backup", "whole.dump")
  writeFileSync(join(folder, "cut.dump"), readFileSync(join(folder, "whole.dump")).subarray(0, -99))
  writeFileSync(join(folder, "words.csv"), "id,vi\n")
  for (const name of ["cut.dump", "absent.dump", "words.csv"]) {
    await expect(run(EMPTY, "restore", name)).rejects.toThrow(/exit 1: (pg_restore|Cannot open)/)
  }
  expect(await contents(EMPTY)).toEqual({})
})

test.each([
  [EMPTY, {}, "holds no school"],
  ["", {}, "DATABASE_URL is not set"],
  [ORIGINAL, { PATH: folder }, "pg_dump is not installed"],
])("a failed backup says why and leaves no file (%#)", async (url, rest, cause) => {
  await expect(run(url, "backup", "failed.dump", rest)).rejects.toThrow(cause)
  expect(existsSync(join(folder, "failed.dump"))).toBe(false)
})

test("the database's password is in no process's arguments", async () => {
  const PATH = join(folder, "bin")
  const spy = `#!/bin/sh\necho "$@" >> "$0.args"\nexec ${findProgram("pg_dump", "postgresql")} "$@"`
  mkdirSync(PATH)
  writeFileSync(join(PATH, "pg_dump"), spy, { mode: 0o755 })
  const inQuery = new URL(ORIGINAL)
  const { password } = inQuery
  Object.assign(inQuery, { password: "", search: `password=${password}` })

  await run(ORIGINAL, "backup", "plain.dump", { PATH })
  await run(inQuery.href, "backup", "query.dump", { PATH })
  const bare = Object.assign(inQuery, { search: "" }).href
  const given = readFileSync(join(PATH, "pg_dump.args"), "utf8").match(/postgres\w*:\S+/g)
  expect(given).toEqual([bare, bare])
})

import { once } from "node:events"
import { readFileSync, writeFileSync } from "node:fs"
import { connect } from "node:net"
import { join } from "node:path"
import { afterAll, describe, expect, onTestFinished, test } from "vitest"

import { deviceAt, eventually } from "@/server/testing/client"
import { newLearner } from "@/server/testing/people"
import { freshDatabase, freshFolder } from "@/server/testing/storage"
import { holdLock } from "./support/cluster"
import { runCommand, startServer } from "./support/command"
import { queryAt } from "./support/postgres"
import { freePort, knock, LOOPBACK } from "./support/programs"
import { setUpRealSchool } from "./support/real-school"

const SAMPLE_SETTINGS = "deploy/school.env"
const [DATABASE_URL, DEMO_URL] = [await freshDatabase(), await freshDatabase()]
const folder = freshFolder()
const { settings, mailbox } = await setUpRealSchool(DATABASE_URL)
afterAll(mailbox.stop)

async function start(given, ...args: string[]) {
  const server = await startServer(given, ...args, "--no-web")
  onTestFinished(() => server.stop("SIGKILL"))
  return server
}

describe("starting", () => {
  test("the sample file sets nothing, and every missing setting is named", async () => {
    const missing = Object.keys(settings).map((name) => `${name} is not set.\n`)
    await expect(runCommand({}, "--settings", SAMPLE_SETTINGS, "serve")).rejects.toThrow(
      new Error(`exit 1: ${missing.join("")}`),
    )
  })

  test("the sample file, filled in and saved on Windows, starts the school", async () => {
    const filled = readFileSync(SAMPLE_SETTINGS, "utf8")
      .replaceAll(/^(\w+)=$/gm, (_line, name) => `${name}=${settings[name]} `)
      .replaceAll("\n", "\r\n")
    writeFileSync(join(folder, "school.env"), `\uFEFF${filled}`)
    const server = await start({}, "serve", "--settings", join(folder, "school.env"))
    expect(await deviceAt(server).get("/school")).toMatchObject({ demo: false })
    await expect(runCommand({ ...settings, PORT: `${server.port}` }, "serve")).rejects.toThrow(
      /exit 1: .*in use.*Set another PORT/,
    )
  })

  test("a settings file that is absent or names no database never means the demo", async () => {
    const list = (file) => runCommand({ DATA_DIR: folder }, "--settings", file, "teacher", "list")
    await expect(list(join(folder, "absent.env"))).rejects.toThrow(/exit 1: Cannot read .*absent/)
    await expect(list(SAMPLE_SETTINGS)).rejects.toThrow("exit 1: DATABASE_URL is not set.")
  })

  test.each([
    ["DATABASE_URL", `postgres://school:top#secret@${LOOPBACK}:PORT/school`],
    ["DATABASE_URL", `postgres://school:secret@${LOOPBACK}:PORT/school`],
    ["SMTP_URL", `smtp://school:top/secret@${LOOPBACK}:PORT`],
    ["SECRET", "secret"],
    ["TURN_URLS", `stun:${LOOPBACK}:PORT`],
    ["TRUST_PROXY", "true"],
  ])("a wrong %s is named in one line, without its value", async (name, value) => {
    const wrong = { [name]: value.replace("PORT", `${await freePort()}`) }
    const { message } = await runCommand({ ...settings, PORT: "0", ...wrong }, "serve").catch(
      (error) => error,
    )
    expect(message).toMatch(new RegExp(`^exit 1: .*${name}.*\n$`))
    expect(message).not.toContain("secret")
  })

  test("the demo and a real school refuse each other's database", async () => {
    await Promise.all([start(settings, "serve"), start({ DATABASE_URL: DEMO_URL }, "demo")])
    await expect(runCommand({ DATABASE_URL, PORT: "0" }, "demo")).rejects.toThrow(
      "exit 1: DATABASE_URL names a real school's database",
    )
    expect(await queryAt(DATABASE_URL, "select from profiles where sample")).toEqual([])
    await expect(
      runCommand({ ...settings, DATABASE_URL: DEMO_URL, PORT: "0" }, "serve"),
    ).rejects.toThrow("exit 1: DATABASE_URL names a demo's database")
  })
})

describe("stopping", () => {
  test("finishes the request and the mail under way, and lets apps reconnect", async () => {
    const server = await start(settings, "serve")
    const learner = await newLearner(server)
    const socket = await learner.connect()
    let letMailThrough
    mailbox.held = new Promise((resolve) => {
      letMailThrough = resolve
    })
    await deviceAt(server).post("/auth/code", { email: learner.email })
    const lock = await holdLock(DATABASE_URL, "lock messages in share mode")
    const question = learner.ask("質問です")
    await lock.stops(1)

    const exit = server.stop("SIGTERM")
    expect(await socket.closed).toBe("transport close")
    await eventually(() => expect(knock(server.port)).rejects.toThrow("ECONNREFUSED"))
    await lock.release()
    expect(await question).toMatchObject({ preview: "質問です" })
    await eventually(() => expect(server.output()).toContain('"msg":"stopped"'))

    const letter = mailbox.nextLetter(learner.email)
    letMailThrough()
    expect((await letter).text).toMatch(/\d{6}/)
    expect([await exit, server.loggedErrors()]).toEqual([0, []])
    expect(server.output()).not.toContain("connections cut")
  })

  test("does not wait for ever for a client that has stalled", async () => {
    const server = await start(settings, "serve")
    const stalled = connect(server.port, LOOPBACK).on("error", () => {})
    onTestFinished(() => void stalled.destroy())
    const head = ["POST /auth/code HTTP/1.1", "Host: school", "Content-Type: application/json"]
    stalled.write([...head, "Content-Length: 99", "Expect: 100-continue", "", ""].join("\r\n"))
    await once(stalled, "data")
    expect(await server.stop("SIGTERM")).toBe(0)
    expect(server.output()).toContain("connections cut")
  })

  test("a crash is logged without its message", async () => {
    const trap = join(folder, "trap.cjs")
    writeFileSync(trap, 'process.on("SIGUSR2", async () => { throw new Error("my diary") })')
    const server = await start({ ...settings, NODE_OPTIONS: `--require ${trap}` }, "serve")
    await deviceAt(server).get("/health")
    expect(await server.stop("SIGUSR2")).toBe(1)
    expect(server.loggedErrors()).toMatchObject([{ msg: "crashed", err: { type: "Error" } }])
    expect(server.output()).not.toContain("my diary")
  })
})

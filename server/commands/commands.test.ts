import { execFile } from "node:child_process"
import { once } from "node:events"
import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { promisify } from "node:util"
import { describe, expect, onTestFinished, test, vi } from "vitest"

import { closeAccount } from "@/server/accounts/departure"
import { openLexicon } from "@/server/dictionary/lexicon"
import { readLexicon } from "@/server/dictionary/lexicon-files"
import { exportSpreadsheet } from "@/server/dictionary/spreadsheet"
import { projectPath } from "@/server/project-path"
import { editStaff, findStaff } from "@/server/teachers/staff"
import { deviceAt, tally } from "@/server/testing/client"
import { SMALL_JPEG } from "@/server/testing/photos"
import { startSchool, tokyo } from "@/server/testing/school"
import { freshFolder, POSTGRES_URL } from "@/server/testing/storage"
import { importEntries } from "./dictionary"

vi.mock("@/server/dictionary/lexicon-files", { spy: true })

const folder = freshFolder()
const school = await startSchool({ demo: !POSTGRES_URL, DATA_DIR: folder })
const { server, visitor } = school

function run(...args: string[]) {
  const { DATABASE_URL = "" } = server.school.settings
  return promisify(execFile)(process.execPath, ["--import", "tsx", "server/cli.ts", ...args], {
    cwd: projectPath(""),
    env: {
      ...process.env,
      DATABASE_URL: args[0] === "demo" ? "" : DATABASE_URL,
      DATA_DIR: folder,
      PORT: "0",
    },
  })
}

/** A real school is managed while it runs. The demo must be stopped. */
const manage = (work: () => Promise<unknown>) => (POSTGRES_URL ? work() : school.restart(work))

function file(name: string, content: string | Buffer) {
  writeFileSync(join(folder, name), content)
  return join(folder, name)
}

async function signInByCode(email: string) {
  await visitor.post("/auth/code", { email })
  return visitor.post("/auth/login", { email, code: school.codes.get(email) })
}

describe("as a process", () => {
  test("--help lists the commands, and a wrong value names its flag", async () => {
    const [help, wrong] = await Promise.all([
      run("--help"),
      run("teacher", "edit", "a@example.com", "--bio", " ", "--jlpt", "N3").catch((error) => error),
    ])
    expect(help.stdout).toMatch(/ demo .* serve .* teacher .* support .* dictionary /s)
    expect([wrong.code, wrong.stderr]).toEqual([
      1,
      expect.stringMatching(/^--bio: is required\n--jlpt: .*N2"\n$/),
    ])
  })

  test("staff are added, edited and deactivated, and an edited export is imported", async () => {
    const [leaver, stayer] = [await school.teacher(), await school.teacher()]
    const learner = await school.learner()
    const lesson = await learner.book(await leaver.open(tokyo("03-01 20:00")))
    const sheet = join(folder, "words.csv")
    await manage(async () => {
      await run(
        ...[
          "teacher",
          "add",
          "--email",
          "Thu@Example.com",
          "--name",
          "Đỗ Thu",
          "--bio",
          "フエ出身",
        ],
        ...["--jlpt", "ｎ２", "--accent", "Central", "--specialties", "kids、 grammar,kids"],
        ...["--photo", file("thu.jpg", SMALL_JPEG)],
      )
      await run("support", "add", "--email", "desk@example.com", "--name", "伊藤")
      await run("teacher", "edit", stayer.email.toUpperCase(), "--accent", "southern")
      await run("teacher", "deactivate", leaver.email)
      await run("dictionary", "export", sheet)
      writeFileSync(
        sheet,
        readFileSync(sheet, "utf8").replace(/^(d1,.*?,phrase,)/m, "$1だんだん; "),
      )
      expect((await run("dictionary", "import", sheet)).stdout).toContain("changed or added: 1.")
    })

    const added = await learner.get(
      `/teachers/${(await signInByCode("thu@example.com")).profile.id}`,
    )
    expect(added).toMatchObject({ jlpt: "N2", accent: "central", specialties: ["kids", "grammar"] })
    expect(await visitor.get(added.photo_url)).toBeInstanceOf(Buffer)
    expect((await signInByCode("desk@example.com")).profile.role).toBe("support")
    expect(await learner.get(`/teachers/${stayer.id}`)).toMatchObject({
      accent: "southern",
      jlpt: "N1",
    })
    await expect(leaver.get("/account")).rejects.toThrow("signed_out")
    expect(await learner.read(lesson)).toMatchObject({ state: "cancelled", refunded: true })
    await school.runJobs()
    expect((await visitor.get("/dictionary/d1")).ja).toContain("だんだん")
  }, 300_000)

  test("the demo prints its address and working sign-ins, and stops on a signal", () =>
    manage(async () => {
      const demo = run("demo", "--no-web")
      onTestFinished(() => void demo.child.kill())
      const [banner] = await Promise.race([once(demo.child.stdout, "data"), demo])
      const [, url, password, email] = /(http\S+).*password (\S+):\s+learner +(\S+)/s.exec(banner)
      const signIn = await tally([deviceAt({ url }).post("/auth/login", { email, password })])
      demo.child.kill("SIGTERM")
      expect([signIn, (await demo).stderr]).toEqual([{ ok: 1 }, ""])
    }))
})

describe("staff changes", () => {
  test("a deactivated teacher's slots close, and their learners and questions are freed", async () => {
    const [teacher, learner] = [await school.teacher(), await school.learner()]
    const slots = await teacher.open(tokyo("03-01 10:00"), tokyo("03-01 20:00"))
    await learner.book(slots[0])
    await (await school.agent()).assign(learner, teacher)
    const [question, socket] = [await learner.ask("質問"), await teacher.connect()]
    await socket.say(question.chat_channel_id, "調べます")
    await closeAccount(server.school, await findStaff(server.school.db, "teacher", teacher.email))

    await socket.closed
    expect(await teacher.slotStates()).toEqual([])
    expect(await learner.holds()).toMatchObject({ trial: 1, tickets: 1 })
    expect(await learner.get("/dedicated")).toEqual({ dedicated: null })
    expect((await learner.get(`/threads/${question.id}`)).assignee_id).toBeNull()
    expect((await learner.get("/teachers")).teachers.map(({ id }) => id)).not.toContain(teacher.id)
  })

  test("a corrected address shuts out whoever holds the mistyped one", async () => {
    const { id, email } = await school.teacher()
    const stranger = school.device((await signInByCode(email)).token)
    await visitor.post("/auth/code", { email })
    await editStaff(server.school.db, id, { email: "right@example.com" })
    const oldCode = { email: "right@example.com", code: school.codes.get(email) }
    await expect(visitor.post("/auth/login", oldCode)).rejects.toThrow("wrong_code")
    await signInByCode("right@example.com")
    await expect(stranger.get("/account")).rejects.toThrow("signed_out")
  })
})

test("corrections are all or nothing, reach a running server and outlast a new lexicon", async () => {
  const [thanks, other] = ["cảm ơn", "chào"].map((word) =>
    server.school.lexicon.entries.find(({ vi }) => vi === word),
  )
  const corrected = { ...thanks, note: "学校の注記" }
  const sense = { ...thanks.senses[0], example_vi: "Cảm ơn xanh lè." }
  const added = { ...thanks, id: "", vi: "cảm ơn xanh lè", origin: null, also: [], senses: [sense] }
  async function importing(...entries) {
    const sheet = file("corrections.csv", exportSpreadsheet(entries))
    const said = await importEntries(server.school, sheet).catch((error) => error.message)
    await school.runJobs()
    return [said, (await visitor.get(`/dictionary/${thanks.id}`)).note]
  }

  expect(await importing({ ...other, level: 9 }, corrected, added)).toEqual([
    expect.stringMatching(/row 2: .*level.*\nNothing was imported/),
    thanks.note,
  ])
  expect(await importing(other, corrected, added)).toEqual([
    "Entries changed or added: 2.",
    "学校の注記",
  ])
  const [found] = (await visitor.get("/dictionary?q=cam on xanh le")).results

  vi.mocked(readLexicon).mockReturnValueOnce(
    [other, thanks].map((entry) => ({ ...entry, note: "新版" })),
  )
  expect((await openLexicon(server.school.db)).entries).toMatchObject([
    { id: other.id, note: "新版" },
    { id: thanks.id, note: "学校の注記" },
    { id: found.id, vi: added.vi },
  ])
})

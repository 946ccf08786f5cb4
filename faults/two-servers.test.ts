import { randomUUID } from "node:crypto"
import { join } from "node:path"
import { afterAll, expect, test } from "vitest"

import { deviceAt, eventually, times } from "@/server/testing/client"
import { newLearner, newTeacher, PASSWORD } from "@/server/testing/people"
import { SMALL_JPEG } from "@/server/testing/photos"
import { freshDatabase, freshFolder } from "@/server/testing/storage"
import { correctDictionary, startServers } from "./support/cluster"
import { runCommand } from "./support/command"
import { queryAt } from "./support/postgres"
import { beginNow, setUpRealSchool, slotTimes } from "./support/real-school"

const [DATABASE_URL, folder] = [await freshDatabase(), freshFolder()]
const school = await setUpRealSchool(DATABASE_URL)
afterAll(school.mailbox.stop)
const [east, west] = await startServers(2, "serve", school.settings)

/** A learner on one server and a teacher on the other, both in their room and its chat. */
async function inLesson() {
  const [learner, teacher] = [await newLearner(east), await newTeacher(west)]
  const lesson = await learner.book(await teacher.open(...slotTimes(1)))
  await beginNow(DATABASE_URL, lesson)
  const { room_id } = lesson
  const [near, far] = [await learner.enter(lesson), await teacher.enter(lesson)]
  for (const seat of [near, far]) await seat.emit("join", { channel: room_id })
  const signal = (seat, type: string, sdp: string) =>
    seat.emit("room_signal", {
      room_id,
      from: seat.entry.call_id,
      to: null,
      body: { type, round: 1, sdp },
    })
  return { learner, teacher, lesson, room_id, near, far, signal }
}

test("signals, pages, chat and photos pass between the servers", async () => {
  const { learner, teacher, lesson, room_id, near, far, signal } = await inLesson()
  expect(await teacher.read(lesson)).toMatchObject({ state: "in_progress" })

  await signal(far, "offer", "from the teacher")
  await signal(near, "answer", "from the learner")
  expect(await near.hears("room_signal")).toMatchObject([{ body: { sdp: "from the teacher" } }])
  expect(await far.hears("room_signal")).toMatchObject([{ body: { sdp: "from the learner" } }])
  await far.emit("room_page", { room_id, unit_id: null, page: 3 })
  expect(await near.hears("room_page")).toMatchObject([{ page: 3 }])

  const [text, photo_url] = ["長".repeat(4000), await learner.upload(SMALL_JPEG)]
  await near.say(room_id, text, { photo_url })
  expect(await far.hears("message_received")).toMatchObject([{ text, photo_url }])
  expect(await teacher.get(photo_url)).toEqual(await learner.get(photo_url))
})

test("events of every size around PostgreSQL's limit for a notification arrive", async () => {
  const { near, far, signal } = await inLesson()
  const sizes = times(500, (index) => 7400 + index)
  await Promise.all(sizes.map((size) => signal(size % 2 ? near : far, "offer", "v".repeat(size))))
  await Promise.all([near, far].map((seat) => seat.hears("room_signal", 250)))
  expect([...east.loggedErrors(), ...west.loggedErrors()]).toEqual([])
})

test("a second device on the other server takes the seat", async () => {
  const { learner, lesson, near, far, signal } = await inLesson()
  const second = await learner.enter(lesson, west)
  await near.hears("room_replaced")
  await eventually(() => expect(signal(near, "answer", "stale")).rejects.toThrow("forbidden"))
  await signal(far, "offer", "again")
  expect(await second.hears("room_signal")).toMatchObject([{ body: { sdp: "again" } }])
})

test.each([
  ["signing out", (learner) => learner.post("/auth/logout")],
  ["deleting the account", (learner) => learner.delete("/account")],
  [
    "a new password",
    async ({ email }) => {
      const { token } = await deviceAt(east).post("/auth/login", { email, password: PASSWORD })
      const change = { current: PASSWORD, password: randomUUID() }
      await deviceAt(east, token).put("/account/password", change)
    },
  ],
])("%s on one server ends the sign-in on the other", async (_name, end) => {
  const learner = await newLearner(east)
  const elsewhere = deviceAt(west, learner.token)
  const socket = await elsewhere.connect()
  await elsewhere.get("/account")
  await end(learner)
  await expect(elsewhere.get("/account")).rejects.toThrow("signed_out")
  expect(await socket.closed).toBe("io server disconnect")
})

test("the operator's commands reach both running servers", async () => {
  const { teacher, learner, lesson, far } = await inLesson()
  await runCommand({ DATABASE_URL }, "teacher", "deactivate", teacher.email)
  await far.closed
  expect(await learner.read(lesson)).toMatchObject({ state: "cancelled", refunded: true })

  await correctDictionary(DATABASE_URL, join(folder, "words.csv"), "おおきに")
  for (const server of [east, west]) {
    const found = async () => (await deviceAt(server).get("/dictionary?q=おおきに")).results[0]?.id
    await expect.poll(found, { timeout: 60_000, interval: 250 }).toBe("d1")
  }
})

test("the servers hear each other again after the database drops them", async () => {
  const { room_id, near, far } = await inLesson()
  const listeners = "from pg_stat_activity where datname = current_database() and query ~ '^LISTEN'"
  const dropped = await queryAt(DATABASE_URL, `select pid, pg_terminate_backend(pid) ${listeners}`)
  const renewed = () =>
    queryAt(DATABASE_URL, `select ${listeners} and state = 'idle' and pid <> all($1)`, [
      dropped.map(({ pid }) => pid),
    ])
  await eventually(async () => expect(await renewed()).toHaveLength(dropped.length))

  await near.say(room_id, "聞こえますか")
  await far.say(room_id, "はい")
  for (const seat of [near, far]) expect(await seat.hears("message_received", 2)).toHaveLength(2)
})

import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"

import { ROUTES } from "@/core/contract/routes"
import { CLIENT_EVENTS } from "@/core/contract/socket"
import { outcome } from "@/server/testing/client"
import { PASSWORD } from "@/server/testing/people"
import { SMALL_JPEG } from "@/server/testing/photos"
import { startSchool, tokyo } from "@/server/testing/school"

const school = await startSchool()
const [learner, otherLearner] = [await school.customer("tickets9"), await school.learner()]
const [teacher, otherTeacher] = [await school.teacher(), await school.teacher()]
const agent = await school.agent()

/** The table's columns. Every record that a row names belongs to `learner` and `teacher`. */
const PEOPLE = [learner, otherLearner, teacher, otherTeacher, agent, school.visitor]
const SHORT = { ok: "200", signed_out: "401", forbidden: "403", not_found: "404" }

const slots = await teacher.open(...["03-01 10:00", "03-02 10:00", "03-03 10:00"].map(tokyo))
const [lesson, spare] = [await learner.book(slots[0]), await learner.book(slots[1])]
await agent.assign(learner, teacher)
const photo = await learner.upload(SMALL_JPEG)
const question = await learner.ask("質問", { photo_url: photo })
await school.query(`update threads set assignee_id = '${teacher.id}' where id = '${question.id}'`)
const dedicated = await learner.get(
  `/threads/${(await learner.get("/dedicated")).dedicated.thread_id}`,
)
const support = await learner.put("/support-thread")
const [deck, id] = [randomUUID(), randomUUID()]
await learner.put(`/decks/${deck}`, { name: "単語", entry_ids: ["d1"] })
const card = (await learner.get(`/decks/${deck}`)).cards[0].id
const [unit] = school.server.school.materials.units.keys()
const portrait = (await learner.get(`/teachers/${teacher.id}`)).photo_url.split("/")[2]
const receipt = await learner.post("/demo/receipts", { code: "tickets4" })
const [sample] = (await school.visitor.get("/demo/people")).people
const [now, week, email] = [tokyo("03-01 10:00"), "2027-03-01", learner.email]
const upload = new FormData()
upload.set("photo", new Blob([SMALL_JPEG]))
const newcomer = () => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  display_name: "新",
  time_zone: "UTC",
})

/** Route, the answer to each of PEOPLE, what stands for :id, and the body or query. Run in order. */
// biome-ignore format: a table
const HTTP = [
  ["GET /health",                    "200 200 200 200 200 200"],
  ["GET /school",                    "200 200 200 200 200 200"],
  ["GET /openapi.json",              "200 200 200 200 200 200"],
  ["GET /dictionary",                "200 200 200 200 200 200"],
  ["GET /dictionary/words",          "200 200 200 200 200 200"],
  ["GET /dictionary/overview",       "200 200 200 200 200 200"],
  ["GET /dictionary/:id",            "200 200 200 200 200 200", "d1"],
  ["GET /portraits/:id",             "200 200 200 200 200 200", portrait],
  ["GET /demo/people",               "200 200 200 200 200 200"],
  ["POST /demo/login",               "200 200 200 200 200 200", "", { id: sample.id }],
  ["POST /demo/login",               "404 404 404 404 404 404", "", { id: learner.id }],
  ["POST /demo/clock",               "200 200 200 200 200 200", "", { now }],
  ["POST /demo/receipts",            "200 200 403 403 403 401", "", { code: "tickets4" }],
  ["POST /auth/signup",              "200 200 200 200 200 200", "", newcomer],
  ["POST /auth/code",                "200 200 200 200 200 200", "", { email }],
  ["POST /auth/login",               "200 200 200 200 200 200", "", { email, password: PASSWORD }],
  ["GET /account",                   "200 200 200 200 200 401"],
  ["PATCH /account",                 "200 200 200 200 200 401", "", { level: "advanced" }],
  ["PUT /account/password",          "200 200 200 200 200 401", "", { current: PASSWORD, password: PASSWORD }],
  ["GET /entitlement",               "200 200 403 403 403 401"],
  ["POST /purchases",                "200 foreign_receipt 403 403 403 401", "", receipt],
  ["POST /plan/cancel",              "200 200 403 403 403 401"],
  ["GET /teachers",                  "200 200 200 200 200 401"],
  ["GET /teachers/:id",              "200 200 200 200 200 401", teacher.id],
  ["GET /teachers/:id/slots",        "200 200 200 200 200 401", teacher.id],
  ["GET /schedule",                  "403 403 200 200 403 401", "", { week }],
  ["PUT /schedule/slots",            "403 403 200 200 403 401", "", { starts_at: [now], state: "open" }],
  ["POST /schedule/copy",            "403 403 200 200 403 401", "", { week }],
  ["POST /bookings",                 "200 slot_taken 403 403 403 401", "", { slot_ids: [slots[2].id], minutes: 25 }],
  ["GET /bookings",                  "200 200 200 200 403 401"],
  ["GET /bookings/:id",              "200 404 200 404 403 401", lesson.id],
  ["POST /bookings/:id/cancel",      "200 404 200 404 403 401", spare.id],
  ["POST /bookings/:id/room-token",  "200 404 200 404 403 401", lesson.id],
  ["PUT /bookings/:id/rating",       "200 404 403 403 403 401", lesson.id, { rating: 5 }],
  ["PUT /bookings/:id/note",         "403 403 200 404 403 401", lesson.id, { teacher_note: "良" }],
  ["GET /courses",                   "200 200 200 200 200 401"],
  ["GET /units/:id",                 "200 200 200 200 200 401", unit],
  ["GET /progress",                  "200 200 403 403 403 401"],
  ["PUT /progress/:id",              "200 200 403 403 403 401", unit, { done: true }],
  ["GET /decks",                     "200 200 403 403 403 401"],
  ["GET /decks/:id",                 "200 404 403 403 403 401", deck],
  ["PUT /decks/:id",                 "200 404 403 403 403 401", deck, { name: "語彙" }],
  ["POST /cards/:id/answers",        "200 404 403 403 403 401", card, { id, grade: "know", answered_at: now }],
  ["DELETE /cards/:id",              "200 404 403 403 403 401", card],
  ["DELETE /decks/:id",              "200 404 403 403 403 401", deck],
  ["GET /threads",                   "200 200 200 200 200 401"],
  ["GET /attention",                 "200 200 200 200 200 401"],
  ["POST /threads",                  "200 404 403 403 403 401", "", { id: question.id, text: "質問" }],
  ["PUT /support-thread",            "200 200 403 403 403 401"],
  ["GET /threads/:id",               "200 404 200 404 404 401", question.id],
  ["GET /threads/:id",               "200 404 200 404 404 401", dedicated.id],
  ["GET /threads/:id",               "200 404 404 404 200 401", support.id],
  ["PUT /threads/:id/read",          "200 404 200 404 404 401", question.id, { position: 1 }],
  ["POST /threads/:id/close",        "200 404 403 403 403 401", question.id],
  ["GET /channels/:id/messages",     "200 404 200 404 404 401", lesson.room_id],
  ["GET /channels/:id/messages",     "200 404 200 404 404 401", question.chat_channel_id],
  ["GET /channels/:id/messages",     "200 404 404 404 200 401", support.chat_channel_id],
  ["POST /photos",                   "200 200 200 200 200 401", "", upload],
  ["GET /photos/:id",                "200 404 200 404 404 401", photo.split("/")[2]],
  ["GET /learners",                  "403 403 200 200 200 401"],
  ["GET /learners/:id",              "403 403 200 404 200 401", learner.id],
  ["GET /learners/:id/bookings",     "403 403 200 404 200 401", learner.id],
  ["PUT /learners/:id/notes",        "403 403 200 404 403 401", learner.id, { notes: "熱心" }],
  ["PUT /learners/:id/curriculum",   "403 403 200 404 403 401", learner.id, { curriculum: [] }],
  ["GET /learners/:id/ledger",       "403 403 403 403 200 401", learner.id],
  ["POST /learners/:id/adjustments", "403 403 403 403 200 401", learner.id, { id, delta: 1, note: "補填" }],
  ["PUT /learners/:id/dedicated",    "403 403 403 403 200 401", learner.id, { teacher_id: teacher.id }],
  ["GET /dedicated",                 "200 200 403 403 403 401"],
  ["DELETE /account",                "200 200 403 403 403 401"],
  ["POST /auth/logout",              "200 200 200 200 200 401"],
]

const { room_id } = lesson
const message = (channel: string) => () => ({ id: randomUUID(), channel, text: "こんにちは" })
/** Whoever can get no token of their own tries the learner's. */
async function entry(person) {
  const { token } = await (person === teacher ? teacher : learner).post(
    `/bookings/${lesson.id}/room-token`,
  )
  return { token, call_id: id, resume: false }
}

// biome-ignore format: a table
const SOCKET = [
  ["join",        "200 404 200 404 404 401", { channel: room_id }],
  ["join",        "200 404 200 404 404 401", { channel: question.chat_channel_id }],
  ["join",        "200 404 200 404 404 401", { channel: dedicated.chat_channel_id }],
  ["join",        "200 404 404 404 200 401", { channel: support.chat_channel_id }],
  ["message",     "200 404 200 404 404 401", message(room_id)],
  ["message",     "200 404 200 404 404 401", message(question.chat_channel_id)],
  ["message",     "200 404 200 404 404 401", message(dedicated.chat_channel_id)],
  ["message",     "200 404 404 404 200 401", message(support.chat_channel_id)],
  ["room_enter",  "200 403 200 403 403 401", entry],
  ["room_signal", "200 403 200 403 403 401", { room_id, from: id, to: null, body: { type: "offer", round: 1, sdp: "" } }],
  ["room_page",   "200 403 200 403 403 401", { room_id, unit_id: unit, page: 1 }],
  ["room_leave",  "200 200 200 200 200 401", { room_id, call_id: id }],
  ["leave",       "200 200 200 200 200 401", { channel: room_id }],
]

/** The owner goes last where a call uses its record up, so that the others meet it whole. */
async function answers(people, ask, ownerLast = false) {
  const results = new Map()
  for (const person of ownerLast ? [...people].reverse() : people) {
    const result = await outcome(ask(person))
    results.set(person, SHORT[result] ?? result)
  }
  return people.map((person) => results.get(person)).join(" ")
}

const resolve = (input, person) => (typeof input === "function" ? input(person) : input)
const names = (table) => [...new Set(table.map(([name]) => name))].sort()

test("the tables name every route and every socket event", async () => {
  const routes = Object.values(ROUTES).map(({ method, path }) => `${method} ${path}`)
  const served = Object.entries((await school.visitor.get("/openapi.json")).paths).flatMap(
    ([path, methods]) =>
      Object.keys(methods).map((verb) => `${verb.toUpperCase()} ${path.replace("{id}", ":id")}`),
  )
  expect(names(HTTP)).toEqual(routes.sort())
  expect(names(HTTP)).toEqual(served.sort())
  expect(names(SOCKET)).toEqual(Object.keys(CLIENT_EVENTS).sort())
})

test("HEAD is guarded like GET", async () => {
  expect((await fetch(school.server.url + photo, { method: "HEAD" })).status).toBe(401)
})

test("a stranger's lists hold nothing of other people", async () => {
  const lists = [
    [otherLearner, "bookings", "decks", "threads"],
    [otherTeacher, "bookings", "learners", "threads"],
  ]
  for (const [stranger, ...paths] of lists) {
    for (const path of paths) expect((await stranger.get(`/${path}`))[path], path).toEqual([])
  }
  expect(await otherTeacher.get(`/schedule?week=${week}`)).toEqual({ slots: [], bookings: [] })
})

test("everyone gets the table's answer, and strangers overhear nothing", async () => {
  await school.moveTo("03-01 10:00")
  const sockets = new Map()
  for (const [event, expected, payload] of SOCKET) {
    const emit = async (person) => {
      if (!sockets.has(person)) sockets.set(person, await person.connect())
      return sockets.get(person).emit(event, await resolve(payload, person))
    }
    expect.soft(await answers(PEOPLE, emit), event).toBe(expected)
  }
  for (const event of ["message_received", "room_signal", "room_page", "room_peer_left"]) {
    expect([otherLearner, otherTeacher].flatMap((one) => sockets.get(one).heard(event))).toEqual([])
  }

  for (const [route, expected, target, input] of HTTP) {
    const [method, path] = route.replace(":id", target).split(" ")
    const send = (person) =>
      method === "GET"
        ? person.get(`${path}?${new URLSearchParams(input)}`)
        : person.send(method, path, resolve(input, person))
    // The row before has closed both learners' accounts.
    const people =
      route === "POST /auth/logout"
        ? [await school.learner(), await school.learner(), ...PEOPLE.slice(2)]
        : PEOPLE
    const ownerLast = method === "DELETE" || /cancel|close/.test(path)
    expect.soft(await answers(people, send, ownerLast), route).toBe(expected)
  }
})

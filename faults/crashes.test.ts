import { randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import fc from "fast-check"
import { afterAll, expect, onTestFinished, test, vi } from "vitest"

import { deviceAt, times } from "@/server/testing/client"
import { newLearner, newTeacher } from "@/server/testing/people"
import { auditBooks } from "./support/books"
import { startServers } from "./support/cluster"
import { queryAt, startPostgres } from "./support/postgres"
import { slotTimes } from "./support/real-school"

const LEARNERS = 12
const SLOTS = 60
const MOST_ROUNDS = 5000
const MOST_TRIES = 1200
/** After these kills, PostgreSQL goes too: SIGQUIT is a crash to it, and SIGINT a shutdown. */
const DATABASE_STOPS = { 5: "SIGQUIT", 10: "SIGINT", 15: "SIGQUIT" }

const postgres = await startPostgres()
afterAll(postgres.remove)
const servers = await startServers(2, "demo", { DATABASE_URL: postgres.url })

const acknowledged = { bookings: [], cancellations: [], purchases: [], messages: [] }
const answers = [0, 0]
let cutOff = 0
let finished = false

const timeOut = () =>
  sleep(30_000, null, { ref: false }).then(() => Promise.reject(new Error("No answer.")))

/** As the app and the proxy do: a request without an answer goes again, to the other server. */
async function untilAnswered(token: string, first: number, request) {
  for (let attempt = 0; attempt < MOST_TRIES; attempt++) {
    const index = (first + attempt) % 2
    const wasListening = answers[index] > 0
    try {
      const reply = await Promise.race([request(deviceAt(servers[index], token)), timeOut()])
      answers[index] += 1
      return reply
    } catch (error) {
      if (error.reason === "slot_taken") return null
      if (/^4\d\d /.test(error.message)) throw error
      if (wasListening) cutOff += 1
      await sleep(attempt && 50)
    }
  }
  throw new Error("Neither server answered.")
}

async function say(device, channel: string, id: string) {
  const socket = await device.connect()
  const dropped = socket.closed.then(() => Promise.reject(new Error("The socket closed.")))
  return Promise.race([socket.say(channel, "Xin chào", { id }), dropped]).finally(() =>
    socket.raw.close(),
  )
}

/** Buys, books one or two slots, writes to support, and cancels all but the latest lesson. */
async function keepBusy(learner, channel: string, slots, seed: number) {
  const choice = fc.tuple(fc.nat(1), fc.nat(SLOTS - 2), fc.integer({ min: 1, max: 2 }))
  const rounds = fc.sample(fc.noBias(choice), { seed, numRuns: MOST_ROUNDS })
  let held
  for (const [server, from, length] of rounds) {
    if (finished) return
    const send = (request) => untilAnswered(learner.token, server, request)
    const key = randomUUID()

    const receipt = await send((device) => device.post("/demo/receipts", { code: "tickets4" }))
    await send((device) => device.post("/purchases", receipt))
    acknowledged.purchases.push(learner.id)

    const slot_ids = slots.slice(from, from + length).map(({ id }) => id)
    const lesson = await send((device) =>
      device.post("/bookings", { slot_ids, minutes: 25 * length }, { "idempotency-key": key }),
    )
    acknowledged.messages.push((await send((device) => say(device, channel, key))).id)
    if (!lesson) continue
    acknowledged.bookings.push(lesson.id)

    if (held) {
      await send((device) => device.post(`/bookings/${held}/cancel`))
      acknowledged.cancellations.push(held)
    }
    held = lesson.id
  }
}

const underLoad = (index: number) =>
  vi.waitUntil(() => answers[index] >= 5 * LEARNERS, { timeout: 60_000 })

async function wreakHavoc() {
  for (let kill = 1; kill <= 20; kill++) {
    const index = kill % 2
    await underLoad(index)
    expect(servers[index].isRunning()).toBe(true)
    await servers[index].stop("SIGKILL")
    answers[index] = 0
    await servers[index].start()

    if (!DATABASE_STOPS[kill]) continue
    await underLoad(index)
    await postgres.stop(DATABASE_STOPS[kill])
    answers.fill(0)
    await postgres.start()
  }
  await Promise.all([0, 1].map(underLoad))
  finished = true
}

test("20 kills under load and 3 database restarts lose nothing that was acknowledged", async () => {
  onTestFinished(() => {
    finished = true
  })
  const slots = await (await newTeacher(servers[0])).open(...slotTimes(SLOTS))
  const learners = await Promise.all(times(LEARNERS, () => newLearner(servers[0])))
  const threads = await Promise.all(learners.map((learner) => learner.put("/support-thread")))
  await Promise.all([
    wreakHavoc(),
    ...learners.map((one, index) => keepBusy(one, threads[index].chat_channel_id, slots, index)),
  ])

  const stored = {
    bookings: "select id from bookings",
    cancellations: "select id from bookings where state = 'cancelled' and refunded",
    purchases: "select learner_id as id from purchases",
    messages: "select id from messages",
  }
  for (const [kind, statement] of Object.entries(stored)) {
    const ids = (await queryAt(postgres.url, statement)).map(({ id }) => id)
    expect(ids.sort(), kind).toEqual(acknowledged[kind].sort())
    expect(ids.length, kind).toBeGreaterThan(50)
  }
  const gaps = "select channel from messages group by channel having max(position) <> count(*)"
  expect(await queryAt(postgres.url, gaps)).toEqual([])
  expect(await auditBooks(postgres.url)).toEqual([])
  expect(cutOff).toBeGreaterThanOrEqual(20)
  expect(postgres.output()).toContain("automatic recovery in progress")
}, 600_000)

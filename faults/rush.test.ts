import { expect, onTestFinished, test } from "vitest"

import { iso, MINUTE, millis } from "@/core/time/local-time"
import { deviceAt, eventually, outcome, tally, times } from "@/server/testing/client"
import { newLearner, newTeacher } from "@/server/testing/people"
import { freshDatabase } from "@/server/testing/storage"
import { auditBooks } from "./support/books"
import { holdLock, startServers } from "./support/cluster"
import { queryAt } from "./support/postgres"
import { slotTimes } from "./support/real-school"

const DATABASE_URL = await freshDatabase()
const servers = await startServers(2, "demo", { DATABASE_URL })
const [east, west] = servers

/** Learners on alternate servers, each with the trial spent and four tickets. */
async function customers(count: number) {
  const trials = await (await newTeacher(east)).open(...slotTimes(count, 48))
  const learners = []
  for (const [index, slot] of trials.entries()) {
    const learner = await newLearner(servers[index % 2])
    await Promise.all([learner.book(slot), learner.buy("tickets4")])
    learners.push(learner)
  }
  return learners
}

const ticketsOf = (learners) =>
  Promise.all(learners.map(async (learner) => (await learner.holds()).tickets))

test("200 learners rush one slot across two servers: one booking, one charge", async () => {
  const [teacher, learners] = [await newTeacher(east), await customers(200)]
  const [slot] = await teacher.open(...slotTimes(1))

  const requests = learners.map((learner) => learner.book(slot))
  expect(await tally(requests)).toEqual({ ok: 1, slot_taken: 199 })

  const { id, learner_id } = await Promise.any(requests)
  expect((await teacher.get("/bookings")).bookings).toMatchObject([{ id, paid_by: "ticket" }])
  expect(await ticketsOf(learners)).toEqual(learners.map(({ id }) => (id === learner_id ? 3 : 4)))
  expect(await auditBooks(DATABASE_URL)).toEqual([])
  expect(servers.flatMap((server) => server.loggedErrors())).toEqual([])
})

test("lessons that both servers try to settle at once are repaid once", async () => {
  const learners = await customers(10)
  const [start] = slotTimes(1, 2)
  const lessons = await Promise.all(
    learners.map(async (learner) => learner.book(await (await newTeacher(west)).open(start))),
  )
  for (const server of servers) await deviceAt(server).post("/demo/clock", { now: start })
  await Promise.all(learners.map((learner, index) => learner.enter(lessons[index])))

  const lock = await holdLock(DATABASE_URL, "select from bookings for update")
  const now = iso(millis(start) + 11 * MINUTE)
  const moved = deviceAt(east).post("/demo/clock", { now })
  await lock.stops(2)
  // However long a round of jobs takes, the school does not count as down.
  const heartbeat = () => queryAt(DATABASE_URL, "select alive_at from school_state")
  await expect.poll(heartbeat, { timeout: 60_000, interval: 500 }).not.toEqual(await heartbeat())
  await lock.release()
  await moved

  // A server that stops first finishes its round of jobs.
  expect(await west.stop("SIGTERM")).toBe(0)
  await west.start()
  const settled = "select from bookings where state = 'no_show_teacher'"
  expect(await queryAt(DATABASE_URL, settled)).toHaveLength(10)
  expect(await ticketsOf(learners)).toEqual(times(10, () => 5))
  expect(await auditBooks(DATABASE_URL)).toEqual([])
  expect(servers.flatMap((server) => server.loggedErrors())).toEqual([])
})

test("a server that freezes in the middle of a booking does not keep the slot", async () => {
  const [slot] = await (await newTeacher(east)).open(...slotTimes(1))
  const [unlucky, next] = [await newLearner(east), await newLearner(west)]
  const lock = await holdLock(DATABASE_URL, "lock bookings in share mode")
  const stranded = outcome(unlucky.book(slot))
  await lock.stops(1)
  east.signal("SIGSTOP")
  onTestFinished(() => void east.signal("SIGCONT"))
  await lock.release()

  expect(await next.book(slot)).toMatchObject({ state: "booked" })
  east.signal("SIGCONT")
  expect(await stranded).toBe("server_error")
  await eventually(async () => expect(await unlucky.holds()).toMatchObject({ trial: 1 }))
  expect(await auditBooks(DATABASE_URL)).toEqual([])
})

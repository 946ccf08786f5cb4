import { createHmac, randomUUID } from "node:crypto"
import { describe, expect, onTestFinished, test, vi } from "vitest"

import { settleLessons } from "@/server/bookings/end-lesson"
import { runJobs } from "@/server/jobs/runner"
import { eventually, tally, times } from "@/server/testing/client"
import { startSchool, tokyo } from "@/server/testing/school"
import { freshFolder, POSTGRES_URL } from "@/server/testing/storage"

const RELAY = { TURN_URLS: ["turn:relay.example:3478"], TURN_SECRET: "the relay's own secret" }
const school = await startSchool({ ...RELAY, DATA_DIR: freshFolder() })
const [UNIT, OTHER_UNIT] = school.server.school.materials.units.keys()

/** A lesson at 20:00, paid with one of four tickets, with the clock at the given time. */
async function lessonAt(time: string) {
  const [learner, teacher] = [await school.customer("tickets4"), await school.teacher()]
  const slots = await teacher.open(tokyo("03-01 20:00"))
  const lesson = await learner.book(slots, { material_unit_id: UNIT })
  await school.moveTo(`03-01 ${time}`)
  const result = async () => [(await learner.read(lesson)).state, (await learner.holds()).tickets]
  return { learner, teacher, lesson, result }
}

function offerFrom({ entry, page }, sdp = "v=0") {
  return {
    room_id: page.room_id,
    from: entry.call_id,
    to: null,
    body: { type: "offer", round: 1, sdp },
  }
}

describe("the room", () => {
  test("is open from 5 minutes before the start to 5 after the end", async () => {
    const { learner, teacher, lesson, result } = await lessonAt("19:54:59.999")
    await expect(learner.enter(lesson)).rejects.toThrow("room_not_open")
    await school.moveTo("03-01 19:55")
    await Promise.all([learner.enter(lesson), teacher.enter(lesson)])
    await school.moveTo("03-01 20:29:59.999")
    const seat = await learner.enter(lesson)
    expect(await result()).toEqual(["in_progress", 3])
    await school.moveTo("03-01 20:30")
    expect(await result()).toEqual(["completed", 3])
    await expect(learner.enter(lesson)).rejects.toThrow("room_closed")
    await expect(seat.emit("room_enter", seat.entry)).rejects.toThrow("room_closed")
    await expect(seat.say(lesson.room_id, "まだいますか")).rejects.toThrow("room_closed")
    await eventually(() =>
      expect(seat.emit("room_signal", offerFrom(seat))).rejects.toThrow("forbidden"),
    )
    await learner.put(`/bookings/${lesson.id}/rating`, { rating: 5 })
    await teacher.put(`/bookings/${lesson.id}/note`, { teacher_note: "声調が上達" })
    expect(await learner.read(lesson)).toMatchObject({ rating: 5, teacher_note: "声調が上達" })
  })

  test("comes with relay credentials that just outlast it, by the real clock", async () => {
    const { learner, lesson } = await lessonAt("19:56")
    const [relay] = (await learner.post(`/bookings/${lesson.id}/room-token`)).ice_servers
    const credential = createHmac("sha1", RELAY.TURN_SECRET).update(relay.username).digest("base64")
    expect(relay).toMatchObject({ urls: RELAY.TURN_URLS, credential })
    expect(relay.username.split(":")[0] - Date.now() / 1000).toBe(35 * 60)
  })

  test("passes signals in order to the other seat, and to nobody else", async () => {
    const { learner, teacher, lesson } = await lessonAt("19:56")
    const [caller, callee] = [await learner.enter(lesson), await teacher.enter(lesson)]
    const outside = await teacher.connect()
    const offers = times(20, (index) => offerFrom(caller, `v=${index}`))
    await Promise.all(offers.map((offer) => caller.emit("room_signal", offer)))
    expect(await callee.hears("room_signal", 20)).toEqual(offers)
    await expect(outside.emit("room_signal", offers[0])).rejects.toThrow("forbidden")
    expect([...caller.heard("room_signal"), ...outside.heard("room_signal")]).toEqual([])
  })

  test("shows both people one page, and keeps it and the chat for a return", async () => {
    const { learner, teacher, lesson } = await lessonAt("19:56")
    const { room_id } = lesson
    const [pupil, tutor] = [await learner.enter(lesson), await teacher.enter(lesson)]
    expect(pupil.page).toEqual({ room_id, unit_id: UNIT, page: 0 })
    const turn = { room_id, unit_id: OTHER_UNIT, page: 3 }
    await pupil.emit("join", { channel: room_id })
    await tutor.emit("room_page", turn)
    const message = await tutor.say(room_id, "Xin chào")
    expect(await pupil.hears("room_page")).toEqual([turn])
    expect(await pupil.hears("message_received")).toEqual([message])
    expect((await learner.enter(lesson)).page).toEqual(turn)
    await school.moveTo("03-01 21:00")
    expect(await learner.get(`/channels/${room_id}/messages`)).toEqual({ messages: [message] })
  })

  test("tells a drop from a hang-up, and takes a dropped call back", async () => {
    const { learner, teacher, lesson } = await lessonAt("19:56")
    const [dropped, tutor] = [await learner.enter(lesson), await teacher.enter(lesson)]
    dropped.raw.close()
    await tutor.hears("room_peer_left")
    const back = await learner.connect()
    await back.emit("room_enter", { ...dropped.entry, resume: true })
    await tutor.emit("room_signal", offerFrom(tutor))
    await back.hears("room_signal")
    await back.emit("room_leave", { room_id: lesson.room_id, call_id: dropped.entry.call_id })
    expect(await tutor.hears("room_peer_left", 2)).toMatchObject([
      { hung_up: false },
      { hung_up: true },
    ])
  })

  test("gives the seat to a second device, and the first cannot slip back", async () => {
    const { learner, lesson } = await lessonAt("19:56")
    const [first, second] = [await learner.enter(lesson), await learner.enter(lesson)]
    await first.hears("room_replaced")
    await expect(first.emit("room_enter", { ...first.entry, resume: true })).rejects.toThrow(
      "replaced",
    )
    await eventually(() =>
      expect(first.emit("room_signal", offerFrom(first))).rejects.toThrow("forbidden"),
    )
    await second.emit("room_signal", offerFrom(second))
    expect(second.heard("room_replaced")).toEqual([])
  })

  test("seats exactly one of several devices that enter at once", async () => {
    const { learner, lesson } = await lessonAt("19:56")
    const first = await learner.enter(lesson)
    const devices = await Promise.all(times(5, () => learner.connect()))
    await Promise.all(
      devices.map((one) => one.emit("room_enter", { ...first.entry, call_id: randomUUID() })),
    )
    await Promise.all(devices.map((one) => one.hears("changed", 5)))
    const signals = devices.map((one) => one.emit("room_signal", offerFrom(first)))
    expect(await tally(signals)).toEqual({ ok: 1, forbidden: 4 })
  })
})

describe("ten minutes after the start", () => {
  test.each([
    ["learner", "no_show_teacher", 5],
    ["teacher", "no_show_learner", 3],
    ["nobody", "no_show_teacher", 4],
  ])("only %s came: %s, and %i tickets of 4 are left", async (who, state, tickets) => {
    const room = await lessonAt("20:09:59.999")
    const { learner, teacher, lesson } = room
    // A token alone is not attendance.
    for (const person of [learner, teacher]) await person.post(`/bookings/${lesson.id}/room-token`)
    await room[who]?.enter(lesson)
    expect(await room.result()).toEqual(["booked", 3])
    await school.moveTo("03-01 20:10")
    expect(await room.result()).toEqual([state, tickets])
    await expect(learner.put(`/bookings/${lesson.id}/rating`, { rating: 1 })).rejects.toThrow(
      "not_held",
    )
  })

  test("a teacher's no-show gives back the trial and the plan's day, each with a ticket", async () => {
    const [learner, teacher] = [await school.learner(), await school.teacher()]
    await learner.buy("daily25")
    const slots = await teacher.open(tokyo("03-01 10:00"), tokyo("03-01 11:00"))
    const lessons = { "10:00": await learner.book(slots[0]), "11:00": await learner.book(slots[1]) }
    for (const [time, lesson] of Object.entries(lessons)) {
      await school.moveTo(`03-01 ${time}`)
      await learner.enter(lesson)
    }
    await school.moveTo("03-01 12:00")
    expect(await learner.holds()).toMatchObject({
      trial: 1,
      tickets: 2,
      plan: { used_this_period: 0 },
    })
  })

  test("simultaneous settlements pay once, and a latecomer changes nothing", async () => {
    const { learner, teacher, lesson, result } = await lessonAt("20:09:59.999")
    await learner.enter(lesson)
    vi.setSystemTime(Date.now() + 1)
    await expect(teacher.enter(lesson)).rejects.toThrow("room_closed")
    await Promise.all(times(8, () => settleLessons(school.server.school)))
    expect(await result()).toEqual(["no_show_teacher", 5])
  })

  test("a restart settles nothing twice, and a lesson missed meanwhile costs nothing", async () => {
    const { learner, teacher, lesson, result } = await lessonAt("09:00")
    const earlier = await learner.book(await teacher.open(tokyo("03-01 10:00")))
    await school.moveTo("03-01 10:00")
    await learner.enter(earlier)
    await school.moveTo("03-01 19:56")
    await teacher.enter(lesson)
    expect(await result()).toEqual(["booked", 4])
    await school.restart(() => vi.setSystemTime(Date.now() + 3_600_000))
    expect(await school.visitor.get("/health")).toEqual({ now: tokyo("03-01 20:56") })
    expect(await result()).toEqual(["cancelled", 5])
  })
})

test.runIf(POSTGRES_URL)("two servers share a clock and a room, and settle once", async () => {
  const second = await school.startServer()
  onTestFinished(second.stop)
  const [missed, held] = [await lessonAt("09:00"), await lessonAt("20:09:59.999")]
  await runJobs(second.school)
  await missed.learner.enter(missed.lesson, second)
  const { learner, teacher, lesson } = held
  const [near, far] = [await learner.enter(lesson), await teacher.enter(lesson, second)]
  const tooLongToNotify = offerFrom(near, "a=candidate\r\n".repeat(1000))
  await near.emit("room_signal", tooLongToNotify)
  expect(await far.hears("room_signal")).toEqual([tooLongToNotify])
  await learner.enter(lesson, second)
  await near.hears("room_replaced")

  vi.setSystemTime(Date.now() + 1)
  await Promise.all([school.runJobs(), runJobs(second.school)])
  expect(await missed.result()).toEqual(["no_show_teacher", 5])
})

test.runIf(POSTGRES_URL)(
  "a room carries on each time the database drops the listener",
  async () => {
    const { learner, teacher, lesson } = await lessonAt("19:56")
    const [caller, callee] = [await learner.enter(lesson), await teacher.enter(lesson)]
    const listeners =
      "from pg_stat_activity where datname = current_database() and query ~ '^LISTEN'"
    for (const round of [1, 2]) {
      const [{ pid }] = await school.query(`select pid, pg_terminate_backend(pid) ${listeners}`)
      const renewed = `select pid ${listeners} and pid <> ${pid}`
      await eventually(async () => expect(await school.query(renewed)).toHaveLength(1))
      await caller.emit("room_signal", offerFrom(caller))
      await callee.hears("room_signal", round)
    }
  },
)

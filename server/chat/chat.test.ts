import { randomUUID } from "node:crypto"
import sharp from "sharp"
import { describe, expect, test } from "vitest"

import { outcome, tally, times } from "@/server/testing/client"
import { picture, SMALL_JPEG } from "@/server/testing/photos"
import { startSchool, tokyo } from "@/server/testing/school"

const school = await startSchool()
const agent = await school.agent()

async function listen(person, channel: string) {
  const socket = await person.connect()
  await socket.emit("join", { channel })
  return socket
}

async function question() {
  const [learner, teacher] = [await school.learner(), await school.teacher()]
  const { id, chat_channel_id: channel } = await learner.ask("anh と em の違いは？")
  const history = async (query = "") =>
    (await learner.get(`/channels/${channel}/messages?${query}`)).messages
  return { learner, teacher, id, path: `/threads/${id}`, channel, history }
}

async function dedicatedCourse() {
  const [learner, teacher] = [await school.learner(), await school.teacher()]
  await agent.assign(learner, teacher)
  const path = `/threads/${(await learner.get("/dedicated")).dedicated.thread_id}`
  return { learner, teacher, path, channel: (await learner.get(path)).chat_channel_id }
}

describe("a question", () => {
  test("is open, then answered and unread, then read, then closed", async () => {
    const { learner, teacher, path, channel } = await question()
    expect(await teacher.get(path)).toMatchObject({
      state: "open",
      unread: true,
      assignee_id: null,
    })
    const [asker, tutor] = [await listen(learner, channel), await teacher.connect()]
    const reply = await tutor.say(channel, " Tuổi tác　".normalize("NFD"))
    expect(reply).toMatchObject({ position: 2, text: "Tuổi tác", sender_name: "Võ Thị Mai" })
    expect(await asker.hears("message_received")).toEqual([reply])
    expect(await learner.get(path)).toMatchObject({ state: "answered", unread: true })
    expect(await learner.get("/attention")).toEqual({ questions: 1, support: 0 })

    for (const position of [99, 1]) await learner.put(`${path}/read`, { position })
    expect((await learner.get(path)).unread).toBe(false)
    await tutor.say(channel, "補足です")
    expect(await learner.post(`${path}/close`)).toMatchObject({ state: "closed", unread: true })
    await expect(tutor.say(channel, "もう一つ")).rejects.toThrow("thread_closed")
  })

  test("goes to one of two teachers who reply at once, and the other hears no more", async () => {
    const { learner, teacher, path, channel, history } = await question()
    const teachers = [teacher, await school.teacher()]
    const sockets = await Promise.all(teachers.map((one) => listen(one, channel)))
    const results = await Promise.all(sockets.map((one) => outcome(one.say(channel, "答え"))))
    expect([...results].sort()).toEqual(["not_found", "ok"])
    const first = results.indexOf("ok")
    expect((await learner.get(path)).assignee_id).toBe(teachers[first].id)
    await (await learner.connect()).say(channel, "ありがとう")
    await sockets[first].hears("message_received", 2)
    expect(await history()).toHaveLength(3)
    expect(sockets[1 - first].heard("message_received")).toEqual([])
  })

  test("stays closed when a reply comes at the same moment", async () => {
    const { learner, teacher } = await question()
    const tutor = await teacher.connect()
    for (const { id, chat_channel_id } of await Promise.all(times(8, () => learner.ask("？")))) {
      await tally([learner.post(`/threads/${id}/close`), tutor.say(chat_channel_id, "答え")])
      expect((await learner.get(`/threads/${id}`)).state).toBe("closed")
    }
  })

  test("sent again is asked once", async () => {
    const [learner, id] = [await school.learner(), randomUUID()]
    const [{ chat_channel_id }] = await Promise.all(times(4, () => learner.ask("質問", { id })))
    expect((await learner.get("/threads")).threads).toHaveLength(1)
    expect((await learner.get(`/channels/${chat_channel_id}/messages`)).messages).toHaveLength(1)
  })
})

describe("messages", () => {
  test("are neither lost nor doubled over a reconnect", async () => {
    const { learner, teacher, channel, history } = await question()
    const [before, tutor] = [await listen(learner, channel), await listen(teacher, channel)]
    const unacknowledged = { id: randomUUID(), channel, text: "届きましたか" }
    before.raw.emit("message", unacknowledged)
    await tutor.hears("message_received")
    before.raw.close()
    await tutor.say(channel, "届きました")

    const after = await listen(learner, channel)
    expect((await after.emit("message", unacknowledged)).position).toBe(2)
    expect(await history("after=1")).toMatchObject([
      { position: 2, text: "届きましたか" },
      { position: 3, text: "届きました" },
    ])
  })

  test("sent from both sides at once are numbered without gaps, and read in pages", async () => {
    const { learner, teacher, channel, history } = await question()
    const sockets = [await learner.connect(), await teacher.connect()]
    await Promise.all(times(54, (index) => sockets[index % 2].say(channel, String(index))))
    const positions = async (query: string) => (await history(query)).map((one) => one.position)
    expect(await positions("")).toEqual(times(50, (index) => index + 6))
    expect(await positions("before=6")).toEqual([1, 2, 3, 4, 5])
    expect(await positions("after=0")).toEqual(times(50, (index) => index + 1))
  })

  test("that cannot be stored are refused with the cause, and the socket lives on", async () => {
    const { learner, channel, history } = await question()
    const socket = await learner.connect()
    await expect(socket.say(channel, "　\n")).rejects.toThrow("text: is required")
    await expect(socket.say(channel, "あ".repeat(4001))).rejects.toThrow("text: is too long")
    await expect(socket.say(channel, "a\0b")).rejects.toThrow("cannot be stored")
    await expect(socket.emit("message", null)).rejects.toThrow("invalid_input")
    for (const name of ["error", "constructor"])
      await expect(socket.emit(name)).rejects.toThrow("not_found")
    const text = "<b>'); -- 100% \\ 😀\n2行目"
    await socket.say(channel, text)
    expect(await history("after=1")).toMatchObject([{ position: 2, text }])
  })

  test("to support share one thread, which every agent reads", async () => {
    const learner = await school.learner()
    const [thread, again] = await Promise.all(times(2, () => learner.put("/support-thread")))
    expect(again.id).toBe(thread.id)
    expect((await agent.get("/threads")).threads).toEqual([])
    const colleague = await (await school.agent()).connect()
    await (await learner.connect()).say(thread.chat_channel_id, "領収書がほしいです")
    expect(await colleague.hears("changed")).toEqual([{ topic: "threads" }])
    expect((await agent.get("/threads?state=open")).threads).toMatchObject([
      { preview: "領収書がほしいです" },
    ])
    await colleague.say(thread.chat_channel_id, "承知しました")
    expect(await agent.get("/attention")).toEqual({ questions: 0, support: 0 })
    expect(await learner.get("/attention")).toEqual({ questions: 0, support: 1 })
  })
})

describe("the dedicated course", () => {
  test("takes three learners a teacher, however many ask at once", async () => {
    const teacher = await school.teacher()
    const learners = await Promise.all(times(6, () => school.learner()))
    const assignAll = () => tally(learners.map((learner) => agent.assign(learner, teacher)))
    expect(await assignAll()).toEqual({ ok: 3, teacher_full: 3 })
    expect(await assignAll()).toEqual({ ok: 3, teacher_full: 3 })
    await agent.assign((await teacher.get("/learners")).learners[0], null)
    await agent.assign(await school.learner(), teacher)
    expect((await teacher.get("/learners")).learners).toHaveLength(3)
    await expect(agent.assign(learners[0], learners[1])).rejects.toThrow("404")
  })

  test("owes a reply 24 hours after the first message that waits", async () => {
    const { learner, teacher, path, channel } = await dedicatedCourse()
    const socket = await learner.connect()
    await socket.say(channel, "一つ目")
    await school.moveTo("03-01 15:00")
    await socket.say(channel, "二つ目")
    expect((await teacher.get(path)).reply_due_at).toBe(tokyo("03-02 09:00"))
    await (await teacher.connect()).say(channel, "答え")
    expect((await teacher.get(path)).reply_due_at).toBeNull()
  })

  test("passes its curriculum to a new teacher, and closes the former one's thread", async () => {
    const { learner, teacher, channel } = await dedicatedCourse()
    const [successor, curriculum] = [await school.teacher(), [{ title: "声調", done: true }]]
    await teacher.put(`/learners/${learner.id}/curriculum`, { curriculum })
    const former = await teacher.connect()
    await agent.assign(learner, successor)
    expect((await learner.get("/dedicated")).dedicated).toMatchObject({
      teacher_id: successor.id,
      curriculum,
    })
    await expect(former.say(channel, "お元気で")).rejects.toThrow("thread_closed")
    await expect(teacher.get(`/learners/${learner.id}`)).rejects.toThrow("404")
    await expect(listen(successor, channel)).rejects.toThrow("not_found")
    await former.hears("changed")
  })
})

describe("a photo", () => {
  test("is stored upright and smaller, without its location", async () => {
    const learner = await school.learner()
    const exif = {
      IFD0: { Make: "Pocket" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "35/1 41/1 0/1" },
    }
    const taken = await picture(3200, 800)
      .withMetadata({ orientation: 6 })
      .withExif(exif)
      .jpeg()
      .toBuffer()
    expect(taken.includes("Pocket")).toBe(true)
    const stored = await learner.get(await learner.upload(taken))
    const { width, height, ...rest } = await sharp(stored).metadata()
    expect([width, height, rest.exif, rest.xmp]).toEqual([400, 1600, undefined, undefined])
    expect(stored.includes("Pocket")).toBe(false)
  })

  test("is its owner's alone, then its thread's people's", async () => {
    const { learner, teacher, channel } = await question()
    const [colleague, stranger] = [await school.teacher(), await school.learner()]
    const photo_url = await learner.upload(await picture().png().toBuffer())
    const sight = () =>
      Promise.all([teacher, colleague, stranger, agent].map((one) => outcome(one.get(photo_url))))
    expect(await sight()).toEqual(times(4, () => "not_found"))
    await expect(stranger.ask("借り物", { photo_url })).rejects.toThrow("not_found")
    expect((await stranger.get("/threads")).threads).toEqual([])
    expect(await (await learner.connect()).say(channel, "", { photo_url })).toMatchObject({
      photo_url,
    })
    await (await teacher.connect()).say(channel, "見ました")
    expect(await sight()).toEqual(["ok", "not_found", "not_found", "not_found"])
  })

  test.each([
    ["text", Buffer.from("not a picture")],
    ["nothing", Buffer.alloc(0)],
    ["half a JPEG", SMALL_JPEG.subarray(0, SMALL_JPEG.length / 2)],
    ["a drawing", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])("that holds %s is refused", async (_name, bytes) => {
    await expect(agent.upload(bytes)).rejects.toThrow("415 not_an_image")
  })

  test("may be 10 MB, and no more", async () => {
    const padded = (size: number) => Buffer.concat([SMALL_JPEG], size)
    expect(await agent.upload(padded(10 * 2 ** 20))).toMatch(/^\/photos\//)
    for (const size of [10 * 2 ** 20 + 1, 25 * 2 ** 20]) {
      await expect(agent.upload(padded(size))).rejects.toThrow("413 photo_too_large")
    }
  })
})

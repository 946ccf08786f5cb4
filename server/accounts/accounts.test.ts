import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"

import { tally, times } from "@/server/testing/client"
import { PASSWORD } from "@/server/testing/people"
import { picture } from "@/server/testing/photos"
import { startSchool, tokyo } from "@/server/testing/school"

const school = await startSchool()
const { visitor } = school

const signIn = (email: string, proof: object = { password: PASSWORD }) =>
  visitor.post("/auth/login", { email, ...proof })
const otherThan = (code: string) => (code === "000000" ? "000001" : "000000")

async function mailedCode(email: string) {
  await visitor.post("/auth/code", { email })
  return school.codes.get(email) as string
}

async function deviceByCode(email: string) {
  return school.device((await signIn(email, { code: await mailedCode(email) })).token)
}

/** The tables with a row that holds the text. Bytes are searched as hexadecimal. */
async function tablesHolding(text: string) {
  const tables = await school.query("select tablename from pg_tables where schemaname = 'public'")
  const searches = tables.map(
    ({ tablename }) =>
      `select '${tablename}' as name from ${tablename} t where strpos(t::text, '${text}') > 0`,
  )
  return (await school.query(searches.join(" union "))).map(({ name }) => name).sort()
}

describe("signing up and in", () => {
  test("makes learners only, and no edit changes the role or the trial", async () => {
    const learner = await school.learner({ role: "support", time_zone: "Asia/Saigon" })
    const edit = { level: "advanced", role: "teacher", trial_used: true, email: "x@example.com" }
    const profile = await learner.patch("/account", edit)
    expect(profile).toMatchObject({ role: "learner", level: "advanced", trial_used: false })
    expect(profile).toMatchObject({ email: learner.email, time_zone: "Asia/Saigon" })
    expect(JSON.stringify(profile)).not.toMatch(/hash|argon/)
    expect(await learner.patch("/account", {})).toEqual(profile)
  })

  test("an address ignores case, outer spaces and full-width letters", async () => {
    const typed = ["Hana@Example.com ", "　ｈａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ", "hana@example.com"]
    const signUps = typed.map((email) => school.learner({ email }))
    expect(await tally(signUps)).toEqual({ ok: 1, email_taken: 2 })
    for (const email of typed) expect((await signIn(email)).profile.email).toBe("hana@example.com")
  })

  test("wrong passwords are limited, alike for an address with no account", async () => {
    const { email } = await school.learner()
    for (const address of [email, "nobody@example.com"]) {
      const guesses = times(12, () => signIn(address, { password: "wrong horse" }))
      expect(await tally(guesses)).toEqual({ wrong_credentials: 10, too_many_guesses: 2 })
    }
    await expect(signIn(email)).rejects.toThrow("429")
    await school.moveTo("03-01 09:15")
    expect((await signIn(email)).profile.email).toBe(email)
  })

  test("signing out ends that device's token and socket, and no other's", async () => {
    const phone = await school.learner()
    const [laptop, socket] = [
      school.device((await signIn(phone.email)).token),
      await phone.connect(),
    ]
    await phone.post("/auth/logout")
    await socket.closed
    await expect(phone.get("/account")).rejects.toThrow("401 signed_out")
    await expect(phone.connect()).rejects.toThrow("signed_out")
    expect((await laptop.get("/account")).id).toBe(phone.id)
  })

  test("a new password needs the current one, and signs other devices out", async () => {
    const phone = await school.learner()
    const laptop = school.device((await signIn(phone.email)).token)
    const change = (current?: string) =>
      phone.put("/account/password", { current, password: "new horse" })
    expect(await tally([change(), change("wrong horse")])).toEqual({ wrong_password: 2 })
    await change(PASSWORD)
    expect(await tally([laptop.get("/account"), phone.get("/account")])).toEqual({
      signed_out: 1,
      ok: 1,
    })
    await expect(signIn(phone.email)).rejects.toThrow("wrong_credentials")
    await signIn(phone.email, { password: "new horse" })
  })

  test("no password or token is stored as it is", async () => {
    const { token } = await school.learner()
    expect([await tablesHolding(PASSWORD), await tablesHolding(token)]).toEqual([[], []])
  })
})

describe("a one-time code", () => {
  test("is asked for alike with and without an account", async () => {
    const addresses = [(await school.learner()).email, "nobody@example.com"]
    const [known, unknown] = await Promise.all(
      addresses.map((email) => visitor.post("/auth/code", { email })),
    )
    expect(unknown).toEqual(known)
    expect(addresses.map((email) => school.codes.has(email))).toEqual([true, false])
    await expect(signIn(addresses[1], { code: "123456" })).rejects.toThrow("wrong_code")
  })

  test("works once, also in full-width digits", async () => {
    const { email } = await school.learner()
    const code = (await mailedCode(email)).replace(/\d/g, (digit) => "０１２３４５６７８９"[digit])
    expect(await tally(times(4, () => signIn(email, { code })))).toEqual({ ok: 1, wrong_code: 3 })
  })

  test.each([
    ["09:09:59.999", 4, { ok: 1 }],
    ["09:10", 0, { wrong_code: 1 }],
    ["09:00", 5, { wrong_code: 1 }],
  ])("sent at 09:00 and typed at %s after %i wrong tries: %j", async (time, wrong, result) => {
    const { email } = await school.learner()
    const code = await mailedCode(email)
    await tally(times(wrong, () => signIn(email, { code: otherThan(code) })))
    await school.moveTo(`03-01 ${time}`)
    expect(await tally([signIn(email, { code })])).toEqual(result)
  })

  test("proves the address the first time, dropping other devices and the password", async () => {
    const earlier = await school.learner()
    const socket = await earlier.connect()
    const owner = await deviceByCode(earlier.email)
    await socket.closed
    await expect(earlier.get("/account")).rejects.toThrow("signed_out")
    await expect(signIn(earlier.email)).rejects.toThrow("wrong_credentials")
    expect((await owner.get("/account")).has_password).toBe(false)
    await owner.put("/account/password", { password: "own horse" })
    await deviceByCode(earlier.email)
    expect((await owner.get("/account")).has_password).toBe(true)
  })

  test("replaces a forgotten password, for half an hour", async () => {
    const { email } = await school.learner()
    await (await deviceByCode(email)).put("/account/password", { password: "forgotten" })
    const device = await deviceByCode(email)
    await device.put("/account/password", { password: "remembered" })
    await school.moveTo("03-01 09:30")
    await expect(device.put("/account/password", { password: "too late" })).rejects.toThrow(
      "wrong_password",
    )
    await signIn(email, { password: "remembered" })
  })
})

describe("deletion", () => {
  test("at once cancels lessons, frees slots, signs out and hides the learner from staff", async () => {
    const [learner, teacher, agent] = [
      await school.learner(),
      await school.teacher(),
      await school.agent(),
    ]
    const slots = await teacher.open(tokyo("03-01 20:00"))
    const [lesson, question] = [await learner.book(slots), await learner.ask("質問です")]
    const laptop = school.device((await signIn(learner.email)).token)
    const socket = await laptop.connect()
    await learner.delete("/account")

    await socket.closed
    await expect(laptop.get("/account")).rejects.toThrow("signed_out")
    await expect(signIn(learner.email)).rejects.toThrow("wrong_credentials")
    expect(await teacher.read(lesson)).toMatchObject({ state: "cancelled", learner_name: null })
    await expect(teacher.get(`/threads/${question.id}`)).rejects.toThrow("404")
    await expect(agent.get(`/learners/${learner.id}`)).rejects.toThrow("404")
    const returning = await school.learner({ email: learner.email })
    expect((await returning.book(slots)).state).toBe("booked")
  })

  test("leaves nothing of the person in any table, and the ledger still adds up", async () => {
    const mark = "kirishima"
    const learner = await school.learner({ email: `${mark}@example.com`, display_name: mark })
    const [teacher, agent] = [await school.teacher(), await school.agent()]
    const bystander = await school.customer("tickets9")
    const [unit] = school.server.school.materials.units.keys()
    await learner.buy("tickets4")
    await learner.buy("monthly4")
    await agent.adjust(learner, 1, { note: mark })
    await agent.assign(learner, teacher)
    await learner.put(`/progress/${unit}`, { done: true })
    await learner.put(`/decks/${randomUUID()}`, { name: mark, entry_ids: ["d1"] })
    const slots = await teacher.open(tokyo("03-01 10:00"), tokyo("03-01 10:30"))
    const lesson = await learner.book(slots, { paid_by: "ticket" }, { "Idempotency-Key": mark })
    await teacher.put(`/bookings/${lesson.id}/note`, { teacher_note: mark })
    await teacher.put(`/learners/${learner.id}/notes`, { notes: mark })
    await teacher.put(`/learners/${learner.id}/curriculum`, {
      curriculum: [{ title: mark, done: false }],
    })

    await school.moveTo("03-01 10:00")
    const [pupil, tutor] = [await learner.enter(lesson), await teacher.enter(lesson)]
    const selfie = await picture(77, 33).jpeg().toBuffer()
    const unsent = await learner.upload(selfie)
    const question = await learner.ask(mark, { photo_url: await learner.upload(selfie) })
    await tutor.say(question.chat_channel_id, mark, { photo_url: await teacher.upload(selfie) })
    await tutor.say(lesson.room_id, mark)
    await pupil.say((await learner.put("/support-thread")).chat_channel_id, mark)
    await school.moveTo("03-01 11:00")
    await mailedCode(learner.email)

    const traces = [mark, learner.id, (await learner.get(unsent)).toString("hex")]
    for (const trace of traces) expect(await tablesHolding(trace)).not.toEqual([])
    await learner.delete("/account")
    await school.moveTo("03-31 11:00")
    for (const trace of traces) expect(await tablesHolding(trace)).toEqual([])
    expect(await school.query("select * from cards")).toEqual([])

    const anonymous = "select delta from ticket_ledger where learner_id is null order by delta"
    expect((await school.query(anonymous)).map(({ delta }) => delta)).toEqual([-2, 1, 4])
    expect((await bystander.holds()).tickets).toBe(9)
    expect(await teacher.read(lesson)).toMatchObject({ state: "completed", learner_id: null })
    await school.moveTo("06-01 09:00")
    expect(await school.query("select sum(delta)::int from ticket_ledger")).toEqual([{ sum: 0 }])
    expect(await school.query("select distinct state from deletion_requests")).toEqual([
      { state: "done" },
    ])
  })
})

test("a learner whose plan paid for a lesson is erased too", async () => {
  const learner = await school.customer("monthly4")
  await learner.book(await (await school.teacher()).open(tokyo("03-01 20:00")))
  await learner.delete("/account")
  await school.moveTo("03-03 09:00")
  expect(await school.query(`select id from profiles where id = '${learner.id}'`)).toEqual([])
})

import { randomUUID } from "node:crypto"
import { afterAll, describe, expect, onTestFinished, test } from "vitest"

import { DEMO_ROUTES } from "@/core/contract/school"
import { SAMPLE_LEARNER, SAMPLE_PASSWORD } from "@/server/demo/sample-people"
import { localStore } from "@/server/paying/receipts"
import { createSigner } from "@/server/signer"
import { deviceAt, eventually, outcome, times } from "@/server/testing/client"
import { newLearner, PASSWORD } from "@/server/testing/people"
import { SMALL_JPEG } from "@/server/testing/photos"
import { freshDatabase } from "@/server/testing/storage"
import { startServer } from "./support/command"
import { sendRaw, startProxy } from "./support/http"
import { queryAt } from "./support/postgres"
import { LOOPBACK } from "./support/programs"
import { beginNow, setUpRealSchool, slotTimes } from "./support/real-school"

const DATABASE_URL = await freshDatabase()
// The clients of these tests are on loopback too, so the proxy is named by its one address.
const school = await setUpRealSchool(DATABASE_URL, { TRUST_PROXY: LOOPBACK })
const server = await startServer(school.settings, "serve")
afterAll(() => Promise.all([server.stop("SIGKILL"), school.mailbox.stop()]))
const visitor = deviceAt(server)

test("starts with nobody in it, and without the demo's routes", async () => {
  expect(await visitor.get("/school")).toEqual({ demo: false, billing: false })
  expect(await queryAt(DATABASE_URL, "select from profiles union all select from slots")).toEqual(
    [],
  )
  const sample = { email: SAMPLE_LEARNER.email, password: SAMPLE_PASSWORD }
  expect(await outcome(visitor.post("/auth/login", sample))).toBe("wrong_credentials")
  for (const { method, path } of Object.values(DEMO_ROUTES)) {
    expect(await outcome(visitor.send(method, path)), path).toBe("not_found")
  }
  expect(JSON.stringify(await visitor.get("/openapi.json"))).not.toContain("/demo/")
})

test("a first day, from hiring to a lesson, leaves nothing private in the log", async () => {
  const hired = await school.hire(visitor, "teacher", "Võ Thị Mai")
  expect(hired.letter).toMatchObject({
    from: { name: "ベトナム語教室", address: "school@example.com" },
    subject: "ログインコード / Your sign-in code",
  })
  const teacher = deviceAt(server, hired.token)
  const agent = deviceAt(server, (await school.hire(visitor, "support", "鈴木 あおい")).token)
  await teacher.put("/schedule/slots", { starts_at: slotTimes(2), state: "open" })

  const learner = await newLearner(server)
  const receipt = localStore(createSigner(school.settings.SECRET)).sell(learner.id, "tickets4")
  expect(await outcome(learner.post("/purchases", { receipt }))).toBe("billing_unavailable")
  const grant = { id: randomUUID(), delta: 3, note: "銀行振込" }
  await agent.post(`/learners/${learner.id}/adjustments`, grant)
  const lesson = await learner.book(
    (await learner.get(`/teachers/${hired.profile.id}/slots`)).slots,
  )
  expect(await learner.holds()).toMatchObject({ tickets: 1 })

  await beginNow(DATABASE_URL, lesson)
  const seat = await learner.enter(lesson)
  await seat.say(lesson.room_id, "private words", { photo_url: await learner.upload(SMALL_JPEG) })
  await agent.get(`/learners?q=${learner.email}`)
  for (const path of ["/dictionary?q=private", "/private", "/private%E3", "/app/private"]) {
    await fetch(server.url + path)
  }

  // Failures are logged, and their messages quote a row and an address.
  await queryAt(DATABASE_URL, "alter table messages add check (text <> 'private and refused')")
  expect(await outcome(seat.say(lesson.room_id, "private and refused"))).toBe("server_error")
  expect(await outcome(learner.ask("private and refused"))).toBe("server_error")
  await newLearner(server, { email: "bounce@example.com" })
  await visitor.post("/auth/code", { email: "bounce@example.com" })
  await eventually(() =>
    expect(server.loggedErrors()).toMatchObject([
      ...times(2, () => ({ msg: "request failed", err: { cause: { code: "23514" } } })),
      { msg: "code not mailed", err: { code: "EENVELOPE" } },
    ]),
  )

  const { SECRET, TURN_SECRET, SMTP_URL } = school.settings
  const secrets = [
    ...[teacher, agent, learner, seat.entry].map(({ token }) => token),
    ...[DATABASE_URL, SMTP_URL].map((url) => new URL(url).password).filter(Boolean),
    ...[SECRET, TURN_SECRET, PASSWORD, receipt, "example.com", "private", "山田", "銀行振込"],
  ]
  const log = server.output().replaceAll(/"pid":\d+,"hostname":".*?"|"stack":\[.*?"\]/g, "")
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([])
  expect(log).not.toMatch(new RegExp(`\\b${hired.code}\\b`))
  expect(log).toContain('"route":"/bookings/:id/room-token","status":200')
})

test.each(["/app", "/app/plans", "/health", "/account", "/nowhere", "/dictionary/%E3"])(
  "%s comes with the security headers",
  async (path) => {
    const reply = await fetch(server.url + path, { headers: { origin: "http://localhost:8081" } })
    const headers = Object.fromEntries(reply.headers)
    expect(headers).toMatchObject({
      "strict-transport-security": expect.stringContaining("max-age=31536000"),
      "content-security-policy": expect.stringContaining("script-src 'self';"),
      "cross-origin-resource-policy": "same-origin",
      "x-content-type-options": "nosniff",
      "x-frame-options": "SAMEORIGIN",
      "referrer-policy": "no-referrer",
      "content-type": expect.stringMatching(path.startsWith("/app") ? /html/ : /json/),
      "x-school-time": expect.stringMatching(/^\d+$/),
    })
    expect(headers).not.toHaveProperty("access-control-allow-origin")
  },
)

// Only Linux gives loopback more than one address.
describe.runIf(process.platform === "linux")("the limit of 10 codes a minute", () => {
  const LIMITED = [...times(10, () => 200), 429, 429]

  /** The statuses of 12 requests, each of which claims to come from somewhere new. */
  async function askCodes(port: number, localAddress: string) {
    const replies = times(12, (index) => {
      const headers = {
        "content-type": "application/json",
        "x-forwarded-for": `127.1.0.${index}, ${LOOPBACK}`,
        "x-real-ip": `127.1.0.${index}`,
      }
      const body = JSON.stringify({ email: `${randomUUID()}@example.com` })
      return sendRaw(port, { method: "POST", path: "/auth/code", localAddress, headers }, body)
    })
    return (await Promise.all(replies)).map(({ status }) => status).sort()
  }

  test("counts each client behind the proxy apart, whatever address it claims", async () => {
    const proxy = await startProxy(server.port)
    expect(await askCodes(proxy, "127.0.0.2")).toEqual(LIMITED)
    expect(await askCodes(proxy, "127.0.0.3")).toEqual(LIMITED)
    expect(server.output()).not.toMatch(/127\.0\.0\.[23]|127\.1\.0/)
  })

  test("believes no client that comes past the proxy", async () => {
    expect(await askCodes(server.port, "127.0.0.4")).toEqual(LIMITED)
  })

  test("unless told otherwise, believes the last address that a proxy on loopback adds", async () => {
    const plain = await startServer({ ...school.settings, TRUST_PROXY: "" }, "serve")
    onTestFinished(() => plain.stop("SIGKILL"))
    const remaining = async (chain: string) => {
      const reply = await fetch(`${plain.url}/school`, { headers: { "x-forwarded-for": chain } })
      return Number(reply.headers.get("x-ratelimit-remaining"))
    }
    const first = await remaining("192.0.2.1, 203.0.113.1")
    expect(await remaining("192.0.2.2, 203.0.113.1")).toBe(first - 1)
    expect(await remaining("192.0.2.1, 203.0.113.2")).toBe(first)
  })
})

import { once } from "node:events"
import { connect } from "node:net"
import { afterEach, expect, test } from "vitest"

import { REASONS } from "@/core/contract/reasons"
import { ROUTES } from "@/core/contract/routes"
import { MAX_PHOTO_BYTES } from "@/core/contract/threads"
import { deviceAt, outcome } from "@/server/testing/client"
import { newLearner } from "@/server/testing/people"
import { picture, SMALL_JPEG } from "@/server/testing/photos"
import { freshDatabase } from "@/server/testing/storage"
import { BAD_JSON, corrupt, spoil } from "./support/bad-values"
import { auditBooks } from "./support/books"
import { startServers } from "./support/cluster"
import { setScene } from "./support/good-requests"
import { sendRaw } from "./support/http"

const DATABASE_URL = await freshDatabase()
const [server] = await startServers(1, "demo", { DATABASE_URL })
const ENDS_SIGN_IN = ["signOut", "deleteAccount"]

afterEach(async () => {
  expect(await outcome(deviceAt(server).get("/health"))).toBe("ok")
  expect(server.loggedErrors()).toEqual([])
  expect(await auditBooks(DATABASE_URL)).toEqual([])
})

const asText = (value) => (typeof value === "string" ? value : (JSON.stringify(value) ?? ""))
const inAddress = (value) => encodeURIComponent(asText(value).toWellFormed())
const inHeader = (value) => Buffer.from(asText(value).replace(/\p{Cc}/gu, "")).toString("latin1")
const asQuery = (query) =>
  Object.entries(query?.constructor === Object ? query : { query })
    .flatMap(([key, value]) => [value].flat().map((one) => `${inAddress(key)}=${inAddress(one)}`))
    .join("&")

/** What can go wrong with any request, whatever its route takes. */
const BAD_ENVELOPES = [
  ...["%", "a=%E3%81", "limit=1&limit=2", "__proto__[a]=1"].map((query) => ({ query })),
  ...["%", "%C0%80", "%ED%A0%80"].map((id) => ({ id })),
  ...["", "Bearer", "Bearer ÿ", "a".repeat(20_000)].map((authorization) => ({ authorization })),
  ...["", ";", "text/plain", "multipart/form-data", "multipart/form-data; boundary=a"].map(
    (type) => ({ type }),
  ),
  ...[...BAD_JSON, `"${"a".repeat(140_000)}"`].map((body) => ({ body })),
]

// Moving the clock comes last, since it spoils every later scene.
const { moveClock, ...others } = ROUTES

test.each(Object.entries({ ...others, moveClock }))("%s takes bad input", async (name, route) => {
  const scene = await setScene(server)
  const parts = [
    ["id", route.params && scene.idFor(route.path), inAddress],
    ["query", route.query && scene.fill(name, route.query), asQuery],
    ["key", route.headers && scene.fill(name, route.headers)["idempotency-key"], inHeader],
    ["body", route.body && scene.fill(name, route.body), (value) => JSON.stringify(value) ?? ""],
  ].filter(([, value]) => value)
  const good = Object.fromEntries(parts.map(([part, value, write]) => [part, write(value)]))

  async function send(change) {
    const { id, query = "", key, body = "", type, authorization } = { ...good, ...change }
    const person = ENDS_SIGN_IN.includes(name)
      ? await newLearner(server)
      : scene.people[route.access[0]]
    const headers = {
      authorization: authorization ?? `Bearer ${person?.token}`,
      "content-type": type ?? "application/json",
      ...(key && { "idempotency-key": scene.renew(key) }),
    }
    const path = `${route.path.replace(":id", () => id)}?${query}`
    const bytes = typeof body === "string" ? scene.renew(body) : body
    return sendRaw(server.port, { method: route.method, path, headers }, bytes)
  }

  // The good request passes, so a bad one is refused for its own fault alone.
  expect(await send({})).toMatchObject({ status: name === "uploadPhoto" ? 415 : 200 })
  const changes = [
    ...parts.flatMap(([part, value, write]) =>
      spoil(value, name).map((bad) => ({ [part]: write(bad) })),
    ),
    ...corrupt(Buffer.from(good.body ?? "{}"), 10, name).map((body) => ({ body })),
    ...BAD_ENVELOPES,
  ]
  for (const change of changes) {
    const { status, body } = await send(change)
    if (status === 200) continue
    const sent = JSON.stringify(change).slice(0, 300)
    expect(status, sent).toBeLessThan(500)
    expect(REASONS[JSON.parse(body).reason]?.[0], sent).toBe(status)
  }
})

test.each(["jpeg", "png", "webp"])("a damaged %s is stored or refused", async (format) => {
  const learner = await newLearner(server)
  for (const bytes of corrupt(await picture().toFormat(format).toBuffer(), 60, format)) {
    expect(await outcome(learner.upload(bytes))).toMatch(/^(ok|not_an_image|photo_too_large)$/)
  }
})

test("a photo of too many bytes or pixels is refused", async () => {
  const learner = await newLearner(server)
  const vast = await picture(11_000, 11_000).png({ compressionLevel: 1 }).toBuffer()
  for (const bytes of [
    vast,
    Buffer.alloc(MAX_PHOTO_BYTES + 1),
    Buffer.alloc(3 * MAX_PHOTO_BYTES),
  ]) {
    expect(await outcome(learner.upload(bytes))).toBe("photo_too_large")
  }
})

test("a damaged form, and an upload that breaks off, harm nothing", async () => {
  const headers = {
    authorization: `Bearer ${(await newLearner(server)).token}`,
    "content-type": "multipart/form-data; boundary=cut",
  }
  const part = (disposition: string, content: string) =>
    `--cut\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`
  const photo = part('name="photo"; filename="a.jpg"', SMALL_JPEG.toString("latin1"))
  const [form, ...odd] = [
    photo,
    "",
    photo.repeat(3),
    part('name="a"', "b").repeat(50) + photo,
    part('name="__proto__"; filename="a"', "b"),
    part('name="a"\r\nContent-Type: application/json', "{") + photo,
    part("", ""),
  ].map((parts) => Buffer.from(`${parts}--cut--\r\n`, "latin1"))

  const upload = (body) => sendRaw(server.port, { method: "POST", path: "/photos", headers }, body)
  expect(await upload(form)).toMatchObject({ status: 200 })
  for (const body of [...odd, ...corrupt(form, 200, "form")]) {
    expect((await upload(body)).status, body.toString("latin1")).toBeLessThan(500)
  }

  const lines = Object.entries({ ...headers, host: "school", "content-length": form.length })
  const head = ["POST /photos HTTP/1.1", ...lines.map((line) => line.join(": ")), "", ""]
  for (const bytes of corrupt(Buffer.concat([Buffer.from(head.join("\r\n")), form]), 200, "wire")) {
    const socket = connect(server.port, new URL(server.url).hostname).end(bytes).resume()
    await once(socket, "close").catch((error) => expect(error.code).toBe("ECONNRESET"))
  }
  expect(await upload(form)).toMatchObject({ status: 200 })
})

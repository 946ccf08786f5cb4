import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, test } from "vitest"

import { DEMO_ROUTES } from "@/core/contract/school"
import { prepareDatabase } from "@/server/db/prepare"
import { readSettings } from "@/server/settings"
import { tally, times } from "@/server/testing/client"
import { startSchool, tokyo } from "@/server/testing/school"
import { freshFolder } from "@/server/testing/storage"
import { buildApp } from "./app"

const school = await startSchool({ demo: false })
const { visitor, server } = school
const learner = await school.learner()
const webFolder = freshFolder()

describe("a real school", () => {
  test.each(Object.values(DEMO_ROUTES))("has no $method $path", async ({ method, path }) => {
    await expect(learner.send(method, path)).rejects.toThrow("404 not_found")
    expect((await visitor.get("/openapi.json")).paths[path]).toBeUndefined()
  })

  test("has no sample people, takes no local receipt, and never becomes a demo", async () => {
    expect(await visitor.get("/school")).toEqual({ demo: false, billing: false })
    expect((await learner.get("/teachers")).teachers).toEqual([])
    await expect(learner.post("/purchases", { receipt: "a.b" })).rejects.toThrow(
      "billing_unavailable",
    )
    await expect(prepareDatabase(server.school, true)).rejects.toThrow("a real school's database")
  })

  test("limits requests from one network address, signed in or not", async () => {
    const from = (address: string) => visitor.post("/photos", {}, { "x-forwarded-for": address })
    expect(await tally(times(12, () => from("192.0.2.1")))).toEqual({
      signed_out: 10,
      rate_limited: 2,
    })
    await expect(from("192.0.2.2")).rejects.toThrow("signed_out")
  })

  test("limits the codes mailed to one address", async () => {
    const requests = times(6, () => visitor.post("/auth/code", { email: learner.email }))
    expect(await tally(requests)).toEqual({ ok: 5, rate_limited: 1 })
  })

  test("names every setting that is missing or wrong", () => {
    expect(() => readSettings({ SECRET: "short", PORT: "http" }, "school")).toThrow(
      /DATABASE_URL is not set.*SECRET must be at least 32.*TURN_SECRET is not set.*PORT must be/s,
    )
  })
})

describe("requests", () => {
  const json = { "content-type": "application/json" }
  const post = (body: string, headers = json) => ({ method: "POST", headers, body })

  test.each([
    ["broken JSON", "/auth/login", post("{"), 400, "invalid_input"],
    ["JSON that is no object", "/auth/login", post("null"), 400, "invalid_input"],
    ["no body", "/auth/login", { method: "POST" }, 400, "invalid_input"],
    ["plain text", "/auth/login", post("hello", {}), 400, "invalid_input"],
    ["a huge body", "/auth/login", post(`"${"a".repeat(200_000)}"`), 413, "too_large"],
    ["a broken address", "/dictionary/%E3%81", {}, 400, "invalid_input"],
    ["an unknown address", "/lessons", {}, 404, "not_found"],
    ["an unknown entry", "/dictionary/__proto__", {}, 404, "not_found"],
    ["a page too large", "/dictionary/words?limit=201", {}, 400, "invalid_input"],
    ["a long search", `/dictionary?q=${"あ".repeat(501)}`, {}, 400, "query_too_long"],
    ["a pasted article", `/dictionary?q=${"あ".repeat(3000)}`, {}, 413, "too_large"],
  ])("%s gets a reason and a message", async (_name, path, request, status, reason) => {
    const reply = await fetch(server.url + path, request)
    expect([reply.status, await reply.json()]).toEqual([
      status,
      { reason, message: expect.any(String) },
    ])
  })

  test("a form's refusal names the field and the cause", async () => {
    const rename = (display_name: string) => learner.patch("/account", { display_name })
    await expect(rename("花\0子")).rejects.toThrow(
      "display_name: holds a character that cannot be stored",
    )
    await expect(learner.get("/bookings/42")).rejects.toThrow("400 invalid_input: id")
    expect((await rename("　がく Hương ".normalize("NFD"))).display_name).toBe("がく Hương")
  })

  test("a JSON content type with no body is taken, and every reply tells the time", async () => {
    const headers = { ...json, authorization: `bearer ${learner.token}` }
    const reply = await fetch(`${server.url}/plan/cancel`, { method: "POST", headers })
    expect([reply.status, Number(reply.headers.get("x-school-time"))]).toEqual([200, Date.now()])
    expect(await visitor.get("/health")).toEqual({ now: tokyo("03-01 09:00") })
  })
})

describe("the dictionary", () => {
  const search = (q: string) => visitor.get(`/dictionary?${new URLSearchParams({ q })}`)

  test.each(["cam on", "　ＣＡＭ　ＯＮ ", "cảm ơn".normalize("NFD"), "cam on\0", "ありがとう"])(
    "finds cảm ơn for %j",
    async (typed) => {
      const entry = { id: "d1", vi: "cảm ơn", vi_plain: "cam on", part_of_speech: "phrase" }
      expect((await search(typed)).results).toContainEqual(expect.objectContaining(entry))
    },
  )

  test("lists a topic page by page, with empty filters ignored", async () => {
    const ids = []
    let page = { next: "" }
    while (page.next !== null) {
      page = await visitor.get(
        `/dictionary/words?topic=greetings&level=&limit=20&cursor=${page.next}`,
      )
      ids.push(...page.results.map(({ id }) => id))
    }
    expect(page.total).toBeGreaterThan(20)
    expect([ids.length, new Set(ids).size]).toEqual([page.total, page.total])
  })
})

test("OpenAPI describes bodies, replies, refusals, photos and sign-in", async () => {
  const { openapi, paths, components } = await visitor.get("/openapi.json")
  const schemaOf = (part) => part.content["application/json"].schema
  const book = paths["/bookings"].post
  expect(openapi).toMatch(/^3\./)
  expect(schemaOf(book.requestBody).required).toEqual(["slot_ids", "minutes"])
  expect(schemaOf(book.responses[200]).properties.paid_by.enum).toEqual(["trial", "plan", "ticket"])
  expect(schemaOf(book.responses["4XX"]).required).toEqual(["reason", "message"])
  expect(book.parameters).toMatchObject([
    { in: "header", name: "idempotency-key", required: false },
  ])
  expect([book.security, paths["/dictionary"].get.security]).toEqual([[{ bearer: [] }], []])
  expect(components.securitySchemes.bearer).toEqual({ type: "http", scheme: "bearer" })
  expect(Object.keys(paths["/photos"].post.requestBody.content)).toEqual(["multipart/form-data"])
  expect(Object.keys(paths["/photos/{id}"].get.responses[200].content)).toEqual(["image/jpeg"])
})

test("the web build lives under /app, where any screen can be reloaded", async () => {
  writeFileSync(join(webFolder, "index.html"), "<title>app</title>")
  const app = await buildApp(server.school, webFolder)
  expect((await app.inject("/")).headers.location).toBe("/app")
  for (const path of ["/app", "/app/", "/app/teachers/42"]) {
    expect((await app.inject(path)).body, path).toBe("<title>app</title>")
  }
  expect((await app.inject("/teachers")).json().reason).toBe("signed_out")
})

import { Manager } from "socket.io-client"
import { afterEach, expect, test } from "vitest"

import { CLIENT_EVENTS } from "@/core/contract/socket"
import { deviceAt, eventually, outcome, tally, times } from "@/server/testing/client"
import { newLearner } from "@/server/testing/people"
import { freshDatabase } from "@/server/testing/storage"
import { BAD_JSON, corrupt, spoil } from "./support/bad-values"
import { startServers } from "./support/cluster"
import { setScene } from "./support/good-requests"
import { sendRaw } from "./support/http"

const servers = await startServers(2, "demo", { DATABASE_URL: await freshDatabase() })
const [server] = servers
/** Within a socket's burst limit, so that every event reaches its handler. */
const EVENTS_PER_SOCKET = 250
const NOWHERE = { channel: "00000000-0000-0000-0000-000000000000" }

afterEach(async () => {
  for (const each of servers) {
    const socket = await (await newLearner(each)).connect()
    expect([await socket.emit("leave", NOWHERE), each.loggedErrors()]).toEqual([null, []])
  }
})

test.each(Object.entries(CLIENT_EVENTS))("%s takes bad input", async (name, schema) => {
  const scene = await setScene(server)
  const good = scene.fill(name, schema)
  const binary = Object.keys(good).map((key) => ({ ...good, [key]: Buffer.from("bytes") }))
  const spoilt = spoil({ ...good, photo_url: undefined }, name).map(
    (bad) => bad && JSON.parse(scene.renew(JSON.stringify(bad))),
  )

  let socket
  for (const [index, payload] of [good, ...binary, ...spoilt].entries()) {
    if (index % EVENTS_PER_SOCKET === 0) socket = await scene.people.learner.enter(scene.lesson)
    expect(
      await outcome(socket.emit(name, payload)),
      JSON.stringify(payload)?.slice(0, 300),
    ).toMatch(payload === good ? /^ok$/ : /^(ok|invalid_input|not_found|forbidden|replaced)$/)
  }

  socket.raw.emit(name, { ...good, padding: "a".repeat(1_000_000) })
  expect(await socket.closed).toMatch(/^transport/)
})

test("unknown events are refused, and so are bad tokens", async () => {
  const socket = await (await newLearner(server)).connect()
  for (const name of ["", "error", "__proto__", "toString", "message_received", 7]) {
    expect(await outcome(socket.emit(name, {}))).toBe("not_found")
  }
  for (const token of spoil("token", "handshake")) {
    expect(await outcome(deviceAt(server, token).connect())).toBe("signed_out")
  }
})

test("a flood of events is cut off at the socket's limit", async () => {
  const socket = await (await newLearner(server)).connect()
  expect(await tally(times(400, () => socket.emit("leave", NOWHERE)))).toEqual({
    ok: 300,
    rate_limited: 100,
  })
})

test("a connection that tries a second token is closed", async () => {
  const { engine } = new Manager(server.url, { transports: ["websocket"], reconnection: false })
  const { token } = await newLearner(server)
  const answers = []
  engine.on("data", (packet) => answers.push(packet))
  for (const guess of ["first", "second", token]) engine.write(`0{"token":"${guess}"}`)
  await eventually(() => expect(engine.readyState).toBe("closed"))
  expect(answers.join()).not.toContain("sid")
})

test("a damaged packet ends its own socket at worst", async () => {
  const learner = await newLearner(server)
  const bystander = await learner.connect()
  // biome-ignore format: a row for each kind
  const packets = [
    "", "0", "0null", "0/other,{}", "1", "2", "2[]", "2{}", "2[{}]", "31[]", "4{}", "9",
    '2["disconnect"]', '2["disconnecting"]', '2["error"]', '2["join"]', '2["join",1,2,3]',
    '51-["join",{"_placeholder":true,"num":"splice"}]', '5999999999-["join"]', Buffer.from("bytes"),
    `21["join"${",1".repeat(45_000)}]`,
    ...BAD_JSON.map((json) => `21["message",${json}]`),
    ...corrupt(Buffer.from(`21${JSON.stringify(["join", NOWHERE])}`), 60, "packet").map(String),
  ]
  for (const packet of packets) {
    const socket = await learner.connect()
    socket.raw.io.engine.write(packet)
    await Promise.any([socket.emit("leave", NOWHERE), socket.closed])
    socket.raw.close()
  }
  expect(await outcome(bystander.emit("leave", NOWHERE))).toBe("ok")
})

test.each([
  "",
  "EIO=4&transport=polling",
  "EIO=4&transport=websocket",
  "EIO=9&transport=__proto__",
  "EIO=4&transport=websocket&sid=__proto__",
])("a damaged handshake is refused: ?%s", async (query) => {
  for (const headers of [{}, { connection: "upgrade", upgrade: "websocket" }]) {
    const { status } = await sendRaw(server.port, { path: `/socket.io/?${query}`, headers })
    expect(status).toBe(400)
  }
})

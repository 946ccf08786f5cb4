import { randomUUID } from "node:crypto"
import { io } from "socket.io-client"
import { onTestFinished, vi } from "vitest"

import { Refused, requestsTo } from "./requests"

/** "ok", or the reason that a request was refused for. */
export function outcome(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => "ok",
    (error) => (error instanceof Refused ? error.reason : Promise.reject(error)),
  )
}

/** How many simultaneous requests had each outcome. */
export async function tally(requests: Promise<unknown>[]) {
  const counts: Record<string, number> = {}
  for (const name of await Promise.all(requests.map(outcome)))
    counts[name] = (counts[name] ?? 0) + 1
  return counts
}

export function times<Value>(count: number, make: (index: number) => Value): Value[] {
  return Array.from({ length: count }, (_, index) => make(index))
}

/** Waits for what arrives by itself, however slow the machine. */
export function eventually<Value>(check: () => Value | Promise<Value>) {
  return vi.waitFor(check, { timeout: 30_000, interval: 0 })
}

async function openSocket(url: string, token?: string) {
  const socket = io(url, {
    transports: ["websocket"],
    auth: { token },
    reconnection: false,
    forceNew: true,
  })
  onTestFinished(() => void socket.close())
  const events = []
  socket.onAny((name, payload) => events.push({ name, payload }))
  await new Promise<void>((resolve, reject) => {
    socket.on("connect", resolve)
    socket.on("disconnect", (reason) => reject(new Error(reason)))
    socket.on("connect_error", (error) => reject(new Refused("socket", { reason: error.message })))
  })

  const heard = (name: string) =>
    events.flatMap((event) => (event.name === name ? [event.payload] : []))
  async function emit(name: string, payload?: unknown) {
    const answer = await socket.emitWithAck(name, payload)
    if (answer.reason) throw new Refused("socket", answer)
    return answer.value
  }
  return {
    raw: socket,
    emit,
    heard,
    say: (channel: string, text: string, rest = {}) =>
      emit("message", { id: randomUUID(), channel, text, ...rest }),
    /** The payloads of an event, once that many have come. */
    hears: (name: string, count = 1) =>
      eventually(() => {
        if (heard(name).length < count) throw new Error(`${name} did not come ${count} times`)
        return heard(name)
      }),
    closed: new Promise((resolve) => socket.on("disconnect", resolve)),
  }
}

/** One device, with its requests and its sockets. */
export function deviceAt(server: { url: string }, token?: string) {
  return { ...requestsTo(server, token), connect: (to = server) => openSocket(to.url, token) }
}

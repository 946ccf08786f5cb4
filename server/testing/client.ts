import { randomUUID } from "node:crypto"
import { io } from "socket.io-client"
import { onTestFinished, vi } from "vitest"

class Refused extends Error {
  reason: string

  constructor(status: number | "socket", { reason, message }: Record<string, string>) {
    super(`${status} ${reason}: ${message}`)
    this.reason = reason
  }
}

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

/** One device. A request gives the reply's body, or throws "STATUS reason: message". */
export function deviceAt(server: { url: string }, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData)
    const reply = await fetch(server.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
    })
    if (!reply.ok) throw new Refused(reply.status, await reply.json())
    const isPicture = reply.headers.get("content-type") === "image/jpeg"
    return isPicture ? Buffer.from(await reply.arrayBuffer()) : reply.json()
  }

  return {
    token,
    send,
    get: (path: string) => send("GET", path),
    post: (path: string, body: unknown = {}, headers = {}) => send("POST", path, body, headers),
    put: (path: string, body: unknown = {}) => send("PUT", path, body),
    patch: (path: string, body: unknown) => send("PATCH", path, body),
    delete: (path: string) => send("DELETE", path),
    async upload(bytes: Buffer): Promise<string> {
      const form = new FormData()
      form.set("photo", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg")
      return (await send("POST", "/photos", form)).photo_url
    },
    connect: (to = server) => openSocket(to.url, token),
  }
}

import { once } from "node:events"
import { createServer, type RequestOptions, request } from "node:http"
import { text } from "node:stream/consumers"
import { onTestFinished } from "vitest"

import { LOOPBACK } from "./programs"

/** A request sent as given, which `fetch` would tidy or refuse. */
export function sendRaw(port: number, options: RequestOptions, body?: string | Uint8Array) {
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    const length = body === undefined ? {} : { "content-length": Buffer.byteLength(body) }
    const headers = { ...options.headers, ...length }
    request({ ...options, headers, host: LOOPBACK, port, agent: false }, (reply) =>
      text(reply).then((body) => resolve({ status: reply.statusCode, body }), reject),
    )
      .on("error", reject)
      .end(body)
  })
}

/** The less careful kind of proxy: it keeps a client's X-Forwarded-For, and adds to it. */
export async function startProxy(port: number) {
  const proxy = createServer((incoming, outgoing) => {
    const { method, url: path, socket } = incoming
    const chain = [incoming.headers["x-forwarded-for"] ?? [], socket.remoteAddress].flat()
    const headers = { ...incoming.headers, "x-forwarded-for": chain.join(", ") }
    incoming.pipe(
      request({ host: LOOPBACK, port, method, path, headers }, (reply) =>
        reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
      ),
    )
  })
  await once(proxy.listen(0, LOOPBACK), "listening")
  onTestFinished(() => void proxy.close())
  return proxy.address().port
}

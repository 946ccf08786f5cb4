import { STATUS_CODES } from "node:http"
import type { Socket } from "node:net"
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod"
import * as z from "zod"

import { REASONS, Refusal } from "@/core/contract/reasons"
import type { Log } from "@/server/log"

function invalid(field: string, message = "is not valid"): Refusal {
  return new Refusal("invalid_input", `${field || "request"}: ${message}`)
}

/** What the caller is told of an error. One that is our own fault is logged, and not described. */
export function toRefusal(error: unknown, log: Pick<Log, "error">): Refusal {
  if (error instanceof Refusal) return error
  if (error instanceof z.ZodError) {
    return invalid(error.issues[0]?.path.join(".") ?? "", error.issues[0]?.message)
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    return invalid(error.validation[0]?.instancePath.slice(1) ?? "", error.validation[0]?.message)
  }
  if (error instanceof Error && "statusCode" in error && Number(error.statusCode) < 500) {
    return error.statusCode === 413 ? new Refusal("too_large") : invalid("", error.message)
  }
  log.error({ err: error }, "request failed")
  return new Refusal("server_error")
}

/** Answers a request that Node gave up reading, such as a search with a whole article in it. */
export function refuseUnreadable({ code }: { code: string }, socket: Socket): void {
  const reason = code === "HPE_HEADER_OVERFLOW" ? "too_large" : "invalid_input"
  const [status, message] = REASONS[reason]
  const body = JSON.stringify({ reason, message })
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ]
  if (socket.writable) socket.write([...head, "", body].join("\r\n"))
  socket.destroy()
}

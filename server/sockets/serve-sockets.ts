import type { Server } from "node:http"
import type { Socket } from "socket.io"

import { Refusal } from "@/core/contract/reasons"
import { type Acknowledgement, CLIENT_EVENTS, type ClientEvent } from "@/core/contract/socket"
import { SECOND } from "@/core/time/local-time"
import { type Caller, identify } from "@/server/accounts/sessions"
import { CHAT_EVENTS } from "@/server/chat/events"
import { toRefusal } from "@/server/http/refusals"
import { leaveSeat, ROOM_EVENTS } from "@/server/room/events"
import type { School } from "@/server/school"
import { deviceAudience, peopleAudience } from "./audience"
import type { Connection, EventHandlers } from "./connection"

const HANDLERS: EventHandlers<ClientEvent> = { ...CHAT_EVENTS, ...ROOM_EVENTS }
const BURST = { events: 300, window: 10 * SECOND }
const SOCKETS_PER_PERSON = 20

async function handle(
  school: School,
  connection: Connection,
  event: ClientEvent,
  payload: unknown,
): Promise<unknown> {
  if (!Object.hasOwn(CLIENT_EVENTS, event)) throw new Refusal("not_found")
  return HANDLERS[event](school, connection, CLIENT_EVENTS[event].parse(payload) as never)
}

/** Handles one socket's events in the order that they came, up to its burst limit. */
function listen(school: School, socket: Socket, user: Caller): void {
  const connection: Connection = { socket, user, call: null }
  let burst = { count: 0, ends: 0 }
  let queue: Promise<unknown> = Promise.resolve()

  function enqueue(event: ClientEvent, payload: unknown): Promise<unknown> {
    if (performance.now() > burst.ends) burst = { count: 0, ends: performance.now() + BURST.window }
    burst.count += 1
    if (burst.count > BURST.events) return Promise.reject(new Refusal("rate_limited"))
    const result = queue.then(() => handle(school, connection, event, payload))
    queue = result.catch(() => {})
    return result
  }

  socket.join([peopleAudience(user.id), peopleAudience(user.role), deviceAudience(user.token_hash)])
  socket.on("disconnecting", () => leaveSeat(school, connection, false))
  socket.onAny(async (event: ClientEvent, ...args: unknown[]) => {
    const answer: Acknowledgement<unknown> = await enqueue(event, args[0]).then(
      (value) => ({ value }),
      (error) => {
        const { reason, message } = toRefusal(error, school.log)
        return { reason, message }
      },
    )
    const acknowledge = args.at(-1)
    if (typeof acknowledge === "function") acknowledge(answer)
  })
}

export function serveSockets(school: School, server: Server): void {
  const { io, db, log } = school
  io.attach(server)
  // One sign-in for each connection, or a stranger could ask the database without limit.
  const tried = new WeakSet<object>()
  io.use(async (socket, next) => {
    if (tried.has(socket.conn)) return socket.conn.close()
    tried.add(socket.conn)
    try {
      const user = await identify(db, socket.handshake.auth.token)
      const open = io.sockets.adapter.rooms.get(peopleAudience(user.id))?.size ?? 0
      if (open >= SOCKETS_PER_PERSON) throw new Refusal("rate_limited")
      socket.data = user
      next()
    } catch (error) {
      next(new Error(toRefusal(error, log).reason))
    }
  })
  io.on("connection", (socket) => listen(school, socket, socket.data))
}

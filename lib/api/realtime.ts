import { io } from "socket.io-client"

import { Refusal } from "@/core/contract/reasons"
import type {
  Acknowledgement,
  ClientEvent,
  EventPayload,
  EventReplies,
  ServerEvents,
} from "@/core/contract/socket"
import { SECOND } from "@/core/time/local-time"
import { credentials } from "./credentials"
import { Failure } from "./failure"
import { SERVER_ADDRESS } from "./server-address"

type Events = ServerEvents & { connect: undefined; disconnect: unknown }

export interface Realtime {
  open(): void
  close(): void
  isConnected(): boolean
  /** Returns what stops listening. */
  on<Event extends keyof Events>(
    event: Event,
    listener: (payload: Events[Event]) => void,
  ): () => void
  send<Event extends ClientEvent>(
    event: Event,
    payload: EventPayload<Event>,
  ): Promise<EventReplies[Event]>
}

const LONGEST_BACKOFF = 4 * SECOND
const ACK_TIMEOUT = 10 * SECOND

const socket = io(SERVER_ADDRESS, {
  transports: ["websocket"],
  autoConnect: false,
  reconnectionDelay: SECOND / 2,
  reconnectionDelayMax: LONGEST_BACKOFF,
  auth: (send) => send({ token: credentials.token }),
})

function open(): void {
  if (credentials.token) socket.connect()
}

// Socket.IO does not come back by itself once the server has closed or refused the socket.
socket.on("disconnect", (reason) => reason === "io server disconnect" && open())
socket.on("connect_error", ({ message }) => {
  if (message === "signed_out") credentials.onRevoked()
  else if (!socket.active) setTimeout(open, LONGEST_BACKOFF)
})

export const realtime: Realtime = {
  open,
  close: () => socket.disconnect(),
  isConnected: () => socket.connected,
  on(event, listener) {
    socket.on<string>(event, listener)
    return () => socket.off<string>(event, listener)
  },
  async send(event, payload) {
    if (!socket.connected) throw new Failure("offline")
    const line = socket.io.engine
    const answer: Acknowledgement<never> = await socket
      .timeout(ACK_TIMEOUT)
      .emitWithAck<string>(event, payload)
      .catch(() => {
        // After a change of network the old line is dead, long before a missed ping would say so.
        line.close()
        throw new Failure("offline")
      })
    if ("reason" in answer) throw new Refusal(answer.reason, answer.message)
    return answer.value
  },
}

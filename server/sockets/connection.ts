import type { Socket } from "socket.io"

import type { ClientEvent, EventPayload, EventReplies } from "@/core/contract/socket"
import type { Caller } from "@/server/accounts/sessions"
import type { School } from "@/server/school"

export interface Connection {
  socket: Socket
  user: Caller
  call: { room_id: string; call_id: string } | null
}

export type EventHandlers<Events extends ClientEvent> = {
  [Event in Events]: (
    school: School,
    connection: Connection,
    payload: EventPayload<Event>,
  ) => EventReplies[Event] | Promise<EventReplies[Event]>
}

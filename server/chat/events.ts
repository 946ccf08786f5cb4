import { channelAudience } from "@/server/sockets/audience"
import type { EventHandlers } from "@/server/sockets/connection"
import { openChannel } from "./channels"
import { deliver, storeMessage } from "./post"

export const CHAT_EVENTS: EventHandlers<"join" | "leave" | "message"> = {
  async join({ db }, { socket, user }, { channel }) {
    await openChannel(db, user, channel)
    await socket.join([channelAudience(channel, user.id), channelAudience(channel, user.role)])
    return null
  },

  leave(_school, { socket, user }, { channel }) {
    socket.leave(channelAudience(channel, user.id))
    socket.leave(channelAudience(channel, user.role))
    return null
  },

  async message(school, { user }, draft) {
    const posted = await school.db.transaction((tx) => storeMessage(tx, user, draft, school.now()))
    return deliver(school, posted)
  },
}

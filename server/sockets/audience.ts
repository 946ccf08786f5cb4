import type { Server } from "socket.io"

import type { ServerEvents } from "@/core/contract/socket"
import type { Seat } from "@/core/lessons/outcome"

/** Every socket of one person, given by id, or of everyone in a role. */
export function peopleAudience(idOrRole: string): string {
  return `people:${idOrRole}`
}

export function deviceAudience(tokenHash: string): string {
  return `device:${tokenHash}`
}

export function seatAudience(roomId: string, seat: Seat): string {
  return `seat:${roomId}:${seat}`
}

export function callAudience(roomId: string, seat: Seat, callId: string | null): string {
  return `call:${roomId}:${seat}:${callId}`
}

export function roomAudience(roomId: string): string[] {
  return [seatAudience(roomId, "learner"), seatAudience(roomId, "teacher")]
}

/**
 * A channel is split by person and role, and each message goes to those who may read it then.
 * So a teacher who opened a question hears no more of it once another teacher takes it.
 */
export function channelAudience(channel: string, idOrRole: string): string {
  return `channel:${channel}:${idOrRole}`
}

export function tell<Event extends keyof ServerEvents>(
  io: Server,
  audiences: string[],
  event: Event,
  payload: ServerEvents[Event],
): void {
  // Socket.IO takes an empty list to mean everyone.
  if (audiences.length > 0) io.to(audiences).emit(event, payload)
}

/** Has people's open apps read something again. */
export function announce(
  io: Server,
  people: (string | null)[],
  topic: ServerEvents["changed"]["topic"],
): void {
  tell(io, people.filter((person) => person !== null).map(peopleAudience), "changed", { topic })
}

export function emptyRoom(io: Server, roomId: string): void {
  io.in(roomAudience(roomId)).socketsLeave(roomAudience(roomId))
}

/** Closes a person's sockets on every server, but for those of the device with a token hash. */
export function disconnectPerson(io: Server, profileId: string, keep = ""): void {
  io.in(peopleAudience(profileId)).except(deviceAudience(keep)).disconnectSockets(true)
}

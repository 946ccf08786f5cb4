import { useEffect, useState } from "react"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { useStore } from "zustand"
import { useShallow } from "zustand/shallow"

import type { Booking } from "@/core/contract/bookings"
import type { CallView } from "@/lib/call/call"
import { openRoom } from "@/lib/call/room"
import type { Room, RoomState } from "@/lib/call/room-state"
import { useProfile } from "./useProfile"

/** The parts that show the call follow `state` themselves: redrawing all would slow its handshake. */
export type LiveRoom = Room & Omit<RoomState, keyof CallView>

/** Holds the devices and the call, and keeps the screen awake, while the component lives. */
export function useRoom(booking: Booking): LiveRoom {
  const { role } = useProfile()
  const [room] = useState(() => openRoom(booking, role === "teacher" ? "teacher" : "learner"))
  useEffect(() => {
    room.checkDevices()
    // A browser may refuse the wake lock, and the lesson goes on without it.
    const awake = activateKeepAwakeAsync().catch(() => {})
    return () => {
      room.close()
      awake.then(() => deactivateKeepAwake()).catch(() => {})
    }
  }, [room])
  const ownSide = useShallow(({ phase, remote, peer, page, ...own }: RoomState) => own)
  return { ...room, ...useStore(room.state, ownSide) }
}

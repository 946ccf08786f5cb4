import type { StoreApi } from "zustand"

import type { Booking } from "@/core/contract/bookings"
import type { Seat } from "@/core/lessons/outcome"
import type { CallView, Switches } from "./call"

export interface RoomState extends Switches, CallView {
  step: "checking" | "no_microphone" | "ready" | "joined"
  local: MediaStream | null
  hasCamera: boolean
  facing: "user" | "environment"
  loudspeaker: boolean
}

/** A lesson room as its screen sees it: the devices, the call and the shared page. */
export interface Room {
  state: StoreApi<RoomState>
  checkDevices(): Promise<void>
  /** Joins, or after a lost call joins again. */
  join(): Promise<void>
  toggle(device: keyof Switches | "loudspeaker"): void
  flipCamera(): Promise<void>
  turnPage(unitId: string | null, page: number): Promise<void>
  /** Hangs up and lets go of the camera and microphone. */
  close(): void
}

export type OpenRoom = (booking: Booking, seat: Seat) => Room

export function firstRoomState({ room_id, material_unit_id }: Booking): RoomState {
  return {
    step: "checking",
    phase: "connecting",
    local: null,
    remote: null,
    hasCamera: false,
    camera: false,
    microphone: true,
    facing: "user",
    loudspeaker: true,
    peer: { camera: true, microphone: true },
    page: { room_id, unit_id: material_unit_id, page: 0 },
  }
}

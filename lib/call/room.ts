import { replaceEqualDeep } from "@tanstack/react-query"
import { createStore } from "zustand"

import { api } from "@/lib/api/client"
import { realtime } from "@/lib/api/realtime"
import { type Call, startCall } from "./call"
import { firstRoomState, type OpenRoom, type RoomState } from "./room-state"
import { webRtc } from "./webrtc"

function cameraFacing(facingMode: RoomState["facing"]): MediaTrackConstraints {
  return { facingMode, width: 640, height: 480, frameRate: 24 }
}

function release(stream: MediaStream | null): void {
  for (const track of stream?.getTracks() ?? []) webRtc.release(track)
}

/** Camera and microphone, or the microphone alone. Null without a microphone. */
async function captureDevices(): Promise<MediaStream | null> {
  const stream = await webRtc
    .capture({ audio: true, video: cameraFacing("user") })
    .catch(() => webRtc.capture({ audio: true }))
    .catch(() => null)
  // On a phone, capturing succeeds with video alone when only the microphone is denied.
  if (stream?.getAudioTracks().length) return stream
  release(stream)
  return null
}

export const openRoom: OpenRoom = (booking, seat) => {
  const { id, room_id } = booking
  const state = createStore(() => firstRoomState(booking))
  let stream: MediaStream | null = null
  let call: Call | undefined
  let endAudioMode: (() => void) | undefined
  /** Counts closings, so that what was awaited across one can tell that it is no longer wanted. */
  let closings = 0

  /** Most signals change nothing, and drawing the room for each would hold up the handshake. */
  function show(view: Partial<RoomState>): void {
    state.setState((now) => replaceEqualDeep(now, { ...now, ...view }))
  }

  function close(): void {
    closings += 1
    call?.hangUp()
    endAudioMode?.()
    release(stream)
    call = undefined
    endAudioMode = undefined
    stream = null
  }

  return {
    state,
    close,

    async checkDevices() {
      close()
      const asked = closings
      state.setState(firstRoomState(booking))
      const local = await captureDevices()
      if (asked !== closings) return release(local)
      stream = local
      const hasCamera = Boolean(local?.getVideoTracks().length)
      state.setState({
        step: local ? "ready" : "no_microphone",
        local,
        hasCamera,
        camera: hasCamera,
      })
    },

    async join() {
      const pass = await api("roomToken", { params: { id } })
      if (!stream) return
      call?.hangUp()
      endAudioMode ??= webRtc.audioRoute?.start()
      const offers = seat === "teacher"
      call = startCall({
        room_id,
        pass,
        offers,
        stream,
        switches: state.getState,
        show,
      })
      state.setState({ step: "joined" })
    },

    toggle(device) {
      const on = !state.getState()[device]
      state.setState({ [device]: on })
      if (device === "loudspeaker") return webRtc.audioRoute?.setLoudspeaker(on)
      const tracks = device === "camera" ? stream?.getVideoTracks() : stream?.getAudioTracks()
      for (const track of tracks ?? []) track.enabled = on
      call?.announce()
    },

    async flipCamera() {
      const current = stream
      const [old] = current?.getVideoTracks() ?? []
      if (!current || !old) return
      // Many phones cannot run both cameras at once.
      current.removeTrack(old)
      webRtc.release(old)
      const before = state.getState().facing
      let facing: RoomState["facing"] = before === "user" ? "environment" : "user"
      const local = await webRtc.capture({ video: cameraFacing(facing) }).catch(() => {
        facing = before
        return webRtc.capture({ video: cameraFacing(before) })
      })
      const [track] = local.getVideoTracks()
      if (stream !== current || !track) return release(local)
      track.enabled = state.getState().camera
      current.addTrack(track)
      call?.sendVideo(track)
      state.setState({ facing, local })
    },

    async turnPage(unit_id, page) {
      await realtime.send("room_page", { room_id, unit_id, page })
    },
  }
}

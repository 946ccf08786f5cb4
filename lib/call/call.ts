import { randomUUID } from "expo-crypto"

import type { ReplyOf } from "@/core/contract/routes"
import type { MaterialPage, Signal, SignalBody } from "@/core/contract/socket"
import { SECOND } from "@/core/time/local-time"
import { isUnanswered, reasonOf } from "@/lib/api/failure"
import { realtime } from "@/lib/api/realtime"
import { openPeerLink, type PeerLink } from "./peer-link"

export interface Switches {
  camera: boolean
  microphone: boolean
}

export interface CallView {
  phase: "waiting" | "connecting" | "connected" | "reconnecting" | "lost" | "replaced"
  remote: MediaStream | null
  peer: Switches
  page: MaterialPage
}

interface CallOptions {
  room_id: string
  pass: ReplyOf<"roomToken">
  /** The teacher makes every offer, so that two never cross. */
  offers: boolean
  stream: MediaStream
  switches(): Switches
  show(view: Partial<CallView>): void
}

export interface Call {
  /** Tells the other person whether the camera and microphone are on. */
  announce(): void
  sendVideo(track: MediaStreamTrack): void
  hangUp(): void
}

interface Peer {
  id: string
  /** Whether their socket is in the room, and whether their end of the link is up. */
  present: boolean
  linked: boolean
  offeredAt: number
}

const TICK = 2 * SECOND
const RESTART_AFTER = 7 * SECOND
/** A lost status would leave a camera that is on again hidden for the rest of the lesson. */
const REPEAT_AFTER = 20 * SECOND
const GIVE_UP_AFTER = 60 * SECOND

/**
 * One person's stay in a room. Any signal may be lost or overtaken, so while the link is down each
 * side repeats its status and the offering side starts a new round every few seconds. The link and
 * the socket fail apart: video goes on while the server is away.
 */
export function startCall({ room_id, pass, offers, stream, switches, show }: CallOptions): Call {
  const call_id = randomUUID()
  const retired = new Set<string>()
  let peer: Peer | null = null
  let link = prepareLink()
  let seat: "never" | "held" | "dropped" = "never"
  let entering = false
  let everConnected = false
  let troubleSince: number | null = null
  let announcedAt = 0
  let ended = false

  function phase(): CallView["phase"] {
    if (link.isUp()) return "connected"
    if (seat === "held" && !peer?.present) return "waiting"
    return everConnected || seat === "dropped" ? "reconnecting" : "connecting"
  }

  function report(): void {
    if (ended) return
    const now = phase()
    everConnected ||= now === "connected"
    troubleSince = now === "connected" || now === "waiting" ? null : (troubleSince ?? Date.now())
    show({ phase: now, remote: link.remote })
  }

  function send(body: SignalBody, to = peer?.id ?? null): void {
    if (seat !== "held" || ended) return
    realtime.send("room_signal", { room_id, from: call_id, to, body }).catch(() => {})
  }

  /** A status for nobody in particular asks whoever is there for theirs. */
  function announce(to?: null): void {
    const { camera, microphone } = switches()
    announcedAt = Date.now()
    send({ type: "status", camera, microphone, linked: link.isUp() }, to)
  }

  function offerIfDue(): void {
    if (!offers || !peer?.present || seat !== "held") return
    if ((link.isUp() && peer.linked) || Date.now() - peer.offeredAt < RESTART_AFTER) return
    peer.offeredAt = Date.now()
    link.offer()
  }

  /** Made before anyone comes, so that they do not wait for it. */
  function prepareLink(): PeerLink {
    const own = openPeerLink({
      iceServers: pass.ice_servers,
      stream,
      send: (body) => own === link && send(body),
      onChange() {
        announce()
        report()
      },
    })
    return own
  }

  function dropPeer(): void {
    if (!peer) return
    retired.add(peer.id)
    link.close()
    link = prepareLink()
    peer = null
  }

  function meet(id: string): Peer {
    dropPeer()
    return { id, present: true, linked: false, offeredAt: 0 }
  }

  function hear({ from, to, body, ...signal }: Signal): void {
    if (signal.room_id !== room_id || retired.has(from) || (to !== null && to !== call_id)) return
    const known = peer?.id === from ? peer : null
    peer = known ?? meet(from)
    peer.present = true
    if (body.type === "status") {
      peer.linked = body.linked
      show({ peer: { camera: body.camera, microphone: body.microphone } })
    } else {
      link.receive(body)
    }
    if (!known || to === null || body.type === "offer") announce()
    offerIfDue()
    report()
  }

  async function enter(): Promise<void> {
    if (entering) return
    entering = true
    try {
      const page = await realtime.send("room_enter", {
        token: pass.token,
        call_id,
        resume: seat !== "never",
      })
      seat = "held"
      show({ page })
      announce(null)
    } catch (error) {
      if (!isUnanswered(error)) end(reasonOf(error) === "replaced" ? "replaced" : "lost")
    }
    entering = false
    report()
  }

  function end(last?: "lost" | "replaced"): void {
    if (ended) return
    ended = true
    clearInterval(timer)
    for (const stop of stops) stop()
    link.close()
    if (last) show({ phase: last, remote: null })
  }

  const timer = setInterval(() => {
    if (troubleSince !== null && Date.now() - troubleSince >= GIVE_UP_AFTER) return end("lost")
    if (seat !== "held") enter()
    else if (phase() !== "connected" || Date.now() - announcedAt >= REPEAT_AFTER) announce()
    offerIfDue()
  }, TICK)

  const stops = [
    realtime.on("room_signal", hear),
    realtime.on("room_page", (page) => page.room_id === room_id && show({ page })),
    realtime.on(
      "room_replaced",
      (by) => by.room_id === room_id && by.call_id !== call_id && end("replaced"),
    ),
    realtime.on("room_peer_left", (left) => {
      if (peer?.id !== left.call_id) return
      peer.present = false
      if (left.hung_up) dropPeer()
      report()
    }),
    realtime.on("connect", enter),
    realtime.on("disconnect", () => {
      if (seat === "held") seat = "dropped"
      report()
    }),
  ]

  report()
  enter()
  return {
    announce: () => announce(),
    sendVideo: (track) => link.sendVideo(track),
    hangUp() {
      end()
      realtime.send("room_leave", { room_id, call_id }).catch(() => {})
    },
  }
}

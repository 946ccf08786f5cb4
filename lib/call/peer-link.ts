import type { IceServer } from "@/core/contract/bookings"
import type { SignalBody } from "@/core/contract/socket"
import { webRtc } from "./webrtc"

type Negotiation = Exclude<SignalBody, { type: "status" }>

interface LinkOptions {
  iceServers: IceServer[]
  stream: MediaStream
  send(body: Negotiation): void
  onChange(): void
}

/** One peer connection, to one call of the other person. */
export interface PeerLink {
  remote: MediaStream | null
  isUp(): boolean
  /** Starts a round. Each after the first restarts ICE. Only one side ever calls this. */
  offer(): void
  receive(body: Negotiation): void
  sendVideo(track: MediaStreamTrack): void
  close(): void
}

export function openPeerLink({ iceServers, stream, send, onChange }: LinkOptions): PeerLink {
  const connection = webRtc.connect({ iceServers, bundlePolicy: "max-bundle" })
  const senders = stream.getTracks().map((track) => connection.addTrack(track, stream))
  const videoSender = senders.find((sender) => sender.track?.kind === "video")
  let round = 0
  let describedRound = 0
  const early: Negotiation[] = []
  let steps = Promise.resolve()

  /** A step that fails leaves the link down, and the next round tries again. */
  function inTurn(step: () => Promise<void>): void {
    steps = steps.then(step).catch(() => {})
  }

  async function describe(
    type: "offer" | "answer",
    local: RTCSessionDescriptionInit,
  ): Promise<void> {
    send({ type, round, sdp: local.sdp ?? "" })
    await connection.setLocalDescription(local)
  }

  async function take(body: Negotiation): Promise<void> {
    if (body.type === "candidate") {
      if (body.round > describedRound) early.push(body)
      else if (body.round === describedRound) await connection.addIceCandidate(body.candidate)
      return
    }
    if (body.round < round || body.round <= describedRound) return
    await connection.setRemoteDescription({ type: body.type, sdp: body.sdp })
    round = body.round
    describedRound = round
    if (body.type === "offer") await describe("answer", await connection.createAnswer())
    for (const candidate of early.splice(0)) link.receive(candidate)
  }

  const link: PeerLink = {
    remote: null,
    isUp: () => connection.connectionState === "connected",
    offer: () =>
      inTurn(async () => {
        // Without a camera, still ask for the other person's picture.
        if (round === 0 && !videoSender)
          connection.addTransceiver("video", { direction: "recvonly" })
        round += 1
        await describe("offer", await connection.createOffer({ iceRestart: round > 1 }))
      }),
    receive: (body) => inTurn(() => take(body)),
    sendVideo: (track) => inTurn(async () => videoSender?.replaceTrack(track)),
    close: () => connection.close(),
  }

  connection.onconnectionstatechange = onChange
  connection.ontrack = ({ streams }) => {
    link.remote = streams[0] ?? null
    onChange()
  }
  connection.onicecandidate = (event) => {
    if (!event.candidate) return
    const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate
    send({ type: "candidate", round, candidate: { candidate, sdpMid, sdpMLineIndex } })
  }
  return link
}

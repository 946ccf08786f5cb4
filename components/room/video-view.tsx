import type { ReactNode } from "react"
import { type MediaStream as NativeStream, RTCView } from "react-native-webrtc"

export interface VideoViewProps {
  stream: MediaStream
  label: string
  /** One's own picture is silent and lies above the other. */
  own?: boolean
  mirror?: boolean
}

export function VideoView({ stream, label, own, mirror }: VideoViewProps): ReactNode {
  return (
    <RTCView
      // The view takes its track once, and a stream's video can arrive after its audio.
      key={stream.getVideoTracks()[0]?.id}
      aria-label={label}
      streamURL={(stream as unknown as NativeStream).toURL()}
      objectFit={own ? "cover" : "contain"}
      mirror={mirror}
      zOrder={own ? 1 : 0}
      style={{ flex: 1 }}
    />
  )
}

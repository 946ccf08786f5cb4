import { type ReactNode, useEffect, useRef } from "react"

import { classNames } from "@/lib/theme/class-names"
import type { VideoViewProps } from "./video-view"

export function VideoView({ stream, label, own, mirror }: VideoViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null)
  useEffect(() => {
    if (video.current) video.current.srcObject = stream
  }, [stream])
  return (
    <video
      ref={video}
      aria-label={label}
      autoPlay
      playsInline
      muted={own}
      className={classNames(
        "absolute h-full w-full",
        own ? "object-cover" : "object-contain",
        mirror && "-scale-x-100",
      )}
    />
  )
}

import type { ReactNode } from "react"
import { Image, View } from "react-native"

import { SERVER_ADDRESS } from "@/lib/api/server-address"
import { Icon } from "./icon"

interface AvatarProps {
  /** A path on the server. */
  photoUrl?: string
  size?: number
}

export function Avatar({ photoUrl, size = 48 }: AvatarProps): ReactNode {
  const square = { width: size, height: size }
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-lg bg-muted"
      style={square}
    >
      <Icon name="User" size={size / 2} colour="muted-ink" />
      {photoUrl !== undefined && (
        <Image
          source={{ uri: SERVER_ADDRESS + photoUrl }}
          style={{ ...square, position: "absolute" }}
        />
      )}
    </View>
  )
}

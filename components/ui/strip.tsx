import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "./icon"
import { Text } from "./text"

interface StripProps {
  text: string
}

/** The thin orange line that reports a lost connection. */
export function Strip({ text }: StripProps): ReactNode {
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-orange-tint px-4 py-1.5"
    >
      <Icon name="WifiOff" size={14} colour="orange-ink" />
      <Text variant="caption" className="shrink text-orange-ink">
        {text}
      </Text>
    </View>
  )
}

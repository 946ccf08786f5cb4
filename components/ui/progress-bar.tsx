import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { useTheme } from "@/hooks/useTheme"
import type { Colour } from "@/lib/theme/palette"

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  share: number
  colour: Colour
}

export function ProgressBar({ label, share, colour }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100)
  const width = useAnimatedStyle(() => ({ width: withSpring(`${percent}%` as const) }), [percent])
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-muted"
    >
      <Animated.View style={[{ height: 8, backgroundColor: useTheme().colours[colour] }, width]} />
    </View>
  )
}

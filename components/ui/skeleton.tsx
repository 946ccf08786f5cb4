import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated"

import { SECOND } from "@/core/time/local-time"

export interface SkeletonProps {
  shape?: "rows" | "cards"
}

export function Skeleton({ shape = "cards" }: SkeletonProps): ReactNode {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: SECOND }), -1, true)),
    [opacity],
  )
  return (
    <Animated.View role="progressbar" aria-label={t("common.loading")} style={{ opacity, gap: 16 }}>
      {[128, 96, 72].map((height) =>
        shape === "cards" ? (
          <View key={height} className="rounded-lg bg-muted" style={{ height }} />
        ) : (
          <View key={height} className="flex-row gap-3 px-4 pt-3">
            <View className="h-12 w-12 rounded-lg bg-muted" />
            <View className="h-12 flex-1 rounded-lg bg-muted" />
          </View>
        ),
      )}
    </Animated.View>
  )
}

import { type ReactNode, useEffect } from "react"
import { AccessibilityInfo, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { SECOND } from "@/core/time/local-time"
import { classNames } from "@/lib/theme/class-names"
import { useToast } from "@/stores/toast"
import { Icon } from "./icon"
import { Text } from "./text"

export function ToastHost(): ReactNode {
  const { toast } = useToast()
  const { top } = useSafeAreaInsets()
  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.text)
    const timer = setTimeout(
      () => useToast.setState({ toast: null }),
      (toast.failed ? 6 : 3) * SECOND,
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ top: top + 8, pointerEvents: "none" }}
    >
      <View
        role="alert"
        className={classNames(
          "max-w-full flex-row items-center gap-2 rounded-lg px-4 py-3",
          toast.failed ? "bg-red" : "bg-green",
        )}
      >
        <Icon name={toast.failed ? "CircleAlert" : "Check"} colour="white" />
        <Text variant="label" className="shrink text-white">
          {toast.text}
        </Text>
      </View>
    </View>
  )
}

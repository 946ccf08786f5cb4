import type { ReactNode } from "react"
import { View } from "react-native"

import { Screen } from "@/components/ui/screen"

interface AuthPageProps {
  title?: string
  children: ReactNode
}

export function AuthPage({ title, children }: AuthPageProps): ReactNode {
  return (
    <Screen title={title}>
      <View className="w-full max-w-md gap-4 self-center px-2">{children}</View>
    </Screen>
  )
}

import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./text"

interface FactProps {
  label: string
  value: ReactNode
}

export function Fact({ label, value }: FactProps): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="secondary">{label}</Text>
      <Text variant="label" className="shrink">
        {value}
      </Text>
    </View>
  )
}

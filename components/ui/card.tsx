import type { ReactNode } from "react"
import { View } from "react-native"

import { classNames } from "@/lib/theme/class-names"
import { Text } from "./text"

interface CardProps {
  title?: string
  children?: ReactNode
  /** Ruled rows that reach the card's edges, below the padded children. */
  rows?: ReactNode
  className?: string
}

export function Card({ title, children, rows, className }: CardProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-lg border border-line bg-page">
      {(title !== undefined || children !== undefined) && (
        <View
          className={classNames(
            "gap-3 p-4",
            rows !== undefined && "border-b border-line",
            className,
          )}
        >
          {title !== undefined && (
            <Text variant="strong" role="heading" aria-level={2}>
              {title}
            </Text>
          )}
          {children}
        </View>
      )}
      {rows !== undefined && <View className="-mb-px">{rows}</View>}
    </View>
  )
}

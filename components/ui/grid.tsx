import { Children, type ReactElement, type ReactNode } from "react"
import { Pressable, View } from "react-native"

import { classNames } from "@/lib/theme/class-names"
import { Text } from "./text"

interface GridProps {
  columns: number
  children: ReactElement[]
}

export function Grid({ columns, children }: GridProps): ReactNode {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (cell) => (
        <View className="p-1" style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}>
          {cell}
        </View>
      ))}
    </View>
  )
}

const LOOKS = {
  plain: { frame: "border-line", ink: "text-ink", note: "text-muted-ink" },
  current: { frame: "border-primary bg-muted", ink: "text-ink", note: "text-ink" },
  open: { frame: "border-blue bg-blue-tint", ink: "text-blue-ink", note: "text-blue-ink" },
  taken: { frame: "border-blue bg-blue", ink: "text-white", note: "text-white" },
}

interface GridCellProps {
  label: string
  note?: string
  look?: keyof typeof LOOKS
  disabled?: boolean
  onPress(): void
}

export function GridCell({
  label,
  note,
  look = "plain",
  disabled,
  onPress,
}: GridCellProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-current={look === "current"}
      accessibilityState={{ selected: look === "current" }}
      disabled={disabled}
      onPress={onPress}
      className={classNames(
        "min-h-12 min-w-12 grow items-center justify-center rounded-lg border-2 p-1 active:opacity-70",
        LOOKS[look].frame,
        disabled && "opacity-40",
      )}
    >
      <Text variant="label" className={classNames("text-center", LOOKS[look].ink)}>
        {label}
      </Text>
      {note !== undefined && (
        <Text variant="caption" className={classNames("text-center", LOOKS[look].note)}>
          {note}
        </Text>
      )}
    </Pressable>
  )
}

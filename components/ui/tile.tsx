import type { ReactNode } from "react"
import { Pressable } from "react-native"

import { classNames } from "@/lib/theme/class-names"
import { fontOf } from "@/lib/theme/fonts"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"

const FILLS = { blue: "bg-blue", pink: "bg-pink", purple: "bg-purple", green: "bg-green" }

interface TileProps {
  accent: keyof typeof FILLS
  icon: IconName
  count: number
  label: string
  onPress?(): void
}

/** A count on a saturated block, which loses its colour at zero. */
export function Tile({ accent, icon, count, label, onPress }: TileProps): ReactNode {
  const ink = count > 0 ? "text-white" : "text-muted-ink"
  return (
    <Pressable
      role={onPress ? "button" : "group"}
      aria-label={`${count} ${label}`}
      tabIndex={onPress ? 0 : -1}
      onPress={onPress}
      className={classNames(
        "flex-1 items-center justify-center gap-0.5 rounded-lg border px-2 py-4",
        count > 0 ? ["border-shade", FILLS[accent]] : "border-line",
        onPress && "active:opacity-80",
      )}
    >
      <Icon name={icon} size={24} colour={count > 0 ? "white" : "muted-ink"} />
      <Text className={classNames("text-4xl leading-[44px]", ink)} style={fontOf("en", true)}>
        {count}
      </Text>
      <Text variant="label" className={classNames("text-center", ink)}>
        {label}
      </Text>
    </Pressable>
  )
}

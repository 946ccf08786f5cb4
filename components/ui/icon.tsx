import type { ReactNode } from "react"

import { useTheme } from "@/hooks/useTheme"
import type { Colour } from "@/lib/theme/palette"
import { ICONS } from "./icon-set"

export type IconName = keyof typeof ICONS

interface IconProps {
  name: IconName
  size?: number
  colour?: Colour
  filled?: boolean
}

export function Icon({ name, size = 20, colour = "ink", filled }: IconProps): ReactNode {
  const Shape = ICONS[name]
  const color = useTheme().colours[colour]
  return (
    <Shape
      size={size}
      color={color}
      fill={filled ? color : "none"}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  )
}

import type { ReactNode } from "react"
import { Pressable } from "react-native"

import { classNames } from "@/lib/theme/class-names"
import type { Colour } from "@/lib/theme/palette"
import { Icon, type IconName } from "./icon"

interface IconButtonProps {
  icon: IconName
  label: string
  onPress(): void
  colour?: Colour
  disabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  colour,
  disabled,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={classNames(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        disabled && "opacity-40",
        className,
      )}
    >
      <Icon name={icon} size={24} colour={colour} />
    </Pressable>
  )
}

import type { ReactNode } from "react"
import { ActivityIndicator, Pressable } from "react-native"
import { cva } from "class-variance-authority"

import { useTheme } from "@/hooks/useTheme"
import { classNames } from "@/lib/theme/class-names"
import type { Colour } from "@/lib/theme/palette"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"

const frame = cva("flex-row items-center justify-center gap-2 rounded-md py-2 active:opacity-80", {
  variants: {
    variant: {
      primary: "bg-primary",
      outline: "border border-line bg-page active:bg-muted",
      ghost: "active:bg-muted",
      danger: "bg-red",
      success: "bg-green",
      lesson: "bg-blue",
      onAccent: "bg-white",
    },
    size: { small: "min-h-11 px-3", normal: "min-h-12 px-4", large: "min-h-14 px-5" },
  },
})

const LABEL_COLOURS = {
  primary: "on-primary",
  outline: "ink",
  ghost: "ink",
  danger: "white",
  success: "white",
  lesson: "white",
  onAccent: "stage",
} satisfies Record<string, Colour>

export interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof LABEL_COLOURS
  size?: "small" | "normal" | "large"
  icon?: IconName
  /** Read out in place of the label, where several buttons share one. */
  description?: string
  busy?: boolean
  disabled?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "normal",
  icon,
  description = label,
  busy,
  disabled,
  className,
}: ButtonProps): ReactNode {
  const colour = LABEL_COLOURS[variant]
  const color = useTheme().colours[colour]
  return (
    <Pressable
      role="button"
      aria-label={description}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={classNames(frame({ variant, size }), disabled && "opacity-50", className)}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} colour={colour} />
      )}
      <Text
        variant={size === "small" ? "label" : "strong"}
        className="shrink text-center"
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  )
}

import type { ReactNode } from "react"
import { Pressable, View } from "react-native"

import { classNames } from "@/lib/theme/class-names"
import { Icon } from "./icon"
import { Text } from "./text"

interface RowProps {
  title: string
  subtitle?: string
  leading?: ReactNode
  trailing?: ReactNode
  /** A button beside the row, outside its own touch area. */
  action?: ReactNode
  /** The same, beneath the row. */
  footer?: ReactNode
  /** Given where pressing ticks the row rather than opening something. */
  checked?: boolean
  danger?: boolean
  onPress?(): void
  children?: ReactNode
}

const LAYOUT = "min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3"

export function Row({
  title,
  subtitle,
  leading,
  trailing,
  action,
  footer,
  checked,
  danger,
  onPress,
  children,
}: RowProps): ReactNode {
  const ticks = checked !== undefined
  const content = (
    <>
      {ticks && (
        <Icon
          name={checked ? "CircleCheck" : "Circle"}
          colour={checked ? "green-ink" : "muted-ink"}
        />
      )}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={3} className={classNames(danger && "text-red-ink")}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {onPress && !ticks && !action && !trailing && <Icon name="ChevronRight" colour="muted-ink" />}
    </>
  )
  return (
    <View className="border-b border-line">
      <View className="flex-row items-center">
        {onPress ? (
          <Pressable
            role={ticks ? "checkbox" : "button"}
            aria-checked={checked}
            onPress={() => onPress()}
            className={`${LAYOUT} active:bg-muted`}
          >
            {content}
          </Pressable>
        ) : (
          <View className={LAYOUT}>{content}</View>
        )}
        {Boolean(action) && <View className="pr-3">{action}</View>}
      </View>
      {footer}
    </View>
  )
}

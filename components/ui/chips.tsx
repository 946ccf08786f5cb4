import type { ReactNode } from "react"
import { Pressable, ScrollView, View } from "react-native"

import { classNames } from "@/lib/theme/class-names"
import { Text } from "./text"

export interface Choice<Value> {
  value: Value
  label: string
}

interface ChipProps {
  label: string
  /** Given where the chip is one of a set of choices. */
  selected?: boolean
  onPress(): void
}

export function Chip({ label, selected, onPress }: ChipProps): ReactNode {
  return (
    <Pressable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View
        className={classNames(
          "min-w-11 items-center rounded-full px-3 py-1.5",
          selected ? "bg-primary" : "bg-muted",
        )}
      >
        <Text
          variant="label"
          numberOfLines={1}
          className={selected ? "text-on-primary" : "text-ink"}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  )
}

interface ChipsProps<Value> {
  choices: Choice<Value>[]
  value: Value
  onChange(value: Value): void
  className?: string
}

export function Chips<Value>({
  choices,
  value,
  onChange,
  className,
}: ChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" className="max-w-full">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={classNames("gap-2", className)}
      >
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            label={choice.label}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ScrollView>
    </View>
  )
}

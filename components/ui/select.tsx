import { type ReactNode, useState } from "react"
import { Platform, View } from "react-native"
import { Picker } from "@react-native-picker/picker"

import { useTheme } from "@/hooks/useTheme"
import { fontOf } from "@/lib/theme/fonts"
import { Button } from "./button"
import type { Choice } from "./chips"
import { Text } from "./text"

interface SelectProps<Value> {
  label: string
  choices: Choice<Value>[]
  value: Value
  onChange(value: Value): void
}

/** The system's picker. On iOS that is a tall wheel, so it unfolds from a button. */
export function Select<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  const { colours } = useTheme()
  const [unfolded, setUnfolded] = useState(false)
  const isWheel = Platform.OS === "ios"
  const text = { ...fontOf("ja"), fontSize: 16, color: colours.ink }
  const chosen = choices.find((choice) => choice.value === value)
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View className="overflow-hidden rounded-md border border-line">
        {isWheel && (
          <Button
            variant="ghost"
            icon="ChevronDown"
            label={chosen?.label ?? label}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
        {(unfolded || !isWheel) && (
          <Picker
            aria-label={label}
            selectedValue={value}
            onValueChange={onChange}
            dropdownIconColor={colours.ink}
            itemStyle={text}
            style={{
              ...text,
              minHeight: 46,
              paddingHorizontal: 8,
              borderWidth: 0,
              backgroundColor: colours.page,
            }}
          >
            {choices.map((choice) => (
              <Picker.Item key={choice.value} {...choice} />
            ))}
          </Picker>
        )}
      </View>
    </View>
  )
}

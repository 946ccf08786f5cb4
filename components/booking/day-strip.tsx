import { type ReactNode, useRef } from "react"
import { ScrollView } from "react-native"

import { GridCell } from "@/components/ui/grid"
import { useFormats } from "@/hooks/useFormats"

interface DayStripProps {
  days: string[]
  value: string
  onChange(day: string): void
  isEmpty?(day: string): boolean
}

export function DayStrip({ days, value, onChange, isEmpty }: DayStripProps): ReactNode {
  const formats = useFormats()
  const strip = useRef<ScrollView>(null)
  return (
    <ScrollView
      ref={strip}
      horizontal
      onContentSizeChange={(width) => {
        const x = (width * Math.max(days.indexOf(value) - 2, 0)) / days.length
        strip.current?.scrollTo({ x, animated: false })
      }}
      contentContainerClassName="grow gap-2 pb-2"
    >
      {days.map((day) => (
        <GridCell
          key={day}
          label={formats.shortDay(day)}
          note={formats.weekday(day)}
          look={day === value ? "current" : "plain"}
          disabled={isEmpty?.(day)}
          onPress={() => onChange(day)}
        />
      ))}
    </ScrollView>
  )
}

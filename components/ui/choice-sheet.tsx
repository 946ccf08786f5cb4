import type { ReactNode } from "react"

import { Card } from "./card"
import type { Choice } from "./chips"
import { Row } from "./row"
import { Sheet } from "./sheet"

interface ChoiceSheetProps<Value> {
  title: string
  choices: Choice<Value>[]
  value: Value
  onChange(value: Value): void
  onClose(): void
}

export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const rows = choices.map((choice) => (
    <Row
      key={choice.label}
      title={choice.label}
      checked={choice.value === value}
      onPress={() => {
        onChange(choice.value)
        onClose()
      }}
    />
  ))
  return (
    <Sheet title={title} onClose={onClose}>
      <Card rows={rows} />
    </Sheet>
  )
}

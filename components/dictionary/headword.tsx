import type { ReactNode } from "react"
import { useWindowDimensions } from "react-native"

import { Text } from "@/components/ui/text"

const MARGINS = 80
/** A bold letter's width, as a share of the font size. */
const LETTER_WIDTH = 0.62

interface HeadwordProps {
  word: string
  largest: number
}

/** A white word on an accent, shrunk to fit. A long phrase wraps instead. */
export function Headword({ word, largest }: HeadwordProps): ReactNode {
  const room = Math.min(useWindowDimensions().width, 560) - MARGINS
  const fontSize = Math.round(Math.max(28, Math.min(largest, room / (word.length * LETTER_WIDTH))))
  return (
    <Text
      variant="display"
      role="heading"
      maxFontSizeMultiplier={1.2}
      className="text-center text-white"
      style={{ fontSize, lineHeight: fontSize * 1.5 }}
    >
      {word}
    </Text>
  )
}

import type { ReactNode } from "react"
import { Text as NativeText } from "react-native"

import { placed, tappablePieces } from "@/lib/dictionary/tapped-word"
import { openLookup } from "@/stores/lookup"

interface TappableWordsProps {
  text: string
}

/** Goes inside a Text. Tapping any Vietnamese word in it opens the look-up sheet. */
export function TappableWords({ text }: TappableWordsProps): ReactNode {
  return placed(tappablePieces(text)).map(({ at, tap, text: piece }) =>
    tap ? (
      <NativeText key={at} role="none" onPress={() => openLookup(tap)}>
        {piece}
      </NativeText>
    ) : (
      piece
    ),
  )
}

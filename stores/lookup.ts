import { create } from "zustand"

import type { Tap } from "@/lib/dictionary/tapped-word"

/** The dictionary sheet that opens over any screen, on a tapped word or on an empty search. */
export const useLookup = create<{ tap: Tap | null }>(() => ({ tap: null }))

export function openLookup(tap: Tap = { phrase: "", syllable: 0 }): void {
  useLookup.setState({ tap })
}

export function closeLookup(): void {
  useLookup.setState({ tap: null })
}

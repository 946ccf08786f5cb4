import { useState } from "react"

/** The text of an uncontrolled input. It is replaced by mounting the input anew from a seed. */
export interface TypedText {
  text: string
  seed: string
  revision: number
  type(text: string): void
  replace(text: string): void
}

export function useTypedText(initial = ""): TypedText {
  const [state, setState] = useState({ text: initial, seed: initial, revision: 0 })
  return {
    ...state,
    type: (text) => setState((before) => ({ ...before, text })),
    replace: (text) => setState(({ revision }) => ({ text, seed: text, revision: revision + 1 })),
  }
}

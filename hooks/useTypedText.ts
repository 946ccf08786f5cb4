import { useState } from "react"

/** The text of an uncontrolled input. Replacing it starts a new revision. */
export interface TypedText {
  text: string
  revision: number
  type(text: string): void
  replace(text: string): void
}

export function useTypedText(initial = ""): TypedText {
  const [state, setState] = useState({ text: initial, revision: 0 })
  return {
    ...state,
    type: (text) => setState((before) => ({ ...before, text })),
    replace: (text) => setState(({ revision }) => ({ text, revision: revision + 1 })),
  }
}

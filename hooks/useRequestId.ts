import { useState } from "react"
import { randomUUID } from "expo-crypto"

/** Gives the same content the same id, so that pressing a button again never does a thing twice. */
export function useRequestId(): (content: string | number) => string {
  const [ids] = useState(() => new Map<string | number, string>())
  return (content) => {
    const id = ids.get(content) ?? randomUUID()
    ids.set(content, id)
    return id
  }
}

import { deleteItemAsync, getItem, setItem } from "expo-secure-store"

import type { Session } from "@/core/contract/accounts"

export interface SavedSession extends Session {
  demo: boolean
}

const KEY = "session"

export function readSession(): SavedSession | null {
  return JSON.parse(getItem(KEY) ?? "null")
}

export function writeSession(session: SavedSession): void {
  setItem(KEY, JSON.stringify(session))
}

export function eraseSession(): Promise<void> {
  return deleteItemAsync(KEY)
}

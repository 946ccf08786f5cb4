import type { SavedSession } from "./session-vault"

const KEY = "session"

export function readSession(): SavedSession | null {
  return JSON.parse(sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY) ?? "null")
}

/** A demo sign-in belongs to its window, so that one browser can be both learner and teacher. */
export function writeSession(session: SavedSession): void {
  const storage = session.demo ? sessionStorage : localStorage
  storage.setItem(KEY, JSON.stringify(session))
}

export async function eraseSession(): Promise<void> {
  sessionStorage.removeItem(KEY)
  localStorage.removeItem(KEY)
}

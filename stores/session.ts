import { create } from "zustand"

import type { Profile } from "@/core/contract/accounts"
import { credentials } from "@/lib/api/credentials"
import { queryClient } from "@/lib/api/queries"
import { remindOf } from "@/lib/reminders/lesson-reminders"
import { openAccountStorage, wipeAccountStorage } from "@/lib/storage/device-storage"
import {
  eraseSession,
  readSession,
  type SavedSession,
  writeSession,
} from "@/lib/storage/session-vault"

interface SessionState {
  session: SavedSession | null
  /** After a code sign-in, Home offers to set a new password. */
  offerPassword: boolean
}

export const useSession = create<SessionState>(() => ({ session: null, offerPassword: false }))

export function beginSession(session: SavedSession, offerPassword = false): void {
  credentials.token = session.token
  openAccountStorage(session.profile.id)
  writeSession(session)
  useSession.setState({ session, offerPassword })
}

export function adoptProfile(profile: Profile): void {
  const { session, offerPassword } = useSession.getState()
  if (session?.profile.id === profile.id) beginSession({ ...session, profile }, offerPassword)
}

/** Leaves nothing of the account on the device. */
export function endSession(): void {
  if (!credentials.token) return
  credentials.token = null
  wipeAccountStorage()
  eraseSession()
  remindOf([])
  queryClient.clear()
  useSession.setState({ session: null, offerPassword: false })
}

credentials.onRevoked = endSession

const saved = readSession()
if (saved) beginSession(saved)

import { useState } from "react"

import type { Profile } from "@/core/contract/accounts"
import { useSession } from "@/stores/session"

/** The signed-in person. A screen that is leaving after a sign-out keeps the one it opened with. */
export function useProfile(): Profile {
  const profile = useSession((state) => state.session?.profile)
  const [first] = useState(profile)
  return (profile ?? first) as Profile
}

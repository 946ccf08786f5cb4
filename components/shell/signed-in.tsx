import type { ReactNode } from "react"

import { LookupSheet } from "@/components/dictionary/lookup-sheet"
import { useSignedInWork } from "@/hooks/useSignedInWork"
import { useLookup } from "@/stores/lookup"

/** What lives beside the screens while someone is signed in. */
export function SignedIn(): ReactNode {
  useSignedInWork()
  const { tap } = useLookup()
  return tap && <LookupSheet tap={tap} />
}

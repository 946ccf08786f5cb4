import { useApi } from "./useApi"
import { useProfile } from "./useProfile"

/** The units that a learner has marked done. Null for staff, who keep no progress. */
export function useDoneUnits(): string[] | null {
  const learns = useProfile().role === "learner"
  const { data } = useApi("progress", {}, { enabled: learns })
  return learns ? (data?.unit_ids ?? []) : null
}

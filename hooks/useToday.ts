import { localDate, MINUTE } from "@/core/time/local-time"
import { useNow } from "./useNow"
import { useProfile } from "./useProfile"

export function useToday(): string {
  return localDate(useNow(MINUTE), useProfile().time_zone)
}

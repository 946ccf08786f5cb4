import { useSyncExternalStore } from "react"

import { SECOND } from "@/core/time/local-time"
import { schoolNow } from "@/lib/api/school-clock"

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND / 4)
  return () => clearInterval(timer)
}

/** A plain value that depends on the server's time. The component renders again when it changes. */
export function useByClock<Value extends string | number>(read: (now: number) => Value): Value {
  return useSyncExternalStore(watchClock, () => read(schoolNow()))
}

/** The server's time, rounded down to a step. */
export function useNow(step: number = SECOND): number {
  return useByClock((now) => Math.floor(now / step) * step)
}

import { AppState } from "react-native"
import NetInfo from "@react-native-community/netinfo"
import { focusManager, onlineManager } from "@tanstack/react-query"

import { SECOND } from "@/core/time/local-time"
import { api } from "./client"
import { SERVER_ADDRESS } from "./server-address"

const PROBE_INTERVAL = 4 * SECOND

/** Being online means reaching the school, so the client's own calls decide it. */
function probe(): void {
  api("health", {}).catch(() => {})
}

/** Keeps the online and foreground flags true to life. Returns what stops it. */
export function watchConnectivity(): () => void {
  // Left alone, NetInfo would ask Google whether the internet is up.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_ADDRESS}/health`,
    reachabilityShouldRun: () => false,
  })
  const stopNetInfo = NetInfo.addEventListener(probe)
  const foreground = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  )
  const timer = setInterval(() => onlineManager.isOnline() || probe(), PROBE_INTERVAL)
  return () => {
    stopNetInfo()
    foreground.remove()
    clearInterval(timer)
  }
}

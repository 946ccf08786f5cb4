import { usePreventRemove } from "expo-router/react-navigation"

/** Turns going back into a question, while the component lives. */
export function useLeaveGuard(ask: () => void): void {
  usePreventRemove(true, ask)
}

import { useEffect, useEffectEvent } from "react"

/**
 * A browser's Back cannot be refused, so it is given a spare history entry to use up, unseen by
 * the router. Before a reload or a closed tab, the browser asks a question of its own.
 */
export function useLeaveGuard(ask: () => void): void {
  const askNow = useEffectEvent(ask)
  useEffect(() => {
    const guard = new AbortController()
    const { signal } = guard
    const hide = (event: Event): void => event.stopImmediatePropagation()
    const addSpare = (): void => history.pushState(history.state, "")
    const onBack = (event: Event): void => {
      hide(event)
      addSpare()
      askNow()
    }
    addSpare()
    window.addEventListener("popstate", onBack, { capture: true, signal })
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal })
    return () => {
      guard.abort()
      window.addEventListener("popstate", hide, { capture: true, once: true })
      history.back()
    }
  }, [])
}

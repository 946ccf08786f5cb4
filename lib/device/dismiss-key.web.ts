const listeners: (() => void)[] = []

// Captured, since text inputs stop key events. As on Android, only the latest listener hears.
window.addEventListener(
  "keydown",
  (event) => event.key === "Escape" && !event.isComposing && listeners.at(-1)?.(),
  true,
)

export function onDismissKey(dismiss: () => void): () => void {
  listeners.push(dismiss)
  return () => listeners.splice(listeners.indexOf(dismiss), 1)
}

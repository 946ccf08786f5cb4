import { BackHandler } from "react-native"

/** Runs on Android's Back, in place of leaving the screen. Returns what stops listening. */
export function onDismissKey(dismiss: () => void): () => void {
  return BackHandler.addEventListener("hardwareBackPress", () => {
    dismiss()
    return true
  }).remove
}

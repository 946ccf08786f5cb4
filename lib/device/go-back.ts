import { router } from "expo-router"

/** Back, or Home for a screen that was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace("/")
}

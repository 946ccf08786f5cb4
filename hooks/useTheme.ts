import { useColorScheme } from "react-native"

import { type Colour, PALETTE } from "@/lib/theme/palette"
import { usePreferences } from "@/stores/preferences"

export function useTheme(): { scheme: "light" | "dark"; colours: Record<Colour, string> } {
  const chosen = usePreferences((preferences) => preferences.theme)
  const system = useColorScheme() === "dark" ? "dark" : "light"
  const scheme = chosen === "system" ? system : chosen
  return { scheme, colours: PALETTE[scheme] }
}

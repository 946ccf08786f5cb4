import type { TextStyle } from "react-native"
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { NotoSansJP_400Regular } from "@expo-google-fonts/noto-sans-jp/400Regular"
import { NotoSansJP_600SemiBold } from "@expo-google-fonts/noto-sans-jp/600SemiBold"
import { loadAsync } from "expo-font"

export function loadFonts(): Promise<void> {
  return loadAsync({
    Inter_400Regular,
    Inter_600SemiBold,
    NotoSansJP_400Regular,
    NotoSansJP_600SemiBold,
  })
}

/** Inter sets English alone: at small sizes its ả looks like à. */
export function fontOf(language: string, bold = false): TextStyle {
  return {
    fontFamily: `${language === "en" ? "Inter" : "NotoSansJP"}_${bold ? "600SemiBold" : "400Regular"}`,
    includeFontPadding: false,
  }
}

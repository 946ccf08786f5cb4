import type { TextStyle } from "react-native"

/** The web fonts come in slices that the browser fetches as text needs them. Nothing waits. */
export async function loadFonts(): Promise<void> {
  for (const name of ["noto-sans-jp", "inter"]) {
    const href = `${process.env.EXPO_BASE_URL ?? ""}/fonts/${name}/index.css`
    document.head.append(Object.assign(document.createElement("link"), { rel: "stylesheet", href }))
  }
}

export function fontOf(language: string, bold = false): TextStyle {
  return {
    fontFamily: `${language === "en" ? "Inter Variable, " : ""}Noto Sans JP Variable, sans-serif`,
    fontWeight: bold ? "600" : "400",
  }
}

import type { Config } from "tailwindcss"

import { PALETTE } from "./lib/theme/palette"

export default {
  darkMode: "class",
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(PALETTE.light).map((name) => [name, `var(--${name})`])),
    },
    extend: { maxWidth: { page: "720px" } },
  },
} satisfies Config

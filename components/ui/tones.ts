import type { Colour } from "@/lib/theme/palette"

/** A tinted fill, and the text and icon colour that read on it. */
export const TONES = {
  plain: { fill: "bg-muted", text: "text-muted-ink", icon: "muted-ink" },
  blue: { fill: "bg-blue-tint", text: "text-blue-ink", icon: "blue-ink" },
  purple: { fill: "bg-purple-tint", text: "text-purple-ink", icon: "purple-ink" },
  green: { fill: "bg-green-tint", text: "text-green-ink", icon: "green-ink" },
  amber: { fill: "bg-amber-tint", text: "text-amber-ink", icon: "amber-ink" },
  orange: { fill: "bg-orange-tint", text: "text-orange-ink", icon: "orange-ink" },
  red: { fill: "bg-red-tint", text: "text-red-ink", icon: "red-ink" },
  onAccent: { fill: "bg-shade", text: "text-white", icon: "white" },
} satisfies Record<string, { fill: string; text: string; icon: Colour }>

export type Tone = keyof typeof TONES

/** Fills that carry white text, and the colours laid over them, in both themes. */
const FIXED = {
  white: "#ffffff",
  blue: "#2563eb",
  pink: "#db2777",
  purple: "#9333ea",
  green: "#15803d",
  red: "#dc2626",
  amber: "#d97706",
  stage: "#18181b",
  shade: "#00000033",
  scrim: "#000000a6",
}

const light = {
  ...FIXED,
  page: "#ffffff",
  ink: "#0a0a0b",
  primary: "#18181b",
  "on-primary": "#fafafa",
  muted: "#f4f4f5",
  "muted-ink": "#63636b",
  line: "#e4e4e7",
  "blue-ink": "#1d4ed8",
  "blue-tint": "#eff6ff",
  "purple-ink": "#7e22ce",
  "purple-tint": "#f6eefe",
  "green-ink": "#166534",
  "green-tint": "#e9f9ef",
  "amber-ink": "#a34a08",
  "amber-tint": "#fef5e7",
  "orange-ink": "#b93c0b",
  "orange-tint": "#fef1e8",
  "red-ink": "#b91c1c",
  "red-tint": "#fdecec",
}

export type Colour = keyof typeof light

const dark: Record<Colour, string> = {
  ...FIXED,
  page: "#0a0a0b",
  ink: "#fafafa",
  primary: "#fafafa",
  "on-primary": "#18181b",
  muted: "#27272a",
  "muted-ink": "#a1a1aa",
  line: "#27272a",
  "blue-ink": "#93c5fd",
  "blue-tint": "#111d33",
  "purple-ink": "#d8b4fe",
  "purple-tint": "#241633",
  "green-ink": "#4ade80",
  "green-tint": "#0e2618",
  "amber-ink": "#fbbf24",
  "amber-tint": "#2d200b",
  "orange-ink": "#fb923c",
  "orange-tint": "#2e1a0d",
  "red-ink": "#f87171",
  "red-tint": "#2c1314",
}

export const PALETTE = { light, dark }

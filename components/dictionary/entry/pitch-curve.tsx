import type { ReactNode } from "react"
import Svg, { Line, Path } from "react-native-svg"

import type { Contour } from "@/core/vietnamese/tones"
import { useTheme } from "@/hooks/useTheme"

const [WIDTH, HEIGHT, MARGIN] = [72, 48, 5]

function heightOf(pitch: number): number {
  return HEIGHT - MARGIN - ((pitch - 1) / 4) * (HEIGHT - 2 * MARGIN)
}

interface PitchCurveProps {
  contour: Contour
}

/** A tone's pitch through its syllable. A catch in the throat breaks the line or cuts it short. */
export function PitchCurve({ contour: { pitch, glottalStop } }: PitchCurveProps): ReactNode {
  const { colours } = useTheme()
  const heights = pitch.map(heightOf)
  const [start = 0, middle = 0] = heights
  const end = heights.at(-1) ?? 0
  const right = glottalStop === "end" ? WIDTH / 2 : WIDTH - MARGIN
  // A quadratic curve passes halfway to its control point.
  const control = heights.length > 2 ? 2 * middle - (start + end) / 2 : start
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      {[1, 3, 5].map(heightOf).map((y) => (
        <Line key={y} x1={0} x2={WIDTH} y1={y} y2={y} stroke={colours.line} />
      ))}
      <Path
        d={`M${MARGIN} ${start}Q${(MARGIN + right) / 2} ${control} ${right} ${end}`}
        fill="none"
        stroke={colours["purple-ink"]}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray={glottalStop === "middle" ? [24, 12, 99, 0] : undefined}
      />
    </Svg>
  )
}

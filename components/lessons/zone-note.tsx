import type { ReactNode } from "react"

import { Text } from "@/components/ui/text"
import type { Instant } from "@/core/time/local-time"
import { useFormats } from "@/hooks/useFormats"
import { schoolNow } from "@/lib/api/school-clock"

interface ZoneNoteProps {
  at?: Instant
  className?: string
}

/** Names the zone of a screen's times. */
export function ZoneNote({ at = schoolNow(), className }: ZoneNoteProps): ReactNode {
  return (
    <Text variant="caption" className={className}>
      {useFormats().zoneNote(at)}
    </Text>
  )
}

import type { EntryDetail } from "@/core/dictionary/schema"

export interface SectionProps {
  entry: EntryDetail
  onOpen(id: string): void
}

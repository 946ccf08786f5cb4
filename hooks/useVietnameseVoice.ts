import { useQuery } from "@tanstack/react-query"

import { findVietnameseVoice, sayVietnamese } from "@/lib/dictionary/speech"

/** What speaks Vietnamese: null on a device that has no such voice, undefined while looking. */
export function useVietnameseVoice(): ((text: string, slow?: boolean) => void) | null | undefined {
  const { data: voice, error } = useQuery({ queryKey: ["voice"], queryFn: findVietnameseVoice })
  if (voice) return (text, slow = false) => sayVietnamese(text, voice, slow)
  return error || voice === null ? null : undefined
}

import { router } from "expo-router"

export function openEntry(id: string): void {
  router.push(`/dictionary/${id}`)
}

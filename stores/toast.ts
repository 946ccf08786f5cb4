import { t } from "i18next"
import { create } from "zustand"

import { reasonOf } from "@/lib/api/failure"

interface Toast {
  text: string
  failed: boolean
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }))

export function showToast(text: string, failed = false): void {
  useToast.setState({ toast: { text, failed } })
}

export function showFailure(error: unknown): void {
  showToast(t(`reason.${reasonOf(error)}`), true)
}

import { accountStorage } from "./device-storage"

/** Unsent text, kept so that leaving a screen loses nothing. */
export function readDraft(name: string): string | undefined {
  return accountStorage.read(`draft:${name}`)
}

export function writeDraft(name: string, text: string | undefined): void {
  accountStorage.write(`draft:${name}`, text || undefined)
}

import { fileURLToPath } from "node:url"

/** A file shipped with the server. This module and the packed bundle both lie one folder deep. */
export function projectPath(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url))
}

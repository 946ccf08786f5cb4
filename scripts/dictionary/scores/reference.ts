import { readFileSync } from "node:fs"
import { join } from "node:path"

/** One line of the score sheet. */
export interface Figure {
  name: string
  /** From 0 to 1. */
  value: number
  target: number
  /** What the value is a share of. */
  basis: string
  misses: string[]
}

/** The rows below the header. Cells hold bare quotes and outer spaces, which are kept. */
export function readRows(folder: string, name: string): string[][] {
  return readFileSync(join(folder, name), "utf8")
    .split(/\r?\n/)
    .slice(1)
    .filter(Boolean)
    .map((line) => line.split("\t"))
}

export function shareOf(name: string, target: number, total: number, misses: string[]): Figure {
  const hits = total - misses.length
  return { name, value: hits / total, target, basis: `${hits} of ${total}`, misses }
}

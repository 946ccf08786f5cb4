/** Look-up tables, built once, that answer without scanning the lexicon. */

export type Groups<T> = Map<string, T[]>

export const NONE: readonly never[] = []

export function addTo<T>(groups: Groups<T>, key: string, value: T): void {
  const group = groups.get(key)
  if (group) group.push(value)
  else groups.set(key, [value])
}

export function groupBy<T>(values: Iterable<T>, keyOf: (value: T) => string | null): Groups<T> {
  const groups: Groups<T> = new Map()
  for (const value of values) {
    const key = keyOf(value)
    if (key) addTo(groups, key, value)
  }
  return groups
}

/** Values in the order of their keys, so that those sharing a prefix lie side by side. */
export class PrefixTable<T> {
  private readonly keys: string[] = []
  private readonly values: T[] = []

  constructor(private readonly groups: Groups<T>) {
    for (const key of [...groups.keys()].sort()) {
      for (const value of this.get(key)) {
        this.keys.push(key)
        this.values.push(value)
      }
    }
  }

  get(key: string): readonly T[] {
    return this.groups.get(key) ?? NONE
  }

  hasPrefix(prefix: string): boolean {
    return this.keys[this.firstFrom(prefix)]?.startsWith(prefix) ?? false
  }

  /** The values of longer keys that start with the prefix. */
  extending(prefix: string): T[] {
    const start = this.firstFrom(prefix) + this.get(prefix).length
    if (!this.keys[start]?.startsWith(prefix)) return []
    return this.values.slice(start, this.firstFrom(`${prefix}\uffff`))
  }

  private firstFrom(key: string): number {
    let low = 0
    let high = this.keys.length
    while (low < high) {
      const middle = (low + high) >>> 1
      if ((this.keys[middle] ?? "") < key) low = middle + 1
      else high = middle
    }
    return low
  }
}

/** Finds the rows whose key holds a text, through the rarest pair of neighbouring characters in it. */
export class SubstringTable<Row extends { key: string }> {
  private readonly byPiece: Groups<Row> = new Map()

  /** `standsAlone` picks the characters that can be looked up without a neighbour. */
  constructor(rows: Iterable<Row>, standsAlone: (character: string) => boolean) {
    for (const row of rows) {
      const { key } = row
      for (let at = 0; at < key.length; at++) {
        if (standsAlone(key.charAt(at))) addTo(this.byPiece, key.charAt(at), row)
        if (at > 0) addTo(this.byPiece, key.slice(at - 1, at + 1), row)
      }
    }
  }

  holding(text: string): Row[] {
    let fewest: readonly Row[] = this.byPiece.get(text.slice(0, 2)) ?? NONE
    for (let at = 1; at < text.length - 1 && fewest.length > 0; at++) {
      const rows = this.byPiece.get(text.slice(at, at + 2)) ?? NONE
      if (rows.length < fewest.length) fewest = rows
    }
    return fewest.filter(
      (row, at) => row.key.length > text.length && row !== fewest[at + 1] && row.key.includes(text),
    )
  }
}

export type Slip = "dropped" | "swapped" | "doubled" | "added" | "changed"

/** The one slip that turns the key into the typed text, if one is enough. */
function slipBetween(typed: string, key: string): Slip | undefined {
  let start = 0
  while (start < typed.length && typed[start] === key[start]) start++
  let typedEnd = typed.length
  let keyEnd = key.length
  while (typedEnd > start && keyEnd > start && typed[typedEnd - 1] === key[keyEnd - 1]) {
    typedEnd--
    keyEnd--
  }
  const extra = typedEnd - start
  const lacking = keyEnd - start
  if (extra === 0 && lacking === 1) return "dropped"
  if (extra === 1 && lacking === 0) return typed[start] === typed[start - 1] ? "doubled" : "added"
  if (extra === 1 && lacking === 1) return "changed"
  const crossed = typed[start] === key[start + 1] && typed[start + 1] === key[start]
  return extra === 2 && lacking === 2 && crossed ? "swapped" : undefined
}

/**
 * Finds the keys one slip away. A slip leaves whole either what comes before a key's middle letter
 * or what comes after it, so each key is filed under those two halves and its length.
 */
export class SlipTable {
  private readonly byHalf: Groups<string> = new Map()

  constructor(keys: Iterable<string>) {
    for (const key of keys) {
      for (const half of halves(key, key.length)) addTo(this.byHalf, half, key)
    }
  }

  near(typed: string): Map<string, Slip> {
    const found = new Map<string, Slip>()
    for (let length = typed.length - 1; length <= typed.length + 1; length++) {
      for (const half of halves(typed, length)) {
        for (const key of this.byHalf.get(half) ?? NONE) {
          const slip = slipBetween(typed, key)
          if (slip) found.set(key, slip)
        }
      }
    }
    return found
  }
}

function halves(text: string, keyLength: number): string[] {
  const head = keyLength >> 1
  const tail = keyLength - head - 1
  return [`${text.slice(0, head)}<${keyLength}`, `${text.slice(text.length - tail)}>${keyLength}`]
}

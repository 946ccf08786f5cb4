import { decodeSyllable } from "@/core/vietnamese/keystrokes"
import { placeTone } from "@/core/vietnamese/spelling"
import { type Figure, readRows, shareOf } from "./reference"

/** Our own model-labelled queries, which the tests and the benchmark run. */
export function readOwnQueries(): string[][] {
  return readRows("scripts/dictionary", "queries.tsv")
}

/** Rows are a kind, a query, the accepted headwords and the lowest rank that counts. */
export function scoreQueries(
  rows: string[][],
  search: (query: string, limit: number) => { vi: string }[],
): Figure {
  const misses = rows.flatMap(([kind, query = "", accepted = "", maxRank]) => {
    const found = search(query, Number(maxRank)).map(({ vi }) => vi)
    if (accepted.split("|").some((vi) => found.includes(vi))) return []
    return `${kind} "${query}" gives ${found.join(", ") || "nothing"}, not ${accepted}`
  })
  return shareOf("Learner queries", 0.97, rows.length, misses)
}

export function scoreKeystrokes(folder: string): Figure[] {
  const rows = readRows(folder, "telex-vni.tsv")
  return (["telex", "vni"] as const).map((method, column) => {
    const misses = rows.flatMap(([syllable = "", ...keys]) => {
      const decoded = decodeSyllable(keys[column] ?? "", method)
      return decoded === placeTone(syllable)
        ? []
        : `${keys[column]} gives ${decoded}, not ${syllable}`
    })
    return shareOf(method === "vni" ? "VNI" : "Telex", 0.995, rows.length, misses)
  })
}

import { groupBy } from "@/core/dictionary/tables"
import { toIpa } from "@/core/vietnamese/ipa"
import { parseSyllable } from "@/core/vietnamese/syllable"
import type { Dialect } from "@/core/vietnamese/tones"
import { type Figure, readRows, shareOf } from "./reference"

/** Wiktionary's letters for four Hanoi tones, and ours. */
const TONE_LETTERS: Record<string, string> = { "˧˦": "˧˥", "˧˩": "˧˩˨", "˦ˀ˥": "˧ˀ˥", "˧˨ʔ": "˧˨ˀ" }

/** Drops spaces, the marks of unreleased and fronted consonants, and the ʔ that ɓ and ɗ imply. */
function toOurNotation(ipa: string): string {
  return ipa
    .replace(/ |\u031a|\u031f/g, "")
    .replace(/ʔ(?=[ɓɗ])/, "")
    .replace("ï", "i")
    .replace("⁽ʷ⁾", "w")
    .replace(/[˩˨˧˦˥].*/, (tone) => TONE_LETTERS[tone] ?? tone)
}

/** Letters that could be one syllable, judged without our parser so that its gaps count as misses. */
const ONE_SYLLABLE =
  /^(?:ngh?|[cgknpt]h|qu|tr|[bcdđghklmnprstvx])?(?:[aeiouy]\p{M}*)+(?:n[gh]?|ch?|[mpt])?$/u

export function scoreIpa(folder: string, dialect: Dialect): Figure {
  const rows = readRows(folder, `ipa-${dialect}.tsv`)
  const variants = groupBy(rows, ([vi = ""]) =>
    ONE_SYLLABLE.test(vi.normalize("NFD")) ? vi : null,
  )
  const misses = [...variants].flatMap(([vi, group]) => {
    const accepted = group.map(([, ipa = ""]) => toOurNotation(ipa))
    const syllable = parseSyllable(vi)
    const ours = syllable ? toIpa(syllable, dialect) : "nothing"
    return accepted.includes(ours) ? [] : `${vi} gives ${ours}, not ${accepted.join(" or ")}`
  })
  return shareOf(`IPA, ${dialect}`, 0.98, variants.size, misses)
}

/** A unit's sections, which are the pages turned in the lesson room. */
export function unitPages(markdown: string): string[] {
  return markdown.split(/^(?=## )/m).filter((page) => page.trim() !== "")
}

/** The headwords in a unit's word list. */
export function unitWords(markdown: string): string[] {
  const list = unitPages(markdown).find((page) => page.startsWith("## 単語")) ?? ""
  return [...list.matchAll(/^- `([^`]+)`/gm)].flatMap((match) => match[1] ?? [])
}

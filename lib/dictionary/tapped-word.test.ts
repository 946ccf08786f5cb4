import { OFFLINE_REPLIES } from "./offline-dictionary"
import { tappablePieces, tappedEntry } from "./tapped-word"

const TEXT = "先生:「Hôm nay em đi bệnh viện.」 2回 😀 ok"

test("pieces join back to the text, and only Latin syllables can be tapped", () => {
  const pieces = tappablePieces(TEXT.normalize("NFD"))
  expect(pieces.map(({ text }) => text).join("")).toBe(TEXT)
  expect(pieces.flatMap(({ text, tap }) => (tap ? text : [])).join(" ")).toBe(
    "Hôm nay em đi bệnh viện ok",
  )
})

test.each([
  [TEXT, "nay", "hôm nay"],
  [TEXT, "em", "em"],
  [TEXT, "viện", "bệnh viện"],
  ["cảm ơn", "ơn", "cảm ơn"],
  [`${"ăn cơm ".repeat(100)}ở sân bay`, "bay", "sân bay"],
])("a tap finds the whole word (%#)", (text, syllable, word) => {
  const { tap } = tappablePieces(text).find((piece) => piece.text === syllable)
  const id = tappedEntry(
    OFFLINE_REPLIES.search({ query: { q: tap.phrase, limit: 1 } }),
    tap.syllable,
  )
  expect(OFFLINE_REPLIES.entry({ params: { id } }).vi).toBe(word)
})

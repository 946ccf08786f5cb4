const KANJI = /[々\u3400-\u9fff\uf900-\ufaff\ud840-\ud87f]/
const KANA = /[ぁ-ゖァ-ヺ]/
const KATAKANA = /[ァ-ヺ]/
const ONLY_HIRAGANA = /^[ぁ-ゖー]+$/
const FOLDED = /^[ぁ-ゖ\u4e00-\u9fff]*$/
const KATAKANA_OFFSET = "ア".charCodeAt(0) - "あ".charCodeAt(0)
const NOT_PART_OF_WORDS = /[^a-z\dぁ-ゖァ-ヶー々\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{2ffff}]/gu
const DASH_AFTER_KANA = /([ぁ-ゖァ-ヶ])[-‐–—―−]/g

export function hasKanji(text: string): boolean {
  return KANJI.test(text)
}

export function hasKatakana(text: string): boolean {
  return KATAKANA.test(text)
}

export function hasJapanese(text: string): boolean {
  return KANA.test(text) || KANJI.test(text)
}

export function isHiragana(text: string): boolean {
  return ONLY_HIRAGANA.test(text)
}

/**
 * The key of NFKC text: hiragana for katakana, lower case, and no spaces or punctuation.
 * wanakana's toHiragana would spell out ー, and is too slow to run over every gloss.
 */
export function foldJapanese(text: string): string {
  if (FOLDED.test(text)) return text
  return text
    .toLowerCase()
    .replace(DASH_AFTER_KANA, "$1ー")
    .replace(NOT_PART_OF_WORDS, "")
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
}

// biome-ignore format: a table
const SAME_IN_ROMAJI: Record<string, string> = {
  ぢ: "じ", づ: "ず", を: "お", は: "わ", へ: "え", うぉ: "お",
  てぃ: "ち", でぃ: "じ", とぅ: "つ", どぅ: "ず",
  ゔぁ: "ば", ゔぃ: "び", ゔぇ: "べ", ゔぉ: "ぼ", ゔ: "ぶ",
  んあ: "な", んい: "に", んう: "ぬ", んえ: "ね", んお: "の", んを: "の",
  んや: "にゃ", んゆ: "にゅ", んよ: "にょ",
}
/** は and へ are read wa and e only as particles, which never come first. */
const AMBIGUOUS =
  /(?!^)[はへ]|[ぢづを]|うぉ|[てで]ぃ|[とど]ぅ|ゔ[ぁぃぇぉ]?|ん[あいうえおをやゆよ]/g
const LONG_VOWEL = new RegExp(
  [
    "([あかがさざただなはばぱまやゃらわぁ])あ+",
    "([いきぎしじちにひびぴみりぃ])い+",
    "([うくぐすずつぬふぶぷむゆゅる])う+",
    "([えけげせぜてでねへべぺめれぇ])[えい]+",
    "([おこごそぞとどのほぼぽもよょろぉ])[おう]+",
  ].join("|"),
  "g",
)

/** Hiragana without what romaji leaves unsaid: vowel length, ず or づ, きねん or きんえん. */
export function looseReading(hiragana: string): string {
  return hiragana
    .replace(/ー/g, "")
    .replace(AMBIGUOUS, (kana) => SAME_IN_ROMAJI[kana] ?? kana)
    .replace(LONG_VOWEL, "$1$2$3$4$5")
}

/** Tests whether folded text writes the same word as a spelling, with some kanji or kana left out. */
export function createRespellingTest(
  typed: string,
): (spelling: string, reading: string) => boolean {
  const kanjiOf = (text: string): string => [...text].filter(hasKanji).join("")
  const kanji = kanjiOf(typed)
  const pattern = [...typed].map((character) => (hasKanji(character) ? ".{1,4}" : character))
  const canRead = new RegExp(`^${pattern.join("")}$`)
  return (spelling, reading) => {
    if (!spelling.includes(kanji.slice(-1)) || !canRead.test(reading)) return false
    const listed = kanjiOf(spelling)
    const kanaGained = typed.length - kanji.length - (spelling.length - listed.length)
    // A dropped kanji must be made up for by kana, or 学 would pass for 学校.
    if (listed !== kanji) return listed.includes(kanji) && kanaGained > 0
    return typed.length > 1 && typed.charAt(0) === spelling.charAt(0)
  }
}

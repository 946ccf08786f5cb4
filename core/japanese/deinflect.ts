/** Takes endings off Japanese words, one at a time, without knowing which results are real words. */

/**
 * What a text is taken for: `any` as typed, a dictionary form (`ichidan`, `verb` for the other
 * classes, `adjective`, `noun` with na-adjectives), or a stem that an ending was attached to.
 */
type Form = "any" | "ichidan" | "verb" | "adjective" | "noun" | "polite" | Stem
type Stem = "nai" | "masu" | "te" | "ba" | "you"
type Rule = [ending: string, replacement: string, from: Form, to: Form]

interface Deinflection {
  text: string
  /** A verb or i-adjective, whose last kana is written out; otherwise a noun or na-adjective. */
  conjugates: boolean
  steps: number
}

/** Each verb ending, then how it ends before ない, ます, as the te-form, before ば and before う. */
const STEMS: Stem[] = ["nai", "masu", "te", "ba", "you"]
const GODAN = [
  "う わ い って え お",
  "く か き いて け こ",
  "ぐ が ぎ いで げ ご",
  "す さ し して せ そ",
  "つ た ち って て と",
  "ぬ な に んで ね の",
  "ぶ ば び んで べ ぼ",
  "む ま み んで め も",
  "る ら り って れ ろ",
].map((row) => row.split(" "))
const IRREGULAR = ["する し し して すれ しよ", "くる こ き きて くれ こよ"].map((row) =>
  row.split(" "),
)
const ICHIDAN = ["る", "", "", "て", "れ", "よ"]

/** Honorific and humble verbs are a closed class that stands in for plain ones. */
const PLAIN_VERBS = {
  くれる: "くださる 下さる",
  もらう: "いただく 頂く",
  あげる: "さしあげる 差し上げる",
  する: "なさる いたす 致す",
  いる: "いらっしゃる",
  ある: "ござる",
  行く: "いらっしゃる 参る 伺う",
  来る: "いらっしゃる 参る",
  言う: "おっしゃる 申す",
  見る: "ご覧になる 拝見する",
  食べる: "めしあがる 召し上がる",
}

function rules(endings: string, replacement: string, from: Form, to: Form): Rule[] {
  return endings.split(" ").map((ending) => [ending, replacement, from, to])
}

function stemRules([plain = "", ...stems]: string[], to: Form): Rule[] {
  return STEMS.map((stem, index) => [stems[index] ?? "", plain, stem, to])
}

const RULES: Rule[] = [
  ...[...GODAN, ...IRREGULAR].flatMap((row) => stemRules(row, "verb")),
  ...stemRules(ICHIDAN, "ichidan"),
  ["行って", "行く", "te", "verb"],
  ["いって", "いく", "te", "verb"],
  ["さい", "さる", "masu", "verb"],
  ["しゃい", "しゃる", "masu", "verb"],
  ["ござい", "ござる", "masu", "verb"],
  ...Object.entries(PLAIN_VERBS).flatMap(([plain, polite]) => rules(polite, plain, "verb", "verb")),

  // Potential, passive, causative and imperative
  ...GODAN.flatMap(([plain = "", nai, , , ba = ""]) => [
    ...rules(`${ba}る ${nai}れる ${nai}せる ${nai}される`, plain, "ichidan", "verb"),
    ...rules(ba, plain, "any", "verb"),
  ]),
  ...rules("られる させる れる", "る", "ichidan", "ichidan"),
  ...rules("される させる できる", "する", "ichidan", "verb"),
  ...rules("こられる こさせる これる", "くる", "ichidan", "verb"),
  ...rules("しろ せよ せず せずに", "する", "any", "verb"),
  ["ろ", "る", "any", "ichidan"],
  ["来い", "来る", "any", "verb"],

  // What follows each stem
  ...rules("ました ません ませんでした ましょう まして ましたら", "ます", "any", "polite"),
  ["ます", "", "polite", "masu"],
  ...rules("たい やすい にくい", "", "adjective", "masu"),
  ...rules("ながら なさい そう", "", "any", "masu"),
  ...rules("すぎる 過ぎる", "", "ichidan", "masu"),
  ...rules("たがる に行く にいく", "", "verb", "masu"),
  ["ない", "", "adjective", "nai"],
  ["ないで", "", "te", "nai"],
  ...rules("ず ずに なきゃ なくちゃ", "", "any", "nai"),
  ["なければなる", "", "verb", "nai"],
  ...rules("なければいける ないといける", "", "ichidan", "nai"),
  ["ば", "", "any", "ba"],
  ["う", "", "any", "you"],
  ...rules("た たら たり ても", "て", "any", "te"),
  ...rules("だ だら だり でも", "で", "any", "te"),
  ["ちゃう", "て", "verb", "te"],
  ["じゃう", "で", "verb", "te"],
  ...rules("いる る みる あげる くれる はいける", "", "ichidan", "te"),
  ...rules("ある おく おる しまう いく くる もらう", "", "verb", "te"),
  ...rules("ください 下さい もいい", "", "any", "te"),
  ...rules("ほしい 欲しい", "", "adjective", "te"),

  // Adjectives, nouns and the copula
  ...rules(
    "かった かったら ければ く さ そう くありません くありませんでした",
    "い",
    "any",
    "adjective",
  ),
  ["くて", "い", "te", "adjective"],
  ["くない", "い", "adjective", "adjective"],
  ...rules("くなる くする", "い", "verb", "adjective"),
  ...rules("すぎる 過ぎる", "い", "ichidan", "adjective"),
  ...rules("よい 良い", "いい", "adjective", "adjective"),
  ...rules("だ だった な に で なら そう", "", "any", "noun"),
  ...rules("ではない じゃない でない", "", "adjective", "noun"),
  ...rules("である ではある じゃある になる する をする", "", "verb", "noun"),
  ...rules("すぎる 過ぎる", "", "ichidan", "noun"),
  ...rules(
    "です でした でしょう だろう んです のです か ね よ ございます ございました",
    "",
    "any",
    "any",
  ),
]

/** Stems that are no word alone: typed text is never taken for one. */
const BOUND: Form[] = ["nai", "masu", "ba", "you"]
const MOST_STEPS = 8
const POLITE_START = /^[おご御][^ぁ-ゖー]/

const RULES_BY_LAST_KANA = new Map<string, Rule[]>()
for (const rule of RULES) {
  const last = rule[0].slice(-1)
  RULES_BY_LAST_KANA.set(last, [...(RULES_BY_LAST_KANA.get(last) ?? []), rule])
}

/** Every dictionary form that folded text could be an inflection of, the nearest first. */
export function deinflect(word: string): Deinflection[] {
  const reached: { text: string; form: Form; steps: number }[] = [
    { text: word, form: "any", steps: 0 },
  ]
  if (POLITE_START.test(word)) reached.push({ text: word.slice(1), form: "any", steps: 1 })
  for (const { text, form, steps } of reached) {
    if (steps === MOST_STEPS) break
    for (const last of [text.slice(-1), ""]) {
      for (const [ending, replacement, from, to] of RULES_BY_LAST_KANA.get(last) ?? []) {
        if (!text.endsWith(ending) || (form !== from && (form !== "any" || BOUND.includes(from))))
          continue
        const next = text.slice(0, text.length - ending.length) + replacement
        if (!next || reached.some((other) => other.form === to && other.text === next)) continue
        reached.push({ text: next, form: to, steps: steps + 1 })
      }
    }
  }
  return reached
    .filter(({ text, form }) => text !== word && !STEMS.includes(form as Stem))
    .map(({ text, form, steps }) => ({
      text,
      steps,
      conjugates: form !== "any" && form !== "noun",
    }))
}

/** The forms in which a verb names a state, as glosses of adjectives do: 疲れた, 太っている. */
export function stateForms(verb: string): string[] {
  const forms: string[] = []
  for (const [plain = "", , , te = ""] of [...GODAN, ...IRREGULAR, ICHIDAN]) {
    if (!verb.endsWith(plain) || verb === plain) continue
    const joined = verb.slice(0, -plain.length) + te
    forms.push(`${joined}いる`, joined.slice(0, -1) + (te.endsWith("て") ? "た" : "だ"))
  }
  return forms
}

import { asSpoken, type Coda, type Onset, type Syllable, type Vowel } from "./syllable"
import { type Dialect, TONE_FACTS } from "./tones"

// biome-ignore format: a table
const HANOI_ONSETS: Record<Onset, string> = {
  "": "ʔ", b: "ɓ", ch: "t͡ɕ", d: "z", đ: "ɗ", g: "ɣ", gi: "z", h: "h", k: "k", kh: "x", l: "l",
  m: "m", n: "n", ng: "ŋ", nh: "ɲ", p: "p", ph: "f", r: "z", s: "s", t: "t", th: "tʰ", tr: "t͡ɕ",
  v: "v", x: "s",
}
const ONSET_IPA: Record<Dialect, Record<Onset, string>> = {
  hanoi: HANOI_ONSETS,
  saigon: { ...HANOI_ONSETS, ch: "c", d: "j", gi: "j", r: "ɹ", s: "ʂ", tr: "ʈ", v: "j" },
}
// biome-ignore format: a table
const VOWEL_IPA: Record<Vowel, string> = {
  a: "aː", ă: "a", â: "ə", e: "ɛ", ê: "e", i: "i", iê: "iə", o: "ɔ", oo: "ɔ", ô: "o", ơ: "əː",
  u: "u", uô: "uə", ư: "ɨ", ươ: "ɨə",
}
// biome-ignore format: a table
const HANOI_CODAS: Record<Coda, string> = {
  "": "", j: "j", w: "w", m: "m", n: "n", ng: "ŋ", nh: "ŋ", p: "p", t: "t", c: "k", ch: "k",
}
const CODA_IPA: Record<Dialect, Record<Coda, string>> = {
  hanoi: HANOI_CODAS,
  saigon: { ...HANOI_CODAS, n: "ŋ", t: "k", nh: "n", ch: "t" },
}

/** After a rounded vowel, ng and c close the lips as well. */
// biome-ignore format: a table
const ROUNDED_RIMES = {
  ong: "awŋ͡m", oc: "awk͡p", ông: "əwŋ͡m", ôc: "əwk͡p", ung: "ʊwŋ͡m", uc: "ʊwk͡p",
}
/** Vowel and coda pairs that are not the sum of their parts. */
// biome-ignore format: a table
const RIME_IPA: Record<Dialect, Record<string, string>> = {
  hanoi: { ...ROUNDED_RIMES, anh: "ajŋ", ach: "ajk", ênh: "əjŋ", êch: "əjk", ưw: "iw", ươw: "iəw" },
  saigon: {
    ...ROUNDED_RIMES,
    i: "ɪj", ê: "ej", u: "ʊw", ô: "ow",
    anh: "an", ach: "at", ăj: "aːj", ăw: "aːw",
    in: "ɨn", inh: "ɨn", it: "ɨt", ich: "ɨt", ên: "əːn", ênh: "əːn", êt: "əːt", êch: "əːt",
    um: "ʊm", up: "ʊp", un: "ʊwŋ͡m", ut: "ʊk͡p",
    iêm: "im", iêp: "ip", iêw: "iw", uôj: "uj", ươj: "ɨj",
  },
}
const PITCH_LETTERS = "˩˨˧˦˥"

function startIpa({ onset, glide }: Syllable, dialect: Dialect): string {
  if (!glide) return ONSET_IPA[dialect][onset]
  const losesConsonant = dialect === "saigon" && (onset === "k" || onset === "h")
  return losesConsonant ? "w" : `${ONSET_IPA[dialect][onset]}w`
}

function toneIpa({ tone }: Syllable, dialect: Dialect): string {
  const { pitch, glottalStop } = TONE_FACTS[tone][dialect]
  const letters = pitch.map((height) => PITCH_LETTERS[height - 1])
  if (glottalStop === "middle") letters[1] = "ˀ"
  if (glottalStop === "end") letters.push("ˀ")
  return letters.join("")
}

export function toIpa(written: Syllable, dialect: Dialect): string {
  const syllable = asSpoken(written, dialect)
  const { vowel, coda } = syllable
  const rime = RIME_IPA[dialect][vowel + coda] ?? VOWEL_IPA[vowel] + CODA_IPA[dialect][coda]
  return startIpa(syllable, dialect) + rime + toneIpa(syllable, dialect)
}

/** Reads Telex and VNI keystrokes that reached us raw, because no Vietnamese keyboard was on. */
import { parseSyllable } from "./syllable"
import { TONES, type Tone, withTone } from "./tones"

type InputMethod = "telex" | "vni"

/** What a syllable's keys ask for. People press them in any order, so the order is not kept. */
interface Keys {
  letters: string
  tone?: Tone
  /** The vowels that the circumflex may go on. */
  circumflex?: string
  horn?: boolean
  breve?: boolean
  stroke?: boolean
}

/** In the order of TONES. */
const TONE_KEYS = { telex: "zfsrxj", vni: "021345" }
const HAS_KEYS = { telex: /w|d\S*d|([aeo])\S*\1|[aăâeêioôơuưy]\S*[fsrxjz]/, vni: /\D\d/ }
const CIRCUMFLEXED: Record<string, string> = { a: "â", e: "ê", o: "ô" }
const HAS_VOWEL = /[aăâeêioôơuưy]/
/** nghieengs and dduwowngf are as long as a syllable's keys get. */
const LONGEST_SYLLABLE = 9
const RUN = /[a-zà-ỹ][a-zà-ỹ\d]*/g
const LONGEST_RUN = 40

function readTelex(typed: string): Keys {
  const keys: Keys = { letters: "" }
  for (const key of typed) {
    const tone = TONES[TONE_KEYS.telex.indexOf(key)]
    // After one tone key, only z can change it: another begins the next syllable.
    if (tone && HAS_VOWEL.test(keys.letters) && (!keys.tone || key === "z")) keys.tone = tone
    else if (key === "d" && keys.letters.startsWith("d")) keys.stroke = true
    else if (key === "w") {
      if (!/[aouăơư]/.test(keys.letters)) keys.letters += "u"
      keys.horn = keys.breve = true
    } else if (key === keys.circumflex) {
      // A third o undoes the circumflex and gives the oo of xoong.
      keys.circumflex = undefined
      keys.letters += key
    } else if (
      key in CIRCUMFLEXED &&
      keys.letters.includes(key) &&
      !/o[ae]o$/.test(keys.letters + key)
    ) {
      keys.circumflex = key
    } else keys.letters += key
  }
  return keys
}

function readVni(typed: string): Keys {
  const toneKey = /[0-5](?=[^0-5]*$)/.exec(typed)?.[0]
  return {
    letters: typed.replace(/\d/g, ""),
    tone: toneKey ? TONES[TONE_KEYS.vni.indexOf(toneKey)] : undefined,
    circumflex: typed.includes("6") ? "eao" : undefined,
    horn: typed.includes("7"),
    breve: typed.includes("8"),
    stroke: typed.includes("9"),
  }
}

/** An open uo takes one horn (thuở); the u of qu and the o of oa take none. */
function withHorn(letters: string): string {
  if (/(?:^|[^q])[uư]o./.test(letters)) return letters.replace(/[uư]o/, "ươ")
  if (/o(?!a)/.test(letters)) return letters.replace("o", "ơ")
  return letters.startsWith("qu") ? letters : letters.replace("u", "ư")
}

function compose(keys: Keys): string {
  let text = keys.horn ? withHorn(keys.letters) : keys.letters
  if (keys.breve && text === keys.letters) text = text.replace("a", "ă")
  const vowel = [...(keys.circumflex ?? "")].find((letter) => text.includes(letter))
  if (vowel) text = text.replace(vowel, CIRCUMFLEXED[vowel] ?? vowel)
  if (keys.stroke) text = text.replace(/^d/, "đ")
  return keys.tone ? withTone(text, keys.tone) : text
}

/** One lower-case syllable, finished or not, with its keys in any order after their letters. */
export function decodeSyllable(typed: string, method: InputMethod): string {
  return compose(method === "telex" ? readTelex(typed) : readVni(typed))
}

/** Cuts keys typed without spaces into syllables, every way: an s may be a tone or a letter. */
function cutRun(run: string, method: InputMethod, beginsWord: (text: string) => boolean): string[] {
  const ways = [{ text: "", at: 0 }]
  for (const { text, at } of ways) {
    for (let end = at + 1; end <= Math.min(run.length, at + LONGEST_SYLLABLE); end++) {
      const keys = run.slice(at, end)
      if (!HAS_VOWEL.test(keys.replace("w", "u")) || /\d/.test(run.charAt(end))) continue
      const syllable = decodeSyllable(keys, method)
      if (!beginsWord(text + syllable)) break
      if (parseSyllable(syllable)) ways.push({ text: text + syllable, at: end })
    }
  }
  return ways.filter(({ at }) => at === run.length).map(({ text }) => text)
}

/** Telex has the same keys for ô as for the oo of soóc. */
function withDoubleO(text: string): string {
  return text
    .normalize("NFD")
    .replace(/o(\u0323?)\u0302(?=\p{M}?(?:c|ng))/gu, "oo$1")
    .normalize("NFC")
}

/**
 * What lower-case text may spell under an input method; nothing if it holds none of its keys.
 * `beginsWord` rules out the cuts of a run of keys that lead to no word.
 */
export function decodeKeystrokes(
  text: string,
  method: InputMethod,
  beginsWord: (text: string) => boolean,
): string[] {
  if (!HAS_KEYS[method].test(text)) return []
  const spaced = text.replace(RUN, (run) => decodeSyllable(run, method))
  const readings =
    method === "telex" && /o\S?o/.test(text) ? [spaced, withDoubleO(spaced)] : [spaced]
  if (!text.includes(" ") && text.length <= LONGEST_RUN)
    readings.push(...cutRun(text, method, beginsWord))
  return [...new Set(readings)].filter((reading) => reading !== text && /[^ -~]/.test(reading))
}

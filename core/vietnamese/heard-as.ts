/**
 * How Japanese ears take each Vietnamese sound, in the letters of `kanaToSounds`: N is ン, Q is ッ
 * and `-` is silence. The first is the Hanoi sound that the katakana hint shows. Each `|` leads to
 * less usual ones: southern speech, a reading of the spelling, or a link to the next syllable.
 */
import type { Coda, Onset, Vowel } from "./syllable"

export const ONSETS_HEARD: Record<Onset, string> = {
  "": "",
  b: "b || v",
  ch: "ch",
  d: "z y j || d",
  đ: "d",
  g: "g",
  gi: "z y j",
  h: "h | f",
  k: "k || g",
  kh: "k h | f kuh",
  l: "r",
  m: "m",
  n: "n || ny",
  ng: "g Ng | n nug",
  nh: "ny n",
  p: "p",
  ph: "f | h | p",
  r: "z r | j",
  s: "s sh",
  t: "t | ts ch d",
  th: "t | ts ch s",
  tr: "ch | tor t",
  v: "v b | y",
  x: "s | sh",
}

export const GLIDE_HEARD = "u o w uw ow | -"

export const VOWELS_HEARD: Record<Vowel, string> = {
  a: "a | aa",
  ă: "a",
  â: "a o | u e",
  e: "e | ee a",
  ê: "e | ei ee",
  i: "i | ii",
  iê: "ie ia | e i iye iya iyo io | -",
  o: "o | ou oo ao au",
  oo: "o",
  ô: "o | ou oo",
  ơ: "o a | u ou oo",
  u: "u | uu o",
  uô: "uo ua | u o uwa uwo oa",
  ư: "u | uu i yu o",
  ươ: "uo ua | u o uwa uwo oa yuo ie",
}

export const CODAS_HEARD: Record<Coda, string> = {
  "": "",
  j: "i | y",
  w: "u o | yu | -",
  m: "mu m | N Nm",
  n: "N n | Nn nu",
  ng: "N | Ngu Ng n | mu -",
  nh: "N iN | n in ny Nny",
  p: "Qpu pu Q | Qp p | -",
  t: "Qto to Q | Qt t Qku | - tsu ku",
  c: "Qku ku Q | Qk k Qpu | -",
  ch: "Qku iQku iku ku Q iQ | Qchi iQchi chi Qto | i -",
}

export interface Hearing {
  sound: string
  /** How unusual it is, from 0. */
  oddness: number
}

export function hearings(row: string): Hearing[] {
  return row
    .split("|")
    .flatMap((group, oddness) =>
      (group.match(/\S+/g) ?? []).map((sound) => ({ sound: sound.replace("-", ""), oddness })),
    )
}

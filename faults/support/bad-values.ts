import fc from "fast-check"

const SEED = 20_270_301

/** Values that have broken parsers, queries and date libraries. */
// biome-ignore format: a row for each kind
const AWKWARD = [
  undefined, null, true, [], {}, [[]], [null], { toString: 1, length: 1e9 }, Array(400).fill("a"),
  0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, "1e400", "NaN", "0x10", "１２３",
  "", " ", "\0", "a\0b", "\uD800", "a\uDFFF", "\u202E", "a\r\nBcc: b", "😀".repeat(25), "ﷺ".repeat(50),
  `a${"\u0301".repeat(450)}`, "a".repeat(499), "あ".repeat(4001), "a".repeat(70_000),
  "'; select 1; --", "%", "\\", "_", "$1", "{a,b}", "<b>", "../..", "__proto__", "constructor",
  "00000000-0000-0000-0000-000000000000", "/photos/FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF",
  "2027-02-30", "0000-01-01", "2000-01-01", "2099-12-31", "+09:00", "Etc/GMT+12", "Factory",
  "2027-03-01T24:00:00Z", "2027-03-01T23:59:60Z", "2027-03-01T00:00Z", "+275760-09-13T00:00:00Z",
  "2000-01-01T00:00:00+23:59", `2027-03-01T00:00:00.${"9".repeat(99)}Z`, "2099-12-31T23:30:00-23:00",
]

function sample<Value>(arbitrary: fc.Arbitrary<Value>, numRuns: number, salt: string) {
  const seed = Buffer.from(salt).reduce((sum, byte) => (sum * 31 + byte) | 0, SEED)
  return fc.sample(arbitrary, { seed, numRuns })
}

/** Copies of a good value, each with one part, at any depth, swapped for a bad one. */
export function spoil(good: unknown, place: string): unknown[] {
  const random = sample(fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" })), 6, place)
  const whole = [...AWKWARD, ...random]
  if (typeof good === "string") return [...whole, `${good}\0`, ` ${good.toUpperCase()}\n`]
  if (typeof good !== "object" || good === null) return whole
  const isList = Array.isArray(good)
  const parts = Object.entries(good).flatMap(([key, part]) =>
    spoil(part, `${place}.${key}`).map((bad) =>
      isList ? good.with(Number(key), bad) : { ...good, [key]: bad },
    ),
  )
  return [...parts, ...whole, isList ? [...good, ...good] : { ...good, role: "support" }]
}

/** Copies of good bytes, each cut short or with one byte changed. */
export function corrupt(good: Buffer, count: number, place: string) {
  const damage = fc.noBias(fc.tuple(fc.nat(good.length - 1), fc.nat(255), fc.nat(3)))
  return sample(damage, count, place).map(([at, byte, cut]) =>
    cut === 0 ? good.subarray(0, at) : Buffer.from(good.with(at, byte)),
  )
}

export const BAD_JSON = [
  '{"__proto__":{"role":"support"}}',
  '{"constructor":{"prototype":{}}}',
  '{"a":1e999}',
  "\uFEFF{}",
  "[".repeat(40_000) + "]".repeat(40_000),
  `${'{"a":'.repeat(15_000)}1${"}".repeat(15_000)}`,
]

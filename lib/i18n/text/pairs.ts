/**
 * Each text in Japanese, then English. Hermes has no plural rules, so the English is worded to suit
 * any number, and numbers are passed as `n`, never as `count`.
 */
export type Pairs<Key extends string = string> = Record<Key, readonly [ja: string, en: string]>

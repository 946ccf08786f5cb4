declare module "hanviet-pinyin-words" {
  /** Traditional character, then pinyin, then its Sino-Vietnamese readings. */
  export const hanvietData: Record<string, Record<string, string[]>>
}

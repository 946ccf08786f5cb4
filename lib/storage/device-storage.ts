import { createMMKV, type MMKV } from "react-native-mmkv"

interface Shelf {
  read<Value>(key: string): Value | undefined
  /** Writing undefined removes the key. */
  write(key: string, value: unknown): void
}

function shelfOn(store: () => MMKV | null): Shelf {
  return {
    read(key) {
      const json = store()?.getString(key)
      return json === undefined ? undefined : JSON.parse(json)
    },
    write(key, value) {
      if (value === undefined) store()?.remove(key)
      else store()?.set(key, JSON.stringify(value))
    },
  }
}

const device = createMMKV({ id: "device" })
let account: MMKV | null = null

/** Preferences, which outlast a sign-out. */
export const deviceStorage = shelfOn(() => device)

/** Everything kept for the signed-in person. While nobody is signed in it keeps nothing. */
export const accountStorage = shelfOn(() => account)

export function openAccountStorage(profileId: string): void {
  account = createMMKV({ id: `account-${profileId}` })
}

export function wipeAccountStorage(): void {
  account?.clearAll()
  account = null
}

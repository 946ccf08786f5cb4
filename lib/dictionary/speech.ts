import { Platform } from "react-native"
import { getAvailableVoicesAsync, speak, stop } from "expo-speech"

import { SECOND } from "@/core/time/local-time"

/** A browser that has no voices at all never answers. */
const VOICE_WAIT = 1.5 * SECOND

/** The device's Vietnamese voice, or null. Another language's voice would teach wrong sounds. */
export async function findVietnameseVoice(): Promise<string | null> {
  const giveUp = new Promise<[]>(
    (resolve) => Platform.OS === "web" && setTimeout(resolve, VOICE_WAIT, []),
  )
  const voices = await Promise.race([getAvailableVoicesAsync(), giveUp])
  return voices.find((voice) => /^vie?([-_]|$)/i.test(voice.language))?.identifier ?? null
}

export async function sayVietnamese(text: string, voice: string, slow: boolean): Promise<void> {
  await stop()
  // With its own audio session, iOS speaks in silent mode too.
  speak(text, { voice, language: "vi", useApplicationAudioSession: false, rate: slow ? 0.5 : 1 })
}

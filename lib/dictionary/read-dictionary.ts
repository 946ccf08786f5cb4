import { onlineManager } from "@tanstack/react-query"

import { DICTIONARY_ROUTES } from "@/core/contract/dictionary"
import type { ReplyOf, RequestOf } from "@/core/contract/routes"
import { api } from "@/lib/api/client"
import { Failure, isUnanswered } from "@/lib/api/failure"

export type DictionaryRoute = keyof typeof DICTIONARY_ROUTES

export function isDictionaryRoute(name: string): name is DictionaryRoute {
  return name in DICTIONARY_ROUTES
}

/**
 * The search code and the basic words, kept out of the app's start. A browser can only fetch them
 * while online, so the dictionary's screens call this as they open.
 */
export function loadOfflineDictionary(): Promise<typeof import("./offline-dictionary") | null> {
  return import("./offline-dictionary").catch(() => null)
}

/** Asks the server, and where it cannot be reached the words on the device. */
export async function readDictionary<Name extends DictionaryRoute>(
  name: Name,
  request: RequestOf<Name>,
): Promise<ReplyOf<Name>> {
  if (onlineManager.isOnline()) {
    try {
      return await api(name, request)
    } catch (error) {
      if (!isUnanswered(error)) throw error
      onlineManager.setOnline(false)
    }
  }
  const reply = (await loadOfflineDictionary())?.OFFLINE_REPLIES[name](request)
  if (!reply) throw new Failure("offline")
  return reply
}

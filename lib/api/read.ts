import type { ReplyOf, RequestOf, RouteName } from "@/core/contract/routes"
import { isDictionaryRoute, readDictionary } from "@/lib/dictionary/read-dictionary"
import { studyOutbox } from "@/lib/study/offline-study"
import { api } from "./client"
import { Failure } from "./failure"

const STUDY_ROUTES: RouteName[] = ["progress", "decks", "deck"]

/** What screens read through: the API, with the device's own knowledge where it has some. */
export async function read<Name extends RouteName>(
  name: Name,
  request: RequestOf<Name>,
): Promise<ReplyOf<Name>> {
  if (isDictionaryRoute(name)) return readDictionary(name, request as never) as Promise<never>
  if (STUDY_ROUTES.includes(name)) {
    // Until the server has every answer, the device's copy is the newer one.
    await studyOutbox.flush()
    if (studyOutbox.items.getState().length > 0) throw new Failure("offline")
  }
  return api(name, request)
}

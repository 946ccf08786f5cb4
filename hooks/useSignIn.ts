import { type UseMutationResult, useMutation } from "@tanstack/react-query"

import type { Session } from "@/core/contract/accounts"
import type { RequestOf } from "@/core/contract/routes"
import { api } from "@/lib/api/client"
import { beginSession } from "@/stores/session"

/** Any way of getting in. The root layout then leads to Home. */
export function useSignIn<Name extends "signIn" | "signUp" | "signInAsSample">(
  name: Name,
  offerPassword = false,
): UseMutationResult<void, unknown, RequestOf<Name>> {
  return useMutation({
    async mutationFn(request: RequestOf<Name>) {
      const { demo } = await api("school", {})
      beginSession({ ...((await api(name, request)) as Session), demo }, offerPassword)
    },
  })
}

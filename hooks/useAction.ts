import { type UseMutationResult, useMutation } from "@tanstack/react-query"

import type { ReplyOf, RequestOf, RouteName } from "@/core/contract/routes"
import { api } from "@/lib/api/client"
import { refresh } from "@/lib/api/queries"
import { showFailure, showToast } from "@/stores/toast"

interface Outcomes<Result> {
  /** The toast on success. */
  done?: string
  onSuccess?(result: Result): void
  /** Replaces the error toast. */
  onError?(error: unknown): void
}

/** Runs something that changes the school's data, then has every screen show the change. */
export function useChange<Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
  { done, onSuccess, onError = showFailure }: Outcomes<Result> = {},
): UseMutationResult<Result, unknown, Input> {
  return useMutation<Result, unknown, Input>({
    mutationFn: (input) => change(input),
    async onSuccess(result) {
      if (done) showToast(done)
      onSuccess?.(result)
      await refresh()
    },
    onError(error) {
      onError(error)
      // A refusal often means that the screen was out of date.
      refresh()
    },
  })
}

/** `useChange` for one route of the API. */
export function useAction<Name extends RouteName>(
  name: Name,
  outcomes?: Outcomes<ReplyOf<Name>>,
): UseMutationResult<ReplyOf<Name>, unknown, RequestOf<Name>> {
  return useChange((request: RequestOf<Name>) => api(name, request), outcomes)
}

import { type Reason, Refusal } from "@/core/contract/reasons"

type DeviceReason = "offline" | "purchase_failed" | "purchase_cancelled" | "unexpected"
export type FailureReason = Reason | DeviceReason

/** A failure on the device's side. The server's are each a Refusal. */
export class Failure extends Error {
  readonly reason: DeviceReason

  constructor(reason: DeviceReason) {
    super(reason)
    this.reason = reason
  }
}

export function reasonOf(error: unknown): FailureReason {
  return error instanceof Refusal || error instanceof Failure ? error.reason : "unexpected"
}

/** Whether the server never judged the request, so that sending it again may work. */
export function isUnanswered(error: unknown): boolean {
  return ["offline", "server_error"].includes(reasonOf(error))
}

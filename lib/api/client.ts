import { onlineManager } from "@tanstack/react-query"

import { REASONS, Refusal } from "@/core/contract/reasons"
import { type ReplyOf, type RequestOf, ROUTES, type RouteName } from "@/core/contract/routes"
import { CLOCK_HEADER } from "@/core/contract/school"
import { SECOND } from "@/core/time/local-time"
import { credentials } from "./credentials"
import { Failure, isUnanswered, reasonOf } from "./failure"
import { correctClock } from "./school-clock"
import { SERVER_ADDRESS } from "./server-address"

export type Api = <Name extends RouteName>(
  name: Name,
  request: RequestOf<Name> & { form?: FormData },
) => Promise<ReplyOf<Name>>

interface Parts {
  params?: { id: string }
  query?: Record<string, string | number | undefined>
  headers?: Record<string, string>
  body?: unknown
  form?: FormData
}

const TIMEOUT = 10 * SECOND
const PHOTO_TIMEOUT = 60 * SECOND

function addressOf(name: RouteName, { params, query = {} }: Parts): string {
  const path = ROUTES[name].path.replace(":id", encodeURIComponent(params?.id ?? ""))
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([key, value]) =>
      value === undefined ? [] : [[key, `${value}`]],
    ),
  ).toString()
  return `${SERVER_ADDRESS}${path}${search && `?${search}`}`
}

async function exchange(name: RouteName, parts: Parts, token: string | null): Promise<unknown> {
  const route = ROUTES[name]
  const isJson = "reply" in route
  const abort = new AbortController()
  const timer = setTimeout(() => abort.abort(), isJson && !parts.form ? TIMEOUT : PHOTO_TIMEOUT)
  const sentAt = Date.now()
  try {
    const response = await fetch(addressOf(name, parts), {
      method: route.method,
      headers: {
        ...parts.headers,
        ...(token && route.access !== "anyone" && { authorization: `Bearer ${token}` }),
        ...(parts.body !== undefined && { "content-type": "application/json" }),
      },
      body: parts.form ?? JSON.stringify(parts.body),
      signal: abort.signal,
    })
    // Without the clock, a proxy or a Wi-Fi portal answered and the school was not reached.
    const serverTime = Number(response.headers.get(CLOCK_HEADER))
    if (!serverTime) throw new Failure("offline")
    correctClock(serverTime, sentAt)
    onlineManager.setOnline(true)
    if (response.ok) return await (isJson ? response.json() : response.blob())
    const { reason, message } = await response.json()
    if (reason === "signed_out" && token === credentials.token) credentials.onRevoked()
    throw new Refusal(reason in REASONS ? reason : "invalid_input", message)
  } catch (error) {
    throw error instanceof Refusal ? error : new Failure("offline")
  } finally {
    clearTimeout(timer)
  }
}

/** A sign-up whose reply was lost has made the account, so its repeat signs in to it. */
function repeat(name: RouteName, parts: Parts, token: string | null): Promise<unknown> {
  return exchange(name, parts, token).catch((error) => {
    if (reasonOf(error) !== "email_taken") throw error
    return exchange("signIn", parts, token).catch(() => Promise.reject(error))
  })
}

/** Calls a route of the contract, and once more if unanswered: repeating one changes nothing. */
export const api: Api = async (name, request) => {
  const call = [name, request as Parts, credentials.token] as const
  try {
    const reply = await exchange(...call).catch((error) =>
      isUnanswered(error) ? repeat(...call) : Promise.reject(error),
    )
    return reply as never
  } catch (error) {
    if (error instanceof Failure) onlineManager.setOnline(false)
    throw error
  }
}

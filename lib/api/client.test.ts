import { onlineManager } from "@tanstack/react-query"

import { credentials } from "./credentials"
import { schoolNow } from "./school-clock"

const { api } = jest.requireActual("./client")

function reply(body, { ok = true, clock = Date.now() } = {}) {
  return { ok, headers: new Map([["x-school-time", clock]]), json: async () => body }
}

beforeEach(() => {
  jest.useFakeTimers()
  globalThis.fetch = jest.fn()
  Object.assign(credentials, { token: "token", onRevoked: jest.fn() })
})

test("retries a slow request once", async () => {
  fetch
    .mockImplementationOnce(
      (_url, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
    )
    .mockResolvedValueOnce(reply({ tickets: 4 }))
  const answer = api("entitlement", {})
  await jest.advanceTimersByTimeAsync(10_000)
  expect(await answer).toEqual({ tickets: 4 })
})

test("signs in when a repeated sign-up finds the account that the first one made", async () => {
  fetch
    .mockRejectedValueOnce(new Error("lost"))
    .mockResolvedValueOnce(reply({ reason: "email_taken" }, { ok: false }))
    .mockResolvedValueOnce(reply({ token: "new" }))
  expect(await api("signUp", { body: {} })).toEqual({ token: "new" })
  expect(fetch.mock.calls[2][0]).toMatch(/\/auth\/login$/)
})

test("is offline when something other than the school answers twice", async () => {
  fetch.mockResolvedValue({ ok: true, headers: new Map() })
  await expect(api("entitlement", {})).rejects.toMatchObject({ reason: "offline" })
  expect(fetch).toHaveBeenCalledTimes(2)
  expect(onlineManager.isOnline()).toBe(false)
})

test("does not repeat a refused request, and signs out on a revoked token", async () => {
  fetch.mockResolvedValue(reply({ reason: "signed_out" }, { ok: false }))
  await expect(api("account", {})).rejects.toMatchObject({ reason: "signed_out" })
  expect(fetch).toHaveBeenCalledTimes(1)
  expect(credentials.onRevoked).toHaveBeenCalledTimes(1)
})

test("corrects a wrong device clock by the server's", async () => {
  const clock = Date.now() - 3_600_000
  fetch.mockResolvedValue(reply({}, { clock }))
  await api("health", {})
  expect(schoolNow()).toBe(clock)
})

test("keeps a search as text in the address, and sends the dictionary no token", async () => {
  fetch.mockResolvedValue(reply({}))
  await api("search", { query: { q: "a&limit=1#", limit: undefined } })
  expect(fetch.mock.calls[0][0]).toMatch(/\/dictionary\?q=a%26limit%3D1%23$/)
  expect(fetch.mock.calls[0][1].headers).toEqual({})
})

import { onlineManager } from "@tanstack/react-query"
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library"

import { bookingOf } from "@/lib/stand-ins/records"
import { permissions } from "@/lib/stand-ins/room"
import { freshStore, store } from "@/lib/stand-ins/store"
import { usePreferences } from "@/stores/preferences"
import { beginSession, endSession } from "@/stores/session"

afterEach(() => act(endSession))

beforeEach(() => {
  Object.assign(store, freshStore())
  Object.assign(permissions, { camera: true, microphone: true })
  usePreferences.setState({ language: "en" })
  onlineManager.setOnline(true)
})

/** Opens the whole app on the stand-ins. Their slots are at 20:00 and 20:30 in Tokyo. */
export async function openApp(path, { role = "learner", time = "09:00", booked = false } = {}) {
  if (booked) store.bookings = [bookingOf(store.slots[0])]
  if (role !== "visitor") {
    store.profile.role = role
    beginSession({ token: "stand-in-token", profile: store.profile, demo: false })
  }
  renderRouter("app", { initialUrl: path })
  jest.setSystemTime(new Date(`2027-03-01T${time}+09:00`))
  await act(async () => {})
}

export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1))
  await act(async () => {})
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen()
}

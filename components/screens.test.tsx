import { readdirSync } from "node:fs"
import { getAllScheduledNotificationsAsync } from "expo-notifications"
import { fireEvent, screen, waitFor } from "expo-router/testing-library"
import { getItem } from "expo-secure-store"
import { getAvailableVoicesAsync, speak } from "expo-speech"

import { Refusal } from "@/core/contract/reasons"
import { Failure } from "@/lib/api/failure"
import { permissions } from "@/lib/stand-ins/room"
import { PASSWORD, store } from "@/lib/stand-ins/store"
import { usePreferences } from "@/stores/preferences"
import { expectText, openApp, press } from "./testing/open-app"

/** Each route: who opens it, the id in its address, and something that it must show. */
const SCREENS = {
  "sign-in": ["visitor", "", "Start with a free trial"],
  "sign-up": ["visitor", "", "Create account"],
  code: ["visitor", "", "Send code"],
  index: ["learner", "", /^In 1[01] h/],
  account: ["learner", "", "hana@example.com"],
  "teachers/index": ["learner", "", "Southern accent"],
  "teachers/[id]": ["learner", "teacher", "20:30"],
  "lessons/index": ["learner", "", "Mon 1 Mar 20:00–20:25"],
  "lessons/[id]": ["teacher", "lesson", "The learner reads this."],
  "room/[id]": ["learner", "lesson", "The room opens 5 minutes before the start."],
  plans: ["learner", "", "¥450 a lesson"],
  "materials/index": ["learner", "", "1. お礼を言う"],
  "materials/[id]": ["learner", "unit", "お礼が言える。"],
  "decks/index": ["learner", "", "1 due"],
  "decks/[id]": ["learner", "deck", "Study (1 due)"],
  "study/[id]": ["learner", "deck", "cảm ơn"],
  "dictionary/index": ["learner", "", "Ways to search"],
  "dictionary/browse": ["learner", "", "Greetings"],
  "dictionary/words": ["learner", "", "Lv1"],
  "dictionary/[id]": ["learner", "d1", "cảm (hỏi tone)"],
  "threads/index": ["teacher", "", "声調が聞き取れません"],
  "threads/[id]": ["learner", "thread", "Mark solved"],
  ask: ["learner", "", "Your question"],
  support: ["learner", "", "Ask us about lessons or how to study."],
  curriculum: ["learner", "", "No curriculum yet"],
  schedule: ["teacher", "", /2 open, 1 booked/],
  "learners/index": ["support", "", "hana@example.com"],
  "learners/[id]": ["support", "person", "No tickets have moved yet."],
  "+not-found": ["learner", "", "Next lesson"],
}

describe("screens", () => {
  test("are all listed here", () => {
    const routes = readdirSync("app", { recursive: true }).filter((file) =>
      /^[^_].*\.tsx$/.test(file),
    )
    expect(routes.map((file) => file.slice(0, -4).replace("\\", "/")).sort()).toEqual(
      Object.keys(SCREENS).sort(),
    )
  })

  test.each(Object.entries(SCREENS))("%s renders", async (route, [role, id, shown]) => {
    await openApp(`/${route.replace("[id]", id).replace("index", "")}`, { role, booked: true })
    await expectText(shown)
  })

  test.each([
    ["en", new Failure("offline"), "You're offline", "Try again"],
    ["ja", new Failure("offline"), "オフラインです", "再試行"],
    ["ja", new Refusal("server_error"), "読み込めませんでした", "再試行"],
  ])("explain a failed read and can retry it (%s, %s)", async (language, fault, shown, retry) => {
    usePreferences.setState({ language })
    store.fault = fault
    await openApp("/teachers")
    await expectText(shown)
    store.fault = null
    await press(retry)
    await expectText("Võ Thị Mai")
  })

  test("of another role lead Home", async () => {
    await openApp("/schedule")
    await expectText("Book your free trial")
  })
})

test("signing in keeps the token in secure storage, and signing out removes it", async () => {
  await openApp("/", { role: "visitor" })
  expect(screen.queryByText("Sample accounts of the demo")).toBeNull()
  fireEvent.changeText(await screen.findByLabelText("E-mail"), "hana@example.com")
  fireEvent.changeText(screen.getByLabelText("Password"), "wrong")
  await press("Sign in")
  await expectText("The e-mail address or password is wrong.")
  fireEvent.changeText(screen.getByLabelText("Password"), PASSWORD)
  await press("Sign in")
  await expectText("Free trial balance: 1")
  expect(getItem("session")).toContain("stand-in-token")

  await press("Account")
  await press("Sign out")
  await press("Sign out")
  await expectText("Start with a free trial")
  expect(getItem("session")).toBeNull()
})

describe("booking", () => {
  const reminders = async () =>
    (await getAllScheduledNotificationsAsync()).map(({ trigger }) => new Date(trigger.date))

  test("sets a reminder, which cancelling withdraws", async () => {
    await openApp("/teachers/teacher")
    await press("20:00")
    await press("Confirm")
    await waitFor(async () =>
      expect(await reminders()).toEqual([new Date("2027-03-01T19:50+09:00")]),
    )
    expect(screen.queryByText(/Skip to this lesson/)).toBeNull()

    await press(/20:00–20:25/)
    await press("Cancel lesson")
    await press("Yes, cancel it")
    await waitFor(async () => expect(await reminders()).toEqual([]))
  })

  test("a slot just taken says so and is no longer offered", async () => {
    await openApp("/teachers/teacher")
    await press("20:00")
    store.slots[0].state = "booked"
    await press("Confirm")
    await expectText("This time was just booked")
    await waitFor(() => expect(screen.getByRole("button", { name: "20:00" })).toBeDisabled())
  })

  test("the date filter takes the day from the system's picker", async () => {
    await openApp("/teachers")
    await press("Any")
    fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, new Date(2027, 2, 5))
    await expectText("Fri 5 Mar")
  })
})

describe("the lesson room", () => {
  const openRoom = () => openApp("/room/lesson", { booked: true, time: "20:05" })

  test("shows the clock, the material, the loudspeaker and the chat", async () => {
    await openRoom()
    await press("Enter the room")
    await expectText(/^(20:00|19:5\d) left$/)
    await press("Next page")
    await expectText("2 / 2")
    await press("Turn loudspeaker off")
    expect(screen.getByLabelText("Turn loudspeaker on")).toBeOnTheScreen()

    await press("Chat", "radio")
    fireEvent.changeText(screen.getByLabelText("Message"), " 聞こえますか ")
    await press("Send")
    await expectText("聞こえますか")
    expect(store.messages).toMatchObject([{ channel: "room", text: "聞こえますか" }])
  })

  test("without a microphone, links to Settings and lets nobody in", async () => {
    permissions.microphone = false
    await openRoom()
    await expectText("Open Settings")
    expect(screen.queryByText("Enter the room")).toBeNull()
  })
})

describe("speech", () => {
  const japanese = { identifier: "kyoko", language: "ja-JP" }

  test("uses the Vietnamese voice, at either speed", async () => {
    getAvailableVoicesAsync.mockResolvedValue([japanese, { identifier: "linh", language: "vi-VN" }])
    await openApp("/dictionary/d1")
    await press("Listen")
    await press("Listen slowly")
    expect(speak.mock.calls).toMatchObject(
      [1, 0.5].map((rate) => ["cảm ơn", { voice: "linh", language: "vi", rate }]),
    )
  })

  test("never uses another language's voice", async () => {
    getAvailableVoicesAsync.mockResolvedValue([japanese])
    await openApp("/dictionary/d1")
    await expectText(/no Vietnamese voice/)
    expect(screen.queryByLabelText("Listen")).toBeNull()
  })
})

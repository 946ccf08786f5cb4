import { expect } from "@playwright/test"

import { enterRoom, expectGrowing, viewOf } from "./support/app-window"
import { PASSWORD } from "./support/demo-school"
import { test } from "./support/journey"

const LAN = "Nguyễn Thị Lan"

async function signUp(app, email) {
  await app.press("Start with a free trial")
  await app.type("Name", "Hanako")
  await app.type("E-mail", email)
  await app.type("Password", PASSWORD)
  await app.press("Create account")
}

/** A learner whose trial is spent on a lesson ten days away. */
async function regular(school, product?) {
  const learner = await school.newLearner()
  await learner.book("12:00", 10)
  if (product) await learner.buy(product)
  return learner
}

async function tapSlot(open, learner, time) {
  const app = await open(learner, "/teachers")
  await app.tap(LAN)
  await app.press(time)
  return app
}

async function cancel(open, learner, booking, warning) {
  const app = await open(learner, `/lessons/${booking.id}`)
  await app.press("Cancel lesson")
  await app.sees(warning)
  await app.press("Yes, cancel it")
  await app.sees("Lesson cancelled")
  await app.press("Back")
  return app
}

test("a newcomer signs up, books the trial and meets the teacher in a second window", async ({
  open,
  school,
}) => {
  const app = await open(null)
  await signUp(app, "newcomer@example.com")
  await app.press("Book your free trial")
  await app.tap(LAN)
  await app.press("20:00")
  await app.press("Confirm")
  await app.press("Skip to this lesson (demo)")
  await enterRoom(app)
  await app.sees(`Waiting for ${LAN}`)

  const teacher = viewOf(await app.context.newPage())
  await teacher.page.goto(school.url)
  await teacher.tap(LAN)
  await enterRoom(teacher)
  await expectGrowing(app, "frames")
  await expectGrowing(teacher, "frames")
})

test("check 1: a new account sees the trial prompt and a trial balance of 1", async ({ open }) => {
  const app = await open(null)
  await signUp(app, "check1@example.com")
  await app.sees("Book your free trial")
  await app.sees("Free trial balance: 1")
})

test("check 2: the trial pays for the first 25-minute lesson", async ({ open, school }) => {
  const learner = await school.newLearner()
  const app = await tapSlot(open, learner, "20:00")
  await app.sees("Free trial")
  await app.sees(/^\w+ \d+ \w+ 18:00$/)
  await app.press("Confirm")
  await app.sees("My lessons")
  await app.sees("20:00–20:25")
  expect((await learner.get("/bookings")).bookings).toMatchObject([{ paid_by: "trial" }])
  expect((await learner.get("/account")).trial_used).toBe(true)
})

test("check 3: with nothing to pay with, a slot leads to Plans & tickets", async ({
  open,
  school,
}) => {
  const app = await tapSlot(open, await regular(school), "20:00")
  await expect(app.page).toHaveURL(/\/plans$/)
  await app.sees("¥1,800 incl. tax")
})

test("check 4: 50 minutes take two tickets and two adjacent slots", async ({ open, school }) => {
  const learner = await regular(school, "tickets4")
  const app = await tapSlot(open, learner, "20:00")
  await app.press("50 minutes")
  await app.sees("Tickets: 2 (2 left after)")
  await app.press("Confirm")
  await app.sees("My lessons")
  await app.go("/")
  await expect(app.control("2 Tickets")).toBeVisible()
  const states = await Promise.all(
    ["20:00", "20:30", "21:00"].map(async (time) => (await learner.slotAt(time)).state),
  )
  expect(states).toEqual(["booked", "booked", "open"])
})

test("check 5: of two learners confirming one slot, one is told it was just booked", async ({
  open,
  school,
}) => {
  const apps = [
    await tapSlot(open, await school.newLearner(), "20:00"),
    await tapSlot(open, await school.newLearner(), "20:00"),
  ]
  const told = await Promise.all(
    apps.map(async (app) => {
      await app.press("Confirm")
      return app.page.getByRole("alert").last().textContent()
    }),
  )
  expect(told.toSorted()).toEqual(["Lesson booked", "This time was just booked"])
  await expect(apps[told.indexOf("This time was just booked")].control("20:00")).toBeDisabled()
})

test("check 6: cancelling 3 hours ahead refunds the ticket and opens the slot", async ({
  open,
  school,
}) => {
  const learner = await regular(school, "tickets4")
  const app = await cancel(open, learner, await learner.book("12:00"), "come back to you")
  await expect(app.control("4 Tickets")).toBeVisible()
  expect((await learner.slotAt("12:00")).state).toBe("open")
})

test("check 7: cancelling 1 hour ahead refunds nothing", async ({ open, school }) => {
  const learner = await regular(school, "tickets4")
  const app = await cancel(open, learner, await learner.book("10:00"), "are not refunded")
  await expect(app.control("3 Tickets")).toBeVisible()
})

test("check 8: a daily plan refuses a second lesson that day, and says why", async ({
  open,
  school,
}) => {
  const learner = await regular(school, "daily25")
  await learner.book("15:00")
  const app = await tapSlot(open, learner, "20:00")
  await app.sees("Your plan covers one lesson a day")
  await expect(app.control("Confirm")).toBeHidden()
})

async function lessonInFourMinutes(school) {
  const learner = await school.newLearner()
  const unit = (await learner.get("/courses")).courses[1].units[0]
  await learner.book("10:00", 0, { material_unit_id: unit.id })
  await school.moveClock("09:56")
  return { learner, unit }
}

test("check 9: joining 4 minutes ahead connects video and shows the material", async ({
  open,
  school,
}) => {
  const { learner, unit } = await lessonInFourMinutes(school)
  const sides = [await open(learner), await open(await school.sample("lan"))]
  for (const side of sides) await enterRoom(side)
  for (const side of sides) {
    await expectGrowing(side, "frames")
    await expectGrowing(side, "audioBytes")
    await expect(side.field(/^Video of/)).toHaveJSProperty("paused", false)
    await side.sees(unit.title_ja)
  }
})

test("check 10: with the camera denied, the lesson runs with audio only", async ({
  open,
  school,
}) => {
  const { learner } = await lessonInFourMinutes(school)
  const app = await open(learner, "/", { permissions: ["microphone"] })
  const teacher = await open(await school.sample("lan"))
  await enterRoom(teacher)
  await app.press("Join")
  await app.sees("you join with audio only")
  await app.press("Enter the room")

  await teacher.sees("山田 花子 is on audio only")
  await expectGrowing(teacher, "audioBytes")
  await expectGrowing(app, "audioBytes")
  await expectGrowing(app, "frames")
  expect((await teacher.received()).frames).toBe(0)
})

test("check 11: an opened unit displays offline, from the cache", async ({ open, school }) => {
  const app = await open(await school.newLearner(), "/materials")
  await app.press(/^1\. /)
  await app.sees("目標")
  // A new start, so that only the device's storage can hold the unit.
  await app.go("/")
  await app.sees("Book your free trial")
  await app.context.setOffline(true)

  await app.tap("Materials")
  await app.press(/^1\. /)
  await app.sees("You're offline")
  await app.sees("目標")
  await app.press("Next unit")
  await app.sees("This screen needs a connection")
})

test("check 12: searching for cam on finds cảm ơn", async ({ open, school }) => {
  const app = await open(await school.newLearner(), "/dictionary")
  await app.field("Vietnamese or Japanese").pressSequentially("cam on")
  await expect(app.page.getByRole("button", { name: /^Lv/ }).first()).toContainText(
    /cảm ơnありがとう/,
  )
})

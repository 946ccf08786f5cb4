import { expect } from "@playwright/test"

import { enterRoom, expectGrowing } from "./support/app-window"
import { test } from "./support/journey"

const LAPTOP = { viewport: { width: 1280, height: 800 } }

async function bookedNow(school) {
  const learner = await school.newLearner()
  const booking = await learner.book("10:00")
  await school.moveClock("10:00")
  return { learner, booking }
}

async function inLesson(open, school, teacherDevice = {}) {
  const scene = await bookedNow(school)
  const app = await open(scene.learner)
  const teacher = await open(await school.sample("lan"), "/", { ...LAPTOP, ...teacherDevice })
  await enterRoom(app)
  await enterRoom(teacher)
  await expectGrowing(teacher, "frames")
  return { ...scene, app, teacher }
}

test("a whole lesson: shared pages, chat, look-up, the end, the rating and the note", async ({
  open,
  school,
}) => {
  const { learner, booking, app, teacher } = await inLesson(open, school)
  await app.sees(/2[34]:\d\d left/)

  const unit = (await learner.get("/courses")).courses[1].units[0]
  await teacher.field("Unit in use").selectOption(unit.id)
  await app.sees("1 / 6")
  await app.press("Next page")
  await teacher.sees("2 / 6")

  await teacher.type("Message", "Em đi bệnh viện chưa?")
  await teacher.field("Message").press("Enter")
  await app.press("Chat (1)", "radio")
  await app.tap("viện")
  await expect(app.control("bệnh viện", "heading")).toBeVisible()
  await app.press("Back")
  await app.type("Vietnamese or Japanese", "犬")
  await app.sees("chó")
  await expectGrowing(app, "frames")
  await app.press("Close")

  await school.moveClock("10:30")
  await app.press("5 of 5", "radio")
  await teacher.type("Lesson note", "声調がきれいでした。")
  await teacher.press("Save")
  await app.sees("声調がきれいでした。")
  expect(await learner.get(`/bookings/${booking.id}`)).toMatchObject({
    state: "completed",
    rating: 5,
  })
  expect(await app.page.evaluate(() => window.calls.at(-1).connectionState)).toBe("closed")

  await app.go(`/lessons/${booking.id}`)
  await app.sees("Em đi bệnh viện chưa?")
})

test("mute, camera off and flip reach the other side", async ({ open, school }) => {
  const { app, teacher } = await inLesson(open, school)
  const sending = () =>
    app.page.evaluate(
      () =>
        window.calls
          .at(-1)
          .getSenders()
          .filter(({ track }) => track.enabled).length,
    )
  await app.press("Mute")
  await teacher.sees("山田 花子 (muted)")
  await app.press("Turn camera off")
  await teacher.sees("is on audio only")
  expect(await sending()).toBe(0)

  await app.press("Turn camera on")
  await app.press("Flip camera")
  await teacher.seesNo("is on audio only")
  await expect(app.field("Your video")).toHaveCSS("transform", "none")
  await expectGrowing(teacher, "frames")
})

test("a teacher without a camera still sees the learner", async ({ open, school }) => {
  const { app } = await inLesson(open, school, { permissions: ["microphone"] })
  await app.sees("Nguyễn Thị Lan is on audio only")
})

test("a second device replaces the first, and either person can leave and rejoin", async ({
  open,
  school,
}) => {
  const { learner, app, teacher } = await inLesson(open, school)
  const second = await open(learner)
  await enterRoom(second)
  await app.sees("You joined on another device")
  await expectGrowing(second, "frames")

  await teacher.press("Leave")
  await teacher.press("Yes, leave")
  await second.sees("Waiting for Nguyễn Thị Lan")
  await teacher.press("Rejoin")
  await teacher.press("Enter the room")
  await expectGrowing(second, "frames")
})

test("going back during a call asks first, and the call goes on", async ({ open, school }) => {
  const { app, teacher } = await inLesson(open, school)
  await teacher.page.evaluate(() => history.back())
  await teacher.press("Not now")
  await expect(teacher.page).toHaveURL(/\/room\//)
  await expectGrowing(app, "frames")

  await teacher.press("Leave")
  await teacher.press("Yes, leave")
  await teacher.press("Back to Home")
  await expect(teacher.page).toHaveURL(/\/app\/?$/)
})

test("nobody enters without a microphone", async ({ open, school }) => {
  const { learner, booking } = await bookedNow(school)
  const app = await open(learner, "/", { permissions: ["camera"] })
  await app.press("Join")
  await app.sees("Open the site settings")
  await expect(app.control("Enter the room")).toBeHidden()
  expect((await learner.get(`/bookings/${booking.id}`)).learner_joined_at).toBeNull()

  await app.context.grantPermissions(["microphone"])
  await app.press("Check again")
  await expect(app.control("Enter the room")).toBeEnabled()
})

test("a teacher who never comes costs nothing and earns a bonus ticket", async ({
  open,
  school,
}) => {
  const app = await open((await bookedNow(school)).learner)
  await enterRoom(app)
  await app.sees("Waiting for")
  await school.moveClock("10:10")
  await app.sees("Teacher absent")
  await app.press("Back to Home")
  await app.sees("Free trial balance: 1")
  await expect(app.control("1 Tickets")).toBeVisible()
})

import { setTimeout as sleep } from "node:timers/promises"
import { expect } from "@playwright/test"

import { SECOND } from "@/core/time/local-time"
import { beginNow, slotTimes } from "@/faults/support/real-school"
import { requestsTo } from "@/server/testing/requests"
import { enterRoom, expectGrowing } from "./support/app-window"
import { PASSWORD } from "./support/demo-school"
import { allowOnlyRelay, routeOf } from "./support/relay"
import { test } from "./support/relayed-school"

const PATIENCE = 45 * SECOND
const LAPTOP = { viewport: { width: 1280, height: 800 } }
const LEARNER = {
  email: "hanako@example.com",
  password: PASSWORD,
  display_name: "山田 花子",
  time_zone: "Asia/Tokyo",
}

test.describe.configure({ timeout: 480 * SECOND })

async function bookLesson(school) {
  const teacher = await school.hire(requestsTo(school), "teacher", "Võ Thị Mai")
  const opening = { starts_at: slotTimes(1), state: "open" }
  await requestsTo(school, teacher.token).put("/schedule/slots", opening)
  const learner = await requestsTo(school).post("/auth/signup", LEARNER)
  const { get, post } = requestsTo(school, learner.token)
  const [slot] = (await get(`/teachers/${teacher.profile.id}/slots`)).slots
  return { teacher, learner, lesson: await post("/bookings", { slot_ids: [slot.id], minutes: 25 }) }
}

async function expectVideo(windows) {
  for (const view of windows) {
    const trouble = view.page.getByText(/onnecting…|Waiting for|was lost/)
    await expect(view.page.getByRole("status").and(trouble)).toBeHidden({ timeout: PATIENCE })
    await expectGrowing(view, "frames")
    await expectGrowing(view, "audioBytes")
  }
}

/** The learner's window and the teacher's, on different servers, in a call through the relay. */
async function inRelayedLesson(open, school) {
  const { learner, teacher, lesson } = await bookLesson(school)
  await beginNow(school.postgres.url, lesson)
  const windows = []
  for (const [index, person] of [learner, teacher].entries()) {
    school.url = school.servers[index].url
    const view = await open(person, "/", LAPTOP)
    await view.context.addInitScript(allowOnlyRelay, ["tcp", "udp"][index])
    await view.go("/")
    await enterRoom(view)
    windows.push(view)
  }
  await expectVideo(windows)
  expect(await Promise.all(windows.map(routeOf))).toEqual(["relay tcp", "relay udp"])
  expect(new Set(windows.map(({ page }) => new URL(page.url()).port)).size).toBe(2)
  return windows
}

async function say(view, words: string) {
  await view.type("Message", words)
  await view.field("Message").press("Enter")
}

const callsMade = (windows) =>
  Promise.all(windows.map(({ page }) => page.evaluate(() => window.calls.length)))

test("a relayed call across two servers keeps its video while they restart", async ({
  open,
  school,
}) => {
  const windows = await inRelayedLesson(open, school)
  const [learner, teacher] = windows
  await say(teacher, "きこえますか")
  await learner.sees("きこえますか")

  const [learnersServer, teachersServer] = school.servers
  expect(await learnersServer.stop("SIGTERM")).toBe(0)
  await expectVideo(windows)
  await say(learner, "はい、きこえます")
  await say(teacher, "はじめましょう")
  await teacher.press("Mute")
  await learnersServer.start()
  await teacher.sees("はい、きこえます", PATIENCE)
  await learner.sees("はじめましょう")
  await learner.sees("Võ Thị Mai (muted)")
  await teacher.press("Unmute")

  await teachersServer.stop("SIGKILL")
  await expectVideo(windows)
  await teachersServer.start()
  await say(teacher, "もどりました")
  await learner.sees("もどりました", PATIENCE)

  await teacher.press("Turn camera off")
  await learner.sees("is on audio only", PATIENCE)
  await school.postgres.stop("SIGINT")
  await teacher.press("Turn camera on")
  await expectVideo(windows)
  await school.postgres.start()
  await expect(learner.text("is on audio only")).toBeHidden({ timeout: PATIENCE })
  expect(await callsMade(windows)).toEqual([1, 1])
})

test("the call recovers by itself when the relay stops for 20 seconds", async ({
  open,
  school,
}) => {
  const windows = await inRelayedLesson(open, school)
  await school.relay.stop("SIGKILL")
  const outage = sleep(20 * SECOND)
  for (const view of windows) await view.sees("Reconnecting…", PATIENCE)
  await outage
  await school.relay.start()
  await expectVideo(windows)
  expect(await callsMade(windows)).toEqual([1, 1])
})

test("after 60 seconds without the relay both are offered Rejoin, which works", async ({
  open,
  school,
}) => {
  const windows = await inRelayedLesson(open, school)
  const stoppedAt = Date.now()
  await school.relay.stop("SIGKILL")
  await Promise.all(
    windows.map(async (view) => {
      await view.sees("The connection was lost", 60 * SECOND + PATIENCE)
      expect(Date.now() - stoppedAt).toBeGreaterThanOrEqual(60 * SECOND)
    }),
  )
  await school.relay.start()
  for (const view of windows) await view.press("Rejoin")
  await expectVideo(windows)
  expect(await callsMade(windows)).toEqual([2, 2])
})

test("a real school shows nothing of the demo, and sends buyers to Support", async ({
  open,
  school,
}) => {
  const { lesson } = await bookLesson(school)
  const app = await open(null, "/sign-in")
  await Promise.all([app.page.waitForResponse("**/school"), app.page.reload()])
  await app.type("E-mail", LEARNER.email)
  await app.type("Password", PASSWORD)
  await app.seesNo(/sample|demo/i)
  await app.press("Sign in")
  await app.sees("Võ Thị Mai")
  await app.seesNo(/sample|demo/i)
  await app.go(`/lessons/${lesson.id}`)
  await app.sees("Cancel lesson")
  await app.seesNo("Skip to this lesson")

  await app.go("/plans")
  await app.sees("Buying is unavailable")
  await app.seesNo("¥")
  await app.press("Contact support")
  await say(app, "チケットを買いたいです")
  const agent = await school.hire(requestsTo(school), "support", "鈴木 あおい")
  await expect
    .poll(async () => (await requestsTo(school, agent.token).get("/threads")).threads)
    .toMatchObject([{ kind: "support", preview: "チケットを買いたいです" }])
})

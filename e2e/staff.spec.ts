import { expect } from "@playwright/test"

import { test } from "./support/journey"

async function say(app, text) {
  await app.type("Message", text)
  await app.press("Send")
}

async function attach(app, file) {
  const chooser = app.page.waitForEvent("filechooser")
  await app.press("Attach a photo")
  await (await chooser).setFiles(file)
}

test("a reported mistake becomes a question with a photo, which a teacher answers", async ({
  open,
  school,
}) => {
  const app = await open(await school.newLearner("質問 太郎"), "/dictionary/d1")
  await app.press("Report a mistake")
  await attach(app, {
    name: "notes.png",
    mimeType: "image/png",
    buffer: Buffer.from("not a picture"),
  })
  await app.sees("not a JPEG, PNG or WebP")
  await attach(app, {
    name: "huge.png",
    mimeType: "image/png",
    buffer: Buffer.alloc(11 * 1024 * 1024),
  })
  await app.sees("10 MB at most")
  await attach(app, "assets/icon.png")
  await expect(app.control("Remove the photo")).toBeVisible()
  await app.press("Send")
  await app.sees("Mark solved")
  await app.go("/threads")

  const teacher = await open(await school.sample("minh"), "/threads")
  await teacher.press(/cảm ơn.*質問 太郎/)
  await expect(teacher.control("Enlarge the photo").locator("img")).toHaveAttribute(
    "src",
    /^data:image\/jpeg/,
  )
  await say(teacher, "ご報告ありがとうございます。")

  await app.tap("Unread")
  await app.sees("ご報告ありがとうございます。")
  await app.press("Back")
  await app.sees("Answered")
  await app.seesNo("Unread")
})

test("no support message is lost or doubled over a reconnect", async ({ open, school }) => {
  const learner = await school.newLearner("接続 次郎")
  const app = await open(learner)
  let cut = false
  let line
  await app.page.routeWebSocket(/socket\.io/, (socket) => {
    line = socket
    if (cut) socket.close()
    else socket.connectToServer()
  })
  await app.go("/support")
  await say(app, "一通目")
  const agent = await open(await school.sample("support"), "/threads")
  await agent.press(/接続 次郎/)

  cut = true
  await line.close()
  await app.sees("Reconnecting")
  await say(agent, "切断中の返信")
  await agent.seesNo("Sending…")
  await say(app, "切断中の二通目")
  await app.sees("Sending…")
  cut = false

  for (const side of [app, agent]) {
    await expect(side.page.getByRole("log").getByText(/通目|返信/)).toHaveText([
      "一通目",
      "切断中の返信",
      "切断中の二通目",
    ])
  }
})

test("support adjusts tickets and assigns a dedicated teacher, who plans the course", async ({
  open,
  school,
}) => {
  const learner = await school.newLearner("専任 三郎")
  const app = await open(learner)
  const agent = await open(await school.sample("support"), "/learners")
  await agent.type("Find a learner", "専任三")
  await agent.tap("専任 三郎")
  await agent.press("Adjust tickets")
  await agent.type("Tickets to add or take", "３")
  await agent.press("Save")
  await agent.sees("Please fill this in")
  await agent.type("Reason", "入会特典")
  await agent.press("Save")
  await agent.sees("高橋 けい: 入会特典")
  await expect(app.control("3 Tickets")).toBeVisible()

  await agent.tap("Dedicated teacher")
  await agent.tap("Lê Thu Hương")
  await app.tap("Ask your teacher")
  await say(app, "宿題はありますか")

  const teacher = await open(await school.sample("huong"), "/threads")
  await teacher.sees(/Reply within (23 h|1 d)/)
  await teacher.go("/learners")
  await teacher.tap("専任 三郎")
  await teacher.type("New step", "声調の聞き分け")
  await teacher.press("Add step")
  await teacher.press("1. 声調の聞き分け", "checkbox")
  await teacher.type("Your notes", "南部へ赴任予定")
  await teacher.press("Save")
  await teacher.sees("Saved")

  await app.press("Back")
  await app.tap("Curriculum")
  await app.sees("1. 声調の聞き分け")
  await app.sees("Done")
  await app.press("Back")
  await app.tap("See open times and book")
  await app.sees("Central accent")
})

test("a teacher opens and closes slots, copies the week and cancels a lesson", async ({
  open,
  school,
}) => {
  const learner = await school.newLearner()
  await learner.book("10:00")
  const teacher = await open(await school.sample("lan"), "/schedule")
  await teacher.press("11:00 Open")
  await expect.poll(() => learner.slotAt("11:00")).toBeUndefined()

  await teacher.press("10:00 Booked")
  await teacher.press("Cancel lesson")
  await teacher.press("Yes, cancel it")
  await teacher.sees("Lesson cancelled")
  expect(await learner.get("/entitlement")).toMatchObject({ trial: 1, tickets: 1 })

  await teacher.press("Back")
  await teacher.press("Next week")
  await teacher.press("03:00 Closed")
  await expect.poll(() => learner.slotAt("03:00", 7)).toMatchObject({ state: "open" })
  await teacher.press("Copy to next week")
  await teacher.press("Copy")
  await teacher.sees("Copied to next week")
  const { slots } = await (await school.sample("lan")).get(
    `/schedule?week=${school.at("12:00", 14).slice(0, 10)}`,
  )
  expect(slots[0]).toMatchObject({ starts_at: school.at("03:00", 14), state: "open" })
})

test("the teacher list filters by specialty and by date", async ({ open, school }) => {
  const app = await open(await school.newLearner(), "/teachers")
  await app.field("Specialty").selectOption("kids")
  await app.sees("Lê Thu Hương")
  await app.seesNo("Nguyễn Thị Lan")
  await app.type("Date", school.at("12:00", 9).slice(0, 10))
  await app.sees(/Next open: .* 06:00/)
  await app.tap("Lê Thu Hương")
  await expect(app.control("06:00")).toBeVisible()
})

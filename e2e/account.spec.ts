import { expect } from "@playwright/test"

import { PASSWORD } from "./support/demo-school"
import { test } from "./support/journey"

const stored = (app) =>
  app.page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]))

test("the sign-in form names what is wrong", async ({ open, school }) => {
  const { profile } = await school.newLearner()
  const app = await open(null, "/plans")
  await app.type("E-mail", "not an address")
  await app.press("Sign in")
  await app.sees("Enter an e-mail address")

  await app.type("E-mail", ` ${profile.email.toUpperCase().replace("@", "＠")} `)
  await app.type("Password", "wrong")
  await app.press("Sign in")
  await app.sees("The e-mail address or password is wrong.")

  await app.type("Password", PASSWORD)
  await app.context.setOffline(true)
  await app.press("Sign in")
  await expect(app.page.getByRole("alert")).toHaveText("You're offline")
  await app.context.setOffline(false)
  await app.press("Sign in")
  await app.sees("Xin chào, 山田 花子")
})

test("a code signs in, signs the other device out and offers a new password", async ({
  open,
  school,
}) => {
  const learner = await school.newLearner()
  const earlier = await open(learner)
  const app = await open(null, "/code")
  await app.type("E-mail", learner.profile.email)
  await app.press("Send code")
  const code = () => school.output().match(`${learner.profile.email}: (\\d{6})`)?.[1]
  await expect.poll(code).toBeDefined()
  await app.type("6-digit code", code())
  await app.press("Sign in")
  await app.type("New password", "a new password")
  await app.press("Save")
  await app.sees("Password set")
  await earlier.sees("Start with a free trial")
})

test("buying, backing out, restoring, renewing, cancelling and lapsing", async ({
  open,
  school,
}) => {
  const app = await open(await school.newLearner(), "/plans")
  await app.press("Buy: Tickets × 4")
  await app.press("Close")
  await app.sees("The purchase was cancelled.")

  await app.page.route("**/purchases", (route) => route.abort())
  await app.press("Buy: Tickets × 9")
  await app.press("Pay")
  await expect(app.page.getByRole("alert")).toHaveText("You're offline")
  await expect(app.control("0 Tickets", "group")).toBeVisible()
  await app.page.unrouteAll()
  await app.press("Restore purchases")
  await expect(app.control("9 Tickets", "group")).toBeVisible()

  for (const verb of ["Buy", "Renew"]) {
    await app.press(`${verb}: 8 lessons a month`)
    await app.press("Pay")
    await expect(app.control("Renew: 8 lessons a month")).toBeEnabled()
  }
  await expect(app.control("Buy: 25 minutes daily")).toBeDisabled()
  await app.go("/account")
  await app.tap("Cancel plan")
  await app.press("Cancel my plan")
  await app.sees("Plan cancelled")

  await school.moveClock("09:00", 45)
  await app.go("/plans")
  await app.sees("Cancelled, ends")
  await expect(app.control("8 Left this month", "group")).toBeVisible()
  await school.moveClock("09:00", 63)
  await expect(app.control("0 Plan lessons", "group")).toBeVisible()
})

test("the profile follows edits and the device's zone, and signing out leaves nothing", async ({
  open,
  school,
}) => {
  const learner = await school.newLearner()
  await learner.book("20:00")
  const app = await open(learner, "/", { timezoneId: "Asia/Saigon" })
  await app.sees("18:00–18:25")
  await app.sees("Asia/Saigon (UTC+7)")

  await app.press("Account")
  await app.tap("Name")
  await app.type("Name", "はな")
  await app.press("Save")
  await app.tap("Level")
  await app.tap("Advanced")
  await expect
    .poll(() => learner.get("/account"))
    .toMatchObject({ display_name: "はな", level: "advanced" })
  await app.tap("Theme")
  await app.tap("Dark")
  await expect(app.control("Account", "heading")).toHaveCSS("color", "rgb(250, 250, 250)")
  await app.tap("Language")
  await app.tap("日本語")

  expect(await stored(app)).toContain(learner.profile.id)
  await app.tap("ログアウト")
  await app.sees("この端末に保存した")
  await app.press("ログアウト")
  await app.sees("無料体験をはじめる")
  for (const trace of [learner.profile.id, learner.token, "はな"])
    expect(await stored(app)).not.toContain(trace)
  await expect(learner.get("/account")).rejects.toThrow("signed_out")
})

test("deleting the account frees its slot and signs every device out", async ({ open, school }) => {
  const learner = await school.newLearner()
  await learner.book("20:00")
  const [app, other] = [await open(learner, "/account"), await open(learner)]
  await app.tap("Delete account")
  await app.sees("End it in that store")
  await app.press("Delete for good")
  for (const device of [app, other]) {
    await device.sees("Start with a free trial")
    expect(await stored(device)).not.toContain(learner.profile.id)
  }
  expect((await (await school.newLearner()).slotAt("20:00")).state).toBe("open")
})

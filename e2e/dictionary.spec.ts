import { expect } from "@playwright/test"

import { test } from "./support/journey"

const SEARCH = "Vietnamese or Japanese"
const firstRow = (app) => app.page.getByRole("button", { name: /^Lv/ }).first()

test.describe("the dictionary", () => {
  let app
  test.beforeEach(async ({ open, school }) => {
    app = await open(await school.newLearner(), "/dictionary")
  })

  test("explains a guess, teaches the entry and remembers the search", async () => {
    await app.type(SEARCH, "phuowng tieenj")
    await expect(firstRow(app)).toContainText("Read as Telex keys")
    await firstRow(app).click()
    await app.sees("tiện (nặng tone)")
    await app.sees("Not what it means in Japanese")
    await app.sees("Other words with 便")
    await app.sees("This device has no Vietnamese voice")
    await app.press("Back")
    await app.press("Clear")
    await expect(app.control("phuowng tieenj")).toBeVisible()
  })

  test("splits a sentence into words that open", async () => {
    await app.type(SEARCH, "toi muon di benh vien")
    await app.sees("Word by word")
    await app.press(/^benh vien/)
    await expect(app.control("bệnh viện", "heading")).toBeVisible()
  })

  test("types letters and tones from the letter bar", async () => {
    for (const key of ["đ", "ư", "ơ"]) await app.press(key)
    await app.page.keyboard.type("c")
    await app.press("Tone nặng")
    await expect(app.field(SEARCH)).toHaveValue("được")
    await expect(firstRow(app)).toContainText("được")
  })

  test("browses by topic and level", async () => {
    await app.tap("Browse")
    await app.tap("Animals")
    await app.sees("chó")
    await app.press("Level 4", "radio")
    await expect(firstRow(app)).toContainText("Lv4")
  })

  test("searches the basic words and opened entries offline", async () => {
    await app.type(SEARCH, "tê giác")
    await firstRow(app).click()
    await app.sees("Pronunciation")
    await app.go("/dictionary")
    await app.page.waitForLoadState("networkidle")
    await app.context.setOffline(true)

    await app.type(SEARCH, "食べました")
    await expect(firstRow(app)).toContainText("ăn")
    await app.sees("results are limited")
    await app.type(SEARCH, "te giac")
    await app.tap("tê giác")
    await app.sees("Pronunciation")
  })

  test("never lets a late answer replace a newer one", async () => {
    let release
    const held = new Promise((resolve) => {
      release = resolve
    })
    await app.page.route(/q=meo&/, (route) => held.then(() => route.continue()))
    await app.type(SEARCH, "meo")
    await app.type(SEARCH, "犬")
    await expect(firstRow(app)).toContainText("chó")
    const late = app.page.waitForResponse(/q=meo&/)
    release()
    await (await late).finished()
    await app.page.evaluate(() => new Promise(requestAnimationFrame))
    await expect(firstRow(app)).toContainText("chó")
  })

  test("keeps Japanese composition going while results arrive", async () => {
    const input = await app.context.newCDPSession(app.page)
    const compose = (text) =>
      input.send("Input.imeSetComposition", {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      })
    await app.field(SEARCH).focus()
    await compose("ねこ")
    await expect(firstRow(app)).toContainText("mèo")
    await compose("猫")
    await input.send("Input.insertText", { text: "猫" })
    await expect(app.field(SEARCH)).toHaveValue("猫")
  })

  test("takes markup as text and refuses over 500 characters", async () => {
    await app.type(SEARCH, `😀%_"'<>`)
    await app.sees("No words found")
    await app.type(SEARCH, "a".repeat(501))
    await app.sees("500 characters at most")
  })
})

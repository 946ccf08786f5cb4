import { randomUUID } from "node:crypto"
import { expect } from "@playwright/test"

import { test } from "./support/journey"

async function swipe(app, distance) {
  await app.page.mouse.move(195, 300)
  await app.page.mouse.down()
  await app.page.mouse.move(195 + distance, 300, { steps: 10 })
  await app.page.mouse.up()
}

test("a unit's words become a deck, which takes more words, a new name and its deletion", async ({
  open,
  school,
}) => {
  const learner = await school.newLearner()
  const app = await open(learner, "/materials")
  await app.press("Business", "radio")
  await app.press(/^1\. /)
  await app.press("Add to a deck")
  await app.press("Create and add")
  await app.sees("Added to")
  const [deck] = (await learner.get("/decks")).decks
  expect(deck.size).toBeGreaterThanOrEqual(10)

  await app.go(`/dictionary/${(await learner.get("/dictionary?q=mèo")).results[0].id}`)
  await app.press("Add to a deck")
  await app.tap(deck.name)
  await app.sees("Added to")
  await app.go("/")
  await expect(app.control(/^Vocabulary/)).toContainText(String(deck.size + 1))

  await app.tap("Vocabulary")
  await app.tap(deck.name)
  await app.press("Rename")
  await app.type("Deck name", "仕事")
  await app.press("Save")
  await expect(app.control("仕事", "heading")).toBeVisible()
  await app.press("Delete deck")
  await app.press("Delete")
  await app.sees("No words yet")
})

test("cards swiped and a unit done offline reach the server later, once", async ({
  open,
  school,
}) => {
  const learner = await school.newLearner()
  const deck = `/decks/${randomUUID()}`
  await learner.send("PUT", deck, { name: "はじめて", entry_ids: ["d1", "d2"] })
  const app = await open(learner, "/materials")
  await app.press(/^1\. /)
  await app.sees("目標")
  await app.go("/")
  await app.page.waitForLoadState("networkidle")
  await app.context.setOffline(true)

  await app.tap("Vocabulary")
  await app.tap("はじめて")
  await app.press("Study (2 due)")
  await app.tap("cảm ơn")
  await app.sees("ありがとう")
  await swipe(app, 150)
  await app.sees("1 left")
  await swipe(app, -150)
  await app.press("Know")
  await expect(app.control("1 Known at once", "group")).toBeVisible()
  await app.press("Back to the deck")
  await app.sees("Nothing is due today")
  await app.press("Back")
  await app.press("Back")
  await app.tap("Materials")
  await app.press(/^1\. /)
  await app.press("Mark done")
  await expect(app.control("Done")).toBeVisible()

  await app.context.setOffline(false)
  await expect.poll(async () => (await learner.get("/progress")).unit_ids).toHaveLength(1)
  const day = (days) => school.at("12:00", days).slice(0, 10)
  expect((await learner.get(deck)).cards).toMatchObject([
    { box: 2, due_at: day(2) },
    { box: 1, due_at: day(1) },
  ])
})

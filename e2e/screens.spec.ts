import { randomUUID } from "node:crypto"
import AxeBuilder from "@axe-core/playwright"
import { expect } from "@playwright/test"
import { getFixedT } from "i18next"

import { startI18n } from "@/lib/i18n/i18n"
import { expectGrowing } from "./support/app-window"
import { test } from "./support/journey"

const LOOKS = [
  { locale: "ja", colorScheme: "light", viewport: { width: 390, height: 844 } },
  { locale: "ja", colorScheme: "dark", viewport: { width: 320, height: 640 } },
  { locale: "en", colorScheme: "light", viewport: { width: 320, height: 640 } },
  { locale: "en", colorScheme: "dark", viewport: { width: 1280, height: 800 } },
]

startI18n("ja")

/** A learner with something on every screen, and a lesson about to begin. */
async function setScene(school) {
  const [learner, teacher, agent] = [
    await school.newLearner("見本 花子"),
    await school.sample("lan"),
    await school.sample("support"),
  ]
  const file = `/learners/${learner.profile.id}`
  const unit = await learner.get(`/units/${(await learner.get("/courses")).courses[1].units[0].id}`)
  const lesson = await learner.book("10:00", 0, { material_unit_id: unit.id })
  await learner.buy("tickets4")
  await learner.buy("monthly8")
  await learner.book("20:00", 2)
  const [deck, question] = [randomUUID(), randomUUID()]
  await learner.send("PUT", `/decks/${deck}`, { name: unit.title_ja, entry_ids: unit.entry_ids })
  await learner.send("POST", "/threads", {
    id: question,
    text: "được と bị はどう使い分けますか？",
  })
  await agent.send("PUT", `${file}/dedicated`, { teacher_id: teacher.profile.id })
  await teacher.send("PUT", `${file}/curriculum`, {
    curriculum: [{ title: "6つの声調", done: true }],
  })
  await school.moveClock("09:56")
  const entry = (await learner.get("/dictionary?q=phương tiện")).results[0].id
  return { learner, teacher, agent, file, unit: unit.id, lesson: lesson.id, deck, question, entry }
}

for (const look of LOOKS) {
  const name = `${look.locale}-${look.colorScheme}-${look.viewport.width}`
  const t = getFixedT(look.locale)

  /** Also leaves a picture of the screen in test-results/screens. */
  async function inspect({ page }, screen) {
    await expect(page.getByRole("main")).toBeVisible()
    await page.waitForLoadState("networkidle")
    await expect(page.getByRole("progressbar", { name: t("common.loading") })).toHaveCount(0)
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
    await page.screenshot({ path: `test-results/screens/${name}/${screen}.png` })
    const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical")
    expect.soft(serious.map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html}`)).toEqual([])
    await expect
      .soft(page.locator("body"), screen)
      .not.toContainText(/\{\{|undefined|NaN|\b[a-z]+\.[a-z]+[A-Z]\w+/, {
        useInnerText: true,
        timeout: 1000,
      })
    await expect(page.getByText(t("common.notLoaded"))).toBeHidden()
  }

  async function visit(app, screens) {
    for (const [screen, path] of Object.entries(screens)) {
      await app.go(path)
      await inspect(app, screen)
      expect(app.page.url()).toContain(path === "/" ? "/app" : path)
    }
  }

  test(`every screen of every role has no serious axe finding: ${name}`, async ({
    open,
    school,
  }) => {
    test.slow()
    const scene = await setScene(school)
    const device = { ...look, reducedMotion: "reduce" }
    await visit(await open(null, "/", device), {
      "sign-in": "/sign-in",
      "sign-up": "/sign-up",
      code: "/code",
    })

    await visit(await open(scene.agent, "/", device), {
      "support-home": "/",
      "support-inbox": "/threads",
      "support-learners": "/learners",
      "support-file": scene.file,
    })

    const teacher = await open(scene.teacher, "/", device)
    await visit(teacher, {
      "teacher-home": "/",
      "teacher-schedule": "/schedule",
      "teacher-lessons": "/lessons",
      "teacher-lesson": `/lessons/${scene.lesson}`,
      "teacher-inbox": "/threads",
      "teacher-file": scene.file,
      "teacher-lobby": `/room/${scene.lesson}`,
    })

    const app = await open(scene.learner, "/", device)
    await visit(app, {
      home: "/",
      lessons: "/lessons",
      lesson: `/lessons/${scene.lesson}`,
      plans: "/plans",
      materials: "/materials",
      unit: `/materials/${scene.unit}`,
      decks: "/decks",
      deck: `/decks/${scene.deck}`,
      study: `/study/${scene.deck}`,
      questions: "/threads",
      ask: "/ask",
      thread: `/threads/${scene.question}`,
      support: "/support",
      curriculum: "/curriculum",
      account: "/account",
      browse: "/dictionary/browse",
      words: "/dictionary/words?topic=food",
      entry: `/dictionary/${scene.entry}`,
    })
    await app.text(t("entry.falseFriend")).scrollIntoViewIfNeeded()
    await inspect(app, "entry-sound")
    await visit(app, { dictionary: "/dictionary" })
    await app.type(t("dictionary.search"), "カムオン")
    await app.sees("cảm ơn")
    await inspect(app, "search")
    await visit(app, { teachers: "/teachers", picker: `/teachers/${scene.teacher.profile.id}` })
    await app.press("19:00")
    await app.sees(t("booking.paidBy"))
    await inspect(app, "confirm")

    await visit(app, { lobby: `/room/${scene.lesson}` })
    for (const side of [app, teacher]) await side.press(t("room.enter"))
    await app.press(t("room.nextPage"))
    await expectGrowing(app, "frames")
    await inspect(app, "room")
    await teacher.go("/")
    await app.text(/^chào$/i).click()
    await app.sees(t("decks.addTo"))
    await inspect(app, "look-up")
    await app.press(t("common.close"))
    await school.moveClock("10:30")
    await app.sees(t("lessons.rateTitle"))
    await inspect(app, "rating")

    await app.press(t("room.home"))
    await app.context.setOffline(true)
    await app.tap(t("chat.learner"))
    await app.sees(t("common.needsConnection"))
    await inspect(app, "offline")
    await scene.agent.send("PUT", `${scene.file}/dedicated`, { teacher_id: null })
  })
}

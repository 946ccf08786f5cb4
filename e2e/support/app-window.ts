import { type Browser, expect, type Page } from "@playwright/test"

const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "Asia/Tokyo",
  permissions: ["camera", "microphone"],
}

/** A person's view of a page. Screens lower in the stack stay in it, hidden, and do not count. */
export function viewOf(page: Page) {
  const text = (words) => page.getByText(words).filter({ visible: true }).first()
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last()
  // A sheet comes last in the page, so its controls win over those beneath it.
  const control = (name, role = "button") => page.getByRole(role, { name, exact: true }).last()
  return {
    page,
    text,
    field,
    control,
    press: (name, role?) => control(name, role).click(),
    tap: (words) => page.getByText(words, { exact: true }).filter({ visible: true }).last().click(),
    type: (label, value) => field(label).fill(value),
    sees: (words, timeout?) => expect(text(words)).toBeVisible({ timeout }),
    seesNo: (words) => expect(text(words)).toBeHidden(),
    /** What the newest call has received so far. */
    received: () =>
      page.evaluate(async () => {
        const totals = { frames: 0, audioBytes: 0 }
        for (const stat of (await window.calls.at(-1)?.getStats())?.values() ?? []) {
          if (stat.type !== "inbound-rtp") continue
          if (stat.kind === "video") totals.frames += stat.framesDecoded ?? 0
          else totals.audioBytes += stat.bytesReceived
        }
        return totals
      }),
  }
}

/** Opens the app on a device of its own: a phone in Tokyo, in English, unless `device` differs. */
export async function openApp(browser: Browser, url: string, person, path = "/", device = {}) {
  const context = await browser.newContext({ ...PHONE, ...device })
  const session =
    person && JSON.stringify({ token: person.token, profile: person.profile, demo: true })
  await context.addInitScript((saved) => {
    if (saved && !window.name) sessionStorage.setItem("session", saved)
    window.name = "opened"
    window.calls = []
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration)
        window.calls.push(this)
      }
    }
  }, session)
  const page = await context.newPage()
  const go = (to) => page.goto(`${url}/app${to}`)
  const crashes: string[] = []
  page.on("pageerror", (error) => crashes.push(error.message))
  await go(path)
  return { ...viewOf(page), context, go, crashes }
}

export async function expectGrowing(view, measure: "frames" | "audioBytes") {
  const read = async () => (await view.received())[measure]
  await expect.poll(read).toBeGreaterThan(0)
  await expect.poll(read).toBeGreaterThan((await read()) + 5)
}

export async function enterRoom(view) {
  await view.press("Join")
  await view.press("Enter the room")
}

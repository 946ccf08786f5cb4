import { test as base, expect } from "@playwright/test"

import { openApp } from "./app-window"
import { startDemoSchool } from "./demo-school"

/** Gives each journey the demo on a fresh day, and fails it if any window threw an error. */
export const test = base.extend({
  demo: [
    async ({ browser: _ }, use) => {
      const demo = await startDemoSchool()
      await use(demo)
      await demo.stop()
    },
    { scope: "worker", timeout: 120_000 },
  ],
  async school({ demo }, use) {
    await demo.newDay()
    await use(demo)
  },
  async open({ browser, school }, use, info) {
    const windows = []
    await use(async (...rest) => {
      const opened = await openApp(browser, school.url, ...rest)
      windows.push(opened)
      return opened
    })
    for (const [index, { page, context }] of windows.entries()) {
      if (info.errors.length > 0)
        await page.screenshot({ path: info.outputPath(`window-${index}.png`) })
      await context.close()
    }
    expect(windows.flatMap(({ crashes }) => crashes)).toEqual([])
  },
})

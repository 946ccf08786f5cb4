import { defineConfig } from "@playwright/test"

import { CHROMIUM } from "./e2e/support/chromium"

export default defineConfig({
  testDir: "e2e",
  testMatch: "**/*.spec.ts",
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions: CHROMIUM, actionTimeout: 20_000 },
})

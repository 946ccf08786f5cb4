import { fileURLToPath } from "node:url"
import { defineConfig } from "vitest/config"

const POSTGRES = "faults/support/shared-postgres.ts"

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL(".", import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["{core,server,content,scripts}/**/*.test.ts"] },
      },
      {
        extends: true,
        test: { name: "postgres", include: ["server/**/*.test.ts"], globalSetup: POSTGRES },
      },
      {
        extends: true,
        test: {
          name: "faults",
          include: ["faults/**/*.test.ts"],
          globalSetup: POSTGRES,
          testTimeout: 300_000,
          // Each suite keeps several processes busy.
          fileParallelism: false,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
})

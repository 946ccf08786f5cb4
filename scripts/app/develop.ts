/** Expo's development server, with the demo school's API beside it. */
import { spawn } from "node:child_process"

import { prepareApp } from "./prepare"
import { runExpo } from "./run"

prepareApp()
const api = spawn(
  process.execPath,
  ["--watch", "--import", "tsx", "server/cli.ts", "demo", "--no-web"],
  {
    stdio: ["ignore", "inherit", "inherit"],
  },
)
process.on("exit", () => api.kill())
api.unref()
runExpo(["start", ...process.argv.slice(2)])

/** Bundles the app's JavaScript for iOS and Android, which catches what only the web accepts. */
import { prepareApp } from "./prepare"
import { runExpo } from "./run"

prepareApp()
// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : []
runExpo([
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  ".cache/phones",
  ...bytecode,
])

import { existsSync } from "node:fs"
import { delimiter, join } from "node:path"

const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => join(folder, name)),
  )
  .find(existsSync)

/** The machine's Chromium, with a made-up camera and microphone, and calls allowed on loopback. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ["--use-fake-device-for-media-stream", "--allow-loopback-in-peer-connection"],
}

/** Installs the locked dependencies with the pinned Bun, unless they are already in place. */
import { spawnSync } from "node:child_process"
import { createHash } from "node:crypto"
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { fileURLToPath } from "node:url"

process.chdir(fileURLToPath(new URL("..", import.meta.url)))

const STAMP = "node_modules/.lockfile-hash"
const { packageManager } = JSON.parse(readFileSync("package.json", "utf8"))
const wanted = createHash("sha256").update(readFileSync("bun.lock")).digest("hex")
const touchedByNpm = existsSync("node_modules/.package-lock.json")

if (touchedByNpm || !existsSync(STAMP) || readFileSync(STAMP, "utf8") !== wanted) {
  console.log(`Installing dependencies with ${packageManager}…`)
  // Bun would leave another tree's nested packages in place, to shadow the locked ones.
  rmSync("node_modules", { recursive: true, force: true })
  const command = `npm exec --yes --package ${packageManager} -- bun install --frozen-lockfile`
  const { status } = spawnSync(command, { shell: true, stdio: "inherit" })
  if (status !== 0) process.exit(status ?? 1)
  writeFileSync(STAMP, wanted)
}

/** Builds the web app into dist/web, unless the build there is of the same sources. */
import { createHash } from "node:crypto"
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { brotliCompressSync, constants, gzipSync } from "node:zlib"

import { prepareApp } from "./prepare"
import { runExpo } from "./run"

const OUTPUT = "dist/web"
const STAMP = "dist/web-sources.sha256"
const FOLDERS = [
  "app",
  "assets",
  "components",
  "content/dictionary",
  "core",
  "hooks",
  "lib",
  "scripts/app",
  "stores",
]
const CONFIGS = [
  "app.config.ts",
  "babel.config.js",
  "bun.lock",
  "metro.config.js",
  "tailwind.config.ts",
]

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile() && !path.includes(".test."))
    .sort()
}

function hashSources(): string {
  const hash = createHash("sha256")
  for (const path of [...CONFIGS, ...FOLDERS.flatMap(filesIn)])
    hash.update(path).update(readFileSync(path))
  return hash.digest("hex")
}

function compress(path: string): void {
  const bytes = readFileSync(path)
  writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }))
  writeFileSync(
    `${path}.br`,
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  )
}

const sources = hashSources()
if (!existsSync(OUTPUT) || !existsSync(STAMP) || readFileSync(STAMP, "utf8") !== sources) {
  console.log("Building the web app. The first build takes a minute or two…")
  rmSync(STAMP, { force: true })
  prepareApp()
  runExpo(["export", "--platform", "web", "--output-dir", OUTPUT], {
    WEB_BASE_URL: "/app",
    EXPO_PUBLIC_API_URL: "",
  })
  for (const path of filesIn(OUTPUT)) if (/\.(js|css|html)$/.test(path)) compress(path)
  writeFileSync(STAMP, sources)
}

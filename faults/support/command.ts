import { execFile } from "node:child_process"
import { resolve } from "node:path"
import { promisify } from "node:util"

import { freePort, knock, LOOPBACK, startProgram } from "./programs"

/** The packed command, as a school runs it. `npm run build` makes it. */
const COMMAND = resolve("dist/cli.cjs")
const ERROR_LEVEL = 50

type Settings = Record<string, string | undefined>

/** The caller's own settings are left out, since they may name a real database or mail server. */
function environment(settings: Settings): NodeJS.ProcessEnv {
  return { PATH: process.env.PATH, NODE_ENV: "production", ...settings }
}

/** Runs `vietnamese-lessons`. Gives what it printed, or throws "exit CODE: its complaint". */
export function runCommand(settings: Settings, ...args: string[]) {
  const options = { env: environment(settings), timeout: 90_000 }
  return promisify(execFile)(process.execPath, [COMMAND, ...args], options).then(
    ({ stdout }) => stdout,
    ({ code, stderr }) => Promise.reject(new Error(`exit ${code}: ${stderr}`)),
  )
}

export async function startServer(settings: Settings, ...args: string[]) {
  const port = await freePort()
  const env = environment({ ...settings, PORT: `${port}` })
  const program = await startProgram([process.execPath, COMMAND, ...args], { env }, () =>
    knock(port),
  )
  return {
    ...program,
    port,
    url: `http://${LOOPBACK}:${port}`,
    loggedErrors: () =>
      (program.output().match(/^\{.*\}$/gm) ?? [])
        .map((line) => JSON.parse(line))
        .filter(({ level }) => level >= ERROR_LEVEL),
  }
}

import { type ChildProcess, type SpawnOptions, spawn } from "node:child_process"
import { once } from "node:events"
import { existsSync, readdirSync } from "node:fs"
import { connect } from "node:net"
import { delimiter, join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"

export const LOOPBACK = "127.0.0.1"
const DEBIAN_POSTGRES = "/usr/lib/postgresql"
const LONGEST_START = 90_000
const MOST_OUTPUT = 32 * 1024 * 1024

/** A program's path. Debian keeps PostgreSQL's own off the PATH, in a folder for each version. */
export function findProgram(name: string, debianPackage: string) {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : []
  const path = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.map((version) => join(DEBIAN_POSTGRES, version, "bin")),
  ]
    .map((folder) => join(folder, name))
    .find(existsSync)
  if (path) return path
  throw new Error(`These tests need the program ${name}. On Debian: apt install ${debianPackage}`)
}

/** Below the ports that the system hands out, so that it stays free while its program restarts. */
export async function freePort() {
  const { default: getPort, portNumbers } = await import("get-port")
  const first = 10_000 + (process.pid % 1000) * 20
  return getPort({ host: LOOPBACK, port: portNumbers(first, first + 1000) })
}

export async function knock(port: number) {
  const socket = connect(port, LOOPBACK)
  await once(socket, "connect")
  socket.destroy()
}

/** A program that a test can stop and start again. It has started once `probe` succeeds. */
export async function startProgram(
  [path, ...args]: [string, ...string[]],
  options: SpawnOptions,
  probe: () => Promise<unknown>,
) {
  let output = ""
  let child: ChildProcess
  let closed: Promise<number | null>

  async function start() {
    const started = spawn(path, args, { ...options, stdio: ["ignore", "pipe", "pipe"] })
    const abandon = () => started.kill("SIGKILL")
    child = started
    process.on("exit", abandon)
    closed = once(started, "close").then(([code]) => {
      process.off("exit", abandon)
      return code
    })
    for (const stream of [started.stdout, started.stderr]) {
      stream.setEncoding("utf8").on("data", (text) => {
        if (output.length < MOST_OUTPUT) output += text
      })
    }

    const deadline = performance.now() + LONGEST_START
    while (started.exitCode === null && performance.now() < deadline) {
      try {
        return void (await probe())
      } catch {
        await sleep(50)
      }
    }
    abandon()
    throw new Error(`${path} did not start:\n${output.slice(-4000)}`)
  }

  await start()
  return {
    start,
    pid: () => child.pid,
    /** What it has printed, over every start. */
    output: () => output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    signal: (signal: NodeJS.Signals) => child.kill(signal),
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals) {
      child.kill(signal)
      return closed
    },
  }
}

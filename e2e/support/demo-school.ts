import { spawn } from "node:child_process"
import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { addDays, localDate } from "@/core/time/local-time"
import { SAMPLE_PASSWORD } from "@/server/demo/sample-people"

export const PASSWORD = "correct horse"
const FROM_SOURCE = [process.execPath, "--import", "tsx", "server/cli.ts"]

/** The real demo, as its own process, with shortcuts through its API for setting a scene. */
export async function startDemoSchool([program, ...args] = FROM_SOURCE, cwd = ".") {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "demo-school-"))
  const server = spawn(program, [...args, "demo"], {
    cwd,
    env: { ...process.env, PORT: "0", DATA_DIR, DATABASE_URL: "" },
    stdio: ["ignore", "pipe", "inherit"],
  })
  let output = ""
  const url = await new Promise<string>((resolve, reject) => {
    server.on("exit", () => reject(new Error(`The demo stopped:\n${output}`)))
    server.stdout.on("data", (chunk) => {
      output += chunk
      const ready = output.match(/ready at (\S+)/)
      if (ready) resolve(ready[1])
    })
  })

  async function request(method, path, body?, token?) {
    const reply = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: { "content-type": "application/json", authorization: `Bearer ${token}` },
    })
    if (!reply.ok) throw new Error(`${method} ${path}: ${await reply.text()}`)
    return reply.json()
  }

  let today = ""
  /** A time in Tokyo, some days after the scene's first. */
  const at = (time, days = 0) => new Date(`${addDays(today, days)}T${time}+09:00`).toISOString()

  function person(session) {
    const send = (method, path, body?) => request(method, path, body, session.token)
    const get = (path) => send("GET", path)
    /** The first sample teacher's slot. */
    async function slotAt(time, days = 0) {
      const { slots } = await get(`/teachers/${(await get("/teachers")).teachers[0].id}/slots`)
      return slots.find((slot) => slot.starts_at === at(time, days))
    }
    return {
      ...session,
      send,
      get,
      slotAt,
      buy: async (code) =>
        send("POST", "/purchases", await send("POST", "/demo/receipts", { code })),
      book: async (time, days = 0, rest = {}) =>
        send("POST", "/bookings", {
          slot_ids: [(await slotAt(time, days)).id],
          minutes: 25,
          ...rest,
        }),
    }
  }

  const moveClock = (time, days = 0) => request("POST", "/demo/clock", { now: at(time, days) })

  return {
    url,
    at,
    moveClock,
    output: () => output,
    /** 09:00 in Tokyo on a day beyond every earlier booking. */
    async newDay() {
      today = addDays(localDate((await request("GET", "/health")).now, "Asia/Tokyo"), 21)
      await moveClock("09:00")
    },
    async newLearner(display_name = "山田 花子") {
      const email = `${randomUUID().slice(0, 8)}@example.com`
      return person(
        await request("POST", "/auth/signup", {
          email,
          password: PASSWORD,
          display_name,
          time_zone: "Asia/Tokyo",
        }),
      )
    },
    sample: async (name) =>
      person(
        await request("POST", "/auth/login", {
          email: `${name}@example.com`,
          password: SAMPLE_PASSWORD,
        }),
      ),
    async stop() {
      server.kill()
      await once(server, "exit")
      rmSync(DATA_DIR, { recursive: true })
    },
  }
}

import { randomBytes } from "node:crypto"

import { HOUR, iso } from "@/core/time/local-time"
import { runCommand } from "./command"
import { startMailbox } from "./mailbox"
import { queryAt } from "./postgres"
import { LOOPBACK } from "./programs"

/** A device that is signed out. */
interface Visitor {
  post(path: string, body: object): Promise<object>
}

const TEACHING = {
  "--bio": "ハノイ出身です。",
  "--jlpt": "N1",
  "--accent": "northern",
  "--specialties": "grammar",
  "--photo": "assets/icon.png",
}

/** The starts of slots in a row, from a whole hour that lies some hours ahead. */
export function slotTimes(count: number, hoursAhead = 24) {
  const first = (Math.ceil(Date.now() / HOUR) + hoursAhead) * HOUR
  return Array.from({ length: count }, (_, index) => iso(first + (index * HOUR) / 2))
}

/** A real school's clock cannot be moved, so the lesson is. */
export function beginNow(databaseUrl: string, lesson: { id: string }) {
  const times = "starts_at = now(), ends_at = now() + minutes * interval '1 minute'"
  return queryAt(databaseUrl, `update bookings set ${times} where id = $1`, [lesson.id])
}

/** A real school's settings and mail server, and what its operator does. It starts no server. */
export async function setUpRealSchool(DATABASE_URL: string, overrides = {}) {
  const mailbox = await startMailbox()
  const settings = {
    DATABASE_URL,
    SECRET: randomBytes(32).toString("hex"),
    SMTP_URL: mailbox.url,
    MAIL_FROM: "ベトナム語教室 <school@example.com>",
    TURN_URLS: `turn:${LOOPBACK}`,
    TURN_SECRET: randomBytes(32).toString("hex"),
    ...overrides,
  }

  async function signInByCode(visitor: Visitor, email: string) {
    const [letter] = await Promise.all([
      mailbox.nextLetter(email),
      visitor.post("/auth/code", { email }),
    ])
    const [code] = letter.text.match(/\d{6}/)
    return { ...(await visitor.post("/auth/login", { email, code })), letter, code }
  }

  return {
    settings,
    mailbox,
    /** Adds a member of staff by the command, and signs them in by a mailed code. */
    async hire(visitor: Visitor, role: "teacher" | "support", name: string) {
      const email = `${role}-${randomBytes(4).toString("hex")}@example.com`
      const teaching = role === "teacher" ? Object.entries(TEACHING).flat() : []
      await runCommand({ DATABASE_URL }, role, "add", "--email", email, "--name", name, ...teaching)
      return signInByCode(visitor, email)
    },
  }
}

import { sql } from "drizzle-orm"

import { sessions } from "@/server/db/schema/people"
import type { School } from "@/server/school"

/** Closes sockets whose sign-in has ended, in case word of it never reached this server. */
export async function sweepSockets({ io, db }: School): Promise<void> {
  const sockets = [...io.sockets.sockets.values()]
  if (sockets.length === 0) return
  const hashes = sockets.map((socket) => socket.data.token_hash)
  const rows = await db
    .select({ hash: sessions.token_hash })
    .from(sessions)
    .where(sql`${sessions.token_hash} = any(${sql.param(hashes)})`)
  const valid = new Set(rows.map((row) => row.hash))
  for (const socket of sockets) {
    if (!valid.has(socket.data.token_hash)) socket.disconnect(true)
  }
}

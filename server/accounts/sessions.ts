import { createHash, randomBytes } from "node:crypto"
import { and, eq, getTableColumns, ne } from "drizzle-orm"

import type { Profile, Session } from "@/core/contract/accounts"
import { Refusal } from "@/core/contract/reasons"
import { iso } from "@/core/time/local-time"
import { type Blanks, type Db, prepared } from "@/server/db/database"
import { type ProfileRow, profiles, sessions } from "@/server/db/schema/people"

/** The signed-in person behind a request or a socket. */
export interface Caller extends ProfileRow {
  token_hash: string
  by_code: boolean
  signed_in_at: string
}

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url")
}

export function toProfile(row: ProfileRow): Profile {
  return { ...row, email: row.email ?? "", has_password: row.password_hash !== null }
}

export async function openSession(
  db: Db,
  profile: ProfileRow,
  now: number,
  by_code = false,
): Promise<Session> {
  const token = randomBytes(32).toString("base64url")
  await db
    .insert(sessions)
    .values({ token_hash: hashToken(token), profile_id: profile.id, by_code, created_at: iso(now) })
  return { token, profile: toProfile(profile) }
}

const selectCaller = prepared((db, { hash }: Blanks<{ hash: string }>) =>
  db
    .select({
      ...getTableColumns(profiles),
      token_hash: sessions.token_hash,
      by_code: sessions.by_code,
      signed_in_at: sessions.created_at,
    })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profile_id))
    .where(and(eq(sessions.token_hash, hash), profiles.active)),
)

export async function identify(db: Db, token: unknown): Promise<Caller> {
  if (typeof token !== "string") throw new Refusal("signed_out")
  const [caller] = await selectCaller(db, { hash: hashToken(token) })
  if (!caller) throw new Refusal("signed_out")
  return caller
}

/** Signs a person's devices out, but for the one whose token hash is given. */
export async function endSessions(db: Db, profileId: string, keep = ""): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.profile_id, profileId), ne(sessions.token_hash, keep)))
}

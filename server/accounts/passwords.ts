import { hash, verify } from "@node-rs/argon2"

import type { Session } from "@/core/contract/accounts"
import { Refusal } from "@/core/contract/reasons"
import { MINUTE, millis } from "@/core/time/local-time"
import type { Db } from "@/server/db/database"
import type { ProfileRow } from "@/server/db/schema/people"
import type { School } from "@/server/school"
import { disconnectPerson } from "@/server/sockets/audience"
import { findActiveByEmail, lockProfile, updateProfile } from "./profiles"
import { type Caller, endSessions, openSession } from "./sessions"
import { countTry, forgetTries } from "./try-limits"

/** How long after a code sign-in a forgotten password can be replaced. */
const RESET_WINDOW = 30 * MINUTE

async function isRightPassword(
  school: School,
  email: string,
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  await countTry(school, "password", email)
  // Hashing for a missing account too keeps the time taken from revealing it.
  const right = stored ? await verify(stored, password) : await hash(password).then(() => false)
  if (right) await forgetTries(school, "password", email)
  return right
}

/** A password checked a moment ago may have been dropped or changed since. */
async function lockUnchanged(tx: Db, checked: ProfileRow): Promise<void> {
  const current = await lockProfile(tx, checked.id)
  if (current.password_hash !== checked.password_hash) throw new Refusal("wrong_credentials")
}

export async function signInWithPassword(
  school: School,
  email: string,
  password: string,
): Promise<Session> {
  const profile = await findActiveByEmail(school.db, email)
  const right = await isRightPassword(school, email, profile?.password_hash, password)
  if (!profile || !right) throw new Refusal("wrong_credentials")
  return school.db.transaction(async (tx) => {
    await lockUnchanged(tx, profile)
    return openSession(tx, profile, school.now())
  })
}

export async function changePassword(
  school: School,
  user: Caller,
  { current = "", password }: { current?: string; password: string },
): Promise<ProfileRow> {
  const allowed =
    user.password_hash === null ||
    (user.by_code && school.now() - millis(user.signed_in_at) < RESET_WINDOW) ||
    (await isRightPassword(school, user.email ?? "", user.password_hash, current))
  if (!allowed) throw new Refusal("wrong_password")

  const password_hash = await hash(password)
  const profile = await school.db.transaction(async (tx) => {
    await lockUnchanged(tx, user)
    await endSessions(tx, user.id, user.token_hash)
    return updateProfile(tx, user.id, { password_hash })
  })
  disconnectPerson(school.io, user.id, user.token_hash)
  return profile
}

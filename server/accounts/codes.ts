import { randomInt } from "node:crypto"
import { and, eq, gt, lt, sql } from "drizzle-orm"

import type { Session } from "@/core/contract/accounts"
import { Refusal } from "@/core/contract/reasons"
import { iso, MINUTE } from "@/core/time/local-time"
import type { Db } from "@/server/db/database"
import { loginCodes } from "@/server/db/schema/people"
import type { School } from "@/server/school"
import { disconnectPerson } from "@/server/sockets/audience"
import { findActiveByEmail, lockProfile, updateProfile } from "./profiles"
import { endSessions, openSession } from "./sessions"
import { countTry, forgetTries } from "./try-limits"

const CODE_LIFE = 10 * MINUTE
const CODE_TRIES = 5

export async function sendCode(school: School, email: string): Promise<void> {
  if (!school.settings.demo) await countTry(school, "mail", email)
  const profile = await findActiveByEmail(school.db, email)
  if (!profile) return

  const code = String(randomInt(1_000_000)).padStart(6, "0")
  const fresh = {
    code_hash: school.signer.digest(profile.id, code),
    tries: 0,
    expires_at: iso(school.now() + CODE_LIFE),
  }
  await school.db
    .insert(loginCodes)
    .values({ profile_id: profile.id, ...fresh })
    .onConflictDoUpdate({ target: loginCodes.profile_id, set: fresh })
  // Not awaited: a slow or failed delivery would reveal that the account exists.
  school.mailCode(email, code).catch((err) => school.log.error({ err }, "code not mailed"))
}

async function spendCode(tx: Db, id: string, codeHash: string, now: number): Promise<boolean> {
  const own = eq(loginCodes.profile_id, id)
  const [stored] = await tx
    .update(loginCodes)
    .set({ tries: sql`${loginCodes.tries} + 1` })
    .where(and(own, lt(loginCodes.tries, CODE_TRIES), gt(loginCodes.expires_at, iso(now))))
    .returning()
  if (stored?.code_hash !== codeHash) return false
  await tx.delete(loginCodes).where(own)
  return true
}

/**
 * The first code sign-in proves who owns the address. Whoever signed up with it before may have
 * been someone else, so their password and devices go.
 */
export async function signInWithCode(
  school: School,
  email: string,
  code: string,
): Promise<Session> {
  await countTry(school, "code", email)
  const known = await findActiveByEmail(school.db, email)
  if (!known) throw new Refusal("wrong_code")

  const { id } = known
  const session = await school.db.transaction(async (tx) => {
    let profile = await lockProfile(tx, id)
    if (!(await spendCode(tx, id, school.signer.digest(id, code), school.now()))) return null
    if (!profile.email_proven) {
      await endSessions(tx, id)
      profile = await updateProfile(tx, id, { email_proven: true, password_hash: null })
    }
    return openSession(tx, profile, school.now(), true)
  })
  if (!session) throw new Refusal("wrong_code")

  if (!known.email_proven) disconnectPerson(school.io, id)
  await forgetTries(school, "code", email)
  await forgetTries(school, "password", email)
  return session
}

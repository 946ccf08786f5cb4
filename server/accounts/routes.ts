import { hash } from "@node-rs/argon2"
import { eq } from "drizzle-orm"

import type { ACCOUNT_ROUTES } from "@/core/contract/accounts"
import { sessions } from "@/server/db/schema/people"
import type { Handlers } from "@/server/http/handler"
import { deviceAudience } from "@/server/sockets/audience"
import { sendCode, signInWithCode } from "./codes"
import { closeAccount } from "./departure"
import { changePassword, signInWithPassword } from "./passwords"
import { createProfile, updateProfile } from "./profiles"
import { openSession, toProfile } from "./sessions"

export const ACCOUNT_HANDLERS: Handlers<typeof ACCOUNT_ROUTES> = {
  async signUp({ db, now }, { body: { password, ...fields } }) {
    const password_hash = await hash(password)
    const profile = await createProfile(db, { ...fields, role: "learner", password_hash }, now())
    return openSession(db, profile, now())
  },

  async sendCode(school, { body }) {
    await sendCode(school, body.email)
    return {}
  },

  signIn: (school, { body: { email, code, password = "" } }) =>
    code ? signInWithCode(school, email, code) : signInWithPassword(school, email, password),

  async signOut({ db, io }, { user }) {
    await db.delete(sessions).where(eq(sessions.token_hash, user.token_hash))
    io.in(deviceAudience(user.token_hash)).disconnectSockets(true)
    return {}
  },

  account: (_school, { user }) => toProfile(user),

  editAccount: async ({ db }, { user, body }) => toProfile(await updateProfile(db, user.id, body)),

  setPassword: async (school, { user, body }) =>
    toProfile(await changePassword(school, user, body)),

  async deleteAccount(school, { user }) {
    await closeAccount(school, user)
    return toProfile(user)
  },
}

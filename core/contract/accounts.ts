import * as z from "zod"

import {
  email,
  id,
  newPassword,
  nothing,
  oneTimeCode,
  password,
  text,
  timestamp,
  timeZone,
} from "./fields"
import { ROLES, type Routes } from "./route"

export const LEVELS = ["beginner", "intermediate", "advanced"] as const
export const displayName = text(50)

export const profileSchema = z.object({
  id,
  role: z.enum(ROLES),
  email: z.string(),
  display_name: z.string(),
  time_zone: z.string(),
  level: z.enum(LEVELS),
  trial_used: z.boolean(),
  has_password: z.boolean(),
  sample: z.boolean(),
  created_at: timestamp,
})
export type Profile = z.infer<typeof profileSchema>

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema })
export type Session = z.infer<typeof sessionSchema>

export const ACCOUNT_ROUTES = {
  signUp: {
    summary: "Make a learner's account, with its free trial",
    method: "POST",
    path: "/auth/signup",
    access: "anyone",
    perMinute: 10,
    body: z.object({
      email,
      password: newPassword,
      display_name: displayName,
      time_zone: timeZone,
    }),
    reply: sessionSchema,
  },
  sendCode: {
    summary: "Mail a one-time code, if the address has an account",
    method: "POST",
    path: "/auth/code",
    access: "anyone",
    perMinute: 10,
    body: z.object({ email }),
    reply: nothing,
  },
  signIn: {
    summary: "Sign in with a password or a one-time code",
    method: "POST",
    path: "/auth/login",
    access: "anyone",
    perMinute: 30,
    body: z
      .object({ email, password: password.optional(), code: oneTimeCode.optional() })
      .refine((body) => !body.password !== !body.code, "needs either a password or a code"),
    reply: sessionSchema,
  },
  signOut: {
    summary: "End this device's sign-in",
    method: "POST",
    path: "/auth/logout",
    access: ROLES,
    reply: nothing,
  },
  account: {
    summary: "Read the profile",
    method: "GET",
    path: "/account",
    access: ROLES,
    reply: profileSchema,
  },
  editAccount: {
    summary: "Change the profile",
    method: "PATCH",
    path: "/account",
    access: ROLES,
    body: z
      .object({ display_name: displayName, time_zone: timeZone, level: z.enum(LEVELS) })
      .partial(),
    reply: profileSchema,
  },
  setPassword: {
    summary: "Set the password and sign other devices out",
    method: "PUT",
    path: "/account/password",
    access: ROLES,
    perMinute: 10,
    body: z.object({ current: password.optional(), password: newPassword }),
    reply: profileSchema,
  },
  deleteAccount: {
    summary: "Close the account and ask for its data to be erased",
    method: "DELETE",
    path: "/account",
    access: ["learner"],
    reply: profileSchema,
  },
} as const satisfies Routes

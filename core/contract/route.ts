import type * as z from "zod"

export const ROLES = ["learner", "teacher", "support"] as const
export type Role = (typeof ROLES)[number]

export interface Route {
  summary: string
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  path: string
  /** The roles that may call it, or "anyone" where no token is needed. */
  access: "anyone" | readonly Role[]
  params?: z.ZodType
  query?: z.ZodType
  headers?: z.ZodType
  body?: z.ZodType
  /** Left out where the reply is a picture. */
  reply?: z.ZodType
  /** Requests a minute from one network address, where that is below the general limit. */
  perMinute?: number
}

export type Routes = Record<string, Route>

import type { FastifyRequest } from "fastify"
import type * as z from "zod"

import type { ReplyOf, RequestPart, RouteName, RouteOf } from "@/core/contract/routes"
import type { Caller } from "@/server/accounts/sessions"
import type { School } from "@/server/school"

type Call<Name extends RouteName> = {
  [Part in RequestPart & keyof RouteOf<Name>]: z.output<RouteOf<Name>[Part]>
} & {
  user: RouteOf<Name>["access"] extends "anyone" ? null : Caller
  request: FastifyRequest
}

/** The code behind a group of the contract's routes, typed by their schemas. */
export type Handlers<Group> = {
  [Name in keyof Group & RouteName]: (
    school: School,
    call: Call<Name>,
  ) => ReplyOf<Name, Buffer> | Promise<ReplyOf<Name, Buffer>>
}

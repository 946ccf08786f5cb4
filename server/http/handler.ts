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

/** A Buffer is sent as it is: a picture, or JSON that the handler has written itself. */
type Reply<Name extends RouteName> = ReplyOf<Name, never> | Buffer

/** The code behind a group of the contract's routes, typed by their schemas. */
export type Handlers<Group> = {
  [Name in keyof Group & RouteName]: (
    school: School,
    call: Call<Name>,
  ) => Reply<Name> | Promise<Reply<Name>>
}

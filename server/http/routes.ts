import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify"
import * as z from "zod"

import { Refusal } from "@/core/contract/reasons"
import type { Role, Route } from "@/core/contract/route"
import { ROUTES, type RouteName } from "@/core/contract/routes"
import { DEMO_ROUTES } from "@/core/contract/school"
import { iso } from "@/core/time/local-time"
import { ACCOUNT_HANDLERS } from "@/server/accounts/routes"
import { type Caller, identify } from "@/server/accounts/sessions"
import { BOOKING_HANDLERS } from "@/server/bookings/routes"
import { THREAD_HANDLERS } from "@/server/chat/routes"
import { DECK_HANDLERS } from "@/server/decks/routes"
import { DEDICATED_HANDLERS } from "@/server/dedicated/routes"
import { DEMO_HANDLERS } from "@/server/demo/routes"
import { DICTIONARY_HANDLERS } from "@/server/dictionary/routes"
import { LEARNER_HANDLERS } from "@/server/learners/routes"
import { MATERIAL_HANDLERS } from "@/server/materials/routes"
import { PAYING_HANDLERS } from "@/server/paying/routes"
import { PHOTO_HANDLERS } from "@/server/photos/routes"
import { SCHEDULE_HANDLERS } from "@/server/schedule/routes"
import type { School } from "@/server/school"
import { TEACHER_HANDLERS } from "@/server/teachers/routes"
import type { Handlers } from "./handler"
import { rateLimitOf } from "./rate-limits"

const HANDLERS: Handlers<typeof ROUTES> = {
  health: (school) => ({ now: iso(school.now()) }),
  school: (school) => ({ demo: school.settings.demo, billing: school.verifyReceipt !== null }),
  openApi: (_school, { request }) => request.server.swagger(),
  ...ACCOUNT_HANDLERS,
  ...PAYING_HANDLERS,
  ...TEACHER_HANDLERS,
  ...SCHEDULE_HANDLERS,
  ...BOOKING_HANDLERS,
  ...MATERIAL_HANDLERS,
  ...DICTIONARY_HANDLERS,
  ...DECK_HANDLERS,
  ...THREAD_HANDLERS,
  ...PHOTO_HANDLERS,
  ...LEARNER_HANDLERS,
  ...DEDICATED_HANDLERS,
  ...DEMO_HANDLERS,
}

function schemaOf(name: string, route: Route): FastifySchema {
  const parts = {
    operationId: name,
    summary: route.summary,
    security: route.access === "anyone" ? [] : [{ bearer: [] }],
    params: route.params && z.compile(route.params),
    querystring: route.query && z.compile(route.query),
    headers: route.headers && z.compile(route.headers),
    body: route.body && z.compile(route.body),
    response: route.reply && { 200: route.reply },
  }
  return Object.fromEntries(Object.entries(parts).filter(([, part]) => part))
}

/** Runs after the request limit and before the body is read, so that a stranger costs little. */
function admit(school: School, roles: readonly Role[]): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const user = await identify(school.db, request.headers.authorization?.replace(/^bearer +/i, ""))
    if (!roles.includes(user.role)) throw new Refusal("forbidden")
    request.setDecorator<Caller>("user", user)
  }
}

export function registerRoutes(app: FastifyInstance, school: School): void {
  app.decorateRequest("user", null)
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    if (name in DEMO_ROUTES && !school.settings.demo) continue
    const handle = HANDLERS[name as RouteName] as (school: School, call: object) => unknown
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(name, route),
      config: route.perMinute ? { rateLimit: rateLimitOf(school.settings, route.perMinute) } : {},
      preParsing: route.access === "anyone" ? [] : [admit(school, route.access)],
      async handler(request, reply) {
        const { params, query, headers, body } = request
        const user = request.getDecorator<Caller | null>("user")
        const result = await handle(school, { params, query, headers, body, user, request })
        reply.type(route.reply ? "application/json; charset=utf-8" : "image/jpeg")
        const isPublicPicture = !route.reply && route.access === "anyone"
        if (isPublicPicture) reply.header("cache-control", "max-age=31536000, immutable")
        return result
      },
    })
  }
}

import { parse } from "node:querystring"
import cors from "@fastify/cors"
import multipart from "@fastify/multipart"
import rateLimit from "@fastify/rate-limit"
import swagger from "@fastify/swagger"
import {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  fastify,
  LogController,
} from "fastify"
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod"
import helmet from "helmet"

import { REASONS, Refusal } from "@/core/contract/reasons"
import { CLOCK_HEADER } from "@/core/contract/school"
import { MAX_PHOTO_BYTES } from "@/core/contract/threads"
import type { School } from "@/server/school"
import { OPENAPI } from "./openapi"
import { rateLimitOf } from "./rate-limits"
import { refuseUnreadable, toRefusal } from "./refusals"
import { registerRoutes } from "./routes"
import { serveWebBuild } from "./web-build"

const MAX_BODY_BYTES = 128 * 1024
/** Expo's development server, which serves the app from another port. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/

/** `?topic=&level=2` means the same as `?level=2`. */
function parseQuery(query: string): Record<string, unknown> {
  return Object.fromEntries(Object.entries(parse(query)).filter(([, value]) => value !== ""))
}

export async function buildApp(school: School, webFolder?: string): Promise<FastifyInstance> {
  const { settings, log } = school
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        "connect-src": ["'self'", "blob:", "data:"],
        "font-src": ["'self'"],
        "img-src": ["'self'", "blob:", "data:"],
        "style-src": ["'self'", "'unsafe-inline'"],
        "upgrade-insecure-requests": null,
      },
    },
    crossOriginResourcePolicy: { policy: settings.demo ? "cross-origin" : "same-origin" },
  })
  const addHeaders = (request: FastifyRequest, reply: FastifyReply, done: () => void): void => {
    reply.header(CLOCK_HEADER, school.now()).header("cache-control", "no-store")
    secure(request.raw, reply.raw, done)
  }
  const refuse = (error: unknown, _request: unknown, reply: FastifyReply): void => {
    const { reason, message } = toRefusal(error, log)
    reply.status(REASONS[reason][0]).send({ reason, message })
  }

  const app = fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    // No hook runs for an address that the router cannot read.
    frameworkErrors: (error, request, reply) =>
      addHeaders(request, reply, () => refuse(error, request, reply)),
    clientErrorHandler: refuseUnreadable,
    routerOptions: { querystringParser: parseQuery },
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(refuse)
  app.setNotFoundHandler((request, reply) => refuse(new Refusal("not_found"), request, reply))

  const parseJson = app.getDefaultJsonParser("error", "error")
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => parseJson(request, body || "{}", done),
  )

  app.addHook("onRequest", addHeaders)
  app.addHook("onResponse", ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // The route's pattern, since the address itself can hold a search or a name.
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) })
    done()
  })

  if (settings.demo) {
    const methods = ["GET", "POST", "PUT", "PATCH", "DELETE"]
    await app.register(cors, { origin: LOOPBACK_ORIGIN, methods, exposedHeaders: CLOCK_HEADER })
  } else {
    await app.register(rateLimit, rateLimitOf(settings))
  }
  await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5 } })
  await app.register(swagger, OPENAPI)

  registerRoutes(app, school)
  if (webFolder) await serveWebBuild(app, webFolder)
  return app
}

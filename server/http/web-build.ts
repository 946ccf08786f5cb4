import fastifyStatic from "@fastify/static"
import type { FastifyInstance, RouteHandlerMethod } from "fastify"

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/

/** Serves the app under /app. Any address there that is not a file is one of its screens. */
export async function serveWebBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    prefix: "/app/",
    wildcard: false,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        "cache-control",
        HASHED_NAME.test(path) ? "max-age=31536000, immutable" : "no-cache",
      )
    },
  })
  const hidden = { schema: { hide: true } }
  const sendApp: RouteHandlerMethod = (_request, reply) => reply.sendFile("index.html")
  app.get("/", hidden, (_request, reply) => reply.redirect("/app"))
  app.get("/app", hidden, sendApp)
  app.get("/app/*", hidden, sendApp)
}

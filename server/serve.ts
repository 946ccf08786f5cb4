import type { Socket } from "node:net"
import type { FastifyInstance } from "fastify"

import { SECOND } from "@/core/time/local-time"
import { seedDemo } from "./demo/seed"
import { buildApp } from "./http/app"
import { startJobs } from "./jobs/runner"
import { OperatorError } from "./operator-error"
import { openSchool, type School } from "./school"
import type { Settings } from "./settings"
import { serveSockets } from "./sockets/serve-sockets"

export interface RunningServer {
  school: School
  url: string
  /** Lets requests and jobs under way finish, then lets go of everything. */
  stop(): Promise<void>
}

const REQUEST_GRACE = 10 * SECOND
const IDLE_CHECK = SECOND / 20

/**
 * Returns what closes the app. Left alone, Node would wait on each connection that a proxy keeps
 * alive after its last reply, and without limit on a client that has stalled.
 */
function prepareToClose(app: FastifyInstance, { io, log }: School): () => Promise<void> {
  const connections = new Set<Socket>()
  app.server.on("connection", (socket: Socket) => {
    connections.add(socket.on("close", () => connections.delete(socket)))
  })
  return async () => {
    const idle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK)
    const overdue = setTimeout(() => {
      log.warn({ count: connections.size }, "connections cut")
      for (const socket of connections) socket.destroy()
    }, REQUEST_GRACE)
    const closed = app.close()
    io.engine.close()
    await closed
    clearInterval(idle)
    clearTimeout(overdue)
  }
}

/** Serves the API and, where its folder is given, the app's web build. */
export async function serve(settings: Settings, webFolder?: string): Promise<RunningServer> {
  const school = await openSchool(settings)
  if (settings.demo) await seedDemo(school)
  const stopJobs = await startJobs(school)
  const app = await buildApp(school, webFolder)
  serveSockets(school, app.server)
  const closeApp = prepareToClose(app, school)

  async function stop(): Promise<void> {
    await Promise.all([closeApp(), stopJobs()])
    await school.close()
    school.log.info("stopped")
  }

  await app.ready()
  try {
    return { school, stop, url: await app.listen({ host: settings.HOST, port: settings.PORT }) }
  } catch (error) {
    await stop()
    throw new OperatorError(`${(error as Error).message}. Set another PORT or HOST.`)
  }
}

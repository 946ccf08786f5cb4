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

/** Serves the API and, where its folder is given, the app's web build. */
export async function serve(settings: Settings, webFolder?: string): Promise<RunningServer> {
  const school = await openSchool(settings)
  if (settings.demo) await seedDemo(school)
  const stopJobs = await startJobs(school)
  const app = await buildApp(school, webFolder)
  serveSockets(school, app.server)

  async function stop(): Promise<void> {
    const closed = app.close()
    school.io.engine.close()
    await Promise.all([closed, stopJobs()])
    await school.close()
  }

  await app.ready()
  try {
    return { school, stop, url: await app.listen({ host: settings.HOST, port: settings.PORT }) }
  } catch (error) {
    await stop()
    throw new OperatorError(`${(error as Error).message}. Set another PORT or HOST.`)
  }
}

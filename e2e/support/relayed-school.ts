import { randomUUID } from "node:crypto"

import { startServer } from "@/faults/support/command"
import { startPostgres } from "@/faults/support/postgres"
import { setUpRealSchool } from "@/faults/support/real-school"
import { test as journey } from "./journey"
import { startRelay } from "./relay"

/** Journeys in a real school: two servers on PostgreSQL, with a mail server and a relay. */
export const test = journey.extend({
  school: [
    async ({ browser: _ }, use) => {
      const TURN_SECRET = randomUUID()
      const [relay, postgres] = [await startRelay(TURN_SECRET), await startPostgres()]
      const school = await setUpRealSchool(postgres.url, { TURN_URLS: relay.urls, TURN_SECRET })
      const servers = await Promise.all([0, 1].map(() => startServer(school.settings, "serve")))

      // `open` makes its next window at `url`.
      await use({ ...school, relay, postgres, servers, url: servers[0].url })

      await Promise.all(servers.map((server) => server.stop("SIGKILL")))
      await Promise.all([relay.remove(), postgres.remove(), school.mailbox.stop()])
    },
    { timeout: 120_000 },
  ],
})

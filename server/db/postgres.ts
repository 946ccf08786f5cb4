import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import { Pool } from "pg"

import type { Log } from "@/server/log"
import type { Database } from "./database"

const POOL_SIZE = 16

export function connectPostgres(url: string, log: Log): Database {
  const pool = new Pool({ connectionString: url, max: POOL_SIZE, connectionTimeoutMillis: 10_000 })
  // A connection that breaks without a listener would end the process.
  pool.on("error", () => {})
  pool.on("connect", (client) => {
    client.on("error", (err) => log.warn({ err }, "database connection lost"))
  })

  const db = drizzle(pool)
  // Drizzle's own never returns a connection whose BEGIN failed, which drains the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect()
    return drizzle(client)
      .transaction(work, config)
      .finally(() => client.release())
  }

  return {
    db,
    pool,
    async migrate(config) {
      const client = await pool.connect()
      try {
        await client.query("select pg_advisory_lock(hashtext('migrations'))")
        await migrate(drizzle(client), config)
      } finally {
        client.release(true)
      }
    },
    close: () => pool.end(),
  }
}

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import { Pool, type PoolClient } from "pg"

import { SECOND } from "@/core/time/local-time"
import type { Log } from "@/server/log"
import { OperatorError } from "@/server/operator-error"
import type { Database } from "./database"

const POOL_SIZE = 16

function createPool(url: string, max: number, log: Log): Pool {
  const pool = new Pool({
    connectionString: url,
    max,
    // Queries that a transaction makes together go out without waiting for each other's replies.
    pipeline: true,
    connectionTimeoutMillis: 10 * SECOND,
    // A server that freezes or loses its network must not keep the others from its rows.
    idle_in_transaction_session_timeout: 15 * SECOND,
    // Nor must a server wait for ever on a database that has vanished.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  })
  // A connection that breaks without a listener would end the process.
  pool.on("error", () => {})
  pool.on("connect", (client) => {
    client.on("error", (err) => log.warn({ err }, "database connection lost"))
  })
  return pool
}

/**
 * One connection listens and one sends: with more, socket events would overtake each other.
 * Socket.IO's adapter returns neither a listener that broke, which would block the sender, nor
 * one that it was still opening when it closed, which would keep a command from ending.
 */
function createEventPool(url: string, log: Log): Pool {
  const lent = new Set<PoolClient>()
  return createPool(url, 2, log)
    .on("acquire", (client) => lent.add(client))
    .on("release", (_error, client) => lent.delete(client))
    .on("connect", (client: PoolClient & { unref?(): void }) => {
      client.unref?.()
      client.on("end", () => lent.has(client) && client.release(true))
    })
}

export async function connectPostgres(url: string, log: Log): Promise<Database> {
  const pool = createPool(url, POOL_SIZE, log)
  const eventPool = createEventPool(url, log)
  try {
    await pool.query("select")
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    throw new OperatorError(`Cannot use the database at DATABASE_URL: ${message || code}`)
  }

  const db = drizzle(pool)
  // One for each connection, so that its prepared statements outlast a transaction.
  const drizzles = new WeakMap<PoolClient, NodePgDatabase>()
  // Drizzle's own never returns a connection whose BEGIN failed, which drains the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect()
    const own = drizzles.get(client) ?? drizzle(client)
    drizzles.set(client, own)
    return own.transaction(work, config).finally(() => client.release())
  }

  return {
    db,
    eventPool,
    async migrate(config) {
      const client = await pool.connect()
      try {
        await client.query("select pg_advisory_lock(hashtext('migrations'))")
        await migrate(drizzle(client), config)
      } finally {
        client.release(true)
      }
    },
    async close() {
      // Waits its turn behind the events not yet sent, which ending the pool would drop.
      await eventPool.query("select").catch(() => {})
      void eventPool.end()
      await pool.end()
    },
  }
}

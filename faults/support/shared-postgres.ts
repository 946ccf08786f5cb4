import { startPostgres } from "./postgres"

/** Vitest's global setup: the PostgreSQL in which each suite makes its database. */
export async function setup() {
  if (process.env.TEST_DATABASE_URL) return
  const postgres = await startPostgres()
  process.env.TEST_DATABASE_URL = postgres.url
  return postgres.remove
}

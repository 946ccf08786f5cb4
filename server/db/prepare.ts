import { randomBytes } from "node:crypto"
import { sql } from "drizzle-orm"

import { OperatorError } from "@/server/operator-error"
import { projectPath } from "@/server/project-path"
import type { Database, Db } from "./database"
import { one } from "./rows"
import { schoolState } from "./schema/operations"

async function refuseOtherKind(db: Db, demo: boolean): Promise<void> {
  const tables = await db
    .select({ name: sql`tablename` })
    .from(sql`pg_tables`)
    .where(sql`tablename = 'school_state' and schemaname = current_schema()`)
  if (tables.length === 0) return
  const [state] = await db.select({ demo: schoolState.demo }).from(schoolState)
  if (!state || state.demo === demo) return
  throw new OperatorError(
    demo
      ? "DATABASE_URL names a real school's database, which the demo will not touch."
      : "DATABASE_URL names a demo's database, with sample accounts. Use an empty database.",
  )
}

/** Migrates the database and marks it, for good, as a demo's or a real school's. */
export async function prepareDatabase(
  { db, migrate }: Database,
  demo: boolean,
): Promise<typeof schoolState.$inferSelect> {
  await refuseOtherKind(db, demo)
  await migrate({ migrationsFolder: projectPath("server/db/migrations") })
  const demo_secret = demo ? randomBytes(32).toString("hex") : null
  await db.insert(schoolState).values({ demo, demo_secret }).onConflictDoNothing()
  await refuseOtherKind(db, demo)
  return one(await db.select().from(schoolState))
}

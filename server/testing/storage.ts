import { randomUUID } from "node:crypto"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { Client } from "pg"
import { afterAll } from "vitest"

/** A PostgreSQL whose user may create databases. With it set, every suite runs there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL

async function administer(statement: string) {
  const client = new Client(POSTGRES_URL)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** The address of an empty database that lasts for the test file, or none without PostgreSQL. */
export async function freshDatabase() {
  if (!POSTGRES_URL) return undefined
  const name = `school_test_${randomUUID().replaceAll("-", "")}`
  await administer(`create database ${name}`)
  afterAll(() => administer(`drop database ${name} with (force)`))
  const url = new URL(POSTGRES_URL)
  url.pathname = name
  return url.href
}

/** An empty folder that lasts for the test file. */
export function freshFolder() {
  const folder = mkdtempSync(join(tmpdir(), "school-test-"))
  afterAll(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

import { type StdioOptions, spawn } from "node:child_process"
import { once } from "node:events"
import { type FileHandle, open, rm } from "node:fs/promises"
import type { Command } from "commander"
import { sql } from "drizzle-orm"
import { Client } from "pg"

import { connectPostgres } from "@/server/db/postgres"
import { createLog } from "@/server/log"
import { OperatorError } from "@/server/operator-error"
import { readSettings } from "@/server/settings"

/** Does not open the school, which would migrate the database before it was saved. */
async function tablesAt(url: string): Promise<string[]> {
  const { db, close } = await connectPostgres(url, createLog("silent"))
  const tables = db.select({ name: sql<string>`relname` }).from(sql`pg_stat_user_tables`)
  return (await tables.finally(close)).map(({ name }) => name)
}

function openPrivately(path: string, flags: "r" | "wx"): Promise<FileHandle> {
  return open(path, flags, 0o600).catch((error: Error) => {
    throw new OperatorError(`Cannot open ${path}: ${error.message}`)
  })
}

/** Any user of the machine can read a process's arguments, so the password goes another way. */
async function runTool(
  tool: "pg_dump" | "pg_restore",
  url: string,
  flags: string[],
  stdio: StdioOptions,
): Promise<void> {
  const address = new URL(url)
  address.password = ""
  if (address.searchParams.has("password")) address.searchParams.delete("password")
  const env = { ...process.env, PGPASSWORD: new Client(url).password ?? undefined }
  const child = spawn(tool, [...flags, "--no-password", `--dbname=${address}`], { env, stdio })
  const [code] = await once(child, "close").catch(() => {
    throw new OperatorError(`${tool} is not installed. On Debian: apt install postgresql-client`)
  })
  if (code !== 0) throw new OperatorError(`${tool} failed, and nothing was written.`)
}

async function backUp(url: string, path: string): Promise<string> {
  if (!(await tablesAt(url)).includes("school_state")) {
    throw new OperatorError("The database at DATABASE_URL holds no school.")
  }
  const file = await openPrivately(path, "wx")
  try {
    const flags = ["--format=custom", "--exclude-table-data=socket_io_attachments"]
    await runTool("pg_dump", url, flags, ["ignore", file.fd, "inherit"])
    await file.sync()
  } catch (error) {
    await rm(path)
    throw error
  } finally {
    await file.close()
  }
  return `Backed up the school to ${path}.`
}

async function restore(url: string, path: string): Promise<string> {
  if ((await tablesAt(url)).length > 0) {
    throw new OperatorError("The database at DATABASE_URL is not empty. Restore into a new one.")
  }
  const file = await openPrivately(path, "r")
  const flags = ["--single-transaction", "--no-owner", "--no-privileges", "--no-comments"]
  await runTool("pg_restore", url, flags, [file.fd, "ignore", "inherit"]).finally(() =>
    file.close(),
  )
  return `Restored the school from ${path}.`
}

function onDatabase(work: typeof backUp): (path: string) => Promise<void> {
  return async (path) => {
    const { DATABASE_URL = "" } = readSettings(process.env, "database")
    console.log(await work(DATABASE_URL, path))
  }
}

export function addBackupCommands(program: Command): void {
  program
    .command("backup <file>")
    .description("save the school at DATABASE_URL to a new file, photos and corrections included")
    .action(onDatabase(backUp))
  program
    .command("restore <file>")
    .description("load a backup into the empty database at DATABASE_URL: all of it, or none")
    .action(onDatabase(restore))
}

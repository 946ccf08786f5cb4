import { and, eq, getTableColumns, or, type SQL } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"

import type { Thread } from "@/core/contract/threads"
import { DAY, iso, millis } from "@/core/time/local-time"
import type { Db } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { type ThreadRow, threads } from "@/server/db/schema/chat"
import { type ProfileRow, profiles } from "@/server/db/schema/people"

const DEDICATED_REPLY_TIME = DAY
const assignees = alias(profiles, "assignees")

/** The lists that make up what a person may read. Each has an index in time order. */
export function listsOf(user: ProfileRow): SQL[] {
  if (user.role === "learner") return [eq(threads.learner_id, user.id)]
  return [user.id, user.role].map((inbox) => eq(threads.inbox, inbox))
}

export function visibleTo(user: ProfileRow): SQL | undefined {
  return or(...listsOf(user))
}

/** The mirror of `visibleTo`: the ids and roles of those who may read a thread. */
export function readersOf(thread: ThreadRow): string[] {
  return [thread.learner_id, thread.inbox]
}

export function readMarkOf(user: ProfileRow): "learner_read" | "staff_read" {
  return user.role === "learner" ? "learner_read" : "staff_read"
}

export function selectThreads(db: Db) {
  return db
    .select({
      ...getTableColumns(threads),
      learner_name: profiles.display_name,
      assignee_name: assignees.display_name,
    })
    .from(threads)
    .innerJoin(profiles, and(eq(profiles.id, threads.learner_id), profiles.active))
    .leftJoin(assignees, eq(assignees.id, threads.assignee_id))
}

export function toThread(
  row: ThreadRow & Pick<Thread, "learner_name" | "assignee_name">,
  user: ProfileRow,
): Thread {
  const owed = row.kind === "dedicated" && row.state === "open"
  return {
    ...row,
    unread: row.last_position > row[readMarkOf(user)],
    reply_due_at: owed ? iso(millis(row.updated_at) + DEDICATED_REPLY_TIME) : null,
  }
}

export async function readThread(db: Db, user: ProfileRow, which: SQL): Promise<Thread> {
  return toThread(one(await selectThreads(db).where(and(which, visibleTo(user)))), user)
}

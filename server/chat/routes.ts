import { and, eq, gt, ne, sql } from "drizzle-orm"

import type { THREAD_ROUTES } from "@/core/contract/threads"
import { iso } from "@/core/time/local-time"
import { one, readPage } from "@/server/db/rows"
import { threads } from "@/server/db/schema/chat"
import type { Handlers } from "@/server/http/handler"
import { announce } from "@/server/sockets/audience"
import { openChannel } from "./channels"
import { readHistory } from "./history"
import { deliver, storeMessage } from "./post"
import {
  listsOf,
  readersOf,
  readMarkOf,
  readThread,
  selectThreads,
  toThread,
  visibleTo,
} from "./threads"

const IS_SUPPORT = eq(threads.kind, "support")
const IS_QUESTION = ne(threads.kind, "support")

export const THREAD_HANDLERS: Handlers<typeof THREAD_ROUTES> = {
  async threads({ db }, { user, query }) {
    const filter = and(
      user.role === "learner" ? IS_QUESTION : gt(threads.last_position, 0),
      query.state && eq(threads.state, query.state),
    )
    const order = { table: threads, by: "updated_at", latestFirst: query.state !== "open" } as const
    const { rows, next } = await readPage(query, order, (page) =>
      listsOf(user)
        .map((list) =>
          selectThreads(db)
            .where(and(list, filter, page.after))
            .orderBy(...page.order)
            .limit(page.limit)
            .$dynamic(),
        )
        .reduce((all, list) => all.unionAll(list)),
    )
    return { threads: rows.map((row) => toThread(row, user)), next }
  },

  async attention({ db }, { user }) {
    const waiting = and(
      visibleTo(user),
      user.role === "learner"
        ? gt(threads.last_position, threads.learner_read)
        : eq(threads.state, "open"),
    )
    return {
      questions: await db.$count(threads, and(waiting, IS_QUESTION)),
      support: await db.$count(threads, and(waiting, IS_SUPPORT)),
    }
  },

  thread: ({ db }, { user, params }) => readThread(db, user, eq(threads.id, params.id)),

  async ask(school, { user, body }) {
    const self = eq(threads.id, body.id)
    const posted = await school.db.transaction(async (tx) => {
      await tx
        .insert(threads)
        .values({ id: body.id, kind: "qa", learner_id: user.id, updated_at: iso(school.now()) })
        .onConflictDoNothing()
      const { chat_channel_id } = await readThread(tx, user, self)
      return storeMessage(tx, user, { ...body, channel: chat_channel_id }, school.now())
    })
    deliver(school, posted)
    return readThread(school.db, user, self)
  },

  async supportThread({ db, now }, { user }) {
    await db
      .insert(threads)
      .values({ kind: "support", learner_id: user.id, updated_at: iso(now()) })
      .onConflictDoNothing()
    return readThread(db, user, IS_SUPPORT)
  },

  async markRead({ db }, { user, params, body }) {
    const mark = readMarkOf(user)
    const read = sql`greatest(${threads[mark]}, least(${body.position}, ${threads.last_position}))`
    const own = and(eq(threads.id, params.id), visibleTo(user))
    one(
      await db
        .update(threads)
        .set({ [mark]: read })
        .where(own)
        .returning({ id: threads.id }),
    )
    return {}
  },

  async closeThread({ db, io }, { user, params }) {
    const self = eq(threads.id, params.id)
    const question = and(self, visibleTo(user), eq(threads.kind, "qa"))
    const closed = one(
      await db.update(threads).set({ state: "closed" }).where(question).returning(),
    )
    announce(io, readersOf(closed), "threads")
    return readThread(db, user, self)
  },

  async messages({ db }, { user, params, query }) {
    await openChannel(db, user, params.id)
    return { messages: await readHistory(db, params.id, query) }
  },
}

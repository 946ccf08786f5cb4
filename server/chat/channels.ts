import { and, eq } from "drizzle-orm"

import { Refusal } from "@/core/contract/reasons"
import { involves, selectBookings } from "@/server/bookings/queries"
import type { Db } from "@/server/db/database"
import { type ThreadRow, threads } from "@/server/db/schema/chat"
import { type BookingRow, bookings } from "@/server/db/schema/lessons"
import type { ProfileRow } from "@/server/db/schema/people"
import { selectThreads, visibleTo } from "./threads"

type Channel = { learner_id: string } & (
  | { thread: ThreadRow; lesson?: never }
  | { lesson: BookingRow; thread?: never }
)

/** The thread or lesson behind a channel, if this person may read it. */
export async function openChannel(db: Db, user: ProfileRow, channel: string): Promise<Channel> {
  const [lesson] = await selectBookings(db).where(
    and(eq(bookings.room_id, channel), involves(user.id)),
  )
  if (lesson?.learner_id && lesson.learner_name) return { learner_id: lesson.learner_id, lesson }
  const [thread] = await selectThreads(db).where(
    and(eq(threads.chat_channel_id, channel), visibleTo(user)),
  )
  if (thread) return { learner_id: thread.learner_id, thread }
  throw new Refusal("not_found")
}

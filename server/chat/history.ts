import { and, asc, desc, eq, getTableColumns, gt, lt, sql } from "drizzle-orm"

import { MESSAGE_PAGE, type Message, PHOTO_PATH } from "@/core/contract/threads"
import type { Db } from "@/server/db/database"
import { messages, photos } from "@/server/db/schema/chat"
import { profiles } from "@/server/db/schema/people"

export function selectMessages(db: Db) {
  const { learner_id: _, ...columns } = getTableColumns(messages)
  return db
    .select({
      ...columns,
      sender_name: profiles.display_name,
      photo_url: sql<string | null>`${PHOTO_PATH}::text || ${photos.id}`,
    })
    .from(messages)
    .innerJoin(profiles, eq(profiles.id, messages.sender_id))
    .leftJoin(photos, eq(photos.message_id, messages.id))
}

export async function readHistory(
  db: Db,
  channel: string,
  { after, before }: { after?: number; before?: number },
): Promise<Message[]> {
  const { position } = messages
  const page = await selectMessages(db)
    .where(
      and(
        eq(messages.channel, channel),
        gt(position, after ?? 0),
        before === undefined ? undefined : lt(position, before),
      ),
    )
    .orderBy(after === undefined ? desc(position) : asc(position))
    .limit(MESSAGE_PAGE)
  return after === undefined ? page.reverse() : page
}

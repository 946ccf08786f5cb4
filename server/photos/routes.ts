import { eq } from "drizzle-orm"
import type { FastifyRequest } from "fastify"

import { Refusal } from "@/core/contract/reasons"
import { PHOTO_PATH, type PHOTO_ROUTES, PHOTO_SIZE } from "@/core/contract/threads"
import { iso } from "@/core/time/local-time"
import { openChannel } from "@/server/chat/channels"
import { one } from "@/server/db/rows"
import { messages, photos } from "@/server/db/schema/chat"
import type { Handlers } from "@/server/http/handler"
import { reencode } from "./reencode"

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(() => undefined)
  const bytes = await part?.toBuffer().catch(() => undefined)
  // `toBuffer` does not throw where the limit falls between two chunks.
  if (part?.file.truncated) throw new Refusal("photo_too_large")
  if (!bytes) throw new Refusal("not_an_image")
  return bytes
}

export const PHOTO_HANDLERS: Handlers<typeof PHOTO_ROUTES> = {
  async uploadPhoto({ db, now }, { user, request }) {
    const jpeg = await reencode(await readUpload(request), PHOTO_SIZE, "inside")
    const rows = await db
      .insert(photos)
      .values({ owner_id: user.id, jpeg, created_at: iso(now()) })
      .returning({ id: photos.id })
    return { photo_url: PHOTO_PATH + one(rows).id }
  },

  async photo({ db }, { user, params }) {
    const rows = await db
      .select({ jpeg: photos.jpeg, owner_id: photos.owner_id, channel: messages.channel })
      .from(photos)
      .leftJoin(messages, eq(messages.id, photos.message_id))
      .where(eq(photos.id, params.id))
    const { jpeg, owner_id, channel } = one(rows)
    if (channel) await openChannel(db, user, channel)
    else if (owner_id !== user.id) throw new Refusal("not_found")
    return jpeg
  },
}

import { and, eq } from "drizzle-orm"

import type { MATERIAL_ROUTES } from "@/core/contract/materials"
import { unitWords } from "@/core/study/unit-text"
import { iso } from "@/core/time/local-time"
import { found } from "@/server/db/rows"
import { unitProgress } from "@/server/db/schema/study"
import type { Handlers } from "@/server/http/handler"

export const MATERIAL_HANDLERS: Handlers<typeof MATERIAL_ROUTES> = {
  courses: ({ materials }) => ({ courses: materials.courses }),

  unit({ materials, lexicon }, { params }) {
    const unit = found(materials.units.get(params.id))
    const words = unitWords(unit.body_md)
    return {
      ...unit,
      entry_ids: words.flatMap((vi) => lexicon.dictionary.byHeadword(vi)?.id ?? []),
    }
  },

  async progress({ db }, { user }) {
    const done = await db.select().from(unitProgress).where(eq(unitProgress.learner_id, user.id))
    return { unit_ids: done.map((row) => row.unit_id) }
  },

  async markUnit({ db, now, materials }, { user, params, body }) {
    const unit_id = found(materials.units.get(params.id)).id
    if (body.done) {
      await db
        .insert(unitProgress)
        .values({ learner_id: user.id, unit_id, done_at: iso(now()) })
        .onConflictDoNothing()
    } else {
      await db
        .delete(unitProgress)
        .where(and(eq(unitProgress.learner_id, user.id), eq(unitProgress.unit_id, unit_id)))
    }
    return {}
  },
}

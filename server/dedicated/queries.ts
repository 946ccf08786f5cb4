import { and, eq } from "drizzle-orm"

import type { Dedicated } from "@/core/contract/learners"
import type { Db } from "@/server/db/database"
import { threads } from "@/server/db/schema/chat"
import { dedicatedAssignments, profiles, teacherProfiles } from "@/server/db/schema/people"
import { TEACHER_BADGE } from "@/server/teachers/queries"

export async function readDedicated(db: Db, learnerId: string): Promise<Dedicated | null> {
  const { learner_id, teacher_id, curriculum, active } = dedicatedAssignments
  const [course] = await db
    .select({ teacher_id, curriculum, thread_id: threads.id, ...TEACHER_BADGE })
    .from(dedicatedAssignments)
    .innerJoin(profiles, eq(profiles.id, teacher_id))
    .innerJoin(teacherProfiles, eq(teacherProfiles.profile_id, teacher_id))
    .innerJoin(
      threads,
      and(
        eq(threads.kind, "dedicated"),
        eq(threads.learner_id, learner_id),
        eq(threads.assignee_id, teacher_id),
      ),
    )
    .where(and(eq(learner_id, learnerId), active))
  return course ?? null
}

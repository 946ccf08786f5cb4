import { and, eq } from "drizzle-orm"

import { Refusal } from "@/core/contract/reasons"
import { iso } from "@/core/time/local-time"
import { type Blanks, type Db, prepared } from "@/server/db/database"
import { one } from "@/server/db/rows"
import { type ProfileRow, profiles } from "@/server/db/schema/people"

type NewProfile = Omit<typeof profiles.$inferInsert, "created_at">

export async function createProfile(db: Db, fields: NewProfile, now: number): Promise<ProfileRow> {
  const [profile] = await db
    .insert(profiles)
    .values({ ...fields, created_at: iso(now) })
    .onConflictDoNothing()
    .returning()
  if (!profile) throw new Refusal("email_taken")
  return profile
}

export async function updateProfile(
  db: Db,
  id: string,
  fields: Partial<NewProfile>,
): Promise<ProfileRow> {
  return one(
    await db
      .update(profiles)
      .set({ ...fields, id })
      .where(eq(profiles.id, id))
      .returning(),
  )
}

export async function findActiveByEmail(db: Db, email: string): Promise<ProfileRow | undefined> {
  const [profile] = await db
    .select()
    .from(profiles)
    .where(and(eq(profiles.email, email), profiles.active))
  return profile
}

const selectLocked = prepared((tx, { id }: Blanks<{ id: string }>) =>
  tx.select().from(profiles).where(eq(profiles.id, id)).for("no key update"),
)

/**
 * Holds a person's row to the end of the transaction. Whatever changes a learner's bookings or
 * entitlement takes this lock first, so those changes happen one at a time and never deadlock.
 */
export async function lockProfile(tx: Db, id: string): Promise<ProfileRow> {
  return one(await selectLocked(tx, { id }))
}

/** As `lockProfile`, for a person who must still be with the school in a given role. */
export async function lockActive(
  tx: Db,
  id: string,
  role: ProfileRow["role"],
): Promise<ProfileRow> {
  const profile = await lockProfile(tx, id)
  if (!profile.active || profile.role !== role) throw new Refusal("not_found")
  return profile
}

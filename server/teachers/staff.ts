import { randomUUID } from "node:crypto"
import { and, eq } from "drizzle-orm"
import * as z from "zod"

import { displayName } from "@/core/contract/accounts"
import { email, text, timeZone } from "@/core/contract/fields"
import { CATEGORIES } from "@/core/contract/materials"
import { ACCENTS, JLPT_LEVELS } from "@/core/contract/teachers"
import { createProfile, lockProfile, updateProfile } from "@/server/accounts/profiles"
import type { Db } from "@/server/db/database"
import { loginCodes, type ProfileRow, profiles, teacherProfiles } from "@/server/db/schema/people"
import { OperatorError } from "@/server/operator-error"
import { reencode } from "@/server/photos/reencode"

const PORTRAIT_SIZE = 384

export const staffSchema = z.object({ email, display_name: displayName, time_zone: timeZone })
type Staff = z.infer<typeof staffSchema> &
  Partial<Pick<ProfileRow, "sample" | "password_hash" | "active">>

export const teachingSchema = z.object({
  bio_ja: text(1000),
  jlpt: z.enum(JLPT_LEVELS),
  accent: z.enum(ACCENTS),
  specialties: z
    .array(z.enum(CATEGORIES))
    .min(1)
    .overwrite((list) => [...new Set(list)]),
  photo: z.instanceof<typeof Buffer>(Buffer),
})
type Teaching = z.infer<typeof teachingSchema>

async function portraitOf(photo: Buffer): Promise<{ portrait_id: string; portrait: Buffer }> {
  return { portrait_id: randomUUID(), portrait: await reencode(photo, PORTRAIT_SIZE, "cover") }
}

export async function addTeacher(
  db: Db,
  person: Staff,
  { photo, ...teaching }: Teaching,
  now: number,
): Promise<ProfileRow> {
  const portrait = await portraitOf(photo)
  return db.transaction(async (tx) => {
    const profile = await createProfile(tx, { ...person, role: "teacher" }, now)
    await tx
      .insert(teacherProfiles)
      .values({ profile_id: profile.id, created_at: profile.created_at, ...teaching, ...portrait })
    return profile
  })
}

export async function findStaff(
  db: Db,
  role: ProfileRow["role"],
  address: string,
): Promise<ProfileRow> {
  const [profile] = await db
    .select()
    .from(profiles)
    .where(and(eq(profiles.email, email.safeParse(address).data ?? ""), eq(profiles.role, role)))
  if (!profile) throw new OperatorError(`No ${role} account has the address ${address}.`)
  return profile
}

export async function refuseTakenAddress(db: Db, address: string): Promise<void> {
  if (await db.$count(profiles, eq(profiles.email, address))) {
    throw new OperatorError(`${address} already has an account.`)
  }
}

export async function editStaff(
  db: Db,
  id: string,
  person: Partial<Staff>,
  { photo, ...teaching }: Partial<Teaching> = {},
): Promise<void> {
  const portrait = photo && (await portraitOf(photo))
  await db.transaction(async (tx) => {
    const { email: before } = await lockProfile(tx, id)
    if (person.email && person.email !== before) {
      await refuseTakenAddress(tx, person.email)
      // The old address may be a stranger's. The first code sent to the new one signs them out.
      await tx.delete(loginCodes).where(eq(loginCodes.profile_id, id))
      await updateProfile(tx, id, { email_proven: false })
    }
    await updateProfile(tx, id, person)
    await tx
      .update(teacherProfiles)
      .set({ profile_id: id, ...teaching, ...portrait })
      .where(eq(teacherProfiles.profile_id, id))
  })
}

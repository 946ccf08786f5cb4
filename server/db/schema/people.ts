import { type SQL, type SQLWrapper, sql } from "drizzle-orm"
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"

import { LEVELS } from "@/core/contract/accounts"
import type { CurriculumStep } from "@/core/contract/learners"
import { CATEGORIES } from "@/core/contract/materials"
import { ROLES } from "@/core/contract/route"
import { ACCENTS, JLPT_LEVELS } from "@/core/contract/teachers"
import { bytes, instant, randomId } from "@/server/db/columns"

/** A name without its case, width and spaces, as searches compare it. */
export function foldedName(name: SQLWrapper): SQL {
  return sql`lower(replace(normalize(${name}, NFKC), ' ', ''))`
}

export function nameAndAddress(person: Record<"display_name" | "email", SQLWrapper>): SQL {
  return sql`${foldedName(person.display_name)} || ' ' || ${person.email}`
}

/** The first character, each pair of neighbours, and the last character. */
export function pairsOf(text: SQL): SQL {
  return sql`string_to_array(regexp_replace(${text}, '.', '\\& \\&', 'g'), ' ')`
}

/** Characters and pairs, since pg_trgm's threes are longer than a name such as 山田. */
export function piecesOf(text: SQL): SQL {
  return sql`array_cat(string_to_array(${text}, null), ${pairsOf(text)})`
}

export const profiles = pgTable(
  "profiles",
  {
    id: randomId(),
    role: text({ enum: ROLES }).notNull(),
    /** Given up when the account is closed, so that the person can sign up anew. */
    email: text().unique(),
    email_proven: boolean().notNull().default(false),
    password_hash: text(),
    display_name: text().notNull(),
    time_zone: text().notNull(),
    level: text({ enum: LEVELS }).notNull().default("beginner"),
    trial_used: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    sample: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  (table) => [
    index().on(table.role, table.created_at, table.id),
    index("closed_accounts").on(table.id).where(sql`not active`),
    index("profile_search")
      .using("gin", piecesOf(nameAndAddress(table)))
      .with({ fastupdate: false }),
  ],
)
export type ProfileRow = typeof profiles.$inferSelect

/** A column whose row goes when the person is erased. */
export function ownedBy() {
  return uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: "cascade" })
}

/** A column whose row stays, anonymous, when the person is erased. */
export function outlives() {
  return uuid().references(() => profiles.id, { onDelete: "set null" })
}

export const teacherProfiles = pgTable(
  "teacher_profiles",
  {
    profile_id: ownedBy().primaryKey(),
    bio_ja: text().notNull(),
    jlpt: text({ enum: JLPT_LEVELS }).notNull(),
    accent: text({ enum: ACCENTS }).notNull(),
    specialties: text({ enum: CATEGORIES }).array().notNull(),
    /** New with each photo, so that its address can be cached for good. */
    portrait_id: uuid().notNull().unique(),
    portrait: bytes().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.created_at, table.profile_id)],
)

export const sessions = pgTable(
  "sessions",
  {
    token_hash: text().primaryKey(),
    profile_id: ownedBy(),
    by_code: boolean().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.profile_id)],
)

export const loginCodes = pgTable("login_codes", {
  profile_id: ownedBy().primaryKey(),
  code_hash: text().notNull(),
  tries: integer().notNull(),
  expires_at: instant().notNull(),
})

export const tryCounts = pgTable("try_counts", {
  key_hash: text().primaryKey(),
  count: integer().notNull(),
  resets_at: instant().notNull(),
})

export const dedicatedAssignments = pgTable(
  "dedicated_assignments",
  {
    learner_id: ownedBy().primaryKey(),
    teacher_id: ownedBy(),
    curriculum: jsonb().$type<CurriculumStep[]>().notNull().default([]),
    active: boolean().notNull(),
  },
  (table) => [index().on(table.teacher_id)],
)

export const learnerNotes = pgTable(
  "learner_notes",
  { learner_id: ownedBy(), teacher_id: ownedBy(), notes: text().notNull() },
  (table) => [primaryKey({ columns: [table.learner_id, table.teacher_id] })],
)

export const deletionRequests = pgTable("deletion_requests", {
  id: randomId(),
  learner_id: outlives().unique(),
  requested_at: instant().notNull(),
  state: text({ enum: ["pending", "done"] }).notNull(),
})

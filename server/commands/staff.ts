import { type Command, Option } from "commander"
import { eq } from "drizzle-orm"
import type * as z from "zod"

import { halfWidth } from "@/core/contract/fields"
import { CATEGORIES } from "@/core/contract/materials"
import { ACCENTS, JLPT_LEVELS } from "@/core/contract/teachers"
import { closeAccount } from "@/server/accounts/departure"
import { createProfile } from "@/server/accounts/profiles"
import { profiles } from "@/server/db/schema/people"
import { OperatorError } from "@/server/operator-error"
import {
  addTeacher,
  editStaff,
  findStaff,
  refuseTakenAddress,
  staffSchema,
  teachingSchema,
} from "@/server/teachers/staff"
import { readInput, withSchool } from "./context"

type StaffRole = "teacher" | "support"
type Flags = Record<string, string | undefined>

const FLAG_NAMES: Flags = { display_name: "name", bio_ja: "bio" }

function optionsOf(role: StaffRole): Option[] {
  const person = [
    new Option("--email <address>", "the address that they sign in with"),
    new Option("--name <name>", "the name that learners see"),
  ]
  if (role === "support") return person
  return [
    ...person,
    new Option("--bio <text>", "a short introduction in Japanese"),
    new Option("--jlpt <level>", JLPT_LEVELS.join(" or ")),
    new Option("--accent <accent>", ACCENTS.join(", ")),
    new Option("--specialties <list>", `some of ${CATEGORIES.join(",")}`),
    new Option("--photo <file>", "a JPEG, PNG or WebP portrait"),
  ]
}

async function toFields(flags: Flags): Promise<Record<string, unknown>> {
  const keyword = (value?: string): string | undefined =>
    value && halfWidth(value).trim().toLowerCase()
  return {
    email: flags.email,
    display_name: flags.name,
    bio_ja: flags.bio,
    jlpt: keyword(flags.jlpt)?.toUpperCase(),
    accent: keyword(flags.accent),
    specialties: keyword(flags.specialties)?.match(/[^\s,、]+/g),
    photo: flags.photo && (await readInput(flags.photo)),
  }
}

function checked<Fields>(schema: z.ZodType<Fields>, fields: object): Fields {
  const parsed = schema.safeParse(fields)
  if (parsed.success) return parsed.data
  const faults = parsed.error.issues.map(({ path, message }) => {
    const field = String(path[0])
    return `--${FLAG_NAMES[field] ?? field}: ${message}`
  })
  throw new OperatorError([...new Set(faults)].join("\n"))
}

function addRoleCommands(parent: Command, role: StaffRole): void {
  const add = parent.command("add").description("make an account, which signs in by a mailed code")
  for (const option of optionsOf(role)) add.addOption(option.makeOptionMandatory())
  add.action(async (flags: Flags) => {
    const fields = await toFields(flags)
    // The zone follows the person's device from their first sign-in.
    const person = checked(staffSchema, { ...fields, time_zone: "Asia/Tokyo" })
    const teaching = role === "teacher" && checked(teachingSchema, fields)
    await withSchool(async ({ db, now }) => {
      await refuseTakenAddress(db, person.email)
      if (teaching) await addTeacher(db, person, teaching, now())
      else await createProfile(db, { ...person, role }, now())
      return `Added ${person.email}.`
    })
  })

  const edit = parent.command("edit <address>").description("change the given fields")
  for (const option of optionsOf(role)) edit.addOption(option)
  edit.action(async (address: string, flags: Flags) => {
    const fields = await toFields(flags)
    const person = checked(staffSchema.partial(), fields)
    const teaching = checked(teachingSchema.partial(), fields)
    await withSchool(async ({ db }) => {
      await editStaff(db, (await findStaff(db, role, address)).id, person, teaching)
      return `Saved ${address}.`
    })
  })

  parent
    .command("deactivate <address>")
    .description("sign them out; a teacher's lessons are cancelled and refunded")
    .action((address: string) =>
      withSchool(async (school) => {
        await closeAccount(school, await findStaff(school.db, role, address))
        return `Deactivated ${address}.`
      }),
    )

  parent
    .command("reactivate <address>")
    .description("let a deactivated account sign in again")
    .action((address: string) =>
      withSchool(async ({ db }) => {
        await editStaff(db, (await findStaff(db, role, address)).id, { active: true })
        return `Reactivated ${address}.`
      }),
    )

  parent
    .command("list")
    .description("list the accounts")
    .action(() =>
      withSchool(async ({ db }) => {
        const people = await db.select().from(profiles).where(eq(profiles.role, role))
        console.table(people, ["email", "display_name", "active"])
        return `${people.length} in all.`
      }),
    )
}

export function addStaffCommands(program: Command): void {
  addRoleCommands(program.command("teacher").description("manage teachers"), "teacher")
  addRoleCommands(program.command("support").description("manage support agents"), "support")
}

import { IANAZone } from "luxon"
import * as z from "zod"

import { iso } from "@/core/time/local-time"

/** What can be wrong with a typed value. Forms translate these; the API sends them as they are. */
export const FIELD_ERRORS = {
  required: "is required",
  too_long: "is too long",
  unreadable: "holds a character that cannot be stored",
  email: "is not an e-mail address",
  password: "needs at least 8 characters",
  code: "must be 6 digits",
  tickets: "must be a whole number from -100 to 100, other than 0",
} as const

/** NUL and halves of surrogate pairs, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u

/** Folds the full-width letters, digits and spaces that a Japanese keyboard types. */
export function halfWidth(value: string): string {
  return value.normalize("NFKC")
}

export function optionalText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(max, FIELD_ERRORS.too_long)
    .refine((value) => !UNSTORABLE.test(value), FIELD_ERRORS.unreadable)
}

export function text(max: number): z.ZodString {
  return optionalText(max).min(1, FIELD_ERRORS.required)
}

export const id = z.guid().toLowerCase()

export const email = z
  .string()
  .overwrite(halfWidth)
  .trim()
  .toLowerCase()
  .max(254, { error: FIELD_ERRORS.too_long, abort: true })
  .regex(z.regexes.html5Email, FIELD_ERRORS.email)
  .regex(/@.+\./, FIELD_ERRORS.email)

export const password = z
  .string()
  .overwrite(halfWidth)
  .min(1, FIELD_ERRORS.required)
  .max(200, FIELD_ERRORS.too_long)
export const newPassword = password.min(8, FIELD_ERRORS.password)

export const oneTimeCode = z
  .string()
  .overwrite((value) => halfWidth(value).replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, FIELD_ERRORS.code)

export const timeZone = z
  .string()
  .trim()
  .refine((zone) => zone.length < 64 && IANAZone.isValidZone(zone), "is not a known time zone")

const THIS_CENTURY = [/^20/, "must fall between 2000 and 2099"] as const
export const date = z.iso.date().regex(...THIS_CENTURY)
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .regex(...THIS_CENTURY)
  .overwrite(iso)

/** Times and days in replies, which the server made itself. */
export const timestamp = z.string().meta({ format: "date-time" })
export const day = z.string().meta({ format: "date" })

export const byId = z.object({ id })
export const nothing = z.object({})

/** A cursor is the time and id of the last row of the page before. */
export const paging = z.object({
  cursor: z
    .string()
    .refine(
      (cursor) => z.tuple([instant, id]).safeParse(cursor.split("_")).success,
      "is not a cursor",
    )
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
})
export const next = z.string().nullable()

import type * as z from "zod"

import { ACCOUNT_ROUTES } from "./accounts"
import { BOOKING_ROUTES } from "./bookings"
import { DECK_ROUTES } from "./decks"
import { DICTIONARY_ROUTES } from "./dictionary"
import { DEDICATED_ROUTES, LEARNER_ROUTES } from "./learners"
import { MATERIAL_ROUTES } from "./materials"
import { PAYING_ROUTES } from "./paying"
import { DEMO_ROUTES, SCHOOL_ROUTES } from "./school"
import { SCHEDULE_ROUTES, TEACHER_ROUTES } from "./teachers"
import { PHOTO_ROUTES, THREAD_ROUTES } from "./threads"

/** The whole API. The server's validation, the app's client and OpenAPI all come from here. */
export const ROUTES = {
  ...SCHOOL_ROUTES,
  ...ACCOUNT_ROUTES,
  ...PAYING_ROUTES,
  ...TEACHER_ROUTES,
  ...SCHEDULE_ROUTES,
  ...BOOKING_ROUTES,
  ...MATERIAL_ROUTES,
  ...DICTIONARY_ROUTES,
  ...DECK_ROUTES,
  ...THREAD_ROUTES,
  ...PHOTO_ROUTES,
  ...LEARNER_ROUTES,
  ...DEDICATED_ROUTES,
  ...DEMO_ROUTES,
}

export type RouteName = keyof typeof ROUTES
export type RouteOf<Name extends RouteName> = (typeof ROUTES)[Name]
export type RequestPart = "params" | "query" | "headers" | "body"

export type RequestOf<Name extends RouteName> = {
  [Part in RequestPart & keyof RouteOf<Name>]: z.input<RouteOf<Name>[Part]>
}

export type ReplyOf<Name extends RouteName, Picture = Blob> =
  RouteOf<Name> extends { reply: infer Schema } ? z.output<Schema> : Picture

import { randomUUID } from "node:crypto"

import type { Session } from "@/core/contract/accounts"
import type { Slot } from "@/core/contract/teachers"
import { createProfile } from "@/server/accounts/profiles"
import { openSession } from "@/server/accounts/sessions"
import type { RunningServer } from "@/server/serve"
import { offeredSlots } from "@/server/teachers/queries"
import { addTeacher } from "@/server/teachers/staff"
import { deviceAt } from "./client"
import { SMALL_JPEG } from "./photos"

export const PASSWORD = "correct horse"

function newcomer(display_name: string) {
  return { email: `${randomUUID()}@example.com`, display_name, time_zone: "Asia/Tokyo" }
}

function signedIn(server: RunningServer, { token, profile }: Session) {
  const device = deviceAt(server, token)
  return {
    ...device,
    id: profile.id,
    email: profile.email,
    /** Takes a seat in a lesson's room, on a new socket. */
    async enter(lesson: { id: string }, via = server) {
      const pass = await device.post(`/bookings/${lesson.id}/room-token`)
      const socket = await device.connect(via)
      const entry = { token: pass.token, call_id: randomUUID(), resume: false }
      return { ...socket, entry, page: await socket.emit("room_enter", entry) }
    },
    read: (lesson: { id: string }) => device.get(`/bookings/${lesson.id}`),
    cancel: (lesson: { id: string }) => device.post(`/bookings/${lesson.id}/cancel`),
  }
}

export async function newLearner(server: RunningServer, fields = {}) {
  const form = { ...newcomer("山田 花子"), password: PASSWORD, ...fields }
  const learner = signedIn(server, await deviceAt(server).post("/auth/signup", form))
  return {
    ...learner,
    holds: () => learner.get("/entitlement"),
    buy: async (code: string) =>
      learner.post("/purchases", await learner.post("/demo/receipts", { code })),
    /** One slot makes a 25-minute lesson, and two a 50-minute one. */
    book(slots: Slot | Slot[], rest = {}, headers = {}) {
      const slot_ids = [slots].flat().map((slot) => slot.id)
      return learner.post(
        "/bookings",
        { slot_ids, minutes: 25 * slot_ids.length, ...rest },
        headers,
      )
    },
    ask: (text: string, rest = {}) => learner.post("/threads", { id: randomUUID(), text, ...rest }),
  }
}

export async function newTeacher(server: RunningServer, fields = {}, teaching = {}) {
  const { db, now } = server.school
  const profile = await addTeacher(
    db,
    { ...newcomer("Võ Thị Mai"), ...fields },
    {
      bio_ja: "よろしくお願いします。",
      jlpt: "N1",
      accent: "northern",
      specialties: ["grammar"],
      photo: SMALL_JPEG,
      ...teaching,
    },
    now(),
  )
  const teacher = signedIn(server, await openSession(db, profile, now()))
  const offered = () => offeredSlots(server.school.db, teacher.id, 0, Date.parse("2100-01-01"))
  return {
    ...teacher,
    /** Opens slots and gives them in the same order. */
    async open(...starts_at: string[]) {
      await teacher.put("/schedule/slots", { starts_at, state: "open" })
      const slots = await offered()
      return starts_at.map((at) => slots.find((slot) => slot.starts_at === at) as Slot)
    },
    /** The states of the slots that are not closed, by time. */
    slotStates: async () => (await offered()).map((slot) => slot.state),
  }
}

export async function newAgent(server: RunningServer) {
  const { db, now } = server.school
  const profile = await createProfile(db, { ...newcomer("鈴木 あおい"), role: "support" }, now())
  const agent = signedIn(server, await openSession(db, profile, now()))
  return {
    ...agent,
    adjust: (learner: { id: string }, delta: number, rest = {}) =>
      agent.post(`/learners/${learner.id}/adjustments`, {
        id: randomUUID(),
        delta,
        note: "お詫び",
        ...rest,
      }),
    assign: (learner: { id: string }, teacher: { id: string } | null) =>
      agent.put(`/learners/${learner.id}/dedicated`, { teacher_id: teacher?.id ?? null }),
  }
}

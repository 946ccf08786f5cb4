import { randomUUID } from "node:crypto"

import { iso } from "@/core/time/local-time"
import { deviceAt } from "@/server/testing/client"
import { newAgent, newLearner, newTeacher, PASSWORD } from "@/server/testing/people"
import { SMALL_JPEG } from "@/server/testing/photos"
import { beginNow, slotTimes } from "./real-school"

/** A lesson under way with one of every record, and a good request for any route or event. */
export async function setScene(server) {
  const [learner, teacher, support] = await Promise.all(
    [newLearner, newTeacher, newAgent].map((create) => create(server)),
  )
  const starts_at = slotTimes(4)
  const slots = await teacher.open(...starts_at)
  const lesson = await learner.book(slots[0])
  await beginNow(server.school.settings.DATABASE_URL, lesson)
  const [seat] = [await learner.enter(lesson), await teacher.enter(lesson)]
  await support.adjust(learner, 10)
  const later = await learner.book(slots[2])
  await support.assign(learner, teacher)
  const [question, photo_url] = [await learner.ask("質問"), await learner.upload(SMALL_JPEG)]
  const [id, now] = [randomUUID(), iso(Date.now() + 60_000)]
  await learner.put(`/decks/${id}`, { name: "単語", entry_ids: ["d1"] })
  const [unit_id] = server.school.materials.units.keys()

  /** What stands for :id, by the first part of the path. */
  // biome-ignore format: a table
  const ids = {
    teachers: teacher.id, learners: learner.id, bookings: lesson.id, channels: lesson.room_id,
    units: unit_id, progress: unit_id, dictionary: "d1", threads: question.id, decks: id,
    cards: (await learner.get(`/decks/${id}`)).cards[0].id,
    portraits: lesson.teacher_photo_url.split("/")[2], photos: photo_url.split("/")[2],
  }
  // biome-ignore format: a table
  const fields = {
    id, now, email: learner.email, password: PASSWORD, current: PASSWORD, display_name: "花子",
    time_zone: "Asia/Tokyo", level: "advanced", cursor: `${now}_${id}`, limit: 5, q: "cảm ơn",
    specialty: "grammar", date: now.slice(0, 10), week: now.slice(0, 10), state: "open",
    starts_at: starts_at.slice(3), slot_ids: [slots[1].id], minutes: 25, paid_by: "ticket",
    material_unit_id: unit_id, when: "past", rating: 5, teacher_note: "良", done: true,
    name: "単語", entry_ids: ["d2"], grade: "know", answered_at: now, text: "こんにちは", photo_url,
    position: 1, after: 0, before: 9, notes: "熱心", delta: 1, note: "補填", teacher_id: teacher.id,
    curriculum: [{ title: "声調", done: false }], topic: "food", "idempotency-key": id,
    ...(await learner.post("/demo/receipts", { code: "tickets4" })), ...seat.entry,
    channel: lesson.room_id, room_id: lesson.room_id, from: id, to: id, unit_id, page: 1,
    body: { type: "candidate", round: 1, candidate: { candidate: "", sdpMid: "0", sdpMLineIndex: 0 } },
  }
  const exceptions = {
    signUp: { email: `${id}@example.com` },
    words: { level: 1, cursor: (await learner.get("/dictionary/words?limit=1")).next },
    signInAsSample: (await deviceAt(server).get("/demo/people")).people[0],
    issueReceipt: { code: "tickets4" },
  }

  return {
    people: { learner, teacher, support },
    lesson,
    idFor: (path: string) => (path.endsWith("/cancel") ? later.id : ids[path.split("/")[1]]),
    /** A good value for a schema of the named route or event. */
    fill(name: string, schema) {
      const known = { ...fields, ...exceptions[name] }
      return Object.fromEntries(Object.keys(schema.shape).map((key) => [key, known[key]]))
    },
    /** Whatever is stored once for its id or address gets a new one, so that it is stored again. */
    renew: (text: string) => text.replaceAll(id, randomUUID()),
  }
}

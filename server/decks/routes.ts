import { and, asc, eq, inArray, type SQL, sql } from "drizzle-orm"

import { type DECK_ROUTES, MAX_CARDS, MAX_DECKS } from "@/core/contract/decks"
import { Refusal } from "@/core/contract/reasons"
import { dueCalendar, placeCard } from "@/core/study/boxes"
import { iso, localDate, millis } from "@/core/time/local-time"
import { lockProfile } from "@/server/accounts/profiles"
import type { Db } from "@/server/db/database"
import { found, one } from "@/server/db/rows"
import { cardAnswers, cards, decks } from "@/server/db/schema/study"
import type { Handlers } from "@/server/http/handler"

const DUE_DATES = sql<string[]>`array(select due_at::text from cards where deck_id = decks.id)`

function ownDeck(ownerId: string, id: string): SQL | undefined {
  return and(eq(decks.id, id), eq(decks.owner_id, ownerId))
}

function ownCard(db: Db, ownerId: string, id: string): SQL | undefined {
  const owned = db.select({ id: decks.id }).from(decks).where(eq(decks.owner_id, ownerId))
  return and(eq(cards.id, id), inArray(cards.deck_id, owned))
}

export const DECK_HANDLERS: Handlers<typeof DECK_ROUTES> = {
  async decks({ db }, { user }) {
    const rows = await db
      .select({ id: decks.id, name: decks.name, dates: DUE_DATES })
      .from(decks)
      .where(eq(decks.owner_id, user.id))
      .orderBy(asc(decks.created_at), asc(decks.id))
    return {
      decks: rows.map(({ dates, ...deck }) => ({
        ...deck,
        size: dates.length,
        due_calendar: dueCalendar(dates),
      })),
    }
  },

  async deck({ db, lexicon }, { user, params }) {
    const deck = one(await db.select().from(decks).where(ownDeck(user.id, params.id)))
    const rows = await db
      .select()
      .from(cards)
      .where(eq(cards.deck_id, deck.id))
      .orderBy(asc(cards.position))
    return {
      ...deck,
      cards: rows.flatMap((card) => {
        const entry = lexicon.dictionary.summary(card.entry_id)
        return entry ? { ...card, entry } : []
      }),
    }
  },

  saveDeck({ db, now, lexicon }, { user, params: { id }, body: { name, entry_ids } }) {
    for (const entryId of entry_ids) found(lexicon.dictionary.summary(entryId))
    const owned = eq(decks.owner_id, user.id)
    return db.transaction(async (tx) => {
      await lockProfile(tx, user.id)
      one(
        await tx
          .insert(decks)
          .values({ id, owner_id: user.id, name, created_at: iso(now()) })
          .onConflictDoUpdate({ target: decks.id, set: { name }, setWhere: owned })
          .returning(),
      )
      if ((await tx.$count(decks, owned)) > MAX_DECKS) throw new Refusal("too_many_decks")
      if (entry_ids.length === 0) return { added: 0 }

      const due_at = localDate(now(), user.time_zone)
      const added = await tx
        .insert(cards)
        .values(entry_ids.map((entry_id) => ({ deck_id: id, entry_id, due_at })))
        .onConflictDoNothing()
        .returning({ id: cards.id })
      if ((await tx.$count(cards, eq(cards.deck_id, id))) > MAX_CARDS)
        throw new Refusal("deck_full")
      return { added: added.length }
    })
  },

  async deleteDeck({ db }, { user, params }) {
    one(await db.delete(decks).where(ownDeck(user.id, params.id)).returning())
    return {}
  },

  async deleteCard({ db }, { user, params }) {
    one(
      await db
        .delete(cards)
        .where(ownCard(db, user.id, params.id))
        .returning(),
    )
    return {}
  },

  async answerCard({ db, now }, { user, params, body }) {
    await db.transaction(async (tx) => {
      const own = ownCard(tx, user.id, params.id)
      const card = one(await tx.select().from(cards).where(own).for("update"))
      const [fresh] = await tx
        .insert(cardAnswers)
        .values({ card_id: card.id, id: body.id })
        .onConflictDoNothing()
        .returning()
      if (!fresh) return
      const day = localDate(Math.min(millis(body.answered_at), now()), user.time_zone)
      await tx
        .update(cards)
        .set(placeCard(card, body.grade, day))
        .where(eq(cards.id, card.id))
    })
    return {}
  },
}

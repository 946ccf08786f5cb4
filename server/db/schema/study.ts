import { date, index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"

import { instant, randomId } from "@/server/db/columns"
import { ownedBy } from "./people"

export const unitProgress = pgTable(
  "unit_progress",
  { learner_id: ownedBy(), unit_id: uuid().notNull(), done_at: instant().notNull() },
  (table) => [primaryKey({ columns: [table.learner_id, table.unit_id] })],
)

export const decks = pgTable(
  "decks",
  { id: randomId(), owner_id: ownedBy(), name: text().notNull(), created_at: instant().notNull() },
  (table) => [index().on(table.owner_id)],
)

export const cards = pgTable(
  "cards",
  {
    id: randomId(),
    deck_id: uuid()
      .notNull()
      .references(() => decks.id, { onDelete: "cascade" }),
    entry_id: text().notNull(),
    position: integer().generatedAlwaysAsIdentity(),
    box: integer().notNull().default(1),
    due_at: date().notNull(),
  },
  (table) => [unique().on(table.deck_id, table.entry_id)],
)

/** The ids of answers already applied, since one made offline may be sent again. */
export const cardAnswers = pgTable(
  "card_answers",
  {
    card_id: uuid()
      .notNull()
      .references(() => cards.id, { onDelete: "cascade" }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.card_id, table.id] })],
)

/** The operator's entries, in the lexicon's text format. They override the released ones. */
export const dictionaryCorrections = pgTable("dictionary_corrections", {
  revision: integer().primaryKey().generatedAlwaysAsIdentity(),
  entries: text().notNull(),
  created_at: instant().notNull(),
})

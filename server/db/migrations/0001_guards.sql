CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE bookings ADD CONSTRAINT teacher_never_double_booked
  EXCLUDE USING gist (teacher_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (state IN ('booked', 'in_progress'));
--> statement-breakpoint
ALTER TABLE bookings ADD CONSTRAINT learner_never_double_booked
  EXCLUDE USING gist (learner_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (state IN ('booked', 'in_progress'));
--> statement-breakpoint
CREATE FUNCTION post_to_lot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE ticket_lots SET remaining = remaining + NEW.delta WHERE id = NEW.lot_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_posts_to_lot AFTER INSERT ON ticket_ledger
  FOR EACH ROW EXECUTE FUNCTION post_to_lot();
--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'the ticket ledger is append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_is_append_only
  BEFORE DELETE OR TRUNCATE
    OR UPDATE OF id, lot_id, delta, reason, booking_id, adjustment_id, created_at ON ticket_ledger
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
-- Erasing a person blanks these columns. Nothing else may change them.
CREATE TRIGGER ledger_only_forgets BEFORE UPDATE ON ticket_ledger FOR EACH ROW
  WHEN (
    (NEW.learner_id IS NOT NULL AND NEW.learner_id IS DISTINCT FROM OLD.learner_id)
    OR (NEW.agent_id IS NOT NULL AND NEW.agent_id IS DISTINCT FROM OLD.agent_id)
    OR (NEW.note IS NOT NULL AND NEW.note IS DISTINCT FROM OLD.note)
  )
  EXECUTE FUNCTION refuse_ledger_change();

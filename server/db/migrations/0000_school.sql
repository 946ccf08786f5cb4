CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"channel" uuid NOT NULL,
	"position" integer NOT NULL,
	"learner_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"message_id" uuid,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "photos_message_id_unique" UNIQUE("message_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"learner_id" uuid NOT NULL,
	"assignee_id" uuid,
	"inbox" text GENERATED ALWAYS AS (coalesce(assignee_id::text, case kind when 'qa' then 'teacher' else kind end)) STORED NOT NULL,
	"state" text DEFAULT 'answered' NOT NULL,
	"chat_channel_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"preview" text DEFAULT '' NOT NULL,
	"last_position" integer DEFAULT 0 NOT NULL,
	"learner_read" integer DEFAULT 0 NOT NULL,
	"staff_read" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "threads_chat_channel_id_unique" UNIQUE("chat_channel_id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"learner_id" uuid,
	"teacher_id" uuid NOT NULL,
	"slot_ids" uuid[] NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"material_unit_id" uuid,
	"material_page" integer DEFAULT 0 NOT NULL,
	"paid_by" text NOT NULL,
	"subscription_id" uuid,
	"plan_day" date,
	"refunded" boolean DEFAULT false NOT NULL,
	"state" text DEFAULT 'booked' NOT NULL,
	"room_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"learner_joined_at" timestamp (3) with time zone,
	"teacher_joined_at" timestamp (3) with time zone,
	"learner_call_id" uuid,
	"teacher_call_id" uuid,
	"rating" integer,
	"teacher_note" text,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_room_id_unique" UNIQUE("room_id")
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"teacher_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outages" (
	"began_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "school_state" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"demo" boolean NOT NULL,
	"demo_secret" text,
	"demo_clock_offset" bigint DEFAULT 0 NOT NULL,
	"alive_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"receipt_id" text PRIMARY KEY NOT NULL,
	"learner_id" uuid,
	"code" text NOT NULL,
	"price_jpy" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"learner_id" uuid NOT NULL,
	"plan_code" text NOT NULL,
	"status" text NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"time_zone" text NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"learner_id" uuid,
	"lot_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"booking_id" uuid,
	"adjustment_id" uuid,
	"agent_id" uuid,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_lots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"learner_id" uuid,
	"remaining" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"grace" boolean NOT NULL,
	CONSTRAINT "never_overdrawn" CHECK (remaining >= 0)
);
--> statement-breakpoint
CREATE TABLE "dedicated_assignments" (
	"learner_id" uuid PRIMARY KEY NOT NULL,
	"teacher_id" uuid NOT NULL,
	"curriculum" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"learner_id" uuid,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	CONSTRAINT "deletion_requests_learner_id_unique" UNIQUE("learner_id")
);
--> statement-breakpoint
CREATE TABLE "learner_notes" (
	"learner_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"notes" text NOT NULL,
	CONSTRAINT "learner_notes_learner_id_teacher_id_pk" PRIMARY KEY("learner_id","teacher_id")
);
--> statement-breakpoint
CREATE TABLE "login_codes" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"email" text,
	"email_proven" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"display_name" text NOT NULL,
	"time_zone" text NOT NULL,
	"level" text DEFAULT 'beginner' NOT NULL,
	"trial_used" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"by_code" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teacher_profiles" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"bio_ja" text NOT NULL,
	"jlpt" text NOT NULL,
	"accent" text NOT NULL,
	"specialties" text[] NOT NULL,
	"portrait_id" uuid NOT NULL,
	"portrait" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "teacher_profiles_portrait_id_unique" UNIQUE("portrait_id")
);
--> statement-breakpoint
CREATE TABLE "try_counts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_answers" (
	"card_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "card_answers_card_id_id_pk" PRIMARY KEY("card_id","id")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"deck_id" uuid NOT NULL,
	"entry_id" text NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "cards_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"box" integer DEFAULT 1 NOT NULL,
	"due_at" date NOT NULL,
	CONSTRAINT "cards_deck_id_entry_id_unique" UNIQUE("deck_id","entry_id")
);
--> statement-breakpoint
CREATE TABLE "decks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dictionary_corrections" (
	"revision" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "dictionary_corrections_revision_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"entries" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unit_progress" (
	"learner_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"done_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unit_progress_learner_id_unit_id_pk" PRIMARY KEY("learner_id","unit_id")
);
--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_assignee_id_profiles_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_teacher_id_profiles_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_teacher_id_profiles_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_ledger" ADD CONSTRAINT "ticket_ledger_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_ledger" ADD CONSTRAINT "ticket_ledger_lot_id_ticket_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."ticket_lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_ledger" ADD CONSTRAINT "ticket_ledger_agent_id_profiles_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_lots" ADD CONSTRAINT "ticket_lots_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dedicated_assignments" ADD CONSTRAINT "dedicated_assignments_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dedicated_assignments" ADD CONSTRAINT "dedicated_assignments_teacher_id_profiles_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learner_notes" ADD CONSTRAINT "learner_notes_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learner_notes" ADD CONSTRAINT "learner_notes_teacher_id_profiles_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "login_codes" ADD CONSTRAINT "login_codes_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teacher_profiles" ADD CONSTRAINT "teacher_profiles_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_answers" ADD CONSTRAINT "card_answers_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_deck_id_decks_id_fk" FOREIGN KEY ("deck_id") REFERENCES "public"."decks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decks" ADD CONSTRAINT "decks_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_progress" ADD CONSTRAINT "unit_progress_learner_id_profiles_id_fk" FOREIGN KEY ("learner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_channel_position_index" ON "messages" USING btree ("channel","position");--> statement-breakpoint
CREATE INDEX "messages_learner_id_index" ON "messages" USING btree ("learner_id");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "threads_learner_id_updated_at_index" ON "threads" USING btree ("learner_id","updated_at");--> statement-breakpoint
CREATE INDEX "threads_assignee_id_index" ON "threads" USING btree ("assignee_id");--> statement-breakpoint
CREATE INDEX "threads_inbox_updated_at_index" ON "threads" USING btree ("inbox","updated_at");--> statement-breakpoint
CREATE INDEX "threads_inbox_state_updated_at_index" ON "threads" USING btree ("inbox","state","updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_support_thread" ON "threads" USING btree ("learner_id") WHERE kind = 'support';--> statement-breakpoint
CREATE UNIQUE INDEX "one_dedicated_thread" ON "threads" USING btree ("learner_id","assignee_id") WHERE kind = 'dedicated';--> statement-breakpoint
CREATE INDEX "bookings_learner_id_starts_at_index" ON "bookings" USING btree ("learner_id","starts_at");--> statement-breakpoint
CREATE INDEX "bookings_teacher_id_starts_at_index" ON "bookings" USING btree ("teacher_id","starts_at");--> statement-breakpoint
CREATE INDEX "bookings_starts_at_index" ON "bookings" USING btree ("starts_at") WHERE state in ('booked', 'in_progress');--> statement-breakpoint
CREATE INDEX "bookings_subscription_id_index" ON "bookings" USING btree ("subscription_id") WHERE subscription_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_learner_id_idempotency_key_index" ON "bookings" USING btree ("learner_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "slots_teacher_id_starts_at_index" ON "slots" USING btree ("teacher_id","starts_at");--> statement-breakpoint
CREATE INDEX "slots_starts_at_index" ON "slots" USING btree ("starts_at") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "purchases_learner_id_index" ON "purchases" USING btree ("learner_id");--> statement-breakpoint
CREATE INDEX "subscriptions_learner_id_ends_at_index" ON "subscriptions" USING btree ("learner_id","ends_at");--> statement-breakpoint
CREATE INDEX "subscriptions_ends_at_index" ON "subscriptions" USING btree ("ends_at") WHERE status <> 'expired';--> statement-breakpoint
CREATE INDEX "ticket_ledger_learner_id_created_at_index" ON "ticket_ledger" USING btree ("learner_id","created_at");--> statement-breakpoint
CREATE INDEX "ticket_ledger_agent_id_index" ON "ticket_ledger" USING btree ("agent_id") WHERE agent_id is not null;--> statement-breakpoint
CREATE INDEX "ticket_lots_learner_id_index" ON "ticket_lots" USING btree ("learner_id");--> statement-breakpoint
CREATE INDEX "ticket_lots_expires_at_index" ON "ticket_lots" USING btree ("expires_at") WHERE remaining > 0;--> statement-breakpoint
CREATE INDEX "dedicated_assignments_teacher_id_index" ON "dedicated_assignments" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "profiles_role_created_at_id_index" ON "profiles" USING btree ("role","created_at","id");--> statement-breakpoint
CREATE INDEX "closed_accounts" ON "profiles" USING btree ("id") WHERE not active;--> statement-breakpoint
CREATE INDEX "profile_search" ON "profiles" USING gin (array_cat(string_to_array(lower(replace(normalize("display_name", NFKC), ' ', '')) || ' ' || "email", null), string_to_array(regexp_replace(lower(replace(normalize("display_name", NFKC), ' ', '')) || ' ' || "email", '.', '\& \&', 'g'), ' '))) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "sessions_profile_id_index" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "teacher_profiles_created_at_profile_id_index" ON "teacher_profiles" USING btree ("created_at","profile_id");--> statement-breakpoint
CREATE INDEX "decks_owner_id_index" ON "decks" USING btree ("owner_id");
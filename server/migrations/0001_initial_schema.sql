CREATE TABLE "idempotency_keys" (
	"actor_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"encrypted_result" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_actor_id_key_pk" PRIMARY KEY("actor_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigserial NOT NULL,
	"group_id" uuid NOT NULL,
	"category" text NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"subject_id" uuid,
	"details" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "audit_entries_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid NOT NULL,
	"is_card" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"code_hash" text,
	"display_name" text,
	"locale" text NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"display_name" text NOT NULL,
	"locale" text DEFAULT 'en' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "books" (
	"isbn13" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"author" text,
	"publisher" text
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"encrypted_token" text NOT NULL,
	CONSTRAINT "calendar_feeds_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text,
	"deleted_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"parent_id" uuid,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"user_return_default" boolean DEFAULT true NOT NULL,
	"payout_account_ref" text,
	"is_payout_ready" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "groups_payout_account" UNIQUE("payout_account_ref")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"encrypted_token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid,
	"card_token_hash" text,
	"encrypted_card_token" text,
	"card_label" text,
	"role" text NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_card_token_hash" UNIQUE("card_token_hash"),
	CONSTRAINT "memberships_card_has_no_user" CHECK ((role = 'card') = (user_id is null))
);
--> statement-breakpoint
CREATE TABLE "blocked_ranges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocked_ranges_start_before_end" CHECK (start_at < end_at)
);
--> statement-breakpoint
CREATE TABLE "group_hashtags" (
	"group_id" uuid NOT NULL,
	"hashtag" text COLLATE "C" NOT NULL,
	"item_count" integer NOT NULL,
	CONSTRAINT "group_hashtags_group_id_hashtag_pk" PRIMARY KEY("group_id","hashtag")
);
--> statement-breakpoint
CREATE TABLE "item_groups" (
	"item_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"folder_id" uuid,
	"is_archived" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"like_count" integer NOT NULL,
	"completed_loan_count" integer NOT NULL,
	"sort_name" text COLLATE "C" NOT NULL,
	"isbn13" text,
	"hashtags" text[] NOT NULL,
	"search_text" text NOT NULL,
	"search_tokens" text COLLATE "C" NOT NULL,
	CONSTRAINT "item_groups_item_id_group_id_pk" PRIMARY KEY("item_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"photo_upload_id" uuid,
	"hashtags" text[] NOT NULL,
	"isbn" text,
	"author" text,
	"publisher" text,
	"max_days" integer NOT NULL,
	"grace_before" integer NOT NULL,
	"grace_after" integer NOT NULL,
	"stock" integer NOT NULL,
	"hourly" boolean NOT NULL,
	"allow_non_members" boolean NOT NULL,
	"price" integer,
	"currency" text,
	"user_return" boolean,
	"qr_code" text NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"completed_loan_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "items_qr_code" UNIQUE("qr_code"),
	CONSTRAINT "items_stock_is_positive" CHECK (stock >= 1),
	CONSTRAINT "items_price_has_currency" CHECK ((price is null and currency is null) or (price is not null and price > 0 and currency is not null))
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "likes_user_id_item_id_pk" PRIMARY KEY("user_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reservation_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"upload_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"pinned" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_opt_outs" (
	"user_id" uuid NOT NULL,
	"category" text NOT NULL,
	CONSTRAINT "email_opt_outs_user_id_category_pk" PRIMARY KEY("user_id","category")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"group_id" uuid,
	"reservation_id" uuid,
	"message_id" uuid,
	"waitlist_entry" jsonb,
	"is_read" boolean DEFAULT false NOT NULL,
	"is_delivered" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"reservation_id" uuid PRIMARY KEY NOT NULL,
	"checkout_ref" text NOT NULL,
	"checkout_url" text NOT NULL,
	"settlement_fee" integer NOT NULL,
	CONSTRAINT "checkouts_ref" UNIQUE("checkout_ref")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reservation_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"payment_ref" text NOT NULL,
	"amount" integer NOT NULL,
	"currency" text NOT NULL,
	"settlement_fee" integer NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_reservation" UNIQUE("reservation_id")
);
--> statement-breakpoint
CREATE TABLE "payout_onboardings" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"account_ref" text NOT NULL,
	"started_by" uuid NOT NULL,
	CONSTRAINT "payout_onboardings_account" UNIQUE("account_ref")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"payment_id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"refund_ref" text,
	"failure_reason" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_ref" UNIQUE("refund_ref")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reservation_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	"sent" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"owner_group_id" uuid NOT NULL,
	"borrower_id" uuid NOT NULL,
	"borrower_user_id" uuid,
	"borrower_membership_id" uuid,
	"batch_id" uuid,
	"qty" integer NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"grace_start_at" timestamp (3) with time zone NOT NULL,
	"grace_end_at" timestamp (3) with time zone NOT NULL,
	"is_hourly" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"status" text NOT NULL,
	"fee" bigint NOT NULL,
	"currency" text NOT NULL,
	"payment_id" text,
	"payment_deadline" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"pickup_refused_at" timestamp (3) with time zone,
	"picked_up_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"condition_note" text,
	"repair_blocked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sort_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(closed_at, case when picked_up_at is null then start_at else end_at end)) STORED NOT NULL,
	CONSTRAINT "reservations_positive_extent" CHECK (qty > 0 and start_at < end_at)
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"rating" integer,
	"text" text,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_rating_range" CHECK (rating between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "support_tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"upload_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"reference_count" integer DEFAULT 0 NOT NULL,
	"released_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "uploads_reference_count" CHECK (reference_count >= 0)
);
--> statement-breakpoint
CREATE TABLE "waitlist_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"borrower_id" uuid NOT NULL,
	"borrower_membership_id" uuid,
	"qty" integer NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"is_hourly" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_parent_id_folders_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_ranges" ADD CONSTRAINT "blocked_ranges_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_hashtags" ADD CONSTRAINT "group_hashtags_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_groups" ADD CONSTRAINT "item_groups_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_groups" ADD CONSTRAINT "item_groups_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_groups" ADD CONSTRAINT "item_groups_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_group_id_groups_id_fk" FOREIGN KEY ("owner_group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_opt_outs" ADD CONSTRAINT "email_opt_outs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_onboardings" ADD CONSTRAINT "payout_onboardings_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_onboardings" ADD CONSTRAINT "payout_onboardings_started_by_users_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_borrower_user_id_users_id_fk" FOREIGN KEY ("borrower_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_borrower_membership_id_memberships_id_fk" FOREIGN KEY ("borrower_membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_borrower_membership_id_memberships_id_fk" FOREIGN KEY ("borrower_membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_keys_created" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "audit_entries_category" ON "audit_entries" USING btree ("group_id","category","id");--> statement-breakpoint
CREATE INDEX "session_tokens_session" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "session_tokens_expiry" ON "session_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_actor" ON "sessions" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email" ON "sign_in_codes" USING btree ("email","created_at");--> statement-breakpoint
CREATE INDEX "comments_group_item" ON "comments" USING btree ("group_id","item_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "folders_sibling_name" ON "folders" USING btree ("group_id",coalesce(parent_id, group_id),md5(normalized_name));--> statement-breakpoint
CREATE INDEX "folders_parent" ON "folders" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "invitations_group" ON "invitations" USING btree ("group_id","expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_user_group" ON "memberships" USING btree ("user_id","group_id");--> statement-breakpoint
CREATE INDEX "memberships_actor" ON "memberships" USING btree (coalesce(user_id, id)) WHERE not revoked;--> statement-breakpoint
CREATE INDEX "memberships_active" ON "memberships" USING btree ("group_id","created_at","id") WHERE not revoked;--> statement-breakpoint
CREATE INDEX "blocked_ranges_item" ON "blocked_ranges" USING btree ("item_id","end_at");--> statement-breakpoint
CREATE INDEX "group_hashtags_most_used" ON "group_hashtags" USING btree ("group_id",(-item_count),"hashtag");--> statement-breakpoint
CREATE INDEX "item_groups_newest" ON "item_groups" USING btree ("group_id","created_at","item_id") WHERE not is_archived;--> statement-breakpoint
CREATE INDEX "item_groups_popular" ON "item_groups" USING btree ("group_id","like_count","completed_loan_count","item_id") WHERE not is_archived;--> statement-breakpoint
CREATE INDEX "item_groups_name" ON "item_groups" USING btree ("group_id","sort_name","item_id") WHERE not is_archived;--> statement-breakpoint
CREATE INDEX "item_groups_folder_newest" ON "item_groups" USING btree ("folder_id","created_at","item_id") WHERE folder_id is not null;--> statement-breakpoint
CREATE INDEX "item_groups_folder_popular" ON "item_groups" USING btree ("folder_id","like_count","completed_loan_count","item_id") WHERE folder_id is not null;--> statement-breakpoint
CREATE INDEX "item_groups_folder_name" ON "item_groups" USING btree ("folder_id","sort_name","item_id") WHERE folder_id is not null;--> statement-breakpoint
CREATE INDEX "item_groups_isbn" ON "item_groups" USING btree ("group_id","isbn13") WHERE isbn13 is not null;--> statement-breakpoint
CREATE INDEX "item_groups_archived" ON "item_groups" USING btree ("group_id") WHERE is_archived;--> statement-breakpoint
CREATE INDEX "item_groups_search" ON "item_groups" USING gin (string_to_array(search_tokens, ' '),"hashtags","search_text" gin_trgm_ops,(array[group_id, folder_id])) WITH (gin_pending_list_limit=512) WHERE not is_archived;--> statement-breakpoint
CREATE INDEX "items_owner" ON "items" USING btree ("owner_group_id","created_at","id");--> statement-breakpoint
CREATE INDEX "items_archived" ON "items" USING btree ("owner_group_id","archived_at","id") WHERE archived_at is not null;--> statement-breakpoint
CREATE INDEX "items_priced" ON "items" USING btree ("owner_group_id") WHERE price is not null;--> statement-breakpoint
CREATE INDEX "likes_newest" ON "likes" USING btree ("user_id","created_at","item_id");--> statement-breakpoint
CREATE INDEX "messages_thread" ON "messages" USING btree ("reservation_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_group" ON "notices" USING btree ("group_id","pinned","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_recipient" ON "notifications" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("recipient_id") WHERE not is_read;--> statement-breakpoint
CREATE INDEX "notifications_undelivered" ON "notifications" USING btree ("recipient_id") WHERE not is_delivered;--> statement-breakpoint
CREATE INDEX "notifications_created" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "payments_group" ON "payments" USING btree ("group_id","paid_at","id");--> statement-breakpoint
CREATE INDEX "refunds_unsettled" ON "refunds" USING btree ("status") WHERE status <> 'succeeded';--> statement-breakpoint
CREATE UNIQUE INDEX "reminders_reservation" ON "reminders" USING btree ("reservation_id","kind");--> statement-breakpoint
CREATE INDEX "reminders_unsent" ON "reminders" USING btree ("send_at") WHERE not sent;--> statement-breakpoint
CREATE INDEX "reservations_open" ON "reservations" USING btree ("item_id","end_at") WHERE status in ('pending_payment', 'reserved', 'on_loan', 'overdue', 'returned_pending');--> statement-breakpoint
CREATE INDEX "reservations_started" ON "reservations" USING btree ("item_id","grace_start_at") WHERE status in ('pending_payment', 'reserved', 'on_loan', 'overdue', 'returned_pending');--> statement-breakpoint
CREATE INDEX "reservations_checked_out" ON "reservations" USING btree ("item_id") WHERE status in ('on_loan', 'overdue', 'returned_pending');--> statement-breakpoint
CREATE INDEX "reservations_item_borrower" ON "reservations" USING btree ("item_id","borrower_id");--> statement-breakpoint
CREATE INDEX "reservations_borrower_created" ON "reservations" USING btree ("borrower_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reservations_borrower_status" ON "reservations" USING btree ("borrower_id","status","sort_at","id");--> statement-breakpoint
CREATE INDEX "reservations_group_status" ON "reservations" USING btree ("group_id","status","sort_at","id");--> statement-breakpoint
CREATE INDEX "reservations_owner_group_status" ON "reservations" USING btree ("owner_group_id","status","sort_at","id") WHERE owner_group_id <> group_id;--> statement-breakpoint
CREATE INDEX "reservations_usage" ON "reservations" USING btree ("group_id","picked_up_at","item_id","end_at","returned_at") WHERE picked_up_at is not null;--> statement-breakpoint
CREATE INDEX "reservations_expiry" ON "reservations" USING btree ("status","end_at") WHERE status in ('reserved', 'on_loan');--> statement-breakpoint
CREATE INDEX "reservations_payment_deadline" ON "reservations" USING btree ("payment_deadline") WHERE status = 'pending_payment';--> statement-breakpoint
CREATE INDEX "reservations_batch" ON "reservations" USING btree ("batch_id") WHERE batch_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_author_item" ON "reviews" USING btree ("author_id","item_id");--> statement-breakpoint
CREATE INDEX "reviews_group_item" ON "reviews" USING btree ("group_id","item_id","created_at","id");--> statement-breakpoint
CREATE INDEX "support_tickets_author" ON "support_tickets" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "uploads_unreferenced" ON "uploads" USING btree ("released_at") WHERE reference_count = 0;--> statement-breakpoint
CREATE UNIQUE INDEX "waitlist_entries_request" ON "waitlist_entries" USING btree ("borrower_id","item_id","start_at","end_at");--> statement-breakpoint
CREATE INDEX "waitlist_entries_item" ON "waitlist_entries" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "waitlist_entries_group" ON "waitlist_entries" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "waitlist_entries_expiry" ON "waitlist_entries" USING btree ("expires_at");
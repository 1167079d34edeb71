CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "phone_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "second_factors" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"seed" uuid NOT NULL,
	"last_step" integer
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_uid" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"phone" text,
	"password_hash" text,
	"display_name" text,
	"birth_date" date,
	"role" text DEFAULT 'client' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"is_professional" boolean DEFAULT false NOT NULL,
	"language" text DEFAULT 'es' NOT NULL,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"email_confirmed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"service_name" text NOT NULL,
	"price_mxn" numeric(8, 2) NOT NULL,
	"duration_min" integer NOT NULL,
	"format" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"local_date" date NOT NULL,
	"note" text,
	"state" text NOT NULL,
	"cancelled_by" uuid,
	"review_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "appointments_in_order" CHECK ("appointments"."start_at" < "appointments"."end_at"),
	CONSTRAINT "appointments_two_people" CHECK ("appointments"."client_id" <> "appointments"."professional_id")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"professional_id" uuid PRIMARY KEY NOT NULL,
	"rules" jsonb NOT NULL,
	"blocked_dates" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY NOT NULL,
	"professional_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price_mxn" numeric(8, 2) NOT NULL,
	"duration_min" integer NOT NULL,
	"format" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"low_id" uuid NOT NULL,
	"high_id" uuid NOT NULL,
	"last_seq" integer NOT NULL,
	CONSTRAINT "conversations_pair" UNIQUE("low_id","high_id"),
	CONSTRAINT "conversations_sorted" CHECK ("conversations"."low_id" < "conversations"."high_id")
);
--> statement-breakpoint
CREATE TABLE "conversation_members" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"unread_count" integer NOT NULL,
	CONSTRAINT "conversation_members_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"text" text,
	"media_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_in_order" UNIQUE("conversation_id","seq"),
	CONSTRAINT "messages_one_per_client_id" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"kind" text NOT NULL,
	"format" text NOT NULL,
	"bytes" integer NOT NULL,
	"thumbnail_bytes" integer,
	"width" integer,
	"height" integer,
	"duration_ms" integer,
	"state" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"state" text DEFAULT 'open' NOT NULL,
	"handled_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "notice_mails" (
	"notification_id" uuid PRIMARY KEY NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"actor_id" uuid,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"result_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"secret_print" text NOT NULL,
	"demo_secret" text,
	"is_seeded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chosen_cities" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"place_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	CONSTRAINT "follows_follower_id_professional_id_pk" PRIMARY KEY("follower_id","professional_id")
);
--> statement-breakpoint
CREATE TABLE "post_impressions" (
	"author_id" uuid NOT NULL,
	"day" date NOT NULL,
	"post_id" uuid NOT NULL,
	"viewer_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "post_impressions_author_id_day_post_id_viewer_id_pk" PRIMARY KEY("author_id","day","post_id","viewer_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"area" text NOT NULL,
	"surface" text NOT NULL,
	"type" text NOT NULL,
	"text" text,
	"caption" text,
	"media_url" text,
	"poster_url" text,
	"aspect_ratio" real,
	"bytes" integer,
	"duration_ms" integer,
	"views" integer DEFAULT 0 NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"profession" text NOT NULL,
	"specialties" text[] DEFAULT '{}' NOT NULL,
	"city" text NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"photo_url" text,
	"training" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"slug" text NOT NULL,
	"public_web_listed" boolean DEFAULT false NOT NULL,
	"verified_state" text DEFAULT 'unverified' NOT NULL,
	"badges" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"appointment_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"text" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_appointmentId_unique" UNIQUE("appointment_id"),
	CONSTRAINT "reviews_stars" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "search_slots" (
	"slot" integer PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"version" bigint NOT NULL,
	CONSTRAINT "search_slots_userId_unique" UNIQUE("user_id"),
	CONSTRAINT "search_slots_version_unique" UNIQUE("version")
);
--> statement-breakpoint
CREATE TABLE "search_trails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"earlier_id" uuid,
	"slots" integer[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_views" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "profile_views_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"professional_id" uuid NOT NULL,
	"day" date NOT NULL,
	"viewer_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"professional_id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"last_outcome" text,
	"reviewer_id" uuid,
	"claimed_until" timestamp (3) with time zone,
	"postponed_until" timestamp (3) with time zone,
	"verified_state" text DEFAULT 'unverified' NOT NULL,
	"is_waiting" boolean DEFAULT false NOT NULL,
	"sorted_at" timestamp (3) with time zone NOT NULL,
	"has_pending_identity" boolean DEFAULT false NOT NULL,
	"pending_licenses" integer DEFAULT 0 NOT NULL,
	"lacks_identity" boolean DEFAULT false NOT NULL,
	"profession" text DEFAULT '' NOT NULL,
	"folded_names" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"reopen_cause" text,
	"superseded_by" uuid,
	"id_type" text,
	"doc_urls" text[] DEFAULT '{}' NOT NULL,
	"photos_expire_at" timestamp (3) with time zone,
	"license_number" text,
	"license_key" text,
	"profession" text,
	"institution" text,
	"specialty" text,
	"legal_name" text,
	"expires_on" date,
	"curp" text,
	"registry_match" boolean,
	"registry_name" text,
	"registry_title" text,
	"registry_institution" text,
	"registry_year" integer,
	"sanction" text,
	"confirmed_specialty" text,
	"reviewer_id" uuid,
	"reviewed_at" timestamp (3) with time zone,
	"reject_reason" text,
	"is_revoked" boolean DEFAULT false NOT NULL,
	"message" text,
	"note" text,
	CONSTRAINT "credentials_approved_license_matches" CHECK (kind <> 'license' or state <> 'approved' or registry_match is true),
	CONSTRAINT "credentials_approved_by_someone_else" CHECK (state <> 'approved' or (reviewer_id is not null and reviewer_id <> user_id and reviewed_at is not null))
);
--> statement-breakpoint
CREATE TABLE "staff_log" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "staff_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"actor_id" uuid,
	"subject_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_type" text,
	"target_id" uuid,
	"reason" text,
	CONSTRAINT "staff_log_reason_is_code" CHECK (reason ~ '^[a-z_]{1,40}$')
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "second_factors" ADD CONSTRAINT "second_factors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_handled_by_users_id_fk" FOREIGN KEY ("handled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_mails" ADD CONSTRAINT "notice_mails_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chosen_cities" ADD CONSTRAINT "chosen_cities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_closed_index" ON "users" USING btree ("status","closed_at","id") WHERE "users"."status" <> 'active' and "users"."erased_at" is null;--> statement-breakpoint
CREATE INDEX "appointments_professional_id_start_at_id_index" ON "appointments" USING btree ("professional_id","start_at","id");--> statement-breakpoint
CREATE INDEX "appointments_client_id_start_at_id_index" ON "appointments" USING btree ("client_id","start_at","id");--> statement-breakpoint
CREATE INDEX "appointments_open_index" ON "appointments" USING btree ("professional_id","start_at","id") WHERE "appointments"."state" in ('requested', 'confirmed');--> statement-breakpoint
CREATE INDEX "appointments_requested_index" ON "appointments" USING btree ("start_at") WHERE "appointments"."state" = 'requested';--> statement-breakpoint
CREATE INDEX "services_professional_id_index" ON "services" USING btree ("professional_id");--> statement-breakpoint
CREATE INDEX "conversation_members_list_index" ON "conversation_members" USING btree ("user_id","last_message_at","conversation_id");--> statement-breakpoint
CREATE INDEX "conversation_members_unread_index" ON "conversation_members" USING btree ("user_id") WHERE "conversation_members"."unread_count" > 0;--> statement-breakpoint
CREATE INDEX "messages_first_index" ON "messages" USING btree ("sender_id","created_at") WHERE "messages"."seq" = 1;--> statement-breakpoint
CREATE INDEX "media_owner_id_state_index" ON "media" USING btree ("owner_id","state");--> statement-breakpoint
CREATE INDEX "media_expires_at_index" ON "media" USING btree ("expires_at") WHERE "media"."expires_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("target_id","reporter_id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_target_index" ON "reports" USING btree ("target_id","created_at","id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("created_at","id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notice_mails_due_at_index" ON "notice_mails" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE not "notifications"."is_read";--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_one_per_sender" ON "notifications" USING btree ("subject_id","user_id") WHERE "notifications"."kind" = 'message';--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "attempts_reset_at_index" ON "attempts" USING btree ("reset_at");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "follows_professional_id_index" ON "follows" USING btree ("professional_id");--> statement-breakpoint
CREATE INDEX "post_impressions_viewer_id_post_id_index" ON "post_impressions" USING btree ("viewer_id","post_id");--> statement-breakpoint
CREATE INDEX "post_impressions_day_index" ON "post_impressions" USING btree ("day");--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id","surface","created_at","id","removed");--> statement-breakpoint
CREATE INDEX "posts_nearby_index" ON "posts" USING btree ("area","created_at","id") WHERE "posts"."surface" = 'feed' and not "posts"."removed";--> statement-breakpoint
CREATE INDEX "posts_stories_index" ON "posts" USING btree ("created_at") WHERE "posts"."surface" = 'story';--> statement-breakpoint
CREATE INDEX "profiles_listed_index" ON "profiles" USING btree ("rating_count","user_id") WHERE "profiles"."public_web_listed" and "profiles"."verified_state" = 'verified';--> statement-breakpoint
CREATE INDEX "profiles_listed_profession_index" ON "profiles" USING btree ("profession","rating_count","user_id") WHERE "profiles"."public_web_listed" and "profiles"."verified_state" = 'verified';--> statement-breakpoint
CREATE INDEX "profiles_listed_city_index" ON "profiles" USING btree ("city","profession","rating_count","user_id") WHERE "profiles"."public_web_listed" and "profiles"."verified_state" = 'verified';--> statement-breakpoint
CREATE INDEX "profiles_listed_slug_index" ON "profiles" USING btree ("slug") WHERE "profiles"."public_web_listed" and "profiles"."verified_state" = 'verified';--> statement-breakpoint
CREATE INDEX "reviews_professional_id_created_at_id_index" ON "reviews" USING btree ("professional_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_client_id_index" ON "reviews" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "search_trails_created_at_index" ON "search_trails" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "profile_views_professional_id_day_viewer_id_index" ON "profile_views" USING btree ("professional_id","day","viewer_id");--> statement-breakpoint
CREATE INDEX "profile_views_viewer_id_index" ON "profile_views" USING btree ("viewer_id");--> statement-breakpoint
CREATE INDEX "profile_views_day_index" ON "profile_views" USING btree ("day");--> statement-breakpoint
CREATE INDEX "cases_waiting_index" ON "cases" USING btree ("sorted_at","professional_id") WHERE is_waiting;--> statement-breakpoint
CREATE INDEX "cases_profession_index" ON "cases" USING btree ("profession","sorted_at","professional_id");--> statement-breakpoint
CREATE INDEX "cases_sorted_at_professional_id_index" ON "cases" USING btree ("sorted_at","professional_id");--> statement-breakpoint
CREATE INDEX "cases_state_index" ON "cases" USING btree ("verified_state","sorted_at","professional_id");--> statement-breakpoint
CREATE INDEX "cases_reviewer_index" ON "cases" USING btree ("reviewer_id","is_waiting","sorted_at");--> statement-breakpoint
CREATE INDEX "cases_postponed_until_index" ON "cases" USING btree ("postponed_until") WHERE postponed_until is not null;--> statement-breakpoint
CREATE INDEX "cases_names_index" ON "cases" USING gin ("folded_names" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "credentials_license_key_index" ON "credentials" USING btree ("license_key") WHERE license_key is not null;--> statement-breakpoint
CREATE INDEX "credentials_curp_index" ON "credentials" USING btree ("curp") WHERE curp is not null;--> statement-breakpoint
CREATE INDEX "credentials_reviewed_at_index" ON "credentials" USING btree ("reviewed_at") WHERE reviewed_at is not null;--> statement-breakpoint
CREATE INDEX "credentials_photos_expire_at_index" ON "credentials" USING btree ("photos_expire_at") WHERE photos_expire_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "credentials_one_account_per_license" ON "credentials" USING btree ("license_key") WHERE state = 'approved';--> statement-breakpoint
CREATE UNIQUE INDEX "credentials_no_license_twice" ON "credentials" USING btree ("user_id","license_key") WHERE kind = 'license' and state in ('pending', 'approved');--> statement-breakpoint
CREATE UNIQUE INDEX "credentials_one_identity" ON "credentials" USING btree ("user_id","state") WHERE kind = 'identity' and state in ('pending', 'approved');--> statement-breakpoint
CREATE INDEX "staff_log_subject_id_id_index" ON "staff_log" USING btree ("subject_id","id");
CREATE TABLE "installation" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"local_sign_in_code" text,
	"local_token_secret" text,
	"restored_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"position" bigint NOT NULL,
	"updated_at" text NOT NULL,
	"write_id" text NOT NULL,
	"deleted" boolean NOT NULL,
	"data" text NOT NULL,
	"parent_key" text,
	"reset_write_ids" text[],
	CONSTRAINT "records_user_id_collection_id_pk" PRIMARY KEY("user_id","collection","id")
);
--> statement-breakpoint
CREATE TABLE "unlocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"feature" text NOT NULL,
	"granted_at" timestamp with time zone DEFAULT now() NOT NULL,
	"used_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_subject" text NOT NULL,
	"display_name" text NOT NULL,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"sign_in_version" integer DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sync_counter" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_google_subject_unique" UNIQUE("google_subject")
);
--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlocks" ADD CONSTRAINT "unlocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_by_position" ON "records" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "records_by_parent" ON "records" USING btree ("user_id","parent_key") WHERE "records"."parent_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "unlocks_unspent" ON "unlocks" USING btree ("user_id","feature") WHERE "unlocks"."used_at" is null;
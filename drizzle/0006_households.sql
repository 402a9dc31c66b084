CREATE TABLE "household_code_tries" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"count" integer DEFAULT 1 NOT NULL,
	"since" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "household_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"household_id" uuid,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"counts" text NOT NULL,
	"counts_from" text,
	"joined_at" timestamp with time zone,
	"is_handed_over" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "household_records" (
	"household_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"position" bigint NOT NULL,
	"updated_at" text NOT NULL,
	"write_id" text NOT NULL,
	"deleted" boolean NOT NULL,
	"data" text NOT NULL,
	"versions" text,
	"parent_key" text,
	"reset_write_ids" text[],
	CONSTRAINT "household_records_household_id_collection_id_pk" PRIMARY KEY("household_id","collection","id")
);
--> statement-breakpoint
CREATE TABLE "household_sync_marks" (
	"household_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"mark" text NOT NULL,
	CONSTRAINT "household_sync_marks_household_id_position_pk" PRIMARY KEY("household_id","position")
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pay_cycles" jsonb NOT NULL,
	"code" text,
	"code_expires_at" timestamp with time zone,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sync_counter" bigint DEFAULT 0 NOT NULL,
	"sync_mark" text,
	"record_count" integer DEFAULT 0 NOT NULL,
	"record_bytes" bigint,
	CONSTRAINT "households_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "household_stamp" text;--> statement-breakpoint
ALTER TABLE "household_code_tries" ADD CONSTRAINT "household_code_tries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_members" ADD CONSTRAINT "household_members_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_members" ADD CONSTRAINT "household_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_records" ADD CONSTRAINT "household_records_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_sync_marks" ADD CONSTRAINT "household_sync_marks_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "household_members_one_at_a_time" ON "household_members" USING btree ("user_id") WHERE "household_members"."status" <> 'ended';--> statement-breakpoint
CREATE INDEX "household_members_by_user" ON "household_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "household_members_by_household" ON "household_members" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "household_records_by_position" ON "household_records" USING btree ("household_id","position");
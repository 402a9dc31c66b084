CREATE TABLE "sync_marks" (
	"user_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"mark" text NOT NULL,
	CONSTRAINT "sync_marks_user_id_position_pk" PRIMARY KEY("user_id","position")
);
--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "versions" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "sync_mark" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "record_bytes" bigint;--> statement-breakpoint
ALTER TABLE "sync_marks" ADD CONSTRAINT "sync_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
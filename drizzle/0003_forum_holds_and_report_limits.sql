CREATE TABLE "forum_former_names" (
	"pseudonym_key" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"given_up_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "forum_posts" ADD COLUMN "flagged_for" text;--> statement-breakpoint
ALTER TABLE "forum_reports" ADD COLUMN "uncounted_for" text;--> statement-breakpoint
ALTER TABLE "forum_reports" ADD COLUMN "helped_hide_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "forum_former_names" ADD CONSTRAINT "forum_former_names_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "forum_former_names_user_id_index" ON "forum_former_names" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "forum_follows_thread_seq_index" ON "forum_follows" USING btree ("thread_seq");
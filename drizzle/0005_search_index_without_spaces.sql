DROP INDEX "forum_posts_words_index";--> statement-breakpoint
DROP INDEX "forum_posts_title_words_index";--> statement-breakpoint
CREATE INDEX "forum_posts_words_spellings_index" ON "forum_posts" USING gin ((replace("words", ' ', '') || "words") gin_trgm_ops) WITH (gin_pending_list_limit=1024);--> statement-breakpoint
CREATE INDEX "forum_posts_title_words_spellings_index" ON "forum_posts" USING gin ((replace("title_words", ' ', '') || "title_words") gin_trgm_ops) WITH (gin_pending_list_limit=1024) WHERE number = 0;
ALTER TABLE "post_reports" ADD COLUMN "reported_content" jsonb;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "edited_at" timestamp (3) with time zone;
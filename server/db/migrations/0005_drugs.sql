CREATE TABLE "drug_misses" (
	"code" text PRIMARY KEY NOT NULL,
	"description" text NOT NULL,
	"miss_count" integer NOT NULL,
	"last_missed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drugs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"maker" text NOT NULL,
	"ingredient" text NOT NULL,
	"species" text NOT NULL,
	"dosage" text NOT NULL,
	"approval_no" text NOT NULL,
	"form" text NOT NULL,
	"is_prescription" boolean NOT NULL,
	"codes" text[] NOT NULL,
	"source" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "drugs_codes" ON "drugs" USING gin ("codes");--> statement-breakpoint
CREATE INDEX "drugs_approval_no" ON "drugs" USING btree ("approval_no");
CREATE TABLE "care_intervals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"species" text NOT NULL,
	"kind" text NOT NULL,
	"item" text NOT NULL,
	"phase" text NOT NULL,
	"start_age_weeks" integer,
	"until_age_weeks" integer,
	"interval_min" integer,
	"interval_max" integer,
	"interval_unit" text NOT NULL,
	"note" text NOT NULL,
	"source" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"pet_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid
);
--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_pet_id_spaces_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_pet" ON "invites" USING btree ("pet_id");
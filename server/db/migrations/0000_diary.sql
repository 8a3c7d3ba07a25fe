CREATE TYPE "public"."member_role" AS ENUM('owner', 'carer');--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"guess_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"is_premium" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "seeded_catalogs" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weight_refs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"species" text NOT NULL,
	"breed" text NOT NULL,
	"variety" text NOT NULL,
	"sex" text NOT NULL,
	"min_kg" double precision,
	"max_kg" double precision,
	"typical_kg" double precision,
	"note" text NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "weight_refs_key" UNIQUE("species","breed","variety","sex"),
	CONSTRAINT "weight_refs_range" CHECK (min_kg <= max_kg)
);
--> statement-breakpoint
CREATE TABLE "blob_chunks" (
	"blob_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "blob_chunks_blob_id_chunk_index_pk" PRIMARY KEY("blob_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" text PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"blob_id" uuid NOT NULL,
	"byte_count" integer NOT NULL,
	"thumbnail_blob_id" uuid,
	"thumbnail_byte_count" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_references" (
	"key" text NOT NULL,
	"space" uuid NOT NULL,
	"row_id" uuid NOT NULL,
	CONSTRAINT "media_references_space_row_id_key_pk" PRIMARY KEY("space","row_id","key")
);
--> statement-breakpoint
CREATE TABLE "accepted_mutations" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	CONSTRAINT "accepted_mutations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"space" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"left_at" timestamp (3) with time zone,
	CONSTRAINT "members_space_user_id_pk" PRIMARY KEY("space","user_id")
);
--> statement-breakpoint
CREATE TABLE "space_commits" (
	"space" uuid NOT NULL,
	"tag" bigint NOT NULL,
	CONSTRAINT "space_commits_space_tag_pk" PRIMARY KEY("space","tag")
);
--> statement-breakpoint
CREATE TABLE "spaces" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"tag" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_rows" (
	"space" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"version" integer NOT NULL,
	"data" jsonb NOT NULL,
	"stamps" jsonb NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "sync_rows_space_id_pk" PRIMARY KEY("space","id")
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_references" ADD CONSTRAINT "media_references_space_spaces_id_fk" FOREIGN KEY ("space") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accepted_mutations" ADD CONSTRAINT "accepted_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_space_spaces_id_fk" FOREIGN KEY ("space") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "space_commits" ADD CONSTRAINT "space_commits_space_spaces_id_fk" FOREIGN KEY ("space") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_rows" ADD CONSTRAINT "sync_rows_space_spaces_id_fk" FOREIGN KEY ("space") REFERENCES "public"."spaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tokens_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_uploader" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "media_references_key" ON "media_references" USING btree ("key");--> statement-breakpoint
CREATE INDEX "members_user" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_owner" ON "members" USING btree ("space") WHERE role = 'owner' and left_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "sync_rows_paging" ON "sync_rows" USING btree ("space","version");--> statement-breakpoint
CREATE INDEX "sync_rows_deleted" ON "sync_rows" USING btree ("deleted_at") WHERE deleted_at is not null;
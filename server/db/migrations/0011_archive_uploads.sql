CREATE TABLE "archive_uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"byte_count" bigint NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL
);

CREATE TABLE "vital_refs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"species" text NOT NULL,
	"measure" text NOT NULL,
	"life_stage" text NOT NULL,
	"min_kg" double precision,
	"max_kg" double precision,
	"unit" text NOT NULL,
	"low" double precision NOT NULL,
	"high" double precision NOT NULL,
	"note" text NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "vital_refs_range" CHECK (low <= high)
);

CREATE TABLE "foods" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	"name_zh" text NOT NULL,
	"group" text NOT NULL,
	"taboo_key" text,
	"kcal_per100g" double precision,
	"protein_per100g" double precision,
	"fat_per100g" double precision,
	"carb_per100g" double precision,
	"nutrients" jsonb NOT NULL,
	"bone_percent" double precision,
	"is_measured_boneless" boolean NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "foods_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "nutrient_profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"species" text NOT NULL,
	"life_stage" text NOT NULL,
	"nutrient" text NOT NULL,
	"unit" text NOT NULL,
	"min" double precision,
	"max" double precision,
	"fields" text[] NOT NULL,
	"factor" double precision NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "nutrient_profiles_key" UNIQUE("species","life_stage","nutrient")
);
--> statement-breakpoint
CREATE TABLE "taboos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"food" text NOT NULL,
	"food_zh" text NOT NULL,
	"species" text[] NOT NULL,
	"severity" text NOT NULL,
	"applies_when" text NOT NULL,
	"reason" text NOT NULL,
	"reason_zh" text NOT NULL,
	"aliases" text[] NOT NULL,
	"aliases_zh" text[] NOT NULL,
	"exceptions" text[] NOT NULL,
	"key" text NOT NULL,
	"source" text NOT NULL
);

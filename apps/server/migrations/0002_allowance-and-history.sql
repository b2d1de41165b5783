CREATE TABLE "past_revisions" (
	"user_id" uuid NOT NULL,
	"slot" integer NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "past_revisions_user_id_slot_pk" PRIMARY KEY("user_id","slot")
);
--> statement-breakpoint
ALTER TABLE "magic_links" ADD COLUMN "session_hash" text;--> statement-breakpoint
ALTER TABLE "magic_links" ADD COLUMN "dropped_password" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "is_unsettled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "erase_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "is_unused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "write_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "bytes_used" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "past_revisions" ADD CONSTRAINT "past_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_by_erasure" ON "records" USING btree ("erase_at") WHERE "records"."erase_at" is not null;--> statement-breakpoint
UPDATE "users" SET "bytes_used" = (SELECT coalesce(sum(250 + coalesce(octet_length("json"), 0)), 0) FROM "records" WHERE "user_id" = "users"."id");--> statement-breakpoint
UPDATE "records" SET "erase_at" = now() + interval '30 days' WHERE "type" = 'school' AND "json" IS NULL;--> statement-breakpoint
UPDATE "purchases" SET "is_unsettled" = true WHERE "store" = 'google';
--> statement-breakpoint
INSERT INTO "past_revisions" ("user_id", "slot", "revision") SELECT "id", 0, "revision" FROM "users";

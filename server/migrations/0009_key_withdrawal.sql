ALTER TABLE "ticket_keys" ADD COLUMN "last_registered_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "ticket_keys" ADD COLUMN "withdrawn_at" timestamp with time zone;
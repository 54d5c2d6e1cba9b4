CREATE TABLE "bike_booking_times" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"booked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "bike_bookings_hold_index";--> statement-breakpoint
ALTER TABLE "bike_bookings" ADD COLUMN "release_bike_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "ticket_activations" ADD COLUMN "reported_index" integer;--> statement-breakpoint
ALTER TABLE "ticket_activations" ADD COLUMN "device_public_key" text;--> statement-breakpoint
ALTER TABLE "bike_booking_times" ADD CONSTRAINT "bike_booking_times_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bike_booking_times_user_index" ON "bike_booking_times" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bike_bookings_hold_index" ON "bike_bookings" USING btree ("hold_until") WHERE "bike_bookings"."state" <> 'cancelled';
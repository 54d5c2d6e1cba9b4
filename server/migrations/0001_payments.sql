CREATE TYPE "public"."payment_unmatched_reason" AS ENUM('owner_not_found', 'device_not_found', 'product_not_found', 'items_mismatch', 'sandbox_not_allowed', 'refunded');--> statement-breakpoint
CREATE TABLE "issued_tickets" (
	"ticket_id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"payment_ref" text PRIMARY KEY NOT NULL,
	"receipt_order_id" uuid,
	"user_id" uuid,
	"items" jsonb NOT NULL,
	"price_milliunits" bigint,
	"currency" text,
	"is_sandbox" boolean NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"refunded_at" timestamp with time zone,
	"refund_reversed_at" timestamp with time zone,
	"unmatched_reason" "payment_unmatched_reason"
);
--> statement-breakpoint
ALTER TABLE "order_items" DROP CONSTRAINT "order_items_order_id_orders_id_fk";
--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "issued_tickets" ADD CONSTRAINT "issued_tickets_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "issued_tickets_order_index" ON "issued_tickets" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "payments_user_index" ON "payments" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "orders_device_index" ON "orders" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "orders_unpaid_index" ON "orders" USING btree ("created_at") WHERE "orders"."payment_ref" is null;--> statement-breakpoint
INSERT INTO "issued_tickets" ("ticket_id", "order_id") SELECT "id", "order_id" FROM "tickets";

CREATE TABLE "operator_alerts" (
	"id" text PRIMARY KEY NOT NULL,
	"line_ids" text[] NOT NULL,
	"stop_ids" text[] NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"url" text,
	"effect" text NOT NULL,
	"severity" text NOT NULL,
	"active_from" timestamp with time zone NOT NULL,
	"active_to" timestamp with time zone,
	"ended_at" timestamp with time zone,
	CONSTRAINT "operator_alerts_period_order" CHECK ("operator_alerts"."active_from" < "operator_alerts"."active_to")
);

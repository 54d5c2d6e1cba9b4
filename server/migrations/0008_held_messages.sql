CREATE TABLE "held_messages" (
	"feed_key" text PRIMARY KEY NOT NULL,
	"bytes" "bytea" NOT NULL,
	"timestamp_seconds" bigint NOT NULL
);

import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.js';

/** A user's installation of the app, identified by its key. A new key is a new device. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Ed25519, 32 bytes in canonical base64url. */
    publicKey: text().notNull(),
  },
  table => [
    unique('devices_user_key_unique').on(table.userId, table.publicKey),
  ],
);

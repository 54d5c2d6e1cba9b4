import {
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { orderItems } from './orders.js';
import { users } from './users.js';

/** A ticket's state is not stored: it follows from its activations, its order and the clock. */
export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    orderId: uuid().notNull(),
    productId: text().notNull(),
    devicePublicKey: text().notNull(),
    signature: text().notNull(),
  },
  table => [
    foreignKey({
      name: 'tickets_order_item_fk',
      columns: [table.orderId, table.productId],
      foreignColumns: [orderItems.orderId, orderItems.productId],
    }),
    index('tickets_user_index').on(table.userId),
    index('tickets_order_index').on(table.orderId),
    index('tickets_device_key_index').on(table.devicePublicKey),
  ],
);

export const ticketActivations = pgTable(
  'ticket_activations',
  {
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    /** From 0. An index from the ticket's `trips` upwards marks an activation for which no trip was left. */
    activationIndex: integer().notNull(),
    /** The index in the device's codes, if another device's activation has taken it. */
    reportedIndex: integer(),
    /** As reported by the device, clamped between the payment and the report. */
    activatedAt: timestamp({ withTimezone: true }).notNull(),
    /** The key that made the activation. Null in a row that predates this column. */
    devicePublicKey: text(),
  },
  table => [primaryKey({ columns: [table.ticketId, table.activationIndex] })],
);

export const ticketTransfers = pgTable(
  'ticket_transfers',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    transferredAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('ticket_transfers_user_index').on(table.userId)],
);

/** Has no user id, so that a key stays revoked after its account is deleted. */
export const revokedDeviceKeys = pgTable('revoked_device_keys', {
  publicKey: text().primaryKey(),
  revokedAt: timestamp({ withTimezone: true }).notNull(),
});

/** The public half of every TICKET_SIGNING_KEY that a server has started with. */
export const ticketKeys = pgTable('ticket_keys', {
  id: text().primaryKey(),
  publicKey: text().notNull(),
  /** Renewed by each process that signs with the key. Null in a row that predates this column. */
  lastRegisteredAt: timestamp({ withTimezone: true }),
  /** Set by withdraw-key. The key is then no longer published. */
  withdrawnAt: timestamp({ withTimezone: true }),
});

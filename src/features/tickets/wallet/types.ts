import type { Schemas } from '../../../api/types';

export interface TicketActivation {
  ticketId: string;
  activationIndex: number;
  activatedAtMs: number;
}

export interface StoredActivation extends TicketActivation {
  /** The clock offset in force when this device made the activation, or null if unknown. */
  clockOffsetMs: number | null;
  /** False while the activation is in the outbox. */
  isSynced: boolean;
}

type TicketFields = Pick<
  Schemas['Ticket'],
  | 'id'
  | 'productId'
  | 'productName'
  | 'productType'
  | 'trips'
  | 'validityMin'
  | 'signature'
>;

export interface WalletTicket extends TicketFields {
  /** Null for a ticket that an older version of the app stored, until the next sync. */
  networkName: string | null;
  /** False when the ticket is bound to another device's key. */
  isOnThisDevice: boolean;
  activations: StoredActivation[];
}

export interface Wallet {
  /** Oldest first. */
  tickets: WalletTicket[];
  /** Null until the first sync on this device. */
  syncedAtMs: number | null;
  transferBlockedUntil: string | null;
}

export interface DeviceKey {
  /** 32 bytes in base64url. */
  publicKey: string;
  /** 32 bytes in base64url. */
  secretKey: string;
}

import * as z from 'zod';
import { instantParameter, instantSchema } from '../../http/schemas.js';
import { productTypeSchema } from '../products/schemas.js';

export const ticketPathSchema = z.object({ id: z.guid() });

export const activationRequestSchema = z
  .object({
    activationIndex: z.int().min(0),
    activatedAt: instantParameter,
    devicePublicKey: z
      .string()
      .regex(/^[\w-]{43}$/)
      .optional()
      .meta({
        description:
          "The key that made the activation. The default is the session's.",
      }),
  })
  .meta({ id: 'ActivationRequest' });

const ticketActivationSchema = z
  .object({
    activationIndex: z.int().meta({ description: 'From 0 to trips - 1.' }),
    activatedAt: instantSchema,
  })
  .meta({ id: 'TicketActivation' });

export const ticketSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    orderId: z.string(),
    productId: z.string(),
    productName: z.string(),
    productType: productTypeSchema,
    trips: z.int(),
    validityMin: z.int(),
    state: z.enum(['unused', 'active', 'expired', 'refunded']),
    tripsLeft: z.int(),
    activatedAt: instantSchema
      .nullable()
      .meta({ description: 'Start of the latest activation.' }),
    expiresAt: instantSchema
      .nullable()
      .meta({ description: 'End of the latest activation.' }),
    activations: z.array(ticketActivationSchema),
    devicePublicKey: z.string().meta({
      description: 'The key of the only device that can show this ticket.',
    }),
    signature: z.string().meta({
      description:
        'The signed credential in base64url. Every QR code starts with its bytes.',
    }),
  })
  .meta({ id: 'Ticket' });

export const walletSchema = z
  .object({
    tickets: z.array(ticketSchema).meta({
      description:
        'On all devices, oldest first. A ticket is left out 90 days after it expired.',
    }),
    networkNames: z.record(z.string(), z.string()).meta({
      description: 'By productId, the network that a validated ticket names.',
    }),
    isDeviceKeyUsable: z.boolean().meta({
      description:
        "False when the session's key is missing, revoked or another user's. The client must register a new one.",
    }),
    transferBlockedUntil: instantSchema
      .nullable()
      .meta({ description: 'Null while a transfer is allowed.' }),
  })
  .meta({ id: 'Wallet' });

export const ticketKeyListSchema = z
  .object({
    keys: z.array(
      z.object({ id: z.string(), publicKey: z.string().regex(/^[\w-]{43}$/) }),
    ),
    revokedDeviceKeys: z.array(z.string()),
    refundedTicketIds: z.array(z.string()),
  })
  .meta({ id: 'TicketKeyList' });

export type ActivationRequest = z.infer<typeof activationRequestSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
export type Wallet = z.infer<typeof walletSchema>;
export type TicketKeyList = z.infer<typeof ticketKeyListSchema>;

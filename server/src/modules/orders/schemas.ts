import * as z from 'zod';
import { failureReasonEnum, orderStatusEnum } from '../../db/schema/orders.js';
import { createTextSchema, instantSchema } from '../../http/schemas.js';
import { productTypeSchema } from '../products/schemas.js';

export const MAX_QUANTITY = 10;
const MAX_ITEM_COUNT = 10;
// An App Store transaction with its certificate chain has about 6,000 characters.
const MAX_RECEIPT_LENGTH = 16_000;

const failureReasonSchema = z.enum(failureReasonEnum.enumValues).meta({
  id: 'OrderFailureReason',
  description:
    'cancelled: by the user. refused: by the payment provider. unavailable: the provider does not sell the product at this price.',
});

export const orderPathSchema = z.object({ id: z.guid() });

export const orderHeadersSchema = z.object({
  'idempotency-key': createTextSchema(1, 100).optional().meta({
    description: 'Repeating a key returns the order that it created.',
  }),
});

export const orderRequestSchema = z.object({
  items: z
    .array(
      z.object({
        productId: createTextSchema(1, 40),
        qty: z.int().min(1).max(MAX_QUANTITY),
      }),
    )
    .min(1)
    .max(MAX_ITEM_COUNT)
    .refine(
      items => new Set(items.map(item => item.productId)).size === items.length,
      'each productId must appear once',
    ),
});

export const ordersQuerySchema = z.object({
  cursor: z
    .guid()
    .optional()
    .meta({ description: 'nextCursor of the previous page.' }),
});

export const paymentRequestSchema = z.object({
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});

export const paymentNotificationSchema = z.object({
  signedPayload: z.string().min(1),
});

export const storedPaymentSchema = z
  .object({ paymentRef: z.string() })
  .meta({ id: 'StoredPayment' });

export const cancellationRequestSchema = z.object({
  reason: failureReasonSchema.default('cancelled'),
});

export const orderSchema = z
  .object({
    id: z.string(),
    userId: z.string().nullable(),
    items: z.array(
      z.object({
        productId: z.string(),
        productName: z.string(),
        productType: productTypeSchema,
        priceCents: z.int(),
        qty: z.int(),
      }),
    ),
    totalCents: z.int(),
    currency: z.string(),
    charge: z
      .object({ totalCents: z.int(), currency: z.string() })
      .optional()
      .meta({
        description:
          "What the provider reports having charged, in the currency of the payer's account.",
      }),
    refundedCents: z.int().optional().meta({
      description:
        'Of totalCents. Above 0 in a paid order when only its unused tickets are refunded.',
    }),
    isGranted: z
      .boolean()
      .optional()
      .meta({ description: 'Given free by the operator, without a payment.' }),
    status: z.enum(orderStatusEnum.enumValues),
    failureReason: failureReasonSchema.nullable(),
    paymentRef: z.string().nullable(),
    unmatchedPaymentRef: z.string().optional().meta({
      description:
        'A payment for this order that issued no tickets and is kept for support. The user was charged, whatever failureReason says.',
    }),
    createdAt: instantSchema,
  })
  .meta({ id: 'Order' });

export const orderListSchema = z
  .object({ orders: z.array(orderSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'OrderList' });

export type Order = z.infer<typeof orderSchema>;
export type OrderList = z.infer<typeof orderListSchema>;
export type StoredPayment = z.infer<typeof storedPaymentSchema>;
export type OrderFailureReason = z.infer<typeof failureReasonSchema>;
export type RequestedItem = z.infer<typeof orderRequestSchema>['items'][number];

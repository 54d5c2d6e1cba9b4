import * as z from 'zod';
import { productTypeEnum } from '../../db/schema/orders.js';
import { lineSchema } from '../stops/schemas.js';

export const productTypeSchema = z
  .enum(productTypeEnum.enumValues)
  .meta({ id: 'ProductType' });

const productSchema = z
  .object({
    id: z.string(),
    name: z.string().meta({ description: 'In the Accept-Language.' }),
    type: productTypeSchema,
    priceCents: z.int(),
    currency: z.string(),
    trips: z.int(),
    validityMin: z.int().meta({ description: 'Duration of one activation.' }),
    storeProductId: z.string(),
  })
  .meta({ id: 'Product' });

const networkSchema = z
  .object({
    name: z.string().meta({ description: "The operator's name." }),
    productIds: z
      .array(z.string())
      .meta({ description: 'The products that are valid on these lines.' }),
    lines: z.array(
      lineSchema.pick({
        id: true,
        shortName: true,
        color: true,
        textColor: true,
      }),
    ),
  })
  .meta({ id: 'Network' });

export const productListSchema = z
  .object({
    products: z.array(productSchema),
    networks: z.array(networkSchema),
    isPaymentAvailable: z.boolean().meta({
      description:
        'False when the server cannot verify receipts. Clients must not take a payment then.',
    }),
  })
  .meta({ id: 'ProductList' });

export type ProductList = z.infer<typeof productListSchema>;

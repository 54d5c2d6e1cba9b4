import * as z from 'zod';
import { productTypeEnum } from '../../db/schema/orders.js';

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

export const productListSchema = z
  .object({
    products: z.array(productSchema),
    isPaymentAvailable: z.boolean().meta({
      description:
        'False when the server cannot verify receipts. Clients must not take a payment then.',
    }),
  })
  .meta({ id: 'ProductList' });

export type ProductList = z.infer<typeof productListSchema>;

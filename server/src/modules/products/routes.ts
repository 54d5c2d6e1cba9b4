import { Router } from 'express';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import type { Region } from '../../region/regionSchema.js';
import type { ReceiptVerifier } from '../orders/receiptVerifier.js';
import type { ProductList } from './schemas.js';

export type Catalogue = Pick<Region, 'products' | 'currency'>;

export interface ProductDependencies {
  getRegion: () => Catalogue;
  /** Null when no payment provider is configured. */
  receiptVerifier: ReceiptVerifier | null;
}

export function createProductsRouter({
  getRegion,
  receiptVerifier,
}: ProductDependencies): Router {
  const router = Router();

  router.get('/products', (request, response) => {
    const language = getRequestLanguage(request);
    const { products, currency } = getRegion();

    response.json({
      products: products.map(product => ({
        ...product,
        name: product.name[language],
        currency,
      })),
      isPaymentAvailable: receiptVerifier !== null,
    } satisfies ProductList);
  });

  return router;
}

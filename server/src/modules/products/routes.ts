import { Router } from 'express';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import type { Region } from '../../region/regionSchema.js';
import type { ReceiptVerifier } from '../orders/receiptVerifier.js';
import { listCoveredNetworks, type Network } from './networks.js';
import type { ProductList } from './schemas.js';

export type Catalogue = Pick<Region, 'products' | 'currency'>;

export interface CoverageDependencies {
  getRegion: () => Catalogue & Pick<Region, 'name'>;
  getNetworks: () => Network[];
}

export interface ProductDependencies {
  getRegion: () => Catalogue;
  /** Null when no payment provider is configured. */
  receiptVerifier: ReceiptVerifier | null;
}

function serializeNetworks(
  networks: Network[],
  productIds: string[],
): ProductList['networks'] {
  return networks.map(network => ({
    name: network.name,
    productIds: productIds.filter(productId =>
      listCoveredNetworks(networks, productId).includes(network),
    ),
    lines: network.lines.map(({ id, shortName, color, textColor }) => ({
      id,
      shortName,
      color,
      textColor,
    })),
  }));
}

export function createProductsRouter({
  getRegion,
  getNetworks,
  receiptVerifier,
}: ProductDependencies & CoverageDependencies): Router {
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
      networks: serializeNetworks(
        getNetworks(),
        products.map(({ id }) => id),
      ),
      isPaymentAvailable: receiptVerifier !== null,
    } satisfies ProductList);
  });

  return router;
}

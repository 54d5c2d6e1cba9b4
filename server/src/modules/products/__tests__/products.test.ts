import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';

const { database } = await createTestDatabase();

describe('GET /products', () => {
  it("lists the region's products in the requested language, without a token", async () => {
    const { client } = await createTicketingApi(database);

    const { body } = await client.get('/products').set('Accept-Language', 'fr');

    expect(body.products[0]).toEqual({
      id: 'single',
      name: 'Ticket 1 voyage',
      type: 'single',
      priceCents: 150,
      currency: 'EUR',
      trips: 1,
      validityMin: 60,
      storeProductId: 'app.rivelac.single',
    });
  });

  it('lists the products that are valid on each network', async () => {
    const { client } = await createTicketingApi(database);

    const { body } = await client.get('/products');

    expect(body.networks).toMatchObject([
      {
        name: 'Bus du Lac',
        productIds: ['single', 'multi'],
        lines: [{ shortName: '1' }],
      },
      { name: 'Trains des Alpes', productIds: [] },
    ]);
  });

  it('reports payment as unavailable without a receipt verifier', async () => {
    const { client } = await createTicketingApi(database, null);

    const { body } = await client.get('/products');

    expect(body.isPaymentAvailable).toBe(false);
  });
});

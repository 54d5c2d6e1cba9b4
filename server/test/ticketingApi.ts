import { generateKeyPairSync } from 'node:crypto';
import {
  createFakeReceipt,
  fakeReceiptVerifier,
} from '../dev/billing/fakeReceipts.js';
import type { Database } from '../src/db/database.js';
import type { ReceiptVerifier } from '../src/modules/orders/receiptVerifier.js';
import { createOrdersRouter } from '../src/modules/orders/routes.js';
import type { Network } from '../src/modules/products/networks.js';
import { createProductsRouter } from '../src/modules/products/routes.js';
import { createTicketsRouter } from '../src/modules/tickets/routes.js';
import { registerSigningKey } from '../src/modules/tickets/signingKeys.js';
import type { ProductConfig } from '../src/region/regionSchema.js';
import { createFakeClock } from './fakeClock.js';
import { createSignedInUser } from './signedInUser.js';
import { createTestClient } from './testClient.js';

const PRODUCTS: ProductConfig[] = [
  {
    id: 'single',
    name: { en: 'Single ticket', fr: 'Ticket 1 voyage' },
    type: 'single',
    priceCents: 150,
    trips: 1,
    validityMin: 60,
    storeProductId: 'app.rivelac.single',
  },
  {
    id: 'multi',
    name: { en: '10-trip ticket', fr: 'Carnet 10 voyages' },
    type: 'multi',
    priceCents: 1200,
    trips: 10,
    validityMin: 60,
    storeProductId: 'app.rivelac.multi',
  },
];

const NETWORKS: Network[] = [
  {
    name: 'Bus du Lac',
    fareProductId: 'single',
    lines: [
      {
        id: 'bus:1',
        shortName: '1',
        longName: 'Plage',
        mode: 'bus',
        color: '#D6246E',
        textColor: '#FFFFFF',
      },
    ],
  },
  { name: 'Trains des Alpes', fareProductId: null, lines: [] },
];

/** The products, orders and tickets routes with a new signing key and a signed-in user, at 2027-01-11T07:00Z. */
export async function createTicketingApi(
  database: Database,
  receiptVerifier: ReceiptVerifier | null = fakeReceiptVerifier,
) {
  const clock = createFakeClock();
  const region = {
    name: 'Grand Lac',
    currency: 'EUR',
    products: structuredClone(PRODUCTS),
  };
  const { privateKey } = generateKeyPairSync('ed25519');
  const dependencies = {
    database,
    clock,
    receiptVerifier,
    getRegion: () => region,
    getNetworks: () => NETWORKS,
    ticketSigner: await registerSigningKey(
      database,
      privateKey,
      clock.getCurrentTime(),
    ),
  };
  const client = createTestClient(
    createProductsRouter(dependencies),
    createOrdersRouter(dependencies),
    createTicketsRouter(dependencies),
  );
  const user = await createSignedInUser(dependencies);

  function createSessionClient({
    headers,
  }: {
    headers: Record<string, string>;
  }) {
    const get = (path: string) => client.get(path).set(headers);
    const post = (path: string, body?: object) =>
      client.post(path).set(headers).send(body);
    const listTickets = async () =>
      (await get('/tickets').expect(200)).body.tickets;
    const submitReceipt = (orderId: string, receipt: string) =>
      post(`/orders/${orderId}/payment`, { receipt });

    /** A pending order and a receipt that has not been submitted. */
    async function createOrder(productId = 'single', qty = 1) {
      const { body: order } = await post('/orders', {
        items: [{ productId, qty }],
      }).expect(201);
      const storeProductId = `app.rivelac.${productId}`;
      return {
        order,
        receipt: createFakeReceipt({ orderId: order.id, storeProductId, qty }),
      };
    }

    async function buyTicket(productId = 'single') {
      const { order, receipt } = await createOrder(productId);
      await submitReceipt(order.id, receipt).expect(200);
      return (await listTickets()).find(ticket => ticket.orderId === order.id);
    }

    function activateTicket(ticketId: string, activationIndex = 0) {
      const activatedAt = clock.getCurrentTime().toISOString();
      return post(`/tickets/${ticketId}/activate`, {
        activationIndex,
        activatedAt,
      });
    }

    return {
      get,
      post,
      listTickets,
      submitReceipt,
      createOrder,
      buyTicket,
      activateTicket,
    };
  }

  return {
    ...createSessionClient(user),
    createSessionClient,
    client,
    database,
    clock,
    region,
    ticketSigner: dependencies.ticketSigner,
    signingKey: privateKey,
    user,
  };
}

import { randomUUID } from 'node:crypto';
import { Ajv2020 } from 'ajv/dist/2020.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createFakeReceipt } from '../../dev/billing/fakeReceipts.js';
import { openApiDocument, operations } from '../../test/openApiOperations.js';
import { createRequestArbitrary } from '../../test/requestArbitrary.js';
import { createSignedInUser } from '../../test/signedInUser.js';
import { createTestServer } from '../../test/testServer.js';

const PUBLIC_PATH_PATTERN =
  /^\/(health|region|plan|itineraries|places|stops|lines|trips|pois|alerts|schedules|products|payment-notifications|ticket-keys|auth\/(code|verify)|account\/deletion-status)/;

const server = await createTestServer();
const { client } = server;
const ajv = new Ajv2020({ strict: false, validateFormats: false }).addSchema(
  openApiDocument,
  'api',
);

/** A user with one record of each kind, and the ids and cursors that requests may name. */
async function createPopulatedUser() {
  const { headers, email, publicKey } = await createSignedInUser(server);
  const postBody = async (path: string, body: object) =>
    (await client.post(path).set(headers).send(body)).body;

  const order = await postBody('/orders', {
    items: [{ productId: 'single', qty: 1 }],
  });
  const receipt = createFakeReceipt({
    orderId: order.id,
    storeProductId: 'app.rivelac.single',
    qty: 1,
  });
  await postBody(`/orders/${order.id}/payment`, { receipt });
  const favourite = await postBody('/favourites', {
    kind: 'line',
    refId: 'bus:2',
    label: '2',
    alertOn: true,
  });
  const booking = await postBody('/bookings', {
    stationId: 'bikes:hotel-de-ville',
  });
  await postBody(`/bookings/${booking.id}/start`, {});
  const { body: wallet } = await client.get('/tickets').set(headers);
  const { body: plan } = await client.get(
    '/plan?fromLat=45.69&fromLon=5.912&toLat=45.6446&toLon=5.869',
  );

  const valuesByResource = {
    plan: [
      plan.laterCursor,
      plan.earlierCursor,
      'walk',
      'bus,train',
      'bike,taxi,ondemand',
    ],
    itineraries: plan.itineraries.flatMap(({ id }) => [
      id,
      id.slice(0, -4),
      id.replace(/.(?=.{9}$)/, 'A'),
    ]),
    places: ['thermes', '12 av du lac'],
    stops: ['bus:thermes', 'train:aix-les-bains'],
    lines: ['bus:1', 'train:albens', 'carpool:C1'],
    trips: ['bus:1-0-daily-480', '2027-01-12'],
    pois: ['bikes:hotel-de-ville', 'cars:rue-du-casino-1'],
    alerts: ['bus:line-2-roadworks', 'bus:2'],
    schedules: ['bus:thermes', 'bus:2'],
    favourites: [favourite.id, 'bus:1', 'bus:thermes'],
    bookings: [booking.id, 'bikes:parc-de-verdure', 'bikes:hotel-de-ville'],
    orders: [order.id, 'single', receipt],
    tickets: [wallet.tickets[0].id],
  };
  return {
    headers,
    listKnownValues: (path: string) =>
      valuesByResource[path.split('/')[1]] ?? [email, publicKey, '123456'],
  };
}

function listSchemaViolations({ path, method }, { status, type, body }) {
  if (status === 204) {
    return [];
  }
  const pointer = [
    'paths',
    path,
    method,
    'responses',
    status < 400 ? `${status}` : 'default',
    'content',
    type,
    'schema',
  ]
    .map(key => key.replaceAll('/', '~1'))
    .join('/');
  return ajv.validate(`api#/${pointer}`, body) ? [] : ajv.errors;
}

it('declares a bearer token on every route that is not public', () => {
  const unprotectedPaths = operations.filter(
    ({ path, security }) => !security && !PUBLIC_PATH_PATTERN.test(path),
  );

  expect(unprotectedPaths).toEqual([]);
});

it.each(operations.filter(({ security }) => security))(
  '$method $path refuses a missing token',
  async ({ method, path }) => {
    const response = await client[method](path.replace('{id}', randomUUID()));

    expect(response.body).toMatchObject({
      status: 401,
      code: 'unauthenticated',
    });
  },
);

it.each(operations)(
  '$method $path gives a documented response below 500 to any input',
  async operation => {
    const { headers, listKnownValues } = await createPopulatedUser();

    await fc.assert(
      fc.asyncProperty(
        createRequestArbitrary(operation, listKnownValues(operation.path)),
        async ({ url, body }) => {
          const response = await client[operation.method](url)
            .set(headers)
            .type('json')
            .send(body);

          expect(response.status).toBeLessThan(500);
          // An empty id changes which route matches.
          if (!url.includes('/?')) {
            expect(listSchemaViolations(operation, response)).toEqual([]);
          }
        },
      ),
      { seed: 1, numRuns: 100, endOnFailure: true },
    );
  },
);

it('refuses a body over 32 kB', async () => {
  const response = await client
    .post('/auth/code')
    .send({ email: 'x'.repeat(33_000) });

  expect(response.body).toMatchObject({
    status: 413,
    code: 'request_too_large',
  });
});

it('refuses malformed percent-encoding in a path', async () => {
  expect((await client.get('/stops/%E0%A4%A')).body).toMatchObject({
    status: 400,
    code: 'invalid_request',
  });
});

import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAccountApi } from '../../../../test/accountApi.js';
import { buildBikeStation } from '../../../../test/bikeStationFixture.js';
import { dumpDatabase } from '../../../../test/databaseDump.js';
import {
  createSignedInDevice,
  createSignedInUser,
} from '../../../../test/signedInUser.js';
import { createTestClient } from '../../../../test/testClient.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { users } from '../../../db/schema/users.js';
import { createBookingsRouter } from '../../bookings/routes.js';
import { createFavourite } from '../../favourites/favouriteService.js';
import { createFavouritesRouter } from '../../favourites/routes.js';
import { createNotificationsRouter } from '../../notifications/routes.js';
import { createAccountRouter } from '../routes.js';

const { database } = await createTestDatabase();
const api = createAccountApi(database);
const client = createTestClient(
  createAccountRouter(api),
  createFavouritesRouter({
    ...api,
    findLine: () => undefined,
    findStop: () => undefined,
  }),
  createNotificationsRouter({ ...api, listAlerts: () => [] }),
  createBookingsRouter({ ...api, findBikeStation: () => buildBikeStation() }),
);

/** Signs in and stores one record of each kind. `personalValues` are what must not outlive the account. */
async function createPopulatedAccount() {
  const { user } = await api.signIn('rider@example.org');
  const { headers, publicKey, pushToken } = await createSignedInDevice(
    api,
    user.id,
  );

  await client
    .patch('/account')
    .set(headers)
    .send({ displayName: 'Test Rider', phone: '+33639980000' });
  await client.patch('/account/settings').set(headers).send({ speechRate: 2 });
  await client.post('/favourites').set(headers).send({
    kind: 'place',
    label: 'Chemin des Vignes',
    lat: 45.71234,
    lon: 5.91234,
  });
  await client
    .post('/notifications/acknowledge')
    .set(headers)
    .send({ alertIds: ['bus:detour'] });
  await client.post('/bookings').set(headers).send({ stationId: 'bikes:port' });
  const ticketingApi = await createTicketingApi(database);
  const ticket = await ticketingApi
    .createSessionClient({ headers })
    .buyTicket();

  const personalValues = [
    user.id,
    publicKey,
    pushToken,
    ticket.signature,
    'rider@example.org',
    'Test Rider',
    '+33639980000',
    'Chemin des Vignes',
    '45.71234',
    'bus:detour',
    'bikes:port',
  ];
  return { headers, personalValues };
}

async function findStoredValues(values: string[]) {
  const dump = JSON.stringify(await dumpDatabase(database));
  return values.filter(value => dump.includes(value));
}

beforeEach(async () => {
  await database.delete(users);
});

describe('DELETE /account', () => {
  it("leaves none of the user's data in any table", async () => {
    const { headers, personalValues } = await createPopulatedAccount();
    expect(await findStoredValues(personalValues)).toEqual(personalValues);

    await client.delete('/account').set(headers).expect(204);

    expect(await findStoredValues(personalValues)).toEqual([]);
  });

  it('revokes the token of every device', async () => {
    const user = await createSignedInUser(api);
    const secondDevice = await createSignedInDevice(api, user.userId);

    await client.delete('/account').set(user.headers).expect(204);

    await client.get('/account').set(user.headers).expect(401);
    await client.get('/account').set(secondDevice.headers).expect(401);
  });

  it("keeps another user's data", async () => {
    const { personalValues } = await createPopulatedAccount();
    const otherUser = await createSignedInUser(api);

    await client.delete('/account').set(otherUser.headers).expect(204);

    expect(await findStoredValues(personalValues)).toEqual(personalValues);
  });

  it('fails a write that was authenticated before the deletion with 401', async () => {
    const { userId, headers } = await createSignedInUser(api);

    await client.delete('/account').set(headers).expect(204);

    await expect(
      createFavourite(database, userId, {
        kind: 'line',
        refId: 'bus:2',
        label: 'Line 2',
      }),
    ).rejects.toMatchObject({ status: 401 });
  });
});

describe('POST /account/deletion-status', () => {
  function requestStatus(userId: string) {
    return client.post('/account/deletion-status').send({ userId });
  }

  it('reports a deleted account without a token', async () => {
    const { userId, headers } = await createSignedInUser(api);

    await client.delete('/account').set(headers).expect(204);

    await requestStatus(userId).expect(200, { isDeleted: true });
  });

  it('does not report an existing account', async () => {
    const { userId } = await createSignedInUser(api);

    await requestStatus(userId).expect(200, { isDeleted: false });
  });

  it('does not report an account that a restored backup lacks', async () => {
    await requestStatus(randomUUID()).expect(200, { isDeleted: false });
  });
});

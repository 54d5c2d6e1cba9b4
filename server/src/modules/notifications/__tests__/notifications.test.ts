import { describe, expect, it, vi } from 'vitest';
import { createAccountApi } from '../../../../test/accountApi.js';
import {
  createSignedInDevice,
  createSignedInUser,
  createTestSession,
} from '../../../../test/signedInUser.js';
import { createTestClient } from '../../../../test/testClient.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createDevicesRouter } from '../../devices/routes.js';
import { createFavourite } from '../../favourites/favouriteService.js';
import { acknowledgeAlerts, findAcknowledgedIds } from '../acknowledgements.js';
import { createNotificationsRouter } from '../routes.js';

const { database } = await createTestDatabase();
const api = createAccountApi(database);

const detour = {
  id: 'bus:detour',
  lineIds: ['bus:2'],
  title: 'Line 2 diverted',
};

/** A server whose feed holds `alerts`. Servers share nothing but the database. */
function createServer(alerts = [detour]) {
  const mockListAlerts = vi.fn((_language, lineIds) =>
    alerts.filter(alert => alert.lineIds.some(id => lineIds.includes(id))),
  );
  const client = createTestClient(
    createNotificationsRouter({ ...api, listAlerts: mockListAlerts }),
    createDevicesRouter(api),
  );

  return {
    client,
    mockListAlerts,
    async listNotifications({ headers }) {
      const { body } = await client
        .get('/notifications')
        .set(headers)
        .expect(200);
      return body.notifications;
    },
    acknowledgeAlert: ({ headers }, alertId: string) =>
      client
        .post('/notifications/acknowledge')
        .set(headers)
        .send({ alertIds: [alertId] })
        .expect(204),
  };
}

async function createSubscriber({ alertOn = true } = {}) {
  const user = await createSignedInUser(api);
  await createFavourite(database, user.userId, {
    kind: 'line',
    refId: 'bus:2',
    label: 'Line 2',
    alertOn,
  });
  return user;
}

describe('GET /notifications', () => {
  it('lists only the alerts on favourite lines', async () => {
    const otherLineAlert = {
      id: 'bus:works',
      lineIds: ['bus:1'],
      title: 'Roadworks',
    };
    const server = createServer([detour, otherLineAlert]);
    const user = await createSubscriber();

    expect(await server.listNotifications(user)).toEqual([detour]);
  });

  it('is empty when alertOn is false', async () => {
    const user = await createSubscriber({ alertOn: false });

    expect(await createServer().listNotifications(user)).toEqual([]);
  });

  it('is empty when alertsEnabled is false', async () => {
    const user = await createSubscriber();

    await api.client
      .patch('/account/settings')
      .set(user.headers)
      .send({ alertsEnabled: false });

    expect(await createServer().listNotifications(user)).toEqual([]);
  });

  it('requests the alerts in the Accept-Language', async () => {
    const server = createServer();
    const { headers } = await createSubscriber();

    await server.client
      .get('/notifications')
      .set(headers)
      .set('Accept-Language', 'fr');

    expect(server.mockListAlerts).toHaveBeenCalledWith('fr', ['bus:2']);
  });

  it('lists at most 50 alerts', async () => {
    const alerts = Array.from({ length: 51 }, (_, index) => ({
      ...detour,
      id: `bus:${index}`,
    }));
    const user = await createSubscriber();

    expect(await createServer(alerts).listNotifications(user)).toHaveLength(50);
  });

  it('responds with 409 until the session has a pushToken', async () => {
    const { userId } = await createSubscriber();
    const { headers } = await createTestSession(api, userId);

    const { body } = await createServer()
      .client.get('/notifications')
      .set(headers);

    expect(body).toMatchObject({ status: 409, code: 'device_not_registered' });
  });
});

describe('POST /notifications/acknowledge', () => {
  it('stops the alert on every server', async () => {
    const user = await createSubscriber();

    await createServer().acknowledgeAlert(user, 'bus:detour');

    expect(await createServer().listNotifications(user)).toEqual([]);
  });

  it('can be repeated', async () => {
    const server = createServer();
    const user = await createSubscriber();

    await server.acknowledgeAlert(user, 'bus:detour');
    await server.acknowledgeAlert(user, 'bus:detour');

    expect(await server.listNotifications(user)).toEqual([]);
  });

  it('covers a later edit of the alert', async () => {
    const user = await createSubscriber();
    await createServer().acknowledgeAlert(user, 'bus:detour');

    const server = createServer([
      { ...detour, title: 'Line 2 diverted until Friday' },
    ]);

    expect(await server.listNotifications(user)).toEqual([]);
  });

  it('covers a new session of the same installation', async () => {
    const server = createServer();
    const user = await createSubscriber();
    await server.acknowledgeAlert(user, 'bus:detour');
    await api.client.delete('/auth/session').set(user.headers).expect(204);

    const session = await api.signIn(user.email);
    await server.client
      .put('/device')
      .set(session.headers)
      .send({ pushToken: user.pushToken });

    expect(await server.listNotifications(session)).toEqual([]);
  });

  it("does not cover the user's other installation", async () => {
    const server = createServer();
    const user = await createSubscriber();
    const secondDevice = await createSignedInDevice(api, user.userId);

    await server.acknowledgeAlert(user, 'bus:detour');

    expect(await server.listNotifications(secondDevice)).toEqual([detour]);
  });

  it('does not cover another user with the same pushToken', async () => {
    const server = createServer();
    const user = await createSubscriber();
    const otherUser = await createSubscriber();
    await server.client
      .put('/device')
      .set(user.headers)
      .send({ pushToken: otherUser.pushToken })
      .expect(204);

    await server.acknowledgeAlert(user, 'bus:detour');

    expect(await server.listNotifications(otherUser)).toEqual([detour]);
  });

  it("keeps a user's newest 10,000 acknowledgements", async () => {
    const { userId, pushToken } = await createSubscriber();
    const installation = { userId, pushToken };
    const alertIds = Array.from(
      { length: 10_001 },
      (_, index) => `bus:${index}`,
    );

    await acknowledgeAlerts(database, installation, alertIds);

    expect(
      await findAcknowledgedIds(database, installation, [
        'bus:0',
        'bus:1',
        'bus:10000',
      ]),
    ).toEqual(new Set(['bus:1', 'bus:10000']));
  });
});

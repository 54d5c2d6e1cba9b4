import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../test/testServer.js';
import { heldMessages } from '../db/schema/heldMessages.js';

const POLL_OPTIONS = { timeout: 30_000 };

const { client, clock, database, simulator, pollFeeds, startServer } =
  await createTestServer();

async function setBusFeedAvailability(isAvailable: boolean) {
  simulator.setFeedAvailability('bus', isAvailable);
  await pollFeeds();
}

async function listHeldFeedKeys() {
  const rows = await database.select().from(heldMessages);
  return rows.map(row => row.feedKey).sort();
}

/** Returns once the predictions are stale and the last messages are stored. */
async function startOutage() {
  await setBusFeedAvailability(false);
  clock.advanceTime(4 * 60_000);
  await expect
    .poll(listHeldFeedKeys, POLL_OPTIONS)
    .toEqual(expect.arrayContaining(['alerts:bus', 'tripUpdates:bus']));
}

async function listCancelledTripIds(serverClient) {
  const { body } = await serverClient
    .get('/stops/bus:thermes/departures')
    .query({ limit: 50 });
  return body.departures
    .filter(departure => departure.cancelled)
    .map(departure => departure.tripId);
}

it('gives a new process the cancellations and alerts of a failing feed', async () => {
  await startOutage();
  const expectedTripIds = await listCancelledTripIds(client);
  const expectedAlerts = (await client.get('/alerts')).body.alerts;

  const newServer = await startServer();
  onTestFinished(newServer.close);
  const newClient = supertest(newServer.app);

  expect(expectedTripIds).not.toEqual([]);
  await expect
    .poll(() => listCancelledTripIds(newClient), POLL_OPTIONS)
    .toEqual(expectedTripIds);
  await expect
    .poll(async () => (await newClient.get('/alerts')).body, POLL_OPTIONS)
    .toEqual({ alerts: expectedAlerts, isFeedUnavailable: true });
});

it('deletes the stored messages once the feed recovers', async () => {
  await startOutage();

  await setBusFeedAvailability(true);

  await expect.poll(listHeldFeedKeys, POLL_OPTIONS).toEqual([]);
});

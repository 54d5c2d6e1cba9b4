import { describe, expect, it } from 'vitest';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import { dumpDatabase } from '../../../../test/databaseDump.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import {
  createFavouritesClient,
  lineFixture,
  stopFixture,
} from './favouritesClient.js';

const { database } = await createTestDatabase();

const line = { kind: 'line', refId: 'bus:2', label: 'Line 2' };
const stop = { kind: 'stop', refId: 'bus:thermes', label: 'Thermes' };
const place = {
  kind: 'place',
  label: 'Home',
  name: 'Chemin des Vignes',
  locality: 'Grésy',
  icon: 'home',
  lat: 45.72,
  lon: 5.93,
};

function buildJourney(queryOverrides = {}) {
  return {
    kind: 'journey',
    label: 'To the station',
    journeyQuery: {
      origin: { kind: 'currentPosition' },
      destination: {
        kind: 'place',
        name: 'Gare',
        locality: null,
        lat: 45.688,
        lon: 5.909,
      },
      modes: ['bus', 'train'],
      stepFree: true,
      hasOwnBike: false,
      ...queryOverrides,
    },
  };
}

describe('GET /favourites', () => {
  it('is empty for a new user', async () => {
    const user = await createFavouritesClient(database);

    expect(await user.listFavourites()).toEqual([]);
  });

  it('includes the current line and stop', async () => {
    const user = await createFavouritesClient(database);

    await user.createFavourite(line);
    await user.createFavourite(stop);

    expect(await user.listFavourites()).toMatchObject([
      { line: lineFixture },
      { stop: stopFixture },
    ]);
  });

  it('marks a line or stop that has left the timetable as unavailable', async () => {
    const user = await createFavouritesClient(database);
    await user.createFavourite(line);
    await user.createFavourite(stop);

    user.clearTimetable();

    expect(await user.listFavourites()).toMatchObject([
      { label: 'Line 2', line: null, isAvailable: false },
      { label: 'Thermes', stop: null, isAvailable: false },
    ]);
  });
});

describe('POST /favourites', () => {
  it.each([line, stop, place, buildJourney()])(
    'saves a $kind with alertOn false',
    async creation => {
      const user = await createFavouritesClient(database);

      await user.createFavourite(creation).expect(201);

      expect(await user.listFavourites()).toMatchObject([
        {
          ...creation,
          userId: user.userId,
          alertOn: false,
          order: 0,
          isAvailable: true,
        },
      ]);
    },
  );

  it.each([line, stop, place, buildJourney()])(
    'saves one $kind for concurrent requests',
    async creation => {
      const user = await createFavouritesClient(database);

      const statusCounts = await sendConcurrentRequests(database, 5, () =>
        user.createFavourite(creation),
      );

      expect(statusCounts).toEqual({ 201: 1, 200: 4 });
    },
  );

  it.each([
    ['another label', place, { ...place, label: 'Work' }],
    ["the stop's platform", stop, { ...stop, refId: 'bus:thermes-platform' }],
    [
      'modes in another order',
      buildJourney(),
      buildJourney({ modes: ['train', 'bus'] }),
    ],
  ])(
    'returns the existing favourite for %s',
    async (_description, creation, duplicate) => {
      const user = await createFavouritesClient(database);

      const { body: existingFavourite } = await user.createFavourite(creation);

      await user.createFavourite(duplicate).expect(200, existingFavourite);
    },
  );

  it('saves a journey with other options separately', async () => {
    const user = await createFavouritesClient(database);

    await user.createFavourite(buildJourney({ stepFree: true })).expect(201);

    await user.createFavourite(buildJourney({ stepFree: false })).expect(201);
  });

  it('does not store coordinates sent with the currentPosition marker', async () => {
    const user = await createFavouritesClient(database);
    const origin = { kind: 'currentPosition', lat: 45.65432, lon: 5.87654 };

    await user.createFavourite(buildJourney({ origin })).expect(201);

    expect(JSON.stringify(await dumpDatabase(database))).not.toMatch(
      /45\.65432|5\.87654/,
    );
  });

  it('rejects an id that belongs to another target', async () => {
    const user = await createFavouritesClient(database);
    const { body: savedLine } = await user.createFavourite(line);

    const { body } = await user.createFavourite({
      ...stop,
      id: savedLine.id.toUpperCase(),
    });

    expect(body).toMatchObject({ status: 409, code: 'favourite_id_taken' });
  });

  it('holds the limit of 100 under concurrent requests', async () => {
    const user = await createFavouritesClient(database);
    for (let index = 0; index < 95; index++) {
      await user.createFavourite({ ...stop, refId: `bus:${index}` });
    }

    const statusCounts = await sendConcurrentRequests(database, 20, index =>
      user.createFavourite({ ...line, refId: `bus:${index}` }),
    );

    expect(statusCounts).toEqual({ 201: 5, 409: 15 });
  });

  it('rejects alertOn for a stop', async () => {
    const user = await createFavouritesClient(database);

    await user.createFavourite({ ...stop, alertOn: true }).expect(422);
  });

  it.each([
    ['an unknown kind', { ...line, kind: 'trip' }],
    ['a blank label', { ...line, label: ' ' }],
    ['a malformed id', { ...line, id: '1' }],
    ['a negative order', { ...line, order: -1 }],
    ['a refId with U+0000', { ...line, refId: 'bus:\u0000' }],
    ['a name with a lone surrogate', { ...place, name: '\ud800' }],
    ['a latitude of 91', { ...place, lat: 91 }],
    ['an unknown mode', buildJourney({ modes: ['boat'] })],
  ])('rejects %s', async (_description, creation) => {
    const user = await createFavouritesClient(database);

    await user.createFavourite(creation).expect(400);
  });
});

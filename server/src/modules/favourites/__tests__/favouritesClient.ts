import { createFakeClock } from '../../../../test/fakeClock.js';
import { createSignedInUser } from '../../../../test/signedInUser.js';
import { createTestClient } from '../../../../test/testClient.js';
import type { Database } from '../../../db/database.js';
import type { Line, Stop } from '../../../model/transit.js';
import { createFavouritesRouter } from '../routes.js';

export const lineFixture: Line = {
  id: 'bus:2',
  shortName: '2',
  longName: 'Grand Port – Marlioz',
  mode: 'bus',
  color: '#00806A',
  textColor: '#FFFFFF',
};

export const stopFixture: Stop = {
  id: 'bus:thermes',
  name: 'Thermes',
  lat: 45.689,
  lon: 5.915,
  locality: 'Aix-les-Bains',
  wheelchairBoarding: 'yes',
  kind: 'bus',
  lines: [lineFixture],
};

/** The favourites routes as a new signed-in user. The timetable has one line, and one stop with a platform. */
export async function createFavouritesClient(database: Database) {
  const lines = new Map([['bus:2', lineFixture]]);
  const stops = new Map([
    ['bus:thermes', stopFixture],
    ['bus:thermes-platform', stopFixture],
  ]);
  const dependencies = {
    database,
    clock: createFakeClock(),
    findLine: (id: string) => lines.get(id),
    findStop: (id: string) => stops.get(id),
  };
  const client = createTestClient(createFavouritesRouter(dependencies));
  const { userId, headers } = await createSignedInUser(dependencies);

  return {
    userId,
    clearTimetable() {
      lines.clear();
      stops.clear();
    },
    async listFavourites() {
      const { body } = await client.get('/favourites').set(headers).expect(200);
      return body.favourites;
    },
    createFavourite: (creation: object) =>
      client.post('/favourites').set(headers).send(creation),
    updateFavourite: (id: string, update: object) =>
      client.patch(`/favourites/${id}`).set(headers).send(update),
    deleteFavourite: (id: string) =>
      client.delete(`/favourites/${id}`).set(headers),
    reorderFavourites: (ids: string[]) =>
      client.put('/favourites/order').set(headers).send({ ids }),
  };
}

import { buildBikeStation } from '../../../../test/bikeStationFixture.js';
import { createFakeClock } from '../../../../test/fakeClock.js';
import { createSignedInUser } from '../../../../test/signedInUser.js';
import { createTestClient } from '../../../../test/testClient.js';
import type { Database } from '../../../db/database.js';
import {
  bikeBookings,
  bikeBookingTimes,
} from '../../../db/schema/bikeBookings.js';
import type { RentalStation } from '../../../feeds/gbfs/types.js';
import { createBookingsRouter } from '../routes.js';

/** The bookings routes at 2027-01-11T07:00Z, with no booking, the station `bikes:port` and a signed-in user. */
export async function createBookingsApi(
  database: Database,
  stationOverrides: Partial<RentalStation> = {},
) {
  await database.delete(bikeBookings);
  await database.delete(bikeBookingTimes);
  const clock = createFakeClock();
  const station = buildBikeStation(stationOverrides);
  const client = createTestClient(
    createBookingsRouter({
      database,
      clock,
      findBikeStation: id => (id === station.id ? station : undefined),
    }),
  );

  async function createUser() {
    const { userId, headers } = await createSignedInUser({ database, clock });

    return {
      userId,
      bookBike: (overrides = {}) =>
        client
          .post('/bookings')
          .set(headers)
          .send({ stationId: station.id, ...overrides }),
      endHold: (id: string, action: string) =>
        client.post(`/bookings/${id}/${action}`).set(headers),
      async getCurrentBooking() {
        const { body } = await client
          .get('/bookings/current')
          .set(headers)
          .expect(200);
        return body.booking;
      },
    };
  }

  return { clock, station, createUser, user: await createUser() };
}

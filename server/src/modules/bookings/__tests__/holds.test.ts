import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { bikeBookingTimes } from '../../../db/schema/bikeBookings.js';
import { deleteExpiredBookings } from '../bookingService.js';
import { countUnheldBikes, listHoldsByStation } from '../../../live/holds.js';
import { createBookingsApi } from './bookingsApi.js';

const { database } = await createTestDatabase();

async function bookAndEndHold(user, action: 'start' | 'cancel') {
  const { body: booking } = await user.bookBike().expect(201);
  await user.endHold(booking.id, action).expect(200);
}

async function countBookableBikes({ clock, station }) {
  const holds = await listHoldsByStation(database, clock.getCurrentTime());
  return countUnheldBikes(station.vehiclesAvailable, holds.get(station.id));
}

describe('at a station with 3 bikes', () => {
  it('subtracts only the holds that have not expired', async () => {
    const api = await createBookingsApi(database);
    await api.user.bookBike().expect(201);
    api.clock.setTime('2027-01-11T07:10:00Z');
    await (await api.createUser()).bookBike().expect(201);

    api.clock.setTime('2027-01-11T07:15:00Z');

    expect(await countBookableBikes(api)).toBe(2);
  });

  it.each([3, 2, 1])(
    'leaves 1 bike after two starts when the feed reports %i',
    async feedBikeCount => {
      const api = await createBookingsApi(database);
      await bookAndEndHold(api.user, 'start');
      await bookAndEndHold(await api.createUser(), 'start');

      api.station.vehiclesAvailable = feedBikeCount;

      expect(await countBookableBikes(api)).toBe(1);
    },
  );

  it.each([
    ['2027-01-11T07:18:59Z', 2],
    ['2027-01-11T07:19:00Z', 3],
  ])(
    'after a start at 07:14 that the feed never sees, at %s leaves %i bikes',
    async (time, expectedBikeCount) => {
      const api = await createBookingsApi(database);
      const { body: booking } = await api.user.bookBike();
      api.clock.setTime('2027-01-11T07:14:00Z');
      await api.user.endHold(booking.id, 'start');

      api.clock.setTime(time);

      expect(await countBookableBikes(api)).toBe(expectedBikeCount);
    },
  );
});

describe('the last bike of a station', () => {
  it.each([
    ['cancel', 201],
    ['start', 409],
  ] as const)(
    'after %s, gives the next user status %i',
    async (action, expectedStatus) => {
      const { user, createUser } = await createBookingsApi(database, {
        vehiclesAvailable: 1,
      });
      await bookAndEndHold(user, action);

      const { status } = await (await createUser()).bookBike();

      expect(status).toBe(expectedStatus);
    },
  );
});

describe('after 4 bookings at 07:00', () => {
  async function createApiAtLimit() {
    const api = await createBookingsApi(database);
    for (const action of ['cancel', 'start', 'cancel', 'start'] as const) {
      await bookAndEndHold(api.user, action);
    }
    return api;
  }

  it('refuses a fifth within 3 hours', async () => {
    const { user, clock } = await createApiAtLimit();
    clock.setTime('2027-01-11T09:59:59Z');
    await deleteExpiredBookings(database, clock.getCurrentTime());

    const { body } = await user.bookBike();

    expect(body).toMatchObject({ status: 409, code: 'booking_limit_reached' });
  });

  it('accepts a fifth 3 hours later', async () => {
    const { user, clock } = await createApiAtLimit();

    clock.setTime('2027-01-11T10:00:00Z');

    await user.bookBike().expect(201);
  });

  it('deletes their times once they no longer count', async () => {
    await createApiAtLimit();

    await deleteExpiredBookings(database, new Date('2027-01-11T10:00:00Z'));

    expect(await database.$count(bikeBookingTimes)).toBe(0);
  });
});

it('does not count a refused booking towards the limit', async () => {
  const { user } = await createBookingsApi(database);

  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) {
    await user.bookBike({ stationId: 'bikes:unknown' }).expect(409);
  }

  await user.bookBike().expect(201);
});

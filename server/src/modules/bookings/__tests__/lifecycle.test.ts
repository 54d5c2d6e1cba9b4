import { describe, expect, it } from 'vitest';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { bikeBookings } from '../../../db/schema/bikeBookings.js';
import { deleteExpiredBookings } from '../bookingService.js';
import { createBookingsApi } from './bookingsApi.js';

const { database } = await createTestDatabase();

describe.each([
  ['start', 'started'],
  ['cancel', 'cancelled'],
])('POST /bookings/:id/%s', (action, expectedState) => {
  it(`makes the booking ${expectedState}`, async () => {
    const { user } = await createBookingsApi(database);

    const { body: booking } = await user.bookBike();

    await user
      .endHold(booking.id, action)
      .expect(200, { ...booking, state: expectedState });
  });

  it('can be repeated', async () => {
    const { user } = await createBookingsApi(database);
    const { body: booking } = await user.bookBike();

    const { body: firstResult } = await user.endHold(booking.id, action);

    await user.endHold(booking.id, action).expect(200, firstResult);
  });

  it('rejects an expired booking', async () => {
    const { user, clock } = await createBookingsApi(database);
    const { body: booking } = await user.bookBike();

    clock.setTime('2027-01-11T07:15:00Z');
    const { body } = await user.endHold(booking.id, action);

    expect(body).toMatchObject({ status: 409, code: 'booking_not_held' });
  });

  it("does not change another user's booking", async () => {
    const { user, createUser } = await createBookingsApi(database);
    const otherUser = await createUser();
    const { body: booking } = await user.bookBike();

    await otherUser.endHold(booking.id, action).expect(404);

    expect(await user.getCurrentBooking()).toEqual(booking);
  });

  it('rejects a malformed id', async () => {
    const { user } = await createBookingsApi(database);

    await user.endHold('1', action).expect(400);
  });
});

describe('concurrent start and cancel', () => {
  it('applies only one of them', async () => {
    const { user } = await createBookingsApi(database);
    const { body: booking } = await user.bookBike();
    const actions = ['start', 'cancel'];

    const statusCounts = await sendConcurrentRequests(database, 2, index =>
      user.endHold(booking.id, actions[index]),
    );

    expect(statusCounts).toEqual({ 200: 1, 409: 1 });
  });
});

describe('GET /bookings/current', () => {
  it.each([
    ['2027-01-11T07:14:59Z', 'held'],
    ['2027-01-11T07:15:00Z', 'expired'],
    ['2027-01-11T07:29:59Z', 'expired'],
  ])(
    'at %s returns a booking from 07:00 as %s',
    async (time, expectedState) => {
      const { user, clock } = await createBookingsApi(database);
      await user.bookBike();

      clock.setTime(time);

      expect(await user.getCurrentBooking()).toMatchObject({
        state: expectedState,
      });
    },
  );

  it('does not expire a started booking', async () => {
    const { user, clock } = await createBookingsApi(database);
    const { body: booking } = await user.bookBike();
    await user.endHold(booking.id, 'start');

    clock.setTime('2027-01-11T07:20:00Z');

    expect(await user.getCurrentBooking()).toMatchObject({ state: 'started' });
  });

  it('is null from 15 minutes after holdUntil', async () => {
    const { user, clock } = await createBookingsApi(database);
    await user.bookBike().expect(201);

    clock.setTime('2027-01-11T07:30:00Z');

    expect(await user.getCurrentBooking()).toBeNull();
  });

  it('is null after a cancellation', async () => {
    const { user } = await createBookingsApi(database);
    const { body: booking } = await user.bookBike().expect(201);

    await user.endHold(booking.id, 'cancel');

    expect(await user.getCurrentBooking()).toBeNull();
  });

  it("does not return another user's booking", async () => {
    const { user, createUser } = await createBookingsApi(database);
    const otherUser = await createUser();

    await user.bookBike().expect(201);

    expect(await otherUser.getCurrentBooking()).toBeNull();
  });
});

describe('deleteExpiredBookings', () => {
  it.each([
    ['2027-01-11T07:29:59Z', 1],
    ['2027-01-11T07:30:00Z', 0],
  ])(
    'at %s leaves %i of the bookings from 07:00',
    async (time, expectedRowCount) => {
      const { user } = await createBookingsApi(database);
      await user.bookBike().expect(201);

      await deleteExpiredBookings(database, new Date(time));

      expect(await database.$count(bikeBookings)).toBe(expectedRowCount);
    },
  );
});

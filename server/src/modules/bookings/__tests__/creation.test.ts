import { describe, expect, it } from 'vitest';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createBookingsApi } from './bookingsApi.js';

const { database } = await createTestDatabase();

describe('POST /bookings', () => {
  it('holds a bike for 15 minutes', async () => {
    const { user, station } = await createBookingsApi(database);

    const { body } = await user.bookBike().expect(201);

    expect(body).toEqual({
      id: expect.any(String),
      userId: user.userId,
      stationId: 'bikes:port',
      station: {
        name: 'Grand Port',
        lat: 45.7,
        lon: 5.89,
        operator: station.operator,
      },
      startAt: '2027-01-11T07:00:00.000Z',
      holdUntil: '2027-01-11T07:15:00.000Z',
      state: 'held',
    });
  });

  it('accepts a startAt 15 minutes ahead without extending the hold', async () => {
    const { user } = await createBookingsApi(database);

    const { body } = await user.bookBike({
      startAt: '2027-01-11T08:15:00+01:00',
    });

    expect(body).toMatchObject({
      startAt: '2027-01-11T07:15:00.000Z',
      holdUntil: '2027-01-11T07:15:00.000Z',
    });
  });

  it('treats a startAt from a clock 2 minutes behind as now', async () => {
    const { user } = await createBookingsApi(database);

    const { body } = await user.bookBike({ startAt: '2027-01-11T06:58:00Z' });

    expect(body.startAt).toBe('2027-01-11T07:00:00.000Z');
  });

  it.each([
    ['16 minutes ahead', '2027-01-11T07:16:00Z'],
    ['6 minutes ago', '2027-01-11T06:54:00Z'],
  ])('rejects a startAt %s', async (_description, startAt) => {
    const { user } = await createBookingsApi(database);

    const { body } = await user.bookBike({ startAt });

    expect(body).toMatchObject({
      status: 422,
      code: 'start_time_out_of_range',
    });
  });

  it.each([
    [{ vehiclesAvailable: 0 }, 'no_bike_available'],
    [{ isRenting: false }, 'station_unavailable'],
  ])(
    'rejects a station with %j as %s',
    async (stationOverrides, expectedCode) => {
      const { user } = await createBookingsApi(database, stationOverrides);

      const { body } = await user.bookBike();

      expect(body).toMatchObject({ status: 409, code: expectedCode });
    },
  );

  it('rejects a station that the lookup does not return', async () => {
    const { user } = await createBookingsApi(database);

    const { body } = await user.bookBike({ stationId: 'bikes:stale' });

    expect(body).toMatchObject({ status: 409, code: 'station_unavailable' });
  });

  it('rejects a second booking and keeps the first', async () => {
    const { user, clock } = await createBookingsApi(database);
    const { body: firstBooking } = await user.bookBike();

    clock.setTime('2027-01-11T07:14:59Z');
    const { body } = await user.bookBike();

    expect(body).toMatchObject({ status: 409, code: 'booking_already_held' });
    expect(await user.getCurrentBooking()).toEqual(firstBooking);
  });

  it('accepts a new booking of the last bike once the hold has expired', async () => {
    const { user, clock } = await createBookingsApi(database, {
      vehiclesAvailable: 1,
    });
    await user.bookBike().expect(201);

    clock.setTime('2027-01-11T07:15:00Z');

    await user.bookBike().expect(201);
  });

  it('gives one hold to 20 concurrent bookings by one user', async () => {
    const { user } = await createBookingsApi(database);

    const statusCounts = await sendConcurrentRequests(database, 20, () =>
      user.bookBike(),
    );

    expect(statusCounts).toEqual({ 201: 1, 409: 19 });
  });

  it('gives three holds to 20 concurrent users at a station with 3 bikes', async () => {
    const { createUser } = await createBookingsApi(database, {
      vehiclesAvailable: 3,
    });
    const users = await Promise.all(Array.from({ length: 20 }, createUser));

    const statusCounts = await sendConcurrentRequests(database, 20, index =>
      users[index].bookBike(),
    );

    expect(statusCounts).toEqual({ 201: 3, 409: 17 });
  });
});

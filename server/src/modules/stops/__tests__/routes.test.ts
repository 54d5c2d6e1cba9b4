import { expect, it } from 'vitest';
import { createFakeClock } from '../../../../test/fakeClock.js';
import { createTestClient } from '../../../../test/testClient.js';
import { parseTimetable } from '../../../../test/textTimetable.js';
import { EMPTY_OVERLAY } from '../../../routing/transit/realtime/buildOverlay.js';
import { createStopsRouter } from '../routes.js';
import { createStopService } from '../../../runtime/stopService.js';

const stopService = createStopService({
  timetable: parseTimetable('L1  A 08:00  B 08:10', {
    stops: { A: { id: 'Quai 1/2:a' } },
  }),
  carpoolStops: [],
  timeZone: 'UTC',
  territory: { findMunicipalityName: () => null },
  clock: createFakeClock('2027-03-01T07:00:00Z'),
  getOverlay: () => EMPTY_OVERLAY,
  isRealtimeUnavailable: () => false,
});
const client = createTestClient(createStopsRouter(() => stopService));

it('lists the departures of a stop whose id has a space, a slash and a colon', async () => {
  const response = await client.get('/stops/t%3AQuai%201%2F2%3Aa/departures');

  expect(response.body.departures).toMatchObject([
    { stopId: 't:Quai 1/2:a', scheduledAt: '2027-03-01T08:00:00.000Z' },
  ]);
});

it.each(['0000-01-01', '9999-12-31'])(
  'gives an empty timetable on %s',
  async date => {
    const response = await client
      .get('/stops/t%3AQuai%201%2F2%3Aa/timetable')
      .query({ date });

    expect(response.body.lines).toEqual([]);
  },
);

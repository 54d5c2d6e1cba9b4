import { expect, it } from 'vitest';
import { parseTimetable } from '../../../../test/textTimetable.js';
import { createStopsClient } from './stopsClient.js';

const client = createStopsClient(
  parseTimetable('L1  A 08:00  B 08:10', {
    stops: { A: { id: 'Quai 1/2:a' } },
  }),
);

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

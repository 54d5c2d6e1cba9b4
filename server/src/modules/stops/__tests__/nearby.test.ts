import { describe, expect, it } from 'vitest';
import { parseTimetable } from '../../../../test/textTimetable.js';
import { createStopsClient } from './stopsClient.js';

// Stops S0 to S99 lie 15 m apart, northwards. Five lines leave each of them twice, but for the terminus S99.
const stopNames = Array.from({ length: 100 }, (_, index) => `S${index}`);
const trips = ['L1', 'L2', 'L3', 'L4', 'L5'].flatMap((line, index) =>
  [`08:0${index}`, `08:3${index}`].map(
    time => `${line} ${stopNames.map(name => `${name} ${time}`).join(' ')}`,
  ),
);
const client = createStopsClient(
  parseTimetable(trips.join('\n'), {
    stops: Object.fromEntries(
      stopNames.map((name, index) => [
        name,
        { lat: 45.7 + index * 0.000135, id: name.replace('S90', 'S,90') },
      ]),
    ),
  }),
);

function requestStops(query = {}) {
  return client
    .get('/stops/nearby')
    .query({ lat: 45.7, lon: 5.9, radiusMeters: 2000, ...query });
}

function summarizeStop({ name, departures, isTruncated }) {
  return [name, departures.length, isTruncated];
}

describe('a long list', async () => {
  const { stops } = (await requestStops()).body;

  it('has every stop', () => {
    expect(stops.map(({ name }) => name)).toEqual(stopNames);
  });

  it('is truncated once it has 180 departures', () => {
    expect(stops.slice(8, 10).map(summarizeStop)).toEqual([
      ['S8', 10, false],
      ['S9', 1, true],
    ]);
  });

  it('gives the soonest departure of a truncated stop', () => {
    expect(stops[50].departures).toMatchObject([
      { lineId: 't:L1', scheduledAt: '2027-03-01T08:00:00.000Z' },
    ]);
  });

  it('does not mark a far stop without departures as truncated', () => {
    expect(summarizeStop(stops[99])).toEqual(['S99', 0, false]);
  });
});

it('truncates no stop of a short list', async () => {
  const { stops } = (await requestStops({ radiusMeters: 250 })).body;

  expect(stops.map(({ isTruncated }) => isTruncated)).toEqual(
    Array(17).fill(false),
  );
});

describe('stopIds', () => {
  it('selects stops, with all their departures', async () => {
    const { body } = await requestStops({ stopIds: ['t:S80', 't:S70'] });

    expect(body.stops.map(summarizeStop)).toEqual([
      ['S70', 10, false],
      ['S80', 10, false],
    ]);
  });

  it('takes one id that contains a comma', async () => {
    const { body } = await requestStops({ stopIds: 't:S,90' });

    expect(body.stops.map(summarizeStop)).toEqual([['S90', 10, false]]);
  });

  it('ignores an unknown id', async () => {
    const { body } = await requestStops({ stopIds: 't:removed' });

    expect(body.stops).toEqual([]);
  });

  it('is refused with more than 50 ids', async () => {
    const { body } = await requestStops({ stopIds: stopNames.slice(0, 51) });

    expect(body.detail).toBe(
      'stopIds: Too big: expected array to have <=50 items',
    );
  });
});

it('counts only the departures of lineId towards the limit of a stop', async () => {
  const { body } = await client
    .get('/stops/t:S0/departures')
    .query({ lineId: 't:L3', limit: 2 });

  expect(body.departures.map(({ tripId }) => tripId)).toEqual([
    't:L3-1',
    't:L3-2',
  ]);
});

it.each([
  ['gzip', 'gzip'],
  ['identity', undefined],
])(
  'answers Accept-Encoding %s with the encoding %s',
  async (accepted, expectedEncoding) => {
    const { headers, body } = await requestStops().set(
      'Accept-Encoding',
      accepted,
    );

    expect([headers['content-encoding'], body.stops.length]).toEqual([
      expectedEncoding,
      100,
    ]);
  },
);

it('answers 304 without a body while the departures are unchanged', async () => {
  const { headers } = await requestStops();

  const response = await requestStops().set('If-None-Match', headers.etag);

  expect(response).toMatchObject({ status: 304, text: '' });
});

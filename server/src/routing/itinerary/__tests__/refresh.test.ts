import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  formatItinerary,
} from '../../../../test/gridPlanner.js';
import { buildDelayUpdate } from '../../../../test/tripUpdateFixtures.js';
import {
  buildCar,
  buildSkippedStopUpdate,
  buildStation,
  buildCancellation,
  buildZoneFeed,
  WESTBOUND_LINE,
} from './modeFixtures.js';

const TIMETABLE_TEXT = `
  L1  A 08:10  B 08:20
  L2  B 08:25  C 08:35
  L2  B 08:45  C 08:55
`;

describe('refreshing a bus itinerary', () => {
  const { planTrip, refreshItinerary } = createGridPlanner(TIMETABLE_TEXT);
  const [itinerary] = planTrip({ from: 400, to: 10_400 }).itineraries;

  function refreshWithUpdates(...tripUpdates) {
    return refreshItinerary(itinerary.id, { tripUpdates });
  }

  it('returns it unchanged when nothing has happened', () => {
    expect(refreshWithUpdates()).toEqual({ ...itinerary, tags: [] });
  });

  it('moves each walk with the delay of its leg', () => {
    const refreshed = refreshWithUpdates(
      buildDelayUpdate('L1-1', 120),
      buildDelayUpdate('L2-1', 180),
    );

    expect(formatItinerary(refreshed)).toBe(
      '08:07 walk A 08:12 | A 08:12 L1 B 08:22 | B 08:28 L2 C 08:38 | C 08:38 walk 08:43',
    );
  });

  it.each([
    [180, { state: 'ok', waitMin: 2 }],
    [240, { state: 'tight', waitMin: 1 }],
    [420, { state: 'missed', waitMin: -2 }],
  ])(
    'keeps the same trip after a delay of %i s, with the connection %o',
    (delaySeconds, connection) => {
      const refreshed = refreshWithUpdates(
        buildDelayUpdate('L1-1', delaySeconds),
      );

      expect(refreshed.legs[2]).toMatchObject({
        trip: { id: 't:L2-1' },
        connection,
      });
    },
  );

  it.each([
    ['is cancelled', buildCancellation('L2-1')],
    ['skips the boarding stop', buildSkippedStopUpdate('L2-1', 'B')],
    ['skips the alighting stop', buildSkippedStopUpdate('L2-1', 'C')],
  ])('marks the leg cancelled when its trip %s', (_, tripUpdate) => {
    expect(refreshWithUpdates(tripUpdate).legs[2].trip).toMatchObject({
      id: 't:L2-1',
      cancelled: true,
    });
  });

  it('still works after an import that adds a line', () => {
    const nextPlanner = createGridPlanner(`${WESTBOUND_LINE}${TIMETABLE_TEXT}`);

    expect(nextPlanner.refreshItinerary(itinerary.id)).toEqual({
      ...itinerary,
      tags: [],
    });
  });

  it.each([
    ['removes its trip', 'L1  A 08:10  B 08:20'],
    ['reschedules its trip', TIMETABLE_TEXT.replace('08:25', '08:28')],
    ['reroutes its trip', TIMETABLE_TEXT.replace('C 08:35', 'D 08:35')],
  ])('is not found after an import that %s', (_, timetableText) => {
    expect(
      createGridPlanner(timetableText).refreshItinerary(itinerary.id),
    ).toEqual({ failure: 'itinerary_not_found' });
  });
});

describe('refreshing other modes', () => {
  it('keeps a booked pickup at its time when the train is late', () => {
    const { planTrip, refreshItinerary } = createGridPlanner(
      'T1  B 08:30  C 08:40',
      { flexFeeds: [buildZoneFeed()] },
    );
    const tripUpdates = [buildDelayUpdate('T1-1', 600)];

    const refreshed = refreshItinerary(planTrip().itineraries[0].id, {
      tripUpdates,
    });

    expect(formatItinerary(refreshed)).toBe(
      '08:12 Z B 08:27 | B 08:40 T1 C 08:50',
    );
  });

  it('reports a bike station that has emptied', () => {
    const { planTrip, refreshItinerary } = createGridPlanner(WESTBOUND_LINE);
    const buildLiveState = vehiclesAvailable => ({
      rentals: {
        bikeStations: [
          buildStation('West', 0, { vehiclesAvailable }),
          buildStation('East', 10_000),
        ],
      },
    });

    const refreshed = refreshItinerary(
      planTrip({}, buildLiveState(1)).itineraries[0].id,
      buildLiveState(0),
    );

    expect(refreshed.legs[0].rental).toMatchObject({
      bikesAvailable: 0,
      isAvailable: false,
    });
  });

  it.each([
    [false, 'available'],
    [true, 'unavailable'],
  ])(
    'gives isAvailable %s for a car that left a feed that is %s',
    (expectedIsAvailable, carState) => {
      const { planTrip, refreshItinerary } = createGridPlanner(WESTBOUND_LINE, {
        rentals: { cars: [buildCar('free_floating', 0)] },
      });

      const refreshed = refreshItinerary(planTrip().itineraries[0].id, {
        rentals: { cars: [], carState },
      });

      expect(refreshed.legs).toMatchObject([
        {
          mode: 'carshare',
          fromName: 'Depot',
          rental: { isAvailable: expectedIsAvailable },
        },
      ]);
    },
  );
});

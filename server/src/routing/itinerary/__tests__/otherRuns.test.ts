import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  formatItinerary,
  formatPlan,
  formatTime,
} from '../../../../test/gridPlanner.js';
import { FREQUENT_LINE } from './modeFixtures.js';

/** Such as ["08:00 08:05", "08:47"]: each itinerary's departure, then those of its other runs. */
function listDepartures({ itineraries }) {
  return itineraries.map(itinerary =>
    [itinerary, ...itinerary.otherRuns]
      .map(run => formatTime(run.departAt))
      .join(' '),
  );
}

describe('the runs of one line', () => {
  const { planTrip, refreshItinerary } = createGridPlanner(FREQUENT_LINE);

  it('are one itinerary with the next three', () => {
    expect(listDepartures(planTrip())).toEqual(['08:00 08:05 08:10 08:15']);
  });

  it('each open by their id', () => {
    const [{ otherRuns }] = planTrip().itineraries;

    expect(formatItinerary(refreshItinerary(otherRuns[1].id))).toBe(
      'A 08:10 L1 C 08:30',
    );
  });

  it.each([
    ['laterCursor', '08:20 08:25 08:30 08:35'],
    ['earlierCursor', '07:40 07:45 07:50 07:55'],
  ])('continue without a gap on the page of %s', (cursorName, expected) => {
    const cursor = planTrip()[cursorName];

    expect(listDepartures(planTrip({ cursor }, { now: '05:00' }))).toEqual([
      expected,
    ]);
  });

  it('are the last one in time and three earlier ones for arrive-by', () => {
    expect(
      listDepartures(planTrip({ arriveBy: true }, { now: '05:00' })),
    ).toEqual(['07:40 07:25 07:30 07:35']);
  });

  it('do not hide behind one that has left', () => {
    expect(listDepartures(planTrip({}, { now: '08:07' }))).toEqual([
      '08:00 08:05',
      '08:10 08:15 08:20 08:25',
    ]);
  });

  it('are separate itineraries with groupRuns=false', () => {
    expect(listDepartures(planTrip({ groupRuns: false })).join()).toBe(
      '08:00,08:05,08:10,08:15,08:20,08:25',
    );
  });
});

it('gives the freed rows to other lines', () => {
  const { planTrip } = createGridPlanner(
    `${FREQUENT_LINE}\nL2  A 08:47  C 09:07`,
  );

  expect(formatPlan(planTrip())).toEqual([
    'A 08:00 L1 C 08:20',
    'A 08:47 L2 C 09:07',
  ]);
});

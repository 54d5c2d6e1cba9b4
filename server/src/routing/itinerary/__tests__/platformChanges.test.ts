import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  formatItinerary,
  formatPlan,
} from '../../../../test/gridPlanner.js';
import { buildPlatformUpdate } from '../../../../test/tripUpdateFixtures.js';

const station = { id: 'gare', name: 'Gare' };

/** No scheduled trip uses platform B2, which is 250 m north of B and not accessible. */
const { planTrip, refreshItinerary } = createGridPlanner(
  `
  L1  A 07:40  B 07:50
  L2  B 08:00  C 08:10
  L2  B 08:30  C 08:40
  `,
  {
    positions: { B2: [5000, 250] },
    stops: {
      A: { wheelchairBoarding: 'yes' },
      B: { station, platformCode: '1', wheelchairBoarding: 'yes' },
      B2: { station, platformCode: '2', wheelchairBoarding: 'no' },
      C: { wheelchairBoarding: 'yes' },
    },
  },
);
const tripUpdates = [buildPlatformUpdate('L2-1', 1, 'B2')];
const NEW_PLATFORM = {
  stopId: 't:B2',
  platformCode: '2',
  isPlatformChanged: true,
  wheelchairBoarding: 'no',
};

describe('planning with a platform change', () => {
  it('boards at the new platform', () => {
    const [{ legs }] = planTrip(
      { from: 5000, time: '07:50' },
      { tripUpdates },
    ).itineraries;

    expect(legs.at(-1)).toMatchObject({
      from: NEW_PLATFORM,
      to: { isPlatformChanged: false },
    });
  });

  it('walks to the new platform at a transfer', () => {
    expect(formatPlan(planTrip({ time: '07:35' }, { tripUpdates }))[0]).toBe(
      'A 07:40 L1 B 07:50 | B 07:50 walk B2 07:53 | B2 08:00 L2 C 08:10',
    );
  });

  it('takes a later trip, step-free, when the new platform is not accessible', () => {
    const plan = planTrip(
      { from: 5000, time: '07:50', stepFree: true },
      { tripUpdates },
    );

    expect(formatPlan(plan)).toEqual(['B 08:30 L2 C 08:40']);
  });
});

describe('refreshing after a platform change', () => {
  function refreshFirstItinerary(query) {
    return refreshItinerary(planTrip(query).itineraries[0].id, { tripUpdates });
  }

  it('shows the new platform', () => {
    expect(
      refreshFirstItinerary({ time: '07:35' }).legs.at(-1).from,
    ).toMatchObject(NEW_PLATFORM);
  });

  it('no longer calls the itinerary step-free', () => {
    expect(
      refreshFirstItinerary({ time: '07:35', stepFree: true }).stepFree,
    ).toBe(false);
  });

  it('adds the walk to a transfer that had none', () => {
    expect(formatItinerary(refreshFirstItinerary({ time: '07:35' }))).toBe(
      'A 07:40 L1 B 07:50 | B 07:50 walk B2 07:53 | B2 08:00 L2 C 08:10',
    );
  });

  it('starts the first walk earlier when it becomes longer', () => {
    expect(
      formatItinerary(refreshFirstItinerary({ from: 4750, time: '07:52' })),
    ).toBe('07:53 walk B2 08:00 | B2 08:00 L2 C 08:10');
  });

  it('returns to the scheduled platform when the change is withdrawn', () => {
    const [{ id }] = planTrip(
      { from: 4750, time: '07:50' },
      { tripUpdates },
    ).itineraries;

    expect(refreshItinerary(id).legs).toMatchObject([
      { to: { stopId: 't:B' } },
      { from: { stopId: 't:B', isPlatformChanged: false } },
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  formatPlan,
  formatTime,
} from '../../../../test/gridPlanner.js';
import { FREQUENT_LINE, TAXI } from './modeFixtures.js';

function listDepartureTimes({ itineraries }) {
  return itineraries
    .map(itinerary => formatTime(itinerary.departAt))
    .sort()
    .join(' ');
}

function listPages(planTrip, options, cursorName) {
  const query = { ...options, groupRuns: false };
  const firstPage = planTrip(query);
  const secondPage = planTrip({ ...query, cursor: firstPage[cursorName] });
  const thirdPage = planTrip({ ...query, cursor: secondPage[cursorName] });
  return [firstPage, secondPage, thirdPage].map(listDepartureTimes);
}

describe('paging', () => {
  const { planTrip } = createGridPlanner(FREQUENT_LINE);

  it('lists each later departure once', () => {
    expect(listPages(planTrip, {}, 'laterCursor')).toEqual([
      '08:00 08:05 08:10 08:15 08:20 08:25',
      '08:30 08:35 08:40 08:45 08:50 08:55',
      '09:00 09:05 09:10 09:15 09:20 09:25',
    ]);
  });

  it('lists each earlier departure once', () => {
    expect(listPages(planTrip, {}, 'earlierCursor')).toEqual([
      '08:00 08:05 08:10 08:15 08:20 08:25',
      '07:30 07:35 07:40 07:45 07:50 07:55',
      '07:00 07:05 07:10 07:15 07:20 07:25',
    ]);
  });

  it('lists each earlier arrival once for arrive-by', () => {
    const planBeforeService = query => planTrip(query, { now: '05:00' });

    expect(
      listPages(planBeforeService, { arriveBy: true }, 'earlierCursor'),
    ).toEqual([
      '07:15 07:20 07:25 07:30 07:35 07:40',
      '06:45 06:50 06:55 07:00 07:05 07:10',
      '06:15 06:20 06:25 06:30 06:35 06:40',
    ]);
  });

  it('has no page after an arrive-by deadline', () => {
    expect(planTrip({ arriveBy: true }).laterCursor).toBeNull();
  });

  it.each(['laterCursor', 'earlierCursor'])(
    "refuses a later departure's %s for arrive-by",
    cursorName => {
      const cursor = planTrip({ time: '09:00' })[cursorName];

      expect(planTrip({ arriveBy: true, cursor })).toEqual({
        failure: 'invalid_cursor',
      });
    },
  );

  it('does not repeat a train that the first page showed for variety', () => {
    const planner = createGridPlanner(
      `${FREQUENT_LINE}\nT1  A 08:47  C 09:06`,
      { routes: { T1: { mode: 'train' } } },
    );

    expect(listPages(planner.planTrip, {}, 'laterCursor')).toEqual([
      '08:00 08:05 08:10 08:15 08:20 08:47',
      '08:25 08:30 08:35 08:40 08:45 08:50',
      '08:55 09:00 09:05 09:10 09:15 09:20',
    ]);
  });

  it('continues past the night', () => {
    const { laterCursor } = planTrip({ time: '09:40' });

    expect(
      formatPlan(planTrip({ time: '09:40', cursor: laterCursor }))[0],
    ).toBe('A 06:00+1 L1 C 06:20+1');
  });

  it('offers a direct taxi on the first page only', () => {
    const planner = createGridPlanner(FREQUENT_LINE, {
      region: { taxi: TAXI },
    });

    const firstPage = planner.planTrip();
    const secondPage = planner.planTrip({ cursor: firstPage.laterCursor });

    expect(formatPlan(firstPage).join()).toContain('taxi');
    expect(formatPlan(secondPage).join()).not.toContain('taxi');
  });
});

describe.each([
  [{}, 'laterCursor', 'earlierCursor'],
  [{}, 'earlierCursor', 'laterCursor'],
  [{ arriveBy: true }, 'earlierCursor', 'laterCursor'],
])('paging back with %o after %s', (query, nextName, previousName) => {
  const planner = createGridPlanner(FREQUENT_LINE, { region: { taxi: TAXI } });
  const planPage = cursor =>
    planner.planTrip({ ...query, cursor }, { now: '05:00' });

  it('returns the first page whole, with its taxi', () => {
    const firstPage = planPage(undefined);

    const secondPage = planPage(firstPage[nextName]);

    expect(formatPlan(firstPage).join()).toContain('taxi');
    expect(planPage(secondPage[previousName])).toEqual(firstPage);
  });

  it('returns the second page whole', () => {
    const secondPage = planPage(planPage(undefined)[nextName]);

    const thirdPage = planPage(secondPage[nextName]);

    expect(planPage(thirdPage[previousName])).toEqual(secondPage);
  });
});

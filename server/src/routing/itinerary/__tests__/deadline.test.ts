import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  formatPlan,
  formatTime,
} from '../../../../test/gridPlanner.js';
import { parseClockTime } from '../../../../test/textTimetable.js';

const { planTrip } = createGridPlanner(`
  L1  A 07:20  C 07:40
  L1  A 07:30  C 07:50
  L1  A 07:40  C 08:00
  L1  A 07:50  C 08:10
`);

function toDate(clockTime) {
  return new Date(parseClockTime(clockTime) * 1000);
}

describe('an arrive-by search', () => {
  it('offers only the trips that have not left', () => {
    expect(
      formatPlan(
        planTrip({ arriveBy: true, groupRuns: false }, { now: '07:30' }),
      ),
    ).toEqual(['A 07:40 L1 C 08:00', 'A 07:30 L1 C 07:50']);
  });

  it('has no earlier page when the earlier trips have left', () => {
    expect(
      planTrip({ arriveBy: true }, { now: '07:30' }).earlierCursor,
    ).toBeNull();
  });

  it('does not offer a walk that had to start before now', () => {
    const plan = planTrip({ to: 1000, arriveBy: true }, { now: '07:55' });

    expect(formatPlan(plan)).toEqual([]);
  });

  it('gives the earliest arrival when no trip can make the deadline', () => {
    const plan = planTrip({ arriveBy: true }, { now: '07:45' });

    expect(formatPlan(plan)).toEqual([]);
    expect(formatTime(plan.earliestArriveAt)).toBe('08:10');
  });

  it('gives the earliest arrival when the deadline has just passed', () => {
    const plan = planTrip({ time: '07:40', arriveBy: true }, { now: '07:45' });

    expect(formatTime(plan.earliestArriveAt)).toBe('08:10');
  });

  it('gives no earliest arrival beside itineraries', () => {
    expect(planTrip({ arriveBy: true }).earliestArriveAt).toBeNull();
  });

  it('offers no trip that leaves before earliestDepartAt', () => {
    const plan = planTrip({
      arriveBy: true,
      earliestDepartAt: toDate('07:35'),
    });

    expect(formatPlan(plan)).toEqual(['A 07:40 L1 C 08:00']);
  });

  it('counts the earliest arrival from earliestDepartAt', () => {
    const plan = planTrip({
      arriveBy: true,
      earliestDepartAt: toDate('07:45'),
    });

    expect(formatTime(plan.earliestArriveAt)).toBe('08:10');
  });

  it('reads the timetable as it was for a deadline more than a day ago', () => {
    const { planner } = createGridPlanner('L1  A 07:40  C 08:00');
    const [{ legs }] = planTrip({ arriveBy: true }).itineraries;

    const plan = planner.planTrip(
      {
        fromLat: legs[0].from.lat,
        fromLon: legs[0].from.lon,
        toLat: legs[0].to.lat,
        toLon: legs[0].to.lon,
        dateTime: toDate('08:00'),
        arriveBy: true,
      },
      { nowSeconds: parseClockTime('08:01') + 86_400 },
    );

    expect(formatPlan(plan)).toEqual(['A 07:40 L1 C 08:00']);
  });
});

describe('a depart-at search', () => {
  it('does not tag a trip that has left', () => {
    const { itineraries } = planTrip(
      { time: '07:20', groupRuns: false },
      { now: '07:35' },
    );

    expect(itineraries.map(({ tags }) => tags)).toEqual([
      [],
      [],
      ['best', 'fastest'],
      [],
    ]);
  });
});

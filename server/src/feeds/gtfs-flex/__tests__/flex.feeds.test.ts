import { describe, expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { getBookingDeadline, getBookingOpening } from '../bookingPeriod.js';
import { getFlexDuration, listFlexSegments } from '../flexSegments.js';
import {
  buildPickup,
  formatInstant,
  listPickupBounds,
  readFeedAtPath,
} from './flexFixture.js';

// Both feeds are in Pacific time, which is UTC-8 on these dates.

describe('Auburn Transit', async () => {
  const feed = await readFeedAtPath(getFeedDataPath('flex/auburn'));
  const segments = feed.trips.flatMap(listFlexSegments);
  const [segment] = segments;

  it('has one segment among the stops of its location group', () => {
    expect(segments).toHaveLength(1);
    expect(segment.pickup.location.stops).toHaveLength(30);
    expect(segment.dropOff.location.stops[0]).toMatchObject({
      id: 'flex:2583236',
      name: 'East Street',
    });
  });

  it('runs from 09:00 to 17:00 on a Wednesday', () => {
    expect(
      listPickupBounds(segment, '2024-03-06', '2024-03-06T00:00Z'),
    ).toEqual(['2024-03-06T17:00Z', '2024-03-07T00:40Z']);
  });

  it('does not run on Sunday', () => {
    expect(
      listPickupBounds(segment, '2024-03-03', '2024-03-01T00:00Z'),
    ).toBeNull();
  });

  it('is booked by phone, with no deadline', () => {
    expect(segment.bookingRule).toMatchObject({
      phone: '530-906-3171',
      url: 'https://www.auburn.ca.gov/584/Auburn-Loop',
    });
    expect(
      getBookingDeadline(buildPickup(segment, '2024-03-06T10:00-08:00')),
    ).toBeNull();
  });

  it('takes its safe duration from stop_times.txt', () => {
    expect(getFlexDuration(segment.trip, 600)).toBe(610);
  });
});

describe('C-TRAN', async () => {
  const feed = await readFeedAtPath(getFeedDataPath('flex/ctran.zip'));
  const segments = feed.trips.flatMap(listFlexSegments);
  const [segment] = segments;

  it('has one segment for each trip, and skips no row', () => {
    expect(segments).toHaveLength(1389);
    expect(feed.skipped).toEqual([]);
  });

  it('offers the weekday segments on a Wednesday', () => {
    const runningSegments = segments.filter(candidate =>
      listPickupBounds(candidate, '2026-03-04', '2026-03-04T00:00Z'),
    );

    expect(runningSegments).toHaveLength(60);
    expect(
      runningSegments.filter(({ pickup }) => pickup.location.kind === 'zone'),
    ).toHaveLength(26);
  });

  it('serves Rose Village from 05:30 to 19:00', () => {
    expect(segment.trip.line.longName).toBe('Rose Village');
    expect(
      listPickupBounds(segment, '2026-03-04', '2026-03-04T00:00Z'),
    ).toEqual(['2026-03-04T13:30Z', '2026-03-05T02:40Z']);
  });

  it('is booked from midnight two days before, until the pickup', () => {
    const pickup = buildPickup(segment, '2026-03-04T10:00-08:00');

    expect(formatInstant(getBookingOpening(pickup))).toBe('2026-03-02T08:00Z');
    expect(formatInstant(getBookingDeadline(pickup))).toBe('2026-03-04T18:00Z');
  });

  it('uses the safe duration, not the mean duration', () => {
    expect(getFlexDuration(segment.trip, 600)).toBe(600);
  });
});

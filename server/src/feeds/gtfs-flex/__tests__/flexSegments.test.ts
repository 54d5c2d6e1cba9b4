import { describe, expect, it } from 'vitest';
import { getFlexDuration } from '../flexSegments.js';
import {
  listPickupBounds,
  readZoneSegments,
  STOP_TIMES_HEADER,
} from './flexFixture.js';

const MONDAY = '2027-03-01';
const A_WEEK_BEFORE = '2027-02-22T00:00Z';

describe('the segments of a flexible trip', () => {
  it('go only to a later row, in stop_sequence order', async () => {
    const segments = await readZoneSegments({
      'stop_times.txt': `${STOP_TIMES_HEADER}
        T,10,zone,08:00:00,18:00:00,2,2,rule
        T,9,zone,08:00:00,18:00:00,2,2,rule`,
    });

    expect(segments).toMatchObject([
      { pickup: { stopSequence: 9 }, dropOff: { stopSequence: 10 } },
    ]);
  });

  it('need two rows for travel inside one zone', async () => {
    const segments = await readZoneSegments({
      'stop_times.txt': `${STOP_TIMES_HEADER}\nT,1,zone,08:00:00,18:00:00,2,2,rule`,
    });

    expect(segments).toEqual([]);
  });

  it('obey pickup_type=1', async () => {
    const segments = await readZoneSegments({
      'stop_times.txt': `${STOP_TIMES_HEADER}
        T,1,zone,08:00:00,18:00:00,1,2,rule
        T,2,zone,08:00:00,18:00:00,1,2,rule`,
    });

    expect(segments).toEqual([]);
  });

  it('take safe_duration_factor times the car time, plus safe_duration_offset', async () => {
    const [{ trip }] = await readZoneSegments();

    expect(getFlexDuration(trip, 600)).toBe(1200);
  });

  it('take the car time when the feed gives no factor or offset', async () => {
    const [{ trip }] = await readZoneSegments({
      'trips.txt': 'route_id,service_id,trip_id\nZ,weekdays,T',
    });

    expect(getFlexDuration(trip, 600)).toBe(600);
  });
});

describe('findPickupWindow', () => {
  it('keeps the pickup and the drop-off inside their own windows', async () => {
    const [segment] = await readZoneSegments({
      'stop_times.txt': `${STOP_TIMES_HEADER}
        T,1,zone,08:00:00,12:00:00,2,1,rule
        T,2,zone,09:00:00,18:00:00,1,2,`,
    });

    expect(listPickupBounds(segment, MONDAY, A_WEEK_BEFORE)).toEqual([
      '2027-03-01T08:40Z',
      '2027-03-01T12:00Z',
    ]);
  });

  it('times a pickup to reach a timetabled stop', async () => {
    const [segment] = await readZoneSegments({
      'stop_times.txt': `${STOP_TIMES_HEADER},stop_id,arrival_time,departure_time
        T,1,zone,07:00:00,07:45:00,2,1,rule,,,
        T,2,,,,1,0,,station,07:45:00,07:45:00`,
    });

    expect(listPickupBounds(segment, MONDAY, A_WEEK_BEFORE)).toEqual([
      '2027-03-01T07:25Z',
      '2027-03-01T07:25Z',
    ]);
  });

  it('counts the notice from the present time', async () => {
    const [segment] = await readZoneSegments();

    expect(listPickupBounds(segment, MONDAY, '2027-03-01T10:00Z')).toEqual([
      '2027-03-01T10:30Z',
      '2027-03-01T17:40Z',
    ]);
  });

  it('is null when the notice runs past the last pickup', async () => {
    const [segment] = await readZoneSegments();

    expect(listPickupBounds(segment, MONDAY, '2027-03-01T17:11Z')).toBeNull();
  });

  it('is null on a day without service', async () => {
    const [segment] = await readZoneSegments();

    expect(listPickupBounds(segment, '2027-02-28', A_WEEK_BEFORE)).toBeNull();
  });
});

import { describe, expect, it } from 'vitest';
import { readTestFeed } from '../../../../test/gtfsFiles.js';

const HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

async function readFirstTrip(stopTimes) {
  const feed = await readTestFeed({ 'stop_times.txt': stopTimes });
  return feed.listStopTimes(feed.trips[0]);
}

describe('stop_times.txt', () => {
  it('sorts rows numerically and keeps stop_sequence', async () => {
    const stopTimes = await readFirstTrip(`${HEADER}
      T1,08:20:00,08:20:00,C,100
      T1,08:00:00,08:00:00,A,1
      T1,08:10:00,08:10:00,B,23`);

    expect(
      stopTimes.map(({ stop, stopSequence }) => `${stop.id} ${stopSequence}`),
    ).toEqual(['A 1', 'B 23', 'C 100']);
  });

  it('interpolates a blank time by the distance between stops', async () => {
    const stopTimes = await readFirstTrip(`${HEADER}
      T1,08:00:00,08:00:00,A,1
      T1,,,B,2
      T1,08:20:00,08:20:00,C,3`);

    expect(stopTimes[1].departureSeconds).toBe(8 * 3600 + 5 * 60);
  });

  it('interpolates by shape_dist_traveled where it is given', async () => {
    const stopTimes = await readFirstTrip(`${HEADER},shape_dist_traveled
      T1,08:00:00,08:00:00,A,1,0
      T1,,,B,2,7.5
      T1,08:20:00,08:20:00,C,3,10`);

    expect(stopTimes[1].departureSeconds).toBe(8 * 3600 + 15 * 60);
  });

  it('takes a blank arrival_time from departure_time', async () => {
    const stopTimes = await readFirstTrip(`${HEADER}
      T1,,08:00:00,A,1
      T1,08:20:00,,C,2`);

    expect(stopTimes[0].arrivalSeconds).toBe(8 * 3600);
  });

  it('skips and reports the rows that refer to nothing', async () => {
    const feed = await readTestFeed({
      'stop_times.txt': `${HEADER}
        T1,08:00:00,08:00:00,A,1
        T1,08:05:00,08:05:00,X,2
        T1,08:10:00,08:10:00,B,3
        T9,08:00:00,08:00:00,A,1`,
    });

    expect(feed.report.skipped).toEqual([
      {
        fileName: 'stop_times.txt',
        reason: 'unknown or skipped stop_id',
        count: 1,
        firstLineNumbers: [3],
      },
      {
        fileName: 'stop_times.txt',
        reason: 'unknown or skipped trip_id',
        count: 1,
        firstLineNumbers: [5],
      },
    ]);
  });

  it('skips and reports a trip whose times decrease', async () => {
    const feed = await readTestFeed({
      'trips.txt': 'route_id,service_id,trip_id\nL1,S,T1\nL1,S,T2',
      'stop_times.txt': `${HEADER}
        T1,08:00:00,08:00:00,A,1
        T1,08:10:00,08:10:00,B,2
        T2,09:00:00,09:00:00,A,1
        T2,08:50:00,08:50:00,B,2`,
    });

    expect(feed.report.skipped).toEqual([
      {
        fileName: 'trips.txt',
        reason: 'stop times decrease',
        count: 1,
        firstLineNumbers: [3],
      },
    ]);
  });

  it('hands over the rows with a pickup window, outside the timetable', async () => {
    const feed = await readTestFeed({
      'stop_times.txt': `${HEADER},location_id,start_pickup_drop_off_window
        T1,,,,1,zone,07:00:00
        T1,07:45:00,07:45:00,A,2,,`,
    });

    expect(feed.trips).toEqual([]);
    expect(feed.flexTrips[0].rows.map(row => row.get('location_id'))).toEqual([
      'zone',
    ]);
    expect(feed.flexTrips[0].fixedStopTimes.map(({ stop }) => stop.id)).toEqual(
      ['A'],
    );
  });
});

it('merges consecutive rows for one stop into one call', async () => {
  const feed = await readTestFeed({
    'stop_times.txt': `
      trip_id,arrival_time,departure_time,stop_id,stop_sequence
      T1,08:00:00,08:00:00,A,1
      T1,08:10:00,08:10:00,B,2
      T1,08:12:00,08:12:00,B,3
      T1,08:20:00,08:20:00,C,4`,
  });

  expect(feed.listStopTimes(feed.trips[0])).toMatchObject([
    { stop: { id: 'A' } },
    { stop: { id: 'B' }, arrivalSeconds: 29_400, departureSeconds: 29_520 },
    { stop: { id: 'C' } },
  ]);
});

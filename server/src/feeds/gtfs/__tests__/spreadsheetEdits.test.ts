import { expect, it } from 'vitest';
import { readTestFeed } from '../../../../test/gtfsFiles.js';

const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';

it('reads a weekday written as 1.0', async () => {
  const feed = await readTestFeed({
    'calendar.txt': `${CALENDAR_HEADER}\nS,1.0,0.0,0,0,0,0,,20270101,20271231`,
  });

  expect(feed.services.get('S').weekdays.map(Number)).toEqual([
    1, 0, 0, 0, 0, 0, 0,
  ]);
});

it('reads a wheelchair_boarding written as 2.0', async () => {
  const feed = await readTestFeed({
    'stops.txt': `
      stop_id,stop_name,stop_lat,stop_lon,wheelchair_boarding
      A,Gare,45.70,5.90,2.0
      B,Mairie,45.71,5.90,`,
  });

  expect(feed.stops.get('A').wheelchairBoarding).toBe('no');
});

it.each([
  [
    'S,1,1,1,1,1,1,1,01/01/2027,31/12/2027',
    'start_date or end_date is not YYYYMMDD',
  ],
  ['S,VRAI,1,1,1,1,1,1,20270101,20271231', 'a weekday is not 0 or 1'],
])('refuses a calendar whose only row is %s', async (row, expectedReason) => {
  await expect(
    readTestFeed({
      'calendar.txt': `${CALENDAR_HEADER}\n${row}`,
      'calendar_dates.txt': 'service_id,date,exception_type\nS,20270714,1',
    }),
  ).rejects.toThrow(`calendar.txt line 2: ${expectedReason}`);
});

it('refuses exceptions whose dates were all reformatted', async () => {
  await expect(
    readTestFeed({
      'calendar_dates.txt': 'service_id,date,exception_type\nS,01/05/2027,2',
    }),
  ).rejects.toThrow('calendar_dates.txt line 2: date is not YYYYMMDD');
});

it('does not run the template of a trip whose frequencies are all invalid', async () => {
  await expect(
    readTestFeed({
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs\nT1,6:00 AM,9:00 PM,600',
    }),
  ).rejects.toThrow(
    'no usable trip: frequencies.txt line 2: invalid start_time or end_time',
  );
});

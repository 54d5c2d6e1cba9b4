import { expect, it } from 'vitest';
import { createFakeClock } from '../../../../test/fakeClock.js';
import { createTestClient } from '../../../../test/testClient.js';
import { parseTimetable } from '../../../../test/textTimetable.js';
import {
  createDatedService,
  parseServiceDay,
} from '../../../model/serviceDay.js';
import { EMPTY_OVERLAY } from '../../../routing/transit/realtime/buildOverlay.js';
import { createScheduleService } from '../../../runtime/scheduleService.js';
import { createStopService } from '../../../runtime/stopService.js';
import { createSchedulesRouter } from '../routes.js';

const TWO_LINES = `
  L1  A 08:00  B 08:10  C 08:20
  L1  A 08:30  B 08:42  C 08:50
  L2  B 09:00  D 09:10
`;

const timeZone = 'Europe/Paris';

function fetchBody(path, text = TWO_LINES, options = {}) {
  return fetchTimetableBody(
    path,
    parseTimetable(text, { timeZone, ...options }),
  );
}

async function fetchTimetableBody(path, timetable) {
  const stopService = createStopService({
    timetable,
    carpoolStops: [],
    timeZone,
    territory: { findMunicipalityName: () => null },
    clock: createFakeClock('2027-02-28T23:30:00Z'),
    getOverlay: () => EMPTY_OVERLAY,
    isRealtimeUnavailable: () => false,
  });
  const service = createScheduleService(timetable, timeZone, stopService);
  const client = createTestClient(createSchedulesRouter(() => service));

  return (await client.get(`/schedules${path}`)).body;
}

it("lists a stop's trips once for all days", async () => {
  const { content } = await fetchBody('/stops/t:B');

  expect(content.patterns[0]).toMatchObject({
    lineId: 't:L1',
    calls: [{ stopId: 't:B', position: 1, headsign: 'C' }],
    tripIds: ['t:L1-1', 't:L1-2'],
    startIntervalSeconds: [28_800, 1800],
    timings: [[600], [720]],
    timingIndexes: [0, 1],
  });
});

it("covers the region's today and 7 more days, with the day before for its night trips", async () => {
  const { calendar } = await fetchBody('/stops/t:B');

  expect(calendar).toMatchObject({
    firstDate: '2027-03-01',
    endAt: '2027-03-08T23:00:00.000Z',
  });
  expect(calendar.days[0].date).toBe('2027-02-28');
});

it('starts the day on which clocks go forward at noon minus 12 hours', async () => {
  const { calendar } = await fetchBody('/stops/t:B?date=2027-03-28');

  expect(calendar.days[1].startAt).toBe('2027-03-27T22:00:00.000Z');
});

it('ends with the feed', async () => {
  const { calendar } = await fetchBody('/stops/t:B?date=2027-12-30');

  expect(calendar.endAt).toBe('2027-12-31T23:00:00.000Z');
});

it('names the services that run on each day', async () => {
  const service = createDatedService([parseServiceDay('2027-03-01')]);

  const { calendar } = await fetchBody('/stops/t:B', TWO_LINES, {
    trips: { 'L2-1': { service } },
  });

  expect(calendar.days.slice(0, 3).map(day => day.serviceIndexes)).toEqual([
    [0],
    [0, 1],
    [0],
  ]);
});

it('sends only the calendar on a later day with the same trips', async () => {
  const { version } = await fetchBody('/stops/t:B');

  expect(
    await fetchBody(`/stops/t:B?date=2027-03-04&version=${version}`),
  ).toMatchObject({ content: null, calendar: { firstDate: '2027-03-04' } });
});

it('sends the trips again once a time has changed', async () => {
  const { version } = await fetchBody('/stops/t:B');

  const { content } = await fetchBody(
    `/stops/t:B?version=${version}`,
    TWO_LINES.replace('08:42', '08:43'),
  );

  expect(content.patterns[0].timings).toEqual([[600], [780]]);
});

it("names the other lines' destinations that a line's schedule omits", async () => {
  const { content } = await fetchBody('/lines/t:L1');

  expect(content.stops.find(({ stop }) => stop.id === 't:B')).toMatchObject({
    omittedDestinations: [{ lineId: 't:L2', headsign: 'D' }],
  });
});

it('refuses an unknown line', async () => {
  expect(await fetchBody('/lines/t:L9')).toMatchObject({
    status: 404,
    code: 'line_not_found',
  });
});

it('lists every stop with the ids of its lines', async () => {
  const { content } = await fetchBody('/directory');

  expect(content.stops).toContainEqual(
    expect.objectContaining({ name: 'B', lineIds: ['t:L1', 't:L2'] }),
  );
});

it('tells a tram stop from a train station in the directory', async () => {
  const timetable = parseTimetable('T1  A 08:00  B 08:10', { timeZone });
  timetable.routes[0].routeType = 0;
  timetable.routes[0].line.mode = 'train';
  timetable.stopGroups[0].kind = 'train';

  const { content } = await fetchTimetableBody('/directory', timetable);

  expect(content.stops[0].railCategory).toBe('tramStop');
});

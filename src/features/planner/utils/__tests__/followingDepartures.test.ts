import { buildBusItinerary } from '../../../../../dev/fixtures/itineraries';
import { buildDeparture } from '../../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import type { Schemas } from '../../../../api/types';
import { formatClockTime } from '../../../../utils/dateFormat';
import { listFollowingDepartureTimes } from '../followingDepartures';

const leg = buildBusItinerary().legs[1];

function buildLineDeparture(
  time: string,
  overrides: Partial<Schemas['Departure']> = {},
) {
  return buildDeparture(1, 'Plage du Bourget', time, overrides);
}

function listTimes(departures: Schemas['Departure'][]) {
  return listFollowingDepartureTimes(
    leg,
    departures,
    FIXTURE_NOW.getTime(),
    FIXTURE_NOW,
  ).map(formatClockTime);
}

it('lists the two departures after the leg', () => {
  expect(
    listTimes(
      ['08:15', '08:30', '08:40', '08:50'].map(time =>
        buildLineDeparture(time),
      ),
    ),
  ).toEqual(['08:30', '08:40']);
});

it.each([
  { tripId: 'bus:1:08:20' },
  { cancelled: true },
  { headsign: 'Pont Rouge' },
  { lineId: 'bus:2' },
])('omits a departure with %j', overrides => {
  expect(listTimes([buildLineDeparture('08:30', overrides)])).toEqual([]);
});

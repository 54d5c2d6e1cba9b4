import { getOrCreate } from '../src/utils/collections.js';
import {
  parseGtfsTime,
  parseServiceDay,
  SECONDS_PER_DAY,
} from '../src/model/serviceDay.js';
import { compileTimetable } from '../src/routing/transit/timetable/compileTimetable.js';

export const TEST_FEED_ID = 't';
/** A Monday. */
export const TEST_SERVICE_DAY = parseServiceDay('2027-03-01');

const AGENCY = { id: 'agency', name: 'Test Transit', url: null, phone: null };
const DAILY_SERVICE = {
  startDay: parseServiceDay('2027-01-01'),
  endDay: parseServiceDay('2027-12-31'),
  weekdays: Array(7).fill(true),
  exceptions: new Map(),
};

/** Epoch seconds of a UTC time on TEST_SERVICE_DAY. "32:00" is 08:00 on the next day. */
export function parseClockTime(text) {
  return TEST_SERVICE_DAY * SECONDS_PER_DAY + parseGtfsTime(text);
}

/** "08:00" on TEST_SERVICE_DAY, "08:00+1" on the next day; seconds only if there are any. */
export function formatClockTime(epochSeconds) {
  const time = new Date(epochSeconds * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/:00$/, '');
  const dayOffset =
    Math.floor(epochSeconds / SECONDS_PER_DAY) - TEST_SERVICE_DAY;
  return dayOffset === 0
    ? time
    : `${time}${dayOffset > 0 ? '+' : ''}${dayOffset}`;
}

function createStop(id, index, overrides) {
  return {
    id,
    name: id,
    lat: 45.7 + index * 0.01,
    lon: 5.9,
    isStation: false,
    station: null,
    platformCode: null,
    wheelchairBoarding: 'unknown',
    ...overrides,
  };
}

function createRoute(id, overrides) {
  return {
    id,
    agency: AGENCY,
    shortName: id,
    longName: '',
    routeType: 3,
    mode: 'bus',
    color: '',
    textColor: '',
    url: null,
    ...overrides,
  };
}

function createTrip(id, route, overrides) {
  return {
    id,
    route,
    service: DAILY_SERVICE,
    headsign: '',
    directionId: 0,
    shapeId: '',
    blockId: '',
    wheelchairAccessible: 'unknown',
    frequencies: [],
    ...overrides,
  };
}

function createStopTime(stop, position, timeText, overrides) {
  const [arrivalText, departureText = arrivalText] = timeText.split('-');
  return {
    stop,
    stopSequence: position + 1,
    arrivalSeconds: parseGtfsTime(arrivalText),
    departureSeconds: parseGtfsTime(departureText),
    headsign: '',
    pickupType: 0,
    dropOffType: 0,
    bookingRuleId: '',
    ...overrides,
  };
}

function createTransfer({ from, to, ...overrides }) {
  const blankEnd = { stopId: '', routeId: '', tripId: '' };
  return {
    from: { ...blankEnd, ...from },
    to: { ...blankEnd, ...to },
    minTransferSeconds: 0,
    ...overrides,
  };
}

/**
 * Compiles a timetable written as one trip a line, such as `L1  A 08:00  B 08:10-08:12  C 08:20`.
 * Trips run daily in 2027 and are numbered by route: L1-1, L1-2. `options.stops`, `routes`, `trips`
 * and `stopTimes` (keyed "L1-1 A") override fields of the GTFS records.
 */
export function parseTimetable(text, options = {}) {
  const stops = new Map();
  const routes = new Map();
  const stopTimesByTrip = new Map();

  for (const line of text.trim().split('\n')) {
    const [routeId] = line.trim().split(/\s+/);
    const route = getOrCreate(routes, routeId, () =>
      createRoute(routeId, options.routes?.[routeId]),
    );
    const tripNumber =
      [...stopTimesByTrip.keys()].filter(trip => trip.route === route).length +
      1;
    const tripId = `${routeId}-${tripNumber}`;

    const stopTimes = [...line.matchAll(/(\S+)\s+(\d+:[\d:-]+)/g)].map(
      ([, stopId, timeText], position) => {
        const stop = getOrCreate(stops, stopId, () =>
          createStop(stopId, stops.size, options.stops?.[stopId]),
        );
        return createStopTime(
          stop,
          position,
          timeText,
          options.stopTimes?.[`${tripId} ${stopId}`],
        );
      },
    );
    stopTimesByTrip.set(
      createTrip(tripId, route, options.trips?.[tripId]),
      stopTimes,
    );
  }

  for (const [stopId, overrides] of Object.entries(options.stops ?? {})) {
    getOrCreate(stops, stopId, () => createStop(stopId, stops.size, overrides));
  }

  const gtfs = {
    stops,
    timeZone: options.timeZone ?? 'UTC',
    trips: [...stopTimesByTrip.keys()],
    listStopTimes: trip => stopTimesByTrip.get(trip),
    shapes: new Map(),
    transfers: (options.transfers ?? []).map(createTransfer),
  };
  return compileTimetable([{ id: TEST_FEED_ID, gtfs }], {
    isInServiceArea: options.isInServiceArea ?? (() => true),
  });
}

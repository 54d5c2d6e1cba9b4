import { buildBikeStation } from '../../../../test/bikeStationFixture.js';
import { buildBand, toCoordinate } from '../../../../test/gridPlanner.js';
import {
  formatClockTime,
  parseClockTime,
  TEST_FEED_ID,
  TEST_SERVICE_DAY,
} from '../../../../test/textTimetable.js';
import {
  createDatedService,
  parseGtfsTime,
} from '../../../model/serviceDay.js';

/** A timetable that is of no use for an eastbound trip. */
export const WESTBOUND_LINE = 'W  D 08:00  C 08:10';

export const TAXI = {
  name: 'Lake Taxi',
  phone: '+33 4 00 00 00 01',
  baseCents: 300,
  centsPerKm: 200,
  pickupDelayMin: 10,
};

export const SINGLE_TICKET_REGION = {
  transitFeeds: [{ id: TEST_FEED_ID, fare: { productId: 'single' } }],
  products: [{ id: 'single', priceCents: 150, validityMin: 60 }],
};

export function buildStation(name, position, overrides = {}) {
  return buildBikeStation({
    id: `bikes:${name}`,
    name,
    ...toCoordinate(position),
    ...overrides,
  });
}

export function buildCar(returnConstraint, position, overrides = {}) {
  return {
    ...buildStation('Car', position),
    id: 'cars:1',
    feedId: 'cars',
    returnConstraint,
    stationName: 'Depot',
    rangeMeters: null,
    ...overrides,
  };
}

export function buildBookingRule(overrides = {}) {
  return {
    minNoticeSeconds: null,
    maxNoticeSeconds: null,
    opening: null,
    closing: null,
    noticeService: null,
    phone: '+33 4 00 00 00 02',
    url: 'https://booking.example.org/',
    message: null,
    ...overrides,
  };
}

/** Line Z serves a zone that contains stops A and B from 07:00 to 10:00. Every leg takes 15 min. */
export function buildZoneFeed({
  rule = buildBookingRule(),
  ...tripOverrides
} = {}) {
  const row = {
    location: { kind: 'zone', geometry: buildBand(-100, 5100) },
    windowStartSeconds: parseGtfsTime('07:00'),
    windowEndSeconds: parseGtfsTime('10:00'),
    pickupRule: rule,
    dropOffRule: rule,
  };
  const trip = {
    id: 't:Z-1',
    feedId: TEST_FEED_ID,
    timeZone: 'UTC',
    line: { id: 't:Z', shortName: 'Z', mode: 'ondemand' },
    agency: { name: 'Test Transit', url: null, phone: null },
    service: createDatedService([TEST_SERVICE_DAY]),
    wheelchairAccessible: 'unknown',
    safeDurationFactor: 0,
    safeDurationOffsetSeconds: 900,
    stopTimes: [
      { ...row, stopSequence: 1, canPickUp: true, canDropOff: false },
      { ...row, stopSequence: 2, canPickUp: false, canDropOff: true },
    ],
    ...tripOverrides,
  };

  return { id: TEST_FEED_ID, trips: [trip], bookingRules: new Map() };
}

export function buildCancellation(tripId) {
  return { trip: { tripId, scheduleRelationship: 'CANCELED' } };
}

export function buildSkippedStopUpdate(tripId, stopId) {
  return {
    trip: { tripId },
    stopTimeUpdate: [{ stopId, scheduleRelationship: 'SKIPPED' }],
  };
}

/** A way through `positions`. Ways that share a position are connected there. */
export function buildWay(highway, positions) {
  const nodes = positions.map(([east, north]) => ({
    id: 1e9 + east * 1e5 + north,
    ...toCoordinate([east, north]),
  }));
  return { tags: { highway }, nodes };
}

/** A bus from A to C every 5 min from 06:00 to 09:55, which takes 20 min. */
export const FREQUENT_LINE = Array.from({ length: 48 }, (_, tripIndex) => {
  const departureSeconds = parseClockTime('06:00') + tripIndex * 300;
  return `L1  A ${formatClockTime(departureSeconds)}  C ${formatClockTime(departureSeconds + 1200)}`;
}).join('\n');

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  parseClockTime,
  parseTimetable,
  TEST_SERVICE_DAY,
} from '../../../../../test/textTimetable.js';
import { applyTripUpdates } from '../../../../../test/tripUpdateFixtures.js';
import { createDatedService } from '../../../../model/serviceDay.js';
import { findParetoJourneys, formatCriteria } from './exhaustiveSearch.js';
import { searchTimetable } from './searchFixtures.js';

const STOP_IDS = [...'ABCDEFGHIJ'];
const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 500 };

const stopId = fc.constantFrom(...STOP_IDS);
const walks = fc.dictionary(stopId, fc.nat(6), { minKeys: 1, maxKeys: 2 });
const hop = fc.record({
  travelMinutes: fc.nat(12),
  dwellMinutes: fc.nat(2),
  isSkipped: fc.nat(15).map(value => value === 7),
});
const trip = fc.record({
  start: fc.integer({ min: 480, max: 600 }),
  delay: fc.nat(10),
  hops: fc.array(hop, { minLength: 5, maxLength: 5 }),
});
const line = fc.record({
  stopIds: fc.array(stopId, { minLength: 2, maxLength: 5 }),
  trips: fc.array(trip, { minLength: 2, maxLength: 6 }),
});
const scenarios = fc.record({
  lines: fc.array(line, { minLength: 4, maxLength: 7 }),
  footpaths: fc.dictionary(
    fc.tuple(stopId, stopId).map(pair => pair.join(' ')),
    fc.nat(8),
  ),
  accesses: walks,
  egresses: walks,
  slack: fc.nat(3),
  maxBoardingCount: fc.integer({ min: 1, max: 5 }),
  windowStart: fc.integer({ min: 470, max: 560 }),
  windowMinutes: fc.integer({ min: 30, max: 120 }),
});

/** Each trip with its calls as they really happen, delay included. */
function listTrips({ lines }) {
  return lines.flatMap(({ stopIds, trips }, lineIndex) =>
    trips.map(({ start, delay, hops }, tripIndex) => {
      let departure = start + delay;
      const calls = stopIds.map((id, position) => {
        const arrival = departure + hops[position].travelMinutes;
        departure = arrival + hops[position].dwellMinutes;
        return {
          stopId: id,
          arrival,
          departure,
          isSkipped: hops[position].isSkipped,
        };
      });
      return {
        routeId: `L${lineIndex}`,
        tripId: `L${lineIndex}-${tripIndex + 1}`,
        delay,
        calls,
      };
    }),
  );
}

function formatMinutes(minutes) {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function formatTrip({ routeId, delay, calls }) {
  const formatCall = call =>
    `${call.stopId} ${formatMinutes(call.arrival - delay)}-${formatMinutes(call.departure - delay)}`;
  return [routeId, ...calls.map(formatCall)].join('  ');
}

function buildTripUpdate({ tripId, delay, calls }) {
  const stopTimeUpdate = calls.flatMap((call, position) =>
    call.isSkipped
      ? { stopSequence: position + 1, scheduleRelationship: 'SKIPPED' }
      : [],
  );
  return { trip: { tripId }, delay: delay * 60, stopTimeUpdate };
}

function keepServedStops(minutesByKey, trips) {
  const servedIds = new Set(
    trips.flatMap(({ calls }) => calls.map(call => call.stopId)),
  );
  return Object.fromEntries(
    Object.entries(minutesByKey).filter(([key]) =>
      key.split(' ').every(id => servedIds.has(id)),
    ),
  );
}

function findRouterJourneys(scenario, isArriveBy, walkWeight) {
  const trips = listTrips(scenario);
  const service = createDatedService([TEST_SERVICE_DAY]);
  const timetable = parseTimetable(trips.map(formatTrip).join('\n'), {
    trips: Object.fromEntries(trips.map(({ tripId }) => [tripId, { service }])),
  });
  const { windowStart, windowMinutes } = scenario;

  const { journeys } = searchTimetable(timetable, {
    from: keepServedStops(scenario.accesses, trips),
    to: keepServedStops(scenario.egresses, trips),
    footpaths: keepServedStops(scenario.footpaths, trips),
    ...(isArriveBy
      ? { arriveBy: formatMinutes(windowStart + windowMinutes - 1) }
      : { departAt: formatMinutes(windowStart) }),
    windowSeconds: windowMinutes * 60,
    transferSlackSeconds: scenario.slack * 60,
    maxBoardingCount: scenario.maxBoardingCount,
    overlay: applyTripUpdates(timetable, trips.map(buildTripUpdate)).overlay,
    walkWeight,
  });

  const toMinutes = seconds => (seconds - parseClockTime('00:00')) / 60;
  return journeys
    .map(journey =>
      formatCriteria({
        departure: toMinutes(journey.departureSeconds),
        arrival: toMinutes(journey.arrivalSeconds),
        boardingCount: journey.legs.length,
      }),
    )
    .sort();
}

function findExpectedJourneys(scenario, isArriveBy) {
  const isInWindow = minutes =>
    minutes >= scenario.windowStart &&
    minutes < scenario.windowStart + scenario.windowMinutes;

  return findParetoJourneys({
    ...scenario,
    trips: listTrips(scenario).map(({ calls }) => calls),
  })
    .filter(journey =>
      isInWindow(isArriveBy ? journey.arrival : journey.departure),
    )
    .map(formatCriteria)
    .sort();
}

describe.each([false, true])(
  'on random timetables with isArriveBy %s',
  isArriveBy => {
    it('finds exactly the Pareto set of an exhaustive search', () => {
      const property = fc.property(scenarios, scenario => {
        expect(findRouterJourneys(scenario, isArriveBy, 1)).toEqual(
          findExpectedJourneys(scenario, isArriveBy),
        );
      });

      fc.assert(property, PROPERTY_OPTIONS);
    });

    it('loses none of that set when walking is weighted', () => {
      const property = fc.property(scenarios, scenario => {
        expect(findRouterJourneys(scenario, isArriveBy, 2)).toEqual(
          expect.arrayContaining(findExpectedJourneys(scenario, isArriveBy)),
        );
      });

      fc.assert(property, PROPERTY_OPTIONS);
    });
  },
);

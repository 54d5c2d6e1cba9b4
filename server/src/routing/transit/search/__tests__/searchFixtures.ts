import {
  formatClockTime,
  parseClockTime,
} from '../../../../../test/textTimetable.js';
import { EMPTY_OVERLAY } from '../../realtime/buildOverlay.js';
import { getTripRun } from '../../timetable/tripRun.js';
import { buildTransfers } from '../../transfers/buildTransfers.js';
import { createTransitRouter } from '../transitRouter.js';

function getStopIndex(timetable, stopId) {
  return timetable.stopIndexById.get(`t:${stopId}`);
}

/** `stops` is a stop id, or the minutes of walking by stop id. */
function listAccesses(timetable, stops, walkWeight, window) {
  return Object.entries(typeof stops === 'string' ? { [stops]: 0 } : stops).map(
    ([stopId, minutes]) => ({
      stopIndex: getStopIndex(timetable, stopId),
      durationSeconds: minutes * 60,
      costSeconds: minutes * 60 * walkWeight,
      window: window && {
        earliestStartSeconds: parseClockTime(window[0]),
        latestStartSeconds: parseClockTime(window[1]),
      },
    }),
  );
}

/** `minutesByPair` has keys such as "B C". */
function listFootpaths(timetable, minutesByPair) {
  return Object.entries(minutesByPair).map(([pair, minutes]) => {
    const [fromStopIndex, toStopIndex] = pair
      .split(' ')
      .map(stopId => getStopIndex(timetable, stopId));
    return {
      fromStopIndex,
      toStopIndex,
      durationSeconds: minutes * 60,
      distanceMeters: minutes * 80,
    };
  });
}

export function createTestRouter(
  timetable,
  { footpaths = {}, stepFreeFootpaths = footpaths } = {},
) {
  const transfers = buildTransfers(timetable, {
    walk: listFootpaths(timetable, footpaths),
    stepFree: listFootpaths(timetable, stepFreeFootpaths),
  });
  return createTransitRouter(timetable, transfers);
}

export function searchTimetable(timetable, options) {
  const {
    from,
    to,
    departAt,
    arriveBy,
    accessWindow,
    egressWindow,
    walkWeight = 2,
    router = createTestRouter(timetable, options),
    ...query
  } = options;

  return router.findJourneys({
    accesses: listAccesses(timetable, from, walkWeight, accessWindow),
    egresses: listAccesses(timetable, to, walkWeight, egressWindow),
    timeSeconds: parseClockTime(arriveBy ?? departAt),
    isArriveBy: arriveBy !== undefined,
    windowSeconds: 3600,
    transferSlackSeconds: 120,
    maxBoardingCount: 5,
    modes: ['bus', 'train', 'ondemand', 'carpool'],
    isStepFree: false,
    overlay: EMPTY_OVERLAY,
    ...query,
  });
}

export function formatJourney(timetable, journey, overlay = EMPTY_OVERLAY) {
  const legs = journey.legs.map(leg => [
    timetable.stops[leg.fromStopIndex].name,
    formatClockTime(leg.departureSeconds),
    getTripRun({ timetable, overlay }, leg.tripIndex, leg.serviceDay).route.line
      .shortName,
    timetable.stops[leg.toStopIndex].name,
    formatClockTime(leg.arrivalSeconds),
  ]);
  return legs.map(parts => parts.join(' ')).join(' | ');
}

/** The journeys in the window, each as "A 08:00 L1 B 08:10 | B 08:25 L2 C 08:34". */
export function listJourneys(timetable, options) {
  return searchTimetable(timetable, options).journeys.map(journey =>
    formatJourney(timetable, journey, options.overlay),
  );
}

/** For describe.each: two queries whose windows cover journeys between 08:00 and 09:00. */
export const BOTH_DIRECTIONS = [{ departAt: '08:00' }, { arriveBy: '09:00' }];

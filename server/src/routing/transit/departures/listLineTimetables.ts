import { DateTime } from 'luxon';
import { formatServiceDay } from '../../../model/serviceDay.js';
import { sortBy } from '../../../utils/aggregates.js';
import { groupBy } from '../../../utils/collections.js';
import { formatInstant } from '../../../model/instant.js';
import type {
  LineTimetable,
  TimetableDirection,
} from '../../../model/transit.js';
import { splitAtClosures } from '../realtime/closures.js';
import type { TransitData } from '../realtime/types.js';
import { compareLines } from '../../../feeds/gtfs/lines.js';
import { listDayRuns } from '../timetable/listRuns.js';
import type { Run } from '../timetable/run.js';
import { createDepartureTime } from './callDeparture.js';
import { getDepartureIndex } from './departureIndex.js';
import {
  type BoardingCall,
  getDisplayedDeparture,
  listBoardingCalls,
  toHeadwayMinutes,
} from './stopCalls.js';

interface DayCall {
  call: BoardingCall;
  run: Run;
  scheduledSeconds: number;
}

function findMostFrequentHeadsign(dayCalls: DayCall[]): string {
  const groups = [...groupBy(dayCalls, ({ call }) => call.headsign)];
  const [[headsign]] = sortBy(groups, ([, calls]) => -calls.length);
  return headsign;
}

function createDirection(dayCalls: DayCall[]): TimetableDirection {
  const direction: TimetableDirection = {
    headsign: findMostFrequentHeadsign(dayCalls),
    departures: [],
    headwayPeriods: [],
  };

  for (const { call, run, scheduledSeconds } of dayCalls) {
    const { headway } = run;
    if (!headway) {
      direction.departures.push(createDepartureTime(call, run));
    } else if (!run.isSkipped(call.position)) {
      direction.headwayPeriods.push({
        startAt: formatInstant(scheduledSeconds),
        endAt: formatInstant(scheduledSeconds + headway.periodSeconds),
        headwayMin: toHeadwayMinutes(headway.seconds),
      });
    }
  }

  return direction;
}

/** Grouped by direction_id, or by headsign in a feed without it. Each has its own headsign. */
function listDirections(dayCalls: DayCall[]): TimetableDirection[] {
  const getDirectionKey = ({ call }: DayCall): number | string =>
    call.pattern.directionId ?? call.headsign;
  const headsignByKey = new Map(
    [...groupBy(dayCalls, getDirectionKey)].map(([key, calls]) => [
      key,
      findMostFrequentHeadsign(calls),
    ]),
  );
  const callsByHeadsign = groupBy(dayCalls, dayCall =>
    headsignByKey.get(getDirectionKey(dayCall)),
  );

  return [...callsByHeadsign.values()]
    .map(createDirection)
    .sort((first, second) => first.headsign.localeCompare(second.headsign));
}

function listDayCalls(
  data: TransitData,
  calls: BoardingCall[],
  serviceDay: number,
): DayCall[] {
  return calls.flatMap(call =>
    listDayRuns(data, call.patternIndex, serviceDay)
      .flatMap(splitAtClosures)
      .map(run => ({
        call,
        run,
        scheduledSeconds: run.getScheduledDeparture(call.position),
      })),
  );
}

function isLeavingFrom({ call, run }: DayCall, fromSeconds: number): boolean {
  const { headway } = run;
  const firstSeconds = getDisplayedDeparture(run, call.position);

  return headway
    ? firstSeconds + headway.periodSeconds > fromSeconds
    : firstSeconds >= fromSeconds;
}

/**
 * All departures of a stop group on one service day, by line and direction, with those of earlier
 * service days that leave after its calendar date has begun.
 */
export function listLineTimetables(
  data: TransitData,
  groupIndex: number,
  serviceDay: number,
): LineTimetable[] {
  const calls = listBoardingCalls(data, groupIndex);
  const departureIndex = getDepartureIndex(data, data.timetable, groupIndex);
  const midnightSeconds = DateTime.fromISO(formatServiceDay(serviceDay), {
    zone: departureIndex.timeZone,
  }).toSeconds();
  // A delayed or added trip of the previous day can pass midnight where no scheduled one does.
  const firstDay = Math.min(
    serviceDay - 1,
    departureIndex.findFirstDay(midnightSeconds),
  );
  const overnightCalls = Array.from(
    { length: serviceDay - firstDay },
    (_, index) => firstDay + index,
  )
    .flatMap(earlierDay => listDayCalls(data, calls, earlierDay))
    .filter(dayCall => isLeavingFrom(dayCall, midnightSeconds));
  const dayCalls = [...overnightCalls, ...listDayCalls(data, calls, serviceDay)]
    .filter(({ run }) => run.status !== 'deleted')
    .sort((first, second) => first.scheduledSeconds - second.scheduledSeconds);

  return [...groupBy(dayCalls, ({ call }) => call.pattern.routeIndex)]
    .map(([routeIndex, lineCalls]) => ({
      line: data.timetable.routes[routeIndex].line,
      directions: listDirections(lineCalls),
    }))
    .sort((first, second) => compareLines(first.line, second.line));
}

import { groupBy } from '../../../utils/collections.js';
import { formatInstant } from '../../instant.js';
import type { StopTimetable } from '../../../modules/stops/schemas.js';
import { splitAtClosures } from '../realtime/closures.js';
import type { TransitData } from '../realtime/types.js';
import { compareLines } from '../timetable/lines.js';
import { listDayRuns } from '../timetable/listRuns.js';
import type { Run } from '../timetable/run.js';
import { CallDepartureTime } from './callDeparture.js';
import {
  type BoardingCall,
  listBoardingCalls,
  toHeadwayMinutes,
} from './stopCalls.js';

type LineTimetable = StopTimetable['lines'][number];
type Direction = LineTimetable['directions'][number];

interface DayCall {
  call: BoardingCall;
  run: Run;
  scheduledSeconds: number;
}

function findMostFrequentHeadsign(dayCalls: DayCall[]): string {
  const groups = [...groupBy(dayCalls, ({ call }) => call.headsign)];
  const [[headsign]] = groups.sort(
    ([, first], [, second]) => second.length - first.length,
  );
  return headsign;
}

function createDirection(dayCalls: DayCall[]): Direction {
  const direction: Direction = {
    headsign: findMostFrequentHeadsign(dayCalls),
    departures: [],
    headwayPeriods: [],
  };

  for (const { call, run, scheduledSeconds } of dayCalls) {
    const { headway } = run;
    if (!headway) {
      direction.departures.push(new CallDepartureTime(call, run));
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
function listDirections(dayCalls: DayCall[]): Direction[] {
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

/** All departures of a stop group on one service day, by line and direction. */
export function listLineTimetables(
  data: TransitData,
  groupIndex: number,
  serviceDay: number,
): LineTimetable[] {
  const dayCalls = listBoardingCalls(data, groupIndex)
    .flatMap(call =>
      listDayRuns(data, call.patternIndex, serviceDay)
        .flatMap(splitAtClosures)
        .map(run => ({
          call,
          run,
          scheduledSeconds: run.getScheduledDeparture(call.position),
        })),
    )
    .filter(({ run }) => run.status !== 'deleted')
    .sort((first, second) => first.scheduledSeconds - second.scheduledSeconds);

  return [...groupBy(dayCalls, ({ call }) => call.pattern.routeIndex)]
    .map(([routeIndex, lineCalls]) => ({
      line: data.timetable.routes[routeIndex].line,
      directions: listDirections(lineCalls),
    }))
    .sort((first, second) => compareLines(first.line, second.line));
}

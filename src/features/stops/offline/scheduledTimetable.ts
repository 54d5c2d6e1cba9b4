import type { Schemas } from '../../../api/types';
import { moment } from '../../../i18n/moment';
import {
  groupCalls,
  listScheduledCalls,
  toDeparture,
  type ScheduledCall,
  type StopSchedule,
} from './scheduledCalls';

export interface ScheduledTimetable {
  timetable: Schemas['StopTimetable'];
  /** The stop's other lines are in none of the schedules, and may run that day. */
  knownLineIds: string[];
  updatedAtMs: number;
}

/** Undefined when none of `schedules`, which are of one stop, covers `date`. */
export function createScheduledTimetable(
  schedules: StopSchedule[],
  date: string,
): ScheduledTimetable | undefined {
  const coveringSchedules = schedules.filter(
    ({ calendar }) =>
      date >= calendar.firstDate &&
      calendar.days.some(day => day.date === date),
  );
  if (coveringSchedules.length === 0) {
    return undefined;
  }

  const [{ stop }] = coveringSchedules;
  const calls = coveringSchedules.flatMap(schedule =>
    listScheduledCalls(
      schedule,
      schedule.calendar.days.filter(day => day.date <= date),
      moment(date).valueOf(),
    ),
  );
  const updatedAtMs = Math.min(
    ...coveringSchedules.map(schedule => schedule.updatedAtMs),
  );
  const lines = stop.lines
    .map(line => ({
      line,
      directions: listDirections(
        calls.filter(({ pattern }) => pattern.lineId === line.id),
        updatedAtMs,
      ),
    }))
    .filter(({ directions }) => directions.length > 0);

  return {
    timetable: { stop, date, lines, isRealtimeUnavailable: false },
    knownLineIds: stop.lines
      .map(({ id }) => id)
      .filter(id => coveringSchedules.some(schedule => hasLine(schedule, id))),
    updatedAtMs,
  };
}

function hasLine({ omittedDestinations }: StopSchedule, id: string): boolean {
  return omittedDestinations.every(({ lineId }) => lineId !== id);
}

/** As the API groups them: by direction id, or else by headsign, and named by the usual headsign. */
function listDirections(
  lineCalls: ScheduledCall[],
  updatedAtMs: number,
): Schemas['TimetableDirection'][] {
  const callsByHeadsign = new Map<string, ScheduledCall[]>();

  for (const calls of groupCalls(
    lineCalls,
    ({ pattern, call }) => pattern.directionId ?? call.headsign,
  )) {
    const headsign = findUsualHeadsign(calls);
    callsByHeadsign.set(headsign, [
      ...(callsByHeadsign.get(headsign) ?? []),
      ...calls,
    ]);
  }

  return [...callsByHeadsign]
    .map(([headsign, calls]) => createDirection(headsign, calls, updatedAtMs))
    .sort((a, b) => a.headsign.localeCompare(b.headsign));
}

function findUsualHeadsign(calls: ScheduledCall[]): string {
  const [[{ call }]] = groupCalls(calls, each => each.call.headsign).sort(
    (a, b) => b.length - a.length,
  );
  return call.headsign;
}

function createDirection(
  headsign: string,
  calls: ScheduledCall[],
  updatedAtMs: number,
): Schemas['TimetableDirection'] {
  const sortedCalls = [...calls].sort((a, b) => a.timeMs - b.timeMs);

  return {
    headsign,
    departures: sortedCalls
      .filter(({ headway }) => headway === null)
      .map(call => toDeparture(call, updatedAtMs)),
    headwayPeriods: sortedCalls.flatMap(({ timeMs, headway }) =>
      headway
        ? {
            startAt: new Date(timeMs).toISOString(),
            endAt: new Date(headway.endMs).toISOString(),
            headwayMin: headway.headwayMin,
          }
        : [],
    ),
  };
}

import { formatInstant } from '../../instant.js';
import type { Departure } from '../../../modules/stops/schemas.js';
import type { TransitData } from '../realtime/types.js';

import type { Run } from '../timetable/run.js';
import type { Pattern, Schedule, Timetable } from '../timetable/types.js';

/** A position of a pattern at which riders can board. */
export interface BoardingCall {
  patternIndex: number;
  pattern: Pattern;
  position: number;
  headsign: string;
  /** Equal for the calls of one line and headsign. */
  destinationKey: string;
}

export type DepartureTime = Pick<
  Departure,
  'id' | 'headsign' | 'scheduledAt' | 'expectedAt' | 'realtime' | 'cancelled'
>;

function findBoardingCalls(
  schedule: Schedule,
  firstPatternIndex: number,
  stopIndex: number,
): BoardingCall[] {
  return (schedule.patternIndexesByStop.get(stopIndex) ?? []).flatMap(index => {
    const pattern = schedule.patterns[index];

    return [...pattern.stops.entries()]
      .filter(([, stop]) => stop.stopIndex === stopIndex && stop.canBoard)
      .map(([position, { headsign }]) => ({
        patternIndex: firstPatternIndex + index,
        pattern,
        position,
        headsign,
        destinationKey: `${pattern.routeIndex} ${headsign}`,
      }));
  });
}

/** `schedule` is the timetable itself or the added trips, whose pattern indexes follow it. */
export function listScheduleCalls(
  timetable: Timetable,
  schedule: Schedule,
  groupIndex: number,
): BoardingCall[] {
  const firstPatternIndex =
    schedule === timetable ? 0 : timetable.patterns.length;
  return timetable.stopGroups[groupIndex].stopIndexes.flatMap(stopIndex =>
    findBoardingCalls(schedule, firstPatternIndex, stopIndex),
  );
}

export function listBoardingCalls(
  { timetable, overlay }: TransitData,
  groupIndex: number,
): BoardingCall[] {
  return [timetable, overlay.added].flatMap(schedule =>
    listScheduleCalls(timetable, schedule, groupIndex),
  );
}

export function toHeadwayMinutes(headwaySeconds: number): number {
  return Math.max(1, Math.round(headwaySeconds / 60));
}

export function createDepartureTime(run: Run, position: number): DepartureTime {
  const realtime = run.hasPrediction(position);

  return {
    id: `${run.trip.id}/${run.serviceDay}/${position}`,
    headsign: run.pattern.stops[position].headsign,
    scheduledAt: formatInstant(run.getScheduledDeparture(position)),
    expectedAt: realtime ? formatInstant(run.getDeparture(position)) : null,
    realtime,
    cancelled: run.isSkipped(position),
  };
}

/** The time that the rider sees: the prediction if there is one, else the timetable's. */
export function getDisplayedDeparture(run: Run, position: number): number {
  return run.hasPrediction(position)
    ? run.getDeparture(position)
    : run.getScheduledDeparture(position);
}

import { Interner } from '../../../utils/interner.js';
import type { TransitData } from '../realtime/types.js';
import type { Run } from '../timetable/run.js';
import type { Pattern, Schedule, Timetable } from '../timetable/types.js';

/** A position of a pattern at which users can board. */
export interface BoardingCall {
  patternIndex: number;
  pattern: Pattern;
  position: number;
  lineId: string;
  headsign: string;
  /** Equal for the calls of one line and headsign. */
  destinationKey: string;
  /** Numbers the destination keys of one stop group in one schedule. */
  destinationIndex: number;
}

/** `schedule` is the timetable itself or the added trips, whose pattern indexes follow it. */
export function listScheduleCalls(
  timetable: Timetable,
  schedule: Schedule,
  groupIndex: number,
): BoardingCall[] {
  const firstPatternIndex =
    schedule === timetable ? 0 : timetable.patterns.length;
  const destinationKeys = new Interner<string>();
  const calls: BoardingCall[] = [];

  for (const stopIndex of timetable.stopGroups[groupIndex].stopIndexes) {
    for (const index of schedule.patternIndexesByStop.get(stopIndex) ?? []) {
      const pattern = schedule.patterns[index];

      pattern.stops.forEach((patternStop, position) => {
        if (patternStop.stopIndex === stopIndex && patternStop.canBoard) {
          const destinationKey = `${pattern.routeIndex} ${patternStop.headsign}`;
          calls.push({
            patternIndex: firstPatternIndex + index,
            pattern,
            position,
            lineId: timetable.routes[pattern.routeIndex].line.id,
            headsign: patternStop.headsign,
            destinationKey,
            destinationIndex: destinationKeys.getIndex(destinationKey),
          });
        }
      });
    }
  }

  return calls;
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

/** The time that the user sees: the prediction if there is one, else the timetable's. */
export function getDisplayedDeparture(run: Run, position: number): number {
  return run.hasPrediction(position)
    ? run.getDeparture(position)
    : run.getScheduledDeparture(position);
}

import type { Departure } from '../../../modules/stops/schemas.js';
import type { TransitData } from '../realtime/types.js';
import { getPattern } from '../timetable/listRuns.js';
import type { Run } from '../timetable/run.js';
import type { Pattern } from '../timetable/types.js';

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

export function listBoardingCalls(
  data: TransitData,
  groupIndex: number,
): BoardingCall[] {
  const { timetable, overlay } = data;
  const calls: BoardingCall[] = [];

  for (const stopIndex of timetable.stopGroups[groupIndex].stopIndexes) {
    const scheduledIndexes =
      timetable.patternIndexesByStop.get(stopIndex) ?? [];
    const addedIndexes = (
      overlay.added.patternIndexesByStop.get(stopIndex) ?? []
    ).map(index => timetable.patterns.length + index);

    for (const patternIndex of [...scheduledIndexes, ...addedIndexes]) {
      const pattern = getPattern(data, patternIndex);
      pattern.stops.forEach((stop, position) => {
        if (stop.stopIndex === stopIndex && stop.canBoard) {
          calls.push({
            patternIndex,
            pattern,
            position,
            headsign: stop.headsign,
            destinationKey: `${pattern.routeIndex} ${stop.headsign}`,
          });
        }
      });
    }
  }

  return calls;
}

export function formatInstant(epochSeconds: number): string {
  return new Date(epochSeconds * 1000).toISOString();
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

import { MAX_POSITION_AGE_SECONDS } from '../../../feeds/gtfs-realtime/vehiclePositions.js';
import type { Coordinate } from '../../../geometry/coordinate.js';
import type { Occupancy } from '../../../model/line.js';
import { deduplicateBy } from '../../../utils/aggregates.js';
import { getOrCreate } from '../../../utils/collections.js';
import type { Run } from '../timetable/run.js';
import type { Timetable } from '../timetable/types.js';
import {
  estimateVehicle,
  locateReportedVehicle,
  type RunProgress,
} from './locateVehicle.js';
import type { MatchedPosition } from './matchPositions.js';

export interface RunVehicle extends Coordinate, RunProgress {
  id: string;
  run: Run;
  isEstimated: boolean;
  occupancy: Occupancy | null;
  updatedSeconds: number;
}

const vehiclesByMatch = new WeakMap<MatchedPosition, RunVehicle>();

function getRunId({ trip, serviceDay }: Run): string {
  return `${trip.id}/${serviceDay}`;
}

function createReportedVehicle(
  timetable: Timetable,
  { run, fix }: MatchedPosition,
): RunVehicle {
  return {
    ...locateReportedVehicle(timetable, run, fix),
    // All vehicles of a headway period share one run.
    id: run.headway ? `${getRunId(run)}/${fix.vehicleId}` : getRunId(run),
    run,
    lat: fix.lat,
    lon: fix.lon,
    isEstimated: false,
    occupancy: fix.occupancy,
    updatedSeconds: fix.timestampSeconds,
  };
}

/** The vehicles of the recent `matches`, then an estimate for each other one of `runs` that has predictions. */
export function listVehicles(
  timetable: Timetable,
  matches: MatchedPosition[],
  runs: Run[],
  nowSeconds: number,
): RunVehicle[] {
  const reportedVehicles = matches
    .filter(
      ({ fix }) =>
        Math.abs(nowSeconds - fix.timestampSeconds) < MAX_POSITION_AGE_SECONDS,
    )
    .map(match =>
      getOrCreate(vehiclesByMatch, match, () =>
        createReportedVehicle(timetable, match),
      ),
    );
  const estimatedVehicles = runs.flatMap(run => {
    const estimate = estimateVehicle(timetable, run, nowSeconds);
    return estimate
      ? {
          ...estimate,
          id: getRunId(run),
          run,
          isEstimated: true,
          occupancy: null,
          updatedSeconds: nowSeconds,
        }
      : [];
  });

  return deduplicateBy(
    [...reportedVehicles, ...estimatedVehicles],
    vehicle => vehicle.id,
  );
}

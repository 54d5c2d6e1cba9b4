import type { VehiclePosition } from '../../../feeds/gtfs-realtime/vehiclePositions.js';
import {
  type Coordinate,
  getDistanceMeters,
} from '../../../geometry/coordinate.js';
import { sortBy } from '../../../utils/aggregates.js';
import type { Run } from '../timetable/run.js';
import type { Timetable } from '../timetable/types.js';
import {
  getPathDistanceMeters,
  interpolatePath,
  listHopPaths,
} from './hopPaths.js';

const STOP_RADIUS_METERS = 40;
/** Hops whose distances from a fix differ by less than this are told apart by time, as on a loop. */
const FIX_ACCURACY_METERS = 30;
const MAX_EARLY_START_SECONDS = 120;

export interface RunProgress {
  /** The position, in the run's stops, at which the vehicle stands or that it approaches. */
  position: number;
  isAtStop: boolean;
}

/** The position at the end of the hop on which `fix` lies. */
function findNextPosition(
  timetable: Timetable,
  run: Run,
  fix: VehiclePosition,
): number {
  const hops = listHopPaths(timetable, run.pattern).map((path, position) => ({
    endPosition: position + 1,
    distanceMeters: getPathDistanceMeters(fix, path),
    timeGapSeconds: Math.max(
      run.getDeparture(position) - fix.timestampSeconds,
      fix.timestampSeconds - run.getArrival(position + 1),
    ),
  }));
  const minMeters = Math.min(...hops.map(hop => hop.distanceMeters));
  const nearHops = hops.filter(
    hop => hop.distanceMeters <= minMeters + FIX_ACCURACY_METERS,
  );
  return sortBy(nearHops, hop => hop.timeGapSeconds)[0].endPosition;
}

/** Trusts the feed's stop sequence, and otherwise projects `fix` on the run's path. */
export function locateReportedVehicle(
  timetable: Timetable,
  run: Run,
  fix: VehiclePosition,
): RunProgress {
  const isNearStop = (position: number): boolean =>
    getDistanceMeters(fix, timetable.stops[run.stops[position].stopIndex]) <=
    STOP_RADIUS_METERS;

  const statedPosition = run.stops.findIndex(
    ({ stopSequence, lastStopSequence = stopSequence }) =>
      fix.stopSequence !== null &&
      fix.stopSequence >= stopSequence &&
      fix.stopSequence <= lastStopSequence,
  );
  if (statedPosition >= 0) {
    return { position: statedPosition, isAtStop: fix.isStopped };
  }
  // A vehicle on its way to the first stop often drives along the trip's own path.
  if (fix.timestampSeconds < run.getDeparture(0) - MAX_EARLY_START_SECONDS) {
    return { position: 0, isAtStop: isNearStop(0) };
  }

  const nextPosition = findNextPosition(timetable, run, fix);
  const stopPosition = [nextPosition - 1, nextPosition].find(isNearStop);
  return {
    position: stopPosition ?? nextPosition,
    isAtStop: stopPosition !== undefined,
  };
}

/** Null unless the run is under way and its next served call has a prediction. */
export function estimateVehicle(
  timetable: Timetable,
  run: Run,
  nowSeconds: number,
): (RunProgress & Coordinate) | null {
  const position = run.stops.findIndex(
    (_, index) => run.getDeparture(index) >= nowSeconds,
  );
  if (position < 0 || nowSeconds < run.getDeparture(0)) {
    return null;
  }
  const servedPosition = run.stops.findIndex(
    (_, index) => index >= position && !run.isSkipped(index),
  );
  if (servedPosition < 0 || !run.hasPrediction(servedPosition)) {
    return null;
  }

  const remainingSeconds = run.getArrival(position) - nowSeconds;
  if (remainingSeconds <= 0) {
    const { lat, lon } = timetable.stops[run.stops[position].stopIndex];
    return { lat, lon, position, isAtStop: true };
  }

  // Feeds drop the calls that a vehicle has passed, which then have no delay.
  const hopSeconds = run.hasPrediction(position - 1)
    ? run.getArrival(position) - run.getDeparture(position - 1)
    : run.getScheduledArrival(position) -
      run.getScheduledDeparture(position - 1);
  const { lat, lon } = interpolatePath(
    listHopPaths(timetable, run.pattern)[position - 1],
    Math.max(0, 1 - remainingSeconds / hopSeconds),
  );
  return { lat, lon, position, isAtStop: false };
}

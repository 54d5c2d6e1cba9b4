import type { TransitData } from '../realtime/types.js';
import { Run } from './run.js';
import type {
  Pattern,
  PatternStop,
  TransitRoute,
  TransitStop,
} from './types.js';

/** Times are epoch seconds. arrivalSeconds and departureSeconds include realtime. */
export interface TripCall extends Omit<
  PatternStop,
  'nodeIndex' | 'stopSequence' | 'lastStopSequence' | 'hopIndex'
> {
  stop: TransitStop;
  scheduledArrivalSeconds: number;
  scheduledDepartureSeconds: number;
  arrivalSeconds: number;
  departureSeconds: number;
  hasRealtime: boolean;
  isSkipped: boolean;
  isPlatformChanged: boolean;
}

/** A trip on one service day, as it is currently expected to run. */
export interface TripRun {
  tripId: string;
  serviceDay: number;
  route: TransitRoute;
  pattern: Pattern;
  /** If set, `calls` has the times of the first vehicle of the headway period. */
  headwaySeconds: number | null;
  isCancelled: boolean;
  /** A trip update defines it, not the timetable. */
  isAdded: boolean;
  calls: TripCall[];
  /** TripCall.isSkipped for the vehicle that follows the first by `shiftSeconds`, which is 0 without a headway. */
  isSkippedAt(position: number, shiftSeconds: number): boolean;
}

function describeRun({ timetable }: TransitData, run: Run): TripRun {
  const isSkippedAt = (position: number, shiftSeconds: number): boolean =>
    (run.headway ? run.sliceHeadway(shiftSeconds, 0) : run).isSkipped(position);
  const calls = run.stops.map((patternStop, position) => ({
    stop: timetable.stops[patternStop.stopIndex],
    scheduledArrivalSeconds: run.getScheduledArrival(position),
    scheduledDepartureSeconds: run.getScheduledDeparture(position),
    arrivalSeconds: run.getArrival(position),
    departureSeconds: run.getDeparture(position),
    hasRealtime: run.hasPrediction(position),
    isSkipped: isSkippedAt(position, 0),
    isPlatformChanged: run.isPlatformChanged(position),
    stopIndex: patternStop.stopIndex,
    headsign: patternStop.headsign,
    canBoard: patternStop.canBoard,
    canAlight: patternStop.canAlight,
    isOnDemand: patternStop.isOnDemand,
    bookingRuleId: patternStop.bookingRuleId,
  }));

  return {
    tripId: run.trip.id,
    serviceDay: run.serviceDay,
    route: timetable.routes[run.pattern.routeIndex],
    pattern: run.pattern,
    headwaySeconds: run.trip.headway?.seconds ?? null,
    // A closure can cover some vehicles of a headway period only.
    isCancelled: run.status !== 'running' && !run.headway,
    isAdded: run.tripIndex >= timetable.trips.length,
    calls,
    isSkippedAt,
  };
}

/** `data.overlay` must be the one that the search used: it numbers the added trips. */
export function getTripRun(
  data: TransitData,
  tripIndex: number,
  serviceDay: number,
): TripRun {
  return describeRun(data, new Run(data, tripIndex, serviceDay));
}

/** The trip's runs on `serviceDay`, cancelled ones included: the added one, then the scheduled one. A replaced trip has both. */
export function listTripRuns(
  data: TransitData,
  tripId: string,
  serviceDay: number,
): TripRun[] {
  const { timetable, overlay } = data;
  const addedTripIndexes = overlay.added.trips.flatMap((trip, index) =>
    trip.id === tripId ? timetable.trips.length + index : [],
  );

  return [...addedTripIndexes, timetable.tripIndexById.get(tripId)]
    .filter(tripIndex => tripIndex !== undefined)
    .map(tripIndex => new Run(data, tripIndex, serviceDay))
    .filter(run => run.isInService())
    .map(run => describeRun(data, run));
}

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
  calls: TripCall[];
}

function describeRun({ timetable }: TransitData, run: Run): TripRun {
  const calls = run.stops.map((patternStop, position) => ({
    stop: timetable.stops[patternStop.stopIndex],
    scheduledArrivalSeconds: run.getScheduledArrival(position),
    scheduledDepartureSeconds: run.getScheduledDeparture(position),
    arrivalSeconds: run.getArrival(position),
    departureSeconds: run.getDeparture(position),
    hasRealtime: run.hasPrediction(position),
    isSkipped: run.isSkipped(position),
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
    isCancelled: run.status !== 'running',
    calls,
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

/** Null if the trip is unknown or does not run on `serviceDay`. A cancelled run is returned. */
export function findTripRun(
  data: TransitData,
  tripId: string,
  serviceDay: number,
): TripRun | null {
  const { timetable, overlay } = data;
  const addedTripIndex = overlay.added.tripIndexById.get(tripId);
  const tripIndex =
    addedTripIndex === undefined
      ? timetable.tripIndexById.get(tripId)
      : timetable.trips.length + addedTripIndex;
  if (tripIndex === undefined) {
    return null;
  }

  const run = new Run(data, tripIndex, serviceDay);
  return run.isInService() ? describeRun(data, run) : null;
}

import { chooseTransfer } from './chooseTransfer.js';
import type { SearchPass } from './searchPass.js';
import type { PathRide, SearchPath } from './searchPath.js';
import { type TimeAxis, toPatternPosition } from './timeAxis.js';
import type { Journey, Ride, Transfer } from './types.js';

function createRide(
  axis: TimeAxis,
  ride: PathRide,
  transfer: Transfer | null,
): Ride {
  const run = ride.route.runs[ride.runIndex];
  const entryPosition = toPatternPosition(
    axis,
    ride.route.stopCount,
    ride.entryPosition,
  );
  const exitPosition = toPatternPosition(
    axis,
    ride.route.stopCount,
    ride.exitPosition,
  );
  const boardPosition = Math.min(entryPosition, exitPosition);
  const alightPosition = Math.max(entryPosition, exitPosition);

  const headwaySeconds = run.trip.headway?.seconds ?? null;
  const shiftSeconds = axis.isBackward
    ? ride.route.maxShiftSeconds - ride.shiftSeconds
    : ride.shiftSeconds;
  const offsetSeconds = shiftSeconds + (headwaySeconds ?? 0);

  return {
    tripIndex: run.tripIndex,
    serviceDay: run.serviceDay,
    boardPosition,
    alightPosition,
    fromStopIndex: run.stops[boardPosition].stopIndex,
    toStopIndex: run.stops[alightPosition].stopIndex,
    departureSeconds: run.getDeparture(boardPosition) + offsetSeconds,
    arrivalSeconds: run.getArrival(alightPosition) + offsetSeconds,
    headwaySeconds,
    transfer,
  };
}

/** Puts a path in travel order and epoch seconds, with its transfers at their best stops. */
export function buildJourney(
  pass: SearchPass,
  { source, rides: pathRides, target }: SearchPath,
): Journey {
  const { query, network } = pass;
  const transfers = pathRides
    .slice(1)
    .map((ride, index) => chooseTransfer(pass, pathRides[index], ride));
  if (query.isArriveBy) {
    pathRides.reverse();
    transfers.reverse();
  }

  const rides = pathRides.map((ride, index) =>
    createRide(network.axis, ride, index > 0 ? transfers[index - 1] : null),
  );
  const accessIndex = (query.isArriveBy ? target : source).entryIndex;
  const egressIndex = (query.isArriveBy ? source : target).entryIndex;
  const access = query.accesses[accessIndex];
  const egress = query.egresses[egressIndex];

  const accessEndSeconds =
    rides[0].departureSeconds - (rides[0].headwaySeconds ?? 0);
  const egressStartSeconds = Math.max(
    rides[rides.length - 1].arrivalSeconds,
    egress.window?.earliestStartSeconds ?? -Infinity,
  );

  return {
    accessIndex,
    egressIndex,
    departureSeconds: Math.min(
      accessEndSeconds - access.durationSeconds,
      access.window?.latestStartSeconds ?? Infinity,
    ),
    arrivalSeconds: egressStartSeconds + egress.durationSeconds,
    rides,
  };
}

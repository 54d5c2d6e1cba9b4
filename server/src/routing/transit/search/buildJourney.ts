import { chooseTransfer } from './chooseTransfer.js';
import type { SearchPass } from './searchPass.js';
import type { PathLeg, SearchPath } from './searchPath.js';
import { type TimeAxis, toPatternPosition } from './timeAxis.js';
import type { Journey, JourneyLeg, Transfer } from './types.js';

function createLeg(
  axis: TimeAxis,
  leg: PathLeg,
  transfer: Transfer | null,
): JourneyLeg {
  const run = leg.route.runs[leg.runIndex];
  const entryPosition = toPatternPosition(
    axis,
    leg.route.stopCount,
    leg.entryPosition,
  );
  const exitPosition = toPatternPosition(
    axis,
    leg.route.stopCount,
    leg.exitPosition,
  );
  const boardPosition = Math.min(entryPosition, exitPosition);
  const alightPosition = Math.max(entryPosition, exitPosition);

  const headwaySeconds = run.trip.headway?.seconds ?? null;
  const shiftSeconds = axis.isBackward
    ? leg.route.maxShiftSeconds - leg.shiftSeconds
    : leg.shiftSeconds;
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
  { source, legs: pathLegs, target }: SearchPath,
): Journey {
  const { query, network } = pass;
  const transfers = pathLegs
    .slice(1)
    .map((leg, index) => chooseTransfer(pass, pathLegs[index], leg));
  if (query.isArriveBy) {
    pathLegs.reverse();
    transfers.reverse();
  }

  const legs = pathLegs.map((leg, index) =>
    createLeg(network.axis, leg, index > 0 ? transfers[index - 1] : null),
  );
  const accessIndex = (query.isArriveBy ? target : source).entryIndex;
  const egressIndex = (query.isArriveBy ? source : target).entryIndex;
  const access = query.accesses[accessIndex];
  const egress = query.egresses[egressIndex];

  const accessEndSeconds =
    legs[0].departureSeconds - (legs[0].headwaySeconds ?? 0);
  const egressStartSeconds = Math.max(
    legs[legs.length - 1].arrivalSeconds,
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
    legs,
  };
}

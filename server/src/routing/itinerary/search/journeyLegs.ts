import { getOrCreate } from '../../../utils/collections.js';
import type { Journey, Ride } from '../../transit/search/types.js';
import { getTripRun } from '../../transit/timetable/tripRun.js';
import type { SearchContext } from '../context.js';
import {
  type RouteLeg,
  scheduleLegs,
  sumDurations,
  type TimedLeg,
} from '../legs.js';
import { createTransitLeg } from '../transitLeg.js';

function createRideLeg(
  { network, live, runsByKey }: SearchContext,
  ride: Ride,
): TimedLeg {
  const { tripIndex, serviceDay, boardPosition, alightPosition } = ride;
  const run = getOrCreate(runsByKey, `${tripIndex},${serviceDay}`, () =>
    getTripRun(
      { timetable: network.timetable, overlay: live.overlay },
      tripIndex,
      serviceDay,
    ),
  );
  const staysAboard = ride.transfer?.kind === 'inSeat';

  return createTransitLeg(
    network,
    { run, boardPosition, alightPosition, staysAboard },
    ride.departureSeconds,
  );
}

function listTransferLegs(
  { network }: SearchContext,
  previousRide: Ride,
  ride: Ride,
): TimedLeg[] {
  const { transfer } = ride;
  if (!transfer || transfer.distanceMeters === 0) {
    return [];
  }

  return [
    {
      startSeconds: previousRide.arrivalSeconds,
      kind: transfer.kind === 'street' ? 'walk' : 'link',
      from: network.stopWaypoints[previousRide.toStopIndex],
      to: network.stopWaypoints[ride.fromStopIndex],
      durationSeconds: transfer.walkSeconds,
      distanceMeters: transfer.distanceMeters,
    },
  ];
}

export function listJourneyLegs(
  context: SearchContext,
  { rides, departureSeconds, arrivalSeconds }: Journey,
  accessLegs: RouteLeg[],
  egressLegs: RouteLeg[],
): TimedLeg[] {
  const legs = scheduleLegs(accessLegs, departureSeconds);

  for (const [rideIndex, ride] of rides.entries()) {
    if (rideIndex > 0) {
      legs.push(...listTransferLegs(context, rides[rideIndex - 1], ride));
    }
    legs.push(createRideLeg(context, ride));
  }

  return [
    ...legs,
    ...scheduleLegs(egressLegs, arrivalSeconds - sumDurations(egressLegs)),
  ];
}

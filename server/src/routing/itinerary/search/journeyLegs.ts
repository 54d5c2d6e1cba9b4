import { getOrCreate } from '../../../utils/collections.js';
import type { Journey, JourneyLeg } from '../../transit/search/types.js';
import { getTripRun } from '../../transit/timetable/tripRun.js';
import type { SearchContext } from '../context.js';
import {
  type RouteLeg,
  scheduleLegs,
  sumDurations,
  type TimedLeg,
} from '../legs.js';
import { createTransitLeg } from '../transitLeg.js';

function toTransitLeg(
  { network, live, runsByKey }: SearchContext,
  leg: JourneyLeg,
): TimedLeg {
  const { tripIndex, serviceDay, boardPosition, alightPosition } = leg;
  const run = getOrCreate(runsByKey, `${tripIndex},${serviceDay}`, () =>
    getTripRun(
      { timetable: network.timetable, overlay: live.overlay },
      tripIndex,
      serviceDay,
    ),
  );
  const staysAboard = leg.transfer?.kind === 'inSeat';

  return createTransitLeg(
    network,
    { run, boardPosition, alightPosition, staysAboard },
    leg.departureSeconds,
  );
}

function listTransferLegs(
  { network }: SearchContext,
  previousLeg: JourneyLeg,
  leg: JourneyLeg,
): TimedLeg[] {
  const { transfer } = leg;
  if (!transfer || transfer.distanceMeters === 0) {
    return [];
  }

  return [
    {
      startSeconds: previousLeg.arrivalSeconds,
      kind: transfer.kind === 'street' ? 'walk' : 'link',
      from: network.stopWaypoints[previousLeg.toStopIndex],
      to: network.stopWaypoints[leg.fromStopIndex],
      durationSeconds: transfer.walkSeconds,
      distanceMeters: transfer.distanceMeters,
    },
  ];
}

export function listJourneyLegs(
  context: SearchContext,
  { legs: journeyLegs, departureSeconds, arrivalSeconds }: Journey,
  accessLegs: RouteLeg[],
  egressLegs: RouteLeg[],
): TimedLeg[] {
  const legs = scheduleLegs(accessLegs, departureSeconds);

  for (const [legIndex, leg] of journeyLegs.entries()) {
    if (legIndex > 0) {
      legs.push(...listTransferLegs(context, journeyLegs[legIndex - 1], leg));
    }
    legs.push(toTransitLeg(context, leg));
  }

  return [
    ...legs,
    ...scheduleLegs(egressLegs, arrivalSeconds - sumDurations(egressLegs)),
  ];
}

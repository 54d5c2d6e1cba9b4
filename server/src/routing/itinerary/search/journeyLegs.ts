import type { Journey, JourneyLeg } from '../../transit/search/types.js';
import type { TripRun } from '../../transit/timetable/tripRun.js';
import {
  type RouteLeg,
  scheduleLegs,
  sumDurations,
  type TimedLeg,
} from '../legs.js';
import type { Network } from '../network.js';
import { createTransitLeg } from '../transitLeg.js';

function listTransferLegs(
  network: Network,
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
  network: Network,
  getRun: (leg: JourneyLeg) => TripRun,
  { legs: journeyLegs, departureSeconds, arrivalSeconds }: Journey,
  accessLegs: RouteLeg[],
  egressLegs: RouteLeg[],
): TimedLeg[] {
  const legs = scheduleLegs(accessLegs, departureSeconds);

  for (const [legIndex, leg] of journeyLegs.entries()) {
    if (legIndex > 0) {
      legs.push(...listTransferLegs(network, journeyLegs[legIndex - 1], leg));
    }
    const section = {
      run: getRun(leg),
      boardPosition: leg.boardPosition,
      alightPosition: leg.alightPosition,
      staysAboard: leg.transfer?.kind === 'inSeat',
    };
    legs.push(createTransitLeg(network, section, leg.departureSeconds));
  }

  return [
    ...legs,
    ...scheduleLegs(egressLegs, arrivalSeconds - sumDurations(egressLegs)),
  ];
}

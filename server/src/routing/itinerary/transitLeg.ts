import { measureLengthMeters } from '../../geometry/coordinate.js';
import type { TimedLeg, TransitLeg } from './legs.js';
import type { Network } from './network.js';

type RunSection = Pick<
  TransitLeg,
  'run' | 'boardPosition' | 'alightPosition' | 'staysAboard'
>;

/** `distanceMeters` is measured in straight lines from stop to stop. */
export function createTransitLeg(
  network: Network,
  { run, boardPosition, alightPosition, staysAboard }: RunSection,
  startSeconds: number,
): TimedLeg<TransitLeg> {
  const boarding = run.calls[boardPosition];
  const alighting = run.calls[alightPosition];
  const stops = run.calls
    .slice(boardPosition, alightPosition + 1)
    .map(call => call.stop);

  return {
    startSeconds,
    kind: 'transit',
    from: network.stopWaypoints[boarding.stopIndex],
    to: network.stopWaypoints[alighting.stopIndex],
    durationSeconds: alighting.arrivalSeconds - boarding.departureSeconds,
    distanceMeters: Math.round(measureLengthMeters(stops)),
    run,
    boardPosition,
    alightPosition,
    staysAboard,
  };
}

import type { Itinerary } from '../types';
import { isImminent } from './commutes';
import { hasDeparted } from './departureText';
import type { TripWarning } from './warnings';

export type TripAction = 'go' | 'resume' | 'remind' | 'planAgain';

interface TripActionState {
  now: Date;
  warning: TripWarning | null;
  isGuided: boolean;
}

/** Guidance follows the position from Go onwards, so a trip that is hours away gets a reminder instead. */
export function getMainAction(
  itinerary: Itinerary,
  { now, warning, isGuided }: TripActionState,
): TripAction {
  if (isGuided) {
    return 'resume';
  }
  if (
    warning?.severity === 'error' ||
    hasDeparted(itinerary, now) ||
    hasEnded(itinerary, now)
  ) {
    return 'planAgain';
  }
  return isImminent(Date.parse(itinerary.departAt), now.getTime())
    ? 'go'
    : 'remind';
}

export function hasEnded({ arriveAt }: Itinerary, now: Date): boolean {
  return Date.parse(arriveAt) < now.getTime();
}

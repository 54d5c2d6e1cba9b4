import type { Schemas } from '../../../api/types';
import { SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getRemainingHoldMs } from '../utils/bookingRules';

/** Updated every second. */
export function useRemainingHoldMs(booking: Schemas['BikeBooking']): number {
  return getRemainingHoldMs(booking, useCurrentTime(SECOND_MS));
}

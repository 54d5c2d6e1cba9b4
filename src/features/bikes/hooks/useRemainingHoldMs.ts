import type { Schemas } from '../../../api/types';
import { SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getHoldTime } from '../store/holdClock';
import { getRemainingHoldMs } from '../utils/bookingRules';

/** Updated every second. */
export function useRemainingHoldMs(booking: Schemas['BikeBooking']): number {
  const deviceTime = useCurrentTime(SECOND_MS);
  return getRemainingHoldMs(booking, getHoldTime(booking.id, deviceTime));
}

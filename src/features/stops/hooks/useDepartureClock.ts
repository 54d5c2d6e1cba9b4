import { SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

/** The time that departures count down from. Call it in the component that shows them. */
export function useDepartureClock(): Date {
  return useCurrentTime(TICK_INTERVAL_MS);
}

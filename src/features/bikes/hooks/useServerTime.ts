import { SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { estimateServerTime } from '../../../store/serverTime';

/** The result of estimateServerTime, updated every second. */
export function useServerTime(): Date {
  return estimateServerTime(useCurrentTime(SECOND_MS));
}

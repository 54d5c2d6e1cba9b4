import { SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useClockStore } from '../../../store/clock';

/** Readers tolerate 60 s, and the code on display is up to 10 s old. */
const MAX_CLOCK_OFFSET_MS = 50 * SECOND_MS;

/** The result of getTicketTimeMs, updated every `intervalMs` and at once on resume. */
export function useTicketTimeMs(intervalMs: number): number {
  return useCurrentTime(intervalMs).getTime();
}

/** True if, at the last response, the device's clock was off by enough for readers to reject its codes. */
export function useIsClockWrong(): boolean {
  return useClockStore(
    ({ clockOffsetMs }) => Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS,
  );
}

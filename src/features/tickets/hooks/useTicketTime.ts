import { useMemo } from 'react';
import { SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServerTimeStore } from '../../../store/serverTime';
import { getTicketTimeMs } from '../wallet/ticketTime';

/** Readers tolerate 60 s, and the code on display is up to 10 s old. */
const MAX_CLOCK_OFFSET_MS = 50 * SECOND_MS;

/** The result of getTicketTimeMs, updated every `intervalMs` and at once on resume. */
export function useTicketTimeMs(intervalMs: number): number {
  const deviceTime = useCurrentTime(intervalMs);

  return useMemo(() => getTicketTimeMs(deviceTime.getTime()), [deviceTime]);
}

/** True if, at the last response, the device's clock was off by enough for readers to reject its codes. */
export function useIsClockWrong(): boolean {
  return useServerTimeStore(
    ({ clockOffsetMs }) => Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS,
  );
}

import { useMemo } from 'react';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getTicketTimeMs } from '../wallet/ticketTime';

/** The result of getTicketTimeMs, updated every `intervalMs` and at once on resume. */
export function useTicketTimeMs(intervalMs: number): number {
  const deviceTime = useCurrentTime(intervalMs);

  return useMemo(() => getTicketTimeMs(deviceTime.getTime()), [deviceTime]);
}

import { useServerTimeStore } from '../../../store/serverTime';

/** The later of the device's time and the last server time seen, so that a clock set back revives no ticket. */
export function getTicketTimeMs(deviceTimeMs = Date.now()): number {
  return Math.max(deviceTimeMs, useServerTimeStore.getState().lastServerTimeMs);
}

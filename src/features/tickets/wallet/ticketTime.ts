import { correctDeviceTimeMs } from '../../../store/clock';

export function getTicketTimeMs(deviceTimeMs = Date.now()): number {
  return correctDeviceTimeMs(deviceTimeMs);
}

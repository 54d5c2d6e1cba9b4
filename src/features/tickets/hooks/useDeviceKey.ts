import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices, type Services } from '../../../services';
import { useSessionStore } from '../../../store/session';
import { getOrCreateDeviceKey } from '../wallet/deviceKey';
import { precomputeSigningTables } from '../wallet/ticketCode';
import type { DeviceKey } from '../wallet/types';
import { ticketQueryKeys } from './queryKeys';

async function prepareDeviceKey(
  services: Services,
  userId: string,
): Promise<DeviceKey> {
  const deviceKey = await getOrCreateDeviceKey(services, userId);
  precomputeSigningTables(deviceKey);
  return deviceKey;
}

/** The key that signs the QR codes. It stays in memory only while a component uses it. */
export function useDeviceKey(): UseQueryResult<DeviceKey> {
  const services = useServices();
  const userId = useSessionStore(session => session.userId);

  return useQuery({
    queryKey: ticketQueryKeys.deviceKey(userId),
    queryFn:
      userId === null ? skipToken : () => prepareDeviceKey(services, userId),
    staleTime: Infinity,
    gcTime: 0,
  });
}

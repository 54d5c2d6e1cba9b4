import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../../services';
import { useSessionStore } from '../../../store/session';
import { getOrCreateDeviceKey } from '../wallet/deviceKey';
import type { DeviceKey } from '../wallet/types';
import { ticketQueryKeys } from './queryKeys';

/** The key that signs the QR codes. It stays in memory only while a component uses it. */
export function useDeviceKey(): UseQueryResult<DeviceKey> {
  const services = useServices();
  const userId = useSessionStore(session => session.userId);

  return useQuery({
    queryKey: ticketQueryKeys.deviceKey(userId),
    queryFn:
      userId === null
        ? skipToken
        : () => getOrCreateDeviceKey(services, userId),
    staleTime: Infinity,
    gcTime: 0,
  });
}

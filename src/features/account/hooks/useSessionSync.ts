import { useIsMutating, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { useSessionStore } from '../../../store/session';
import {
  PENDING_SIGN_OUTS_QUERY_KEY,
  sendPendingSignOuts,
} from '../store/pendingSignOuts';
import { detectAccountDeletion } from '../utils/accountDeletion';
import { SYNC_QUERY_OPTIONS } from '../utils/syncQueryOptions';

/** Sends offline sign-outs, and finds out whether a refused token means a deleted account. */
export function useSessionSync(): void {
  const services = useServices();
  const isTokenRefused = useSessionStore(
    ({ token, userId }) => token === null && userId !== null,
  );
  // A deletion that this device is requesting reports its own result.
  const isMutating = useIsMutating() > 0;

  useQuery({
    ...SYNC_QUERY_OPTIONS,
    queryKey: PENDING_SIGN_OUTS_QUERY_KEY,
    queryFn: () => sendPendingSignOuts(services).then(() => null),
  });

  useQuery({
    ...SYNC_QUERY_OPTIONS,
    queryKey: ['deletionStatus'],
    queryFn: () => detectAccountDeletion(services).then(() => null),
    enabled: isTokenRefused && !isMutating,
  });
}

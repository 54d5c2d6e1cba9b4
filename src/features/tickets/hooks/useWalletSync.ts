import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { SECOND_MS } from '../../../constants/time';
import { useLanguage } from '../../../i18n';
import { useServices } from '../../../services';
import { useSessionStore } from '../../../store/session';
import { syncWallet } from '../wallet/syncWallet';
import { ticketQueryKeys } from './queryKeys';
import { useWallet } from './useWallet';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/**
 * The state of the wallet's sync. The query has no data, as the sync writes to the database.
 * `refetch` starts a new sync, and never rejects.
 */
export function useWalletSync(
  options?: Pick<
    UseQueryOptions<null>,
    'refetchInterval' | 'staleTime' | 'subscribed'
  >,
): UseQueryResult<null> {
  const services = useServices();

  return useQuery({
    // The server translates product names.
    queryKey: ticketQueryKeys.sync(useLanguage()),
    queryFn: () => syncWallet(services).then(() => null),
    enabled: useSessionStore(session => session.userId !== null),
    // Without data, refetch would join a running sync, which may have missed the latest change.
    initialData: null,
    initialDataUpdatedAt: 0,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    ...options,
  });
}

/** Syncs at launch, sign-in, reconnection and resume, after a late payment, and until the outbox is empty. */
export function useAutomaticWalletSync(): void {
  const { paymentGateway } = useServices();
  const tickets = useWallet().data?.tickets ?? [];
  const isOutboxEmpty = tickets.every(ticket =>
    ticket.activations.every(({ isSynced }) => isSynced),
  );

  const { refetch } = useWalletSync({
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isOutboxEmpty && !state.error ? false : RETRY_INTERVAL_MS,
  });

  useEffect(
    () => paymentGateway.onTransactionUpdate(() => refetch()),
    [paymentGateway, refetch],
  );
}

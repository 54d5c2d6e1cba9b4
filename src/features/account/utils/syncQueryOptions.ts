import type { UseQueryOptions } from '@tanstack/react-query';
import { SECOND_MS } from '../../../constants/time';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** For a query without data that runs a sync: at mount, resume and reconnection, and until it succeeds. */
export const SYNC_QUERY_OPTIONS = {
  staleTime: 0,
  refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
} satisfies Partial<UseQueryOptions<null>>;

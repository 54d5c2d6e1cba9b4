import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { version as appVersion } from '../../package.json';
import { DAY_MS } from '../constants/time';
import type { Unsubscribe } from '../services';
import { queryClient } from './queryClient';
import { createQueryPersister } from './queryPersister';

const MAX_AGE_MS = 14 * DAY_MS;

/** Spread into a query's options to keep its data across restarts. */
export const PERSISTED_QUERY_OPTIONS = {
  gcTime: MAX_AGE_MS,
  meta: { isPersisted: true },
};

/** Restores the stored queries, then stores every change. */
export async function persistQueries(): Promise<Unsubscribe> {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createQueryPersister(),
    maxAge: MAX_AGE_MS,
    buster: appVersion,
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_AGE_MS } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });

  // An unreadable cache is discarded, and the app starts without it.
  await Promise.allSettled([restoration]);
  return unsubscribe;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClient,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { version as appVersion } from '../../package.json';
import { DAY_MS } from '../constants/time';
import type { Unsubscribe } from '../services';
import { queryClient } from './queryClient';

const MAX_AGE_MS = 14 * DAY_MS;

// Android cannot read back an AsyncStorage value larger than 2 MB.
const MAX_CHARACTER_COUNT = 900_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Spread into a query's options to keep its data across restarts. */
export const PERSISTED_QUERY_OPTIONS = {
  gcTime: MAX_AGE_MS,
  meta: { isPersisted: true },
};

/** Restores the stored queries, then stores every change. */
export async function persistQueries(): Promise<Unsubscribe> {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'queries',
      serialize: serializeQueries,
    }),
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

/** Keeps the most recently updated queries that fit in MAX_CHARACTER_COUNT. */
function serializeQueries(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(removeError)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  const queries: PersistedQuery[] = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_CHARACTER_COUNT) {
      queries.push(query);
      characterCount += queryLength;
    }
  }

  return JSON.stringify({
    ...client,
    clientState: { ...client.clientState, queries },
  });
}

/** A query whose last refetch failed is stored as its last success. */
function removeError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

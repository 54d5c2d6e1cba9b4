import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  Persister,
} from '@tanstack/react-query-persist-client';

// Android cannot read back an AsyncStorage value larger than 2 MB.
const MAX_CHARACTER_COUNT = 900_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

interface SerializedQuery {
  query: PersistedQuery;
  json: string;
}

/**
 * React Query offers the whole cache at every change of any query. This persister
 * writes only when a stored query has changed, and serializes only that query again.
 */
export function createQueryPersister(): Persister {
  let offeredQueries: PersistedQuery[] | undefined;
  let serializedQueries: SerializedQuery[] = [];

  function serializeQuery(query: PersistedQuery): SerializedQuery {
    return (
      serializedQueries.find(other => isSameVersion(other.query, query)) ?? {
        query,
        json: JSON.stringify(removeError(query)),
      }
    );
  }

  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queries',
    serialize({ timestamp, buster, clientState }) {
      serializedQueries = clientState.queries.map(serializeQuery);
      const queriesJson = selectNewest(serializedQueries).join(',');

      return `{"timestamp":${timestamp},"buster":${JSON.stringify(buster)},"clientState":{"mutations":[],"queries":[${queriesJson}]}}`;
    },
  });

  return {
    ...persister,
    persistClient(client) {
      const { queries } = client.clientState;
      const isUnchanged =
        offeredQueries?.length === queries.length &&
        offeredQueries.every((query, index) =>
          isSameVersion(query, queries[index]),
        );

      offeredQueries = queries;
      return isUnchanged ? undefined : persister.persistClient(client);
    },
  };
}

function isSameVersion(first: PersistedQuery, second: PersistedQuery): boolean {
  return (
    first.queryHash === second.queryHash &&
    first.state.data === second.state.data &&
    first.state.dataUpdatedAt === second.state.dataUpdatedAt &&
    first.state.isInvalidated === second.state.isInvalidated
  );
}

/** The JSON of the most recently updated queries that fit in MAX_CHARACTER_COUNT. */
function selectNewest(queries: SerializedQuery[]): string[] {
  const newestFirst = [...queries].sort(
    (a, b) => b.query.state.dataUpdatedAt - a.query.state.dataUpdatedAt,
  );

  const selection: string[] = [];
  let characterCount = 0;
  for (const { json } of newestFirst) {
    if (characterCount + json.length <= MAX_CHARACTER_COUNT) {
      selection.push(json);
      characterCount += json.length;
    }
  }
  return selection;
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

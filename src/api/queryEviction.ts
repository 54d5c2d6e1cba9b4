import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** Of the queries whose key starts with `keyPrefix`, keeps those in use and the `maxCount` most recently updated others. */
export function evictOldestQueries(
  keyPrefix: QueryKey,
  maxCount: number,
): void {
  const queryCache = queryClient.getQueryCache();

  queryCache
    .findAll({ queryKey: keyPrefix, type: 'inactive', fetchStatus: 'idle' })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(maxCount)
    .forEach(query => queryCache.remove(query));
}

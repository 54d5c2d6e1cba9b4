import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { MINUTE_MS } from '../constants/time';
import { publicApi } from './clients';
import { PERSISTED_QUERY_OPTIONS } from './queryPersistence';
import type { Schemas } from './types';

async function fetchRegion(): Promise<Schemas['Region']> {
  const response = await publicApi.get('/region');
  return response.data;
}

export const regionQueryOptions = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ['region'],
  queryFn: fetchRegion,
  staleTime: MINUTE_MS,
});

export function useRegion(): UseQueryResult<Schemas['Region']> {
  return useQuery(regionQueryOptions);
}

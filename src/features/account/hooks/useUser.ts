import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchUser } from '../../../api/account';
import { queryClient, USER_QUERY_KEY } from '../../../api/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import type { Schemas } from '../../../api/types';
import { useIsSignedIn, useSessionStore } from '../../../store/session';

const QUERY_KEY = [USER_QUERY_KEY, 'account'];

export function useUser(): UseQueryResult<Schemas['User']> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: fetchUser,
    enabled: useIsSignedIn(),
  });
}

/** Ignores a response that arrives after its user has signed out. */
export function cacheUser(user: Schemas['User']): void {
  if (user.id === useSessionStore.getState().userId) {
    queryClient.setQueryData(QUERY_KEY, user);
  }
}

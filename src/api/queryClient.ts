import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SECOND_MS } from '../constants/time';
import type { ConnectivityService } from '../services';
import { useSessionStore } from '../store/session';
import { getErrorKind } from './errors';

/** First element of every query key whose data belongs to the signed-in user. */
export const USER_QUERY_KEY = 'user';

// networkMode 'always' makes an offline request fail at once instead of pausing,
// so screens have one error path and no mutation is sent later by surprise.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 10 * SECOND_MS,
      retry: (failureCount, error) =>
        failureCount === 0 && getErrorKind(error) === 'server',
    },
    mutations: { networkMode: 'always' },
  },
});

export function removeUserQueries(): void {
  queryClient.removeQueries({ queryKey: [USER_QUERY_KEY] });
}

useSessionStore.subscribe((session, previousSession) => {
  if (
    previousSession.token !== null &&
    session.token !== previousSession.token
  ) {
    removeUserQueries();
  }
});

/** Makes stale queries refetch on reconnection and on return to the foreground. */
export function connectQueryManagers(connectivity: ConnectivityService): void {
  onlineManager.setEventListener(setOnline =>
    connectivity.subscribe(setOnline),
  );

  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

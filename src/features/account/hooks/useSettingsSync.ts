import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { USER_QUERY_KEY } from '../../../api/queryClient';
import { SECOND_MS } from '../../../constants/time';
import { useIsSignedIn } from '../../../store/session';
import { useSettingsStore } from '../../../store/settings';
import {
  hasUnsyncedSettings,
  recordChangeTimes,
  syncSettings,
} from '../store/settingsSync';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Syncs at launch, sign-in, reconnection and resume, after each change, and until a sync succeeds. */
export function useSettingsSync(): void {
  const isSignedIn = useIsSignedIn();

  const { refetch } = useQuery({
    queryKey: [USER_QUERY_KEY, 'settingsSync'],
    queryFn: () => syncSettings().then(() => null),
    enabled: isSignedIn,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
  });

  useEffect(
    () =>
      useSettingsStore.subscribe((_settings, previousSettings) => {
        recordChangeTimes(previousSettings);

        if (isSignedIn && hasUnsyncedSettings()) {
          // A running sync sends the change itself, which keeps the requests in order.
          refetch({ cancelRefetch: false });
        }
      }),
    [isSignedIn, refetch],
  );
}
